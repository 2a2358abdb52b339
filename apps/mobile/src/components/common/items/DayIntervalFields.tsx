import { MAX_INTERVAL_LENGTH } from "@ringlet/domain/items/intervalFieldSchemas";
import { describeInterval } from "@ringlet/i18n/describeSchedule";
import { type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChoiceField } from "../forms/ChoiceField";
import type { FormFieldProps } from "../forms/formFieldProps";
import { FormNumberField } from "../forms/NumberField";

const PRESET_DAY_COUNTS = [1, 7, 14, 30, 90] as const;

/** An interval in days, chosen from presets or typed. */
export function DayIntervalFields<Values extends FieldValues, Output>({
  control,
  name,
}: FormFieldProps<Values, Output, number>) {
  const { t } = useTranslation("recurringItems");
  const { field } = useController({ control, name });

  return (
    <>
      <ChoiceField
        label={t("intervalEditor.frequency")}
        options={PRESET_DAY_COUNTS.map((value) => ({
          value,
          label: describeInterval({ everyN: value, unit: "day" }),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
      <FormNumberField
        control={control}
        name={name}
        label={t("intervalEditor.count.day")}
        min={1}
        max={MAX_INTERVAL_LENGTH}
      />
    </>
  );
}
