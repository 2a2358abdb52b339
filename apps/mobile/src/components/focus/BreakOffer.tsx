import type { FocusSession } from "@ringlet/domain/focus/focusSessionSchema";
import { sumFocusMinutes } from "@ringlet/domain/focus/focusTotals";
import { describeDuration } from "@ringlet/i18n/describeDuration";
import { useTranslation } from "react-i18next";
import { Button } from "../common/controls/Button";
import { AppText } from "../common/display/AppText";
import { useAnnouncement } from "../common/display/useAnnouncement";
import { SESSION_APPEARANCE } from "../common/focus/sessionAppearance";
import { Grid } from "../common/layout/Grid";
import { DoneMark } from "../common/progress/DoneMark";
import { TimerRing } from "./TimerRing";

type BreakOfferProps = { finishedSession: FocusSession; onStart(kind: FocusSession["kind"]): void };

export function BreakOffer({ finishedSession, onStart }: BreakOfferProps) {
  const { t } = useTranslation("focus");
  const title = t("timer.finished");
  const duration = describeDuration(sumFocusMinutes([finishedSession]));
  const caption = t("recorded.focus", { duration });
  useAnnouncement(`${title}, ${caption}`);

  return (
    <>
      <TimerRing kind="focus" progress={1} caption={caption}>
        <DoneMark hue={SESSION_APPEARANCE.focus.hue} size={56} isAnimated />
        <AppText variant="title" className="mt-2 text-center">
          {title}
        </AppText>
      </TimerRing>
      <Grid>
        <Button
          variant="secondary"
          label={t("controls.focusAgain")}
          onPress={() => onStart("focus")}
        />
        <Button label={t("controls.startBreak")} onPress={() => onStart("break")} />
      </Grid>
    </>
  );
}
