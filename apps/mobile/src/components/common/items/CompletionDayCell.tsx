import type { Hue } from "@ringlet/domain/appearance/appearanceSchema";
import { getDoneCount } from "@ringlet/domain/completions/completionLog";
import type { Completion } from "@ringlet/domain/completions/completionSchema";
import { getDayOfMonth, type LocalDate } from "@ringlet/domain/dates/localDate";
import { i18n } from "@ringlet/i18n/i18n";
import { Pressable, View } from "react-native";
import { useFormatters } from "../../../hooks/useFormatters";
import { useTheme } from "../../../theme/ThemeScope";
import { AppText } from "../display/AppText";

const t = i18n.getFixedT(null, "items");
const PAST_DAY_ACTIONS = [{ name: "markMissed", label: t("history.markMissed") }];

type CompletionDayCellProps = {
  date: LocalDate;
  today: LocalDate;
  hue: Hue;
  completion: Completion | null;
  requiredCount: number;
  onPress(): void;
  onMarkMissed(): void;
};

function getCellState(completion: Completion | null, requiredCount: number) {
  if (completion?.status === "missed") return "missed";
  const count = getDoneCount(completion);
  if (count === 0) return "empty";
  return count >= requiredCount ? "done" : "partial";
}

export function CompletionDayCell({
  date,
  today,
  hue,
  completion,
  requiredCount,
  onPress,
  onMarkMissed,
}: CompletionDayCellProps) {
  const { formatDate, formatNumber } = useFormatters();
  const { colors, hues } = useTheme();
  const state = getCellState(completion, requiredCount);
  const count = getDoneCount(completion);
  const dateLabel = formatDate(date, "weekdayDayMonth");
  const isPast = date < today;
  const fillColors = {
    done: hues[hue].solid,
    partial: hues[hue].tint,
    missed: colors.missed,
    empty: undefined,
  };
  const undoneTone = date > today ? "textSecondary" : "text";

  return (
    <Pressable
      role="checkbox"
      aria-label={
        state === "missed" || state === "partial"
          ? t(`history.cell.${state}`, { date: dateLabel, count, total: requiredCount })
          : dateLabel
      }
      aria-checked={state === "partial" ? "mixed" : state === "done"}
      disabled={date > today}
      accessibilityActions={isPast ? PAST_DAY_ACTIONS : []}
      onAccessibilityAction={onMarkMissed}
      onPress={onPress}
      onLongPress={isPast ? onMarkMissed : undefined}
      className="h-12 flex-1 items-center justify-center active:opacity-70"
    >
      <View
        className="h-[38px] w-[38px] items-center justify-center rounded-full"
        style={{
          backgroundColor: fillColors[state],
          borderColor: hues[hue].solid,
          borderWidth: date === today ? 2 : 0,
        }}
      >
        <AppText
          variant="cell"
          tone={state === "done" ? "surface" : undoneTone}
          className={state === "missed" ? "line-through" : "no-underline"}
        >
          {formatNumber(getDayOfMonth(date))}
        </AppText>
        {state === "partial" && (
          <View className="h-[3px] w-5 rounded-full bg-surface">
            <View
              className="h-[3px] rounded-full"
              style={{
                width: `${(100 * count) / requiredCount}%`,
                backgroundColor: hues[hue].solid,
              }}
            />
          </View>
        )}
      </View>
    </Pressable>
  );
}
