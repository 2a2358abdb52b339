import { hasWeekday, toggleWeekday, WEEKDAY_INDEXES } from "@ringlet/domain/dates/weekdays";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatters } from "../../hooks/useFormatters";
import { ChoiceChip } from "../common/controls/ChoiceChip";
import { Field } from "../common/forms/Field";

export function WeekdaysField({ mask, onChange }: { mask: number; onChange(mask: number): void }) {
  const { t } = useTranslation("habits");
  const { formatWeekday } = useFormatters();

  return (
    <Field label={t("editor.weekdays")} error={mask === 0 ? t("editor.noWeekdays") : undefined}>
      <View className="flex-row flex-wrap gap-x-2">
        {WEEKDAY_INDEXES.map((weekdayIndex) => (
          <ChoiceChip
            key={weekdayIndex}
            type="checkbox"
            label={formatWeekday(weekdayIndex, "weekdayShort")}
            accessibilityLabel={formatWeekday(weekdayIndex, "weekday")}
            isSelected={hasWeekday(mask, weekdayIndex)}
            onPress={() => onChange(toggleWeekday(mask, weekdayIndex))}
          />
        ))}
      </View>
    </Field>
  );
}
