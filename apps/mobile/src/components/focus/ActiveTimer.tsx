import { useFocusEffect } from "@react-navigation/native";
import type { FocusSession } from "@ringlet/domain/focus/focusSessionSchema";
import { finishSession } from "@ringlet/store/focus/focusThunks";
import Square from "lucide-react-native/icons/square";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "../../hooks/storeHooks";
import { useServices } from "../../hooks/useServices";
import { Button } from "../common/controls/Button";
import { useCountdown, usePauseToggle } from "../common/focus/sessionHooks";
import { Grid } from "../common/layout/Grid";
import { useShowSnackbar } from "../common/overlays/SnackbarProvider";
import { CountdownRing } from "./CountdownRing";

type ActiveTimerProps = { session: FocusSession; throttlePress(handler: () => void): void };

export function ActiveTimer({ session, throttlePress }: ActiveTimerProps) {
  const { t } = useTranslation("focus");
  const { wakeLock } = useServices();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const pauseToggle = usePauseToggle(session);
  const isRunning = session.state === "running";

  useFocusEffect(
    useCallback(() => (isRunning ? wakeLock.acquireLock() : undefined), [isRunning, wakeLock]),
  );

  function handleStop() {
    const { isDiscarded } = dispatch(finishSession());
    if (isDiscarded) showSnackbar({ message: t("timer.tooShort") });
  }

  return (
    <>
      <SessionRing session={session} />
      <Grid>
        <Button
          variant="secondary"
          icon={Square}
          label={t("controls.stop")}
          onPress={() => throttlePress(handleStop)}
        />
        <Button {...pauseToggle} onPress={() => throttlePress(pauseToggle.onPress)} />
      </Grid>
    </>
  );
}

/** A separate component, so that the buttons do not re-render each second. */
function SessionRing({ session }: { session: FocusSession }) {
  const { progress, remainingMs } = useCountdown(session);

  return (
    <CountdownRing
      kind={session.kind}
      progress={progress}
      remainingMs={remainingMs}
      isPaused={session.state === "paused"}
    />
  );
}
