import { findLatestDoneDate } from "@ringlet/domain/completions/completionLog";
import type { LocalDate } from "@ringlet/domain/dates/localDate";
import { getDueDate } from "@ringlet/domain/items/dueDate";
import { intervalLengthSchema } from "@ringlet/domain/items/intervalFieldSchemas";
import { getLastDoneDate, type Interval } from "@ringlet/domain/items/intervalSchedule";
import type { IntervalItem } from "@ringlet/domain/items/itemSchema";
import { describeDueDate } from "@ringlet/i18n/describeItemStatus";
import { describeInterval } from "@ringlet/i18n/describeSchedule";
import { joinDetails } from "@ringlet/i18n/joinDetails";
import { selectCompletions } from "@ringlet/store/completions/completionSelectors";
import { type FieldValues, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAppSelector, useToday } from "../../../hooks/storeHooks";
import { useFormatters } from "../../../hooks/useFormatters";
import { ScheduleText } from "../display/ScheduleText";
import { FormDateTimeField } from "../forms/DateTimeField";
import type { FormFieldProps } from "../forms/formFieldProps";

type InitialDoneDateFieldProps = {
  /** The saved item; undefined while it is being created. */
  item: IntervalItem | undefined;
  /** The interval in the form, whose `everyN` can be invalid while it is being typed. */
  interval: Interval;
  label?: string;
};

/** Edits an item's `initialDoneDate`, and shows the due date that saving would give it. */
export function InitialDoneDateField<Values extends FieldValues, Output>({
  control,
  name,
  item,
  interval,
  label,
}: FormFieldProps<Values, Output, LocalDate | null> & InitialDoneDateFieldProps) {
  const { t } = useTranslation("recurringItems");
  const formatters = useFormatters();
  const today = useToday();
  const completions = useAppSelector(selectCompletions);
  const initialDoneDate: LocalDate | null = useWatch({ control, name });

  function describeLatestCompletion() {
    const date = item && findLatestDoneDate(completions, item.id);
    if (!date) return undefined;
    return t("intervalEditor.latestCompletion", { date: formatters.formatShortDate(date, today) });
  }

  function describeNextDueDate() {
    const lastDoneDate = item
      ? getLastDoneDate({ ...item, initialDoneDate }, completions)
      : initialDoneDate;
    return describeDueDate(getDueDate(lastDoneDate, interval, today), today, formatters);
  }

  return (
    <>
      <FormDateTimeField
        control={control}
        name={name}
        mode="date"
        label={label ?? t("intervalEditor.lastDone")}
        emptyLabel={t("intervalEditor.noDate")}
        hint={describeLatestCompletion()}
        maxDate={today}
      />
      {intervalLengthSchema.safeParse(interval.everyN).success && (
        <ScheduleText text={joinDetails(describeInterval(interval), describeNextDueDate())} />
      )}
    </>
  );
}
