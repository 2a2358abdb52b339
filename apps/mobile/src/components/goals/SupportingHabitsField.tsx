import type { GoalDraft } from "@ringlet/domain/goals/goalDraft";
import { describeSchedule } from "@ringlet/i18n/describeSchedule";
import { joinDetails } from "@ringlet/i18n/joinDetails";
import { type HabitOption, selectHabitOptions } from "@ringlet/store/goals/habitOptions";
import { memo } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks/storeHooks";
import { useFormatters } from "../../hooks/useFormatters";
import { ITEM_ICONS } from "../../theme/itemIcons";
import { Field } from "../common/forms/Field";
import { ChoiceRow } from "../common/lists/ChoiceRow";
import { RowGroup } from "../common/lists/RowGroup";
import type { GoalForm } from "./goalForm";

type SupportingHabitsFieldProps = { form: GoalForm; initialDraft: GoalDraft };

export const SupportingHabitsField = memo(function SupportingHabitsField({
  form,
  initialDraft,
}: SupportingHabitsFieldProps) {
  const { t } = useTranslation("goals");
  const options = useAppSelector((state) => selectHabitOptions(state, initialDraft));

  if (options.length === 0) return null;
  return (
    <Field label={t("supportingHabits")}>
      <RowGroup>
        {options.map((option) => (
          <HabitOptionRow key={option.id} form={form} option={option} />
        ))}
      </RowGroup>
    </Field>
  );
});

function HabitOptionRow({ form, option }: { form: GoalForm; option: HabitOption }) {
  const { t } = useTranslation("goals");
  const formatters = useFormatters();
  const { fieldName, id, habit, status } = option;
  const { field } = useController({ control: form.control, name: fieldName });
  const isSelected = field.value.includes(id);
  const otherIds = field.value.filter((selectedId) => selectedId !== id);

  return (
    <ChoiceRow
      type="checkbox"
      icon={ITEM_ICONS[habit.icon]}
      hue={habit.hue}
      title={habit.name}
      subtitle={joinDetails(
        status !== "active" && t(`editor.habitStatus.${status}`),
        describeSchedule(habit, formatters),
      )}
      isSelected={isSelected}
      onPress={() => field.onChange(isSelected ? otherIds : [...otherIds, id])}
    />
  );
}
