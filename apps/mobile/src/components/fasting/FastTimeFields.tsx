import type { FastDraft } from "@ringlet/domain/fasting/fastDraft";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useToday } from "../../hooks/storeHooks";
import { DateTimeField } from "../common/forms/DateTimeField";
import type { FastFormValues } from "./fastForm";

type FastTimeFieldsProps = {
  control: Control<FastFormValues, unknown, FastDraft>;
  name: keyof FastFormValues;
  hint?: string;
};

/** The date and the time of the start or the end. A change to either one revalidates both. */
export function FastTimeFields({ control, name, hint }: FastTimeFieldsProps) {
  const { t } = useTranslation("fasting");
  const today = useToday();
  const { field, fieldState } = useController({ control, name, rules: { deps: ["start", "end"] } });

  return (
    <>
      <DateTimeField
        mode="date"
        label={t(`editor.${name}Date`)}
        emptyLabel={t("editor.notSet")}
        maxDate={today}
        value={field.value.date}
        onChange={(date) => field.onChange({ ...field.value, date })}
      />
      <DateTimeField
        mode="time"
        label={t(`editor.${name}Time`)}
        emptyLabel={t("editor.notSet")}
        hint={hint}
        error={fieldState.error?.message}
        value={field.value.time}
        onChange={(time) => field.onChange({ ...field.value, time })}
      />
    </>
  );
}
