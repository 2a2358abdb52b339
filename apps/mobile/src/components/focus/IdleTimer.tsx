import { MINUTE_MS } from "@ringlet/domain/dates/localDate";
import { isBreakOffered } from "@ringlet/domain/focus/breakOffer";
import type { FocusSession } from "@ringlet/domain/focus/focusSessionSchema";
import { selectLatestSession } from "@ringlet/store/focus/focusSelectors";
import { selectSettings } from "@ringlet/store/settings/settingsSelectors";
import Play from "lucide-react-native/icons/play";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks/storeHooks";
import { useTimestamp } from "../../hooks/useTimestamp";
import { Button } from "../common/controls/Button";
import { BreakOffer } from "./BreakOffer";
import { CountdownRing } from "./CountdownRing";

export function IdleTimer({ onStart }: { onStart(kind: FocusSession["kind"]): void }) {
  const { t } = useTranslation("focus");
  const { focusMinutes } = useAppSelector(selectSettings);
  const latestSession = useAppSelector(selectLatestSession);
  const now = useTimestamp(MINUTE_MS);

  if (latestSession && isBreakOffered(latestSession, now)) {
    return <BreakOffer finishedSession={latestSession} onStart={onStart} />;
  }
  return (
    <>
      <CountdownRing kind="focus" progress={0} remainingMs={focusMinutes * MINUTE_MS} />
      <Button icon={Play} label={t("controls.start")} onPress={() => onStart("focus")} />
    </>
  );
}
