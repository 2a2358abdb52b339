import { useIsFocused, useNavigation } from "@react-navigation/native";
import { MINUTE_MS } from "@ringlet/domain/dates/localDate";
import type { FocusSession } from "@ringlet/domain/focus/focusSessionSchema";
import { describeDuration } from "@ringlet/i18n/describeDuration";
import { startSession } from "@ringlet/store/focus/focusThunks";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAppDispatch } from "../../hooks/storeHooks";
import { usePressThrottle } from "../../hooks/usePressThrottle";
import { IconButton } from "../common/controls/IconButton";
import { useAnnouncement } from "../common/display/useAnnouncement";
import { SESSION_APPEARANCE } from "../common/focus/sessionAppearance";
import { useCountdown, usePauseToggle } from "../common/focus/sessionHooks";
import { Card } from "../common/layout/Card";
import { ListRow } from "../common/lists/ListRow";
import { ProgressBar } from "../common/progress/ProgressBar";
import { CardButton } from "./CardButton";

type SessionRowProps = {
  session: FocusSession;
  onPress(): void;
  throttlePress(handler: () => void): void;
};

/** Both rows have the same height, so the end of `session` does not move the rings below. */
export function SessionCard({ session }: { session: FocusSession }) {
  const navigation = useNavigation();
  // Shared by both rows, because their buttons replace each other at the same position.
  const throttlePress = usePressThrottle();
  const SessionRow = session.state === "done" ? FinishedSessionRow : ActiveSessionRow;

  return (
    <Card>
      <SessionRow
        session={session}
        onPress={() => navigation.navigate("Focus")}
        throttlePress={throttlePress}
      />
    </Card>
  );
}

function ActiveSessionRow({ session, onPress, throttlePress }: SessionRowProps) {
  const { t } = useTranslation("focus");
  const { progress, description } = useCountdown(session);
  const pauseToggle = usePauseToggle(session);
  const togglePause = () => throttlePress(pauseToggle.onPress);
  const appearance = SESSION_APPEARANCE[session.kind];

  return (
    <ListRow
      {...appearance}
      title={t(`kinds.${session.kind}`)}
      subtitle={description}
      trailing={<IconButton {...pauseToggle} variant="muted" onPress={togglePause} />}
      onPress={onPress}
    >
      <ProgressBar progress={progress} hue={appearance.hue} />
    </ListRow>
  );
}

function FinishedSessionRow({ session, onPress, throttlePress }: SessionRowProps) {
  const { t } = useTranslation(["focus", "today"]);
  const dispatch = useAppDispatch();
  const isScreenFocused = useIsFocused();
  const isBreak = session.kind === "break";
  const nextKind = isBreak ? "focus" : "break";
  const appearance = SESSION_APPEARANCE[session.kind];
  const title = t(`today:sessionFinished.${session.kind}`);
  const subtitle = describeDuration(session.plannedDurationMs / MINUTE_MS);
  useAnnouncement(isScreenFocused ? `${title}, ${subtitle}` : undefined);

  return (
    <ListRow
      {...appearance}
      title={title}
      subtitle={subtitle}
      trailing={
        <View className="mx-1.5">
          <CardButton
            icon={SESSION_APPEARANCE[nextKind].icon}
            label={t(isBreak ? "controls.focusAgain" : "controls.startBreak")}
            onPress={() => throttlePress(() => dispatch(startSession(nextKind)))}
          />
        </View>
      }
      onPress={onPress}
    >
      <ProgressBar progress={1} hue={appearance.hue} />
    </ListRow>
  );
}
