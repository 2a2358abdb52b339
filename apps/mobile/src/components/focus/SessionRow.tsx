import { useNavigation } from "@react-navigation/native";
import { MINUTE_MS, toLocalTime } from "@ringlet/domain/dates/localDate";
import type { FocusSession } from "@ringlet/domain/focus/focusSessionSchema";
import { getRecordedMs } from "@ringlet/domain/focus/focusTiming";
import { describeDuration } from "@ringlet/i18n/describeDuration";
import { i18n } from "@ringlet/i18n/i18n";
import { memo } from "react";
import { useFormatters } from "../../hooks/useFormatters";
import { SESSION_APPEARANCE } from "../common/focus/sessionAppearance";
import { DatedRow } from "../common/lists/DatedRow";

const t = i18n.getFixedT(null, "focus");

export const SessionRow = memo(function SessionRow({ session }: { session: FocusSession }) {
  const { formatTime } = useFormatters();
  const navigation = useNavigation();
  const duration = describeDuration(getRecordedMs(session) / MINUTE_MS);

  return (
    <DatedRow
      date={session.date}
      hue={SESSION_APPEARANCE[session.kind].hue}
      title={t(`recorded.${session.kind}`, { duration })}
      subtitle={t("history.startTime", { time: formatTime(toLocalTime(session.startAt)) })}
      onPress={() => navigation.navigate("FocusSessionEditor", { sessionId: session.id })}
    />
  );
});
