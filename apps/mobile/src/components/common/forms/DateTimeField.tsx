import {
  type LocalDate,
  toLocalDate,
  toLocalTime,
  toTimestamp,
} from "@ringlet/domain/dates/localDate";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Clock from "lucide-react-native/icons/clock";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, View } from "react-native";
import { useToday } from "../../../hooks/storeHooks";
import { useFormatters } from "../../../hooks/useFormatters";
import { useServices } from "../../../hooks/useServices";
import { useTheme } from "../../../theme/ThemeScope";
import { useIsContentLocked } from "../appLock/useIsContentLocked";
import { Button } from "../controls/Button";
import { IconButton } from "../controls/IconButton";
import { AppText } from "../display/AppText";
import { Icon } from "../display/Icon";
import { Field, type FieldProps } from "./Field";
import type { FormFieldProps } from "./formFieldProps";

/** No time zone changes its clocks on this date, so every time of day exists on it. */
const TIME_REFERENCE_DATE = "2001-01-15";
const NOON = "12:00";

type PickerOptions = FieldProps & {
  /** The value is a `LocalDate` in date mode and a `LocalTime` in time mode. */
  mode: "date" | "time";
  maxDate?: LocalDate;
  /** The text for a null value. With it the field is optional and has a clear button. */
  emptyLabel?: string;
};

type DateTimeFieldProps = PickerOptions & {
  value: string | null;
  onChange(value: string | null): void;
};

export function DateTimeField({
  mode,
  maxDate,
  emptyLabel,
  value,
  onChange,
  ...fieldProps
}: DateTimeFieldProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { colors } = useTheme();
  const { formatDate, formatTime } = useFormatters();
  const today = useToday();
  // Android's picker is a native dialog, which would be drawn above the lock screen.
  const isLocked = useIsContentLocked();
  const [isOpen, setIsOpen] = useState(false);

  const isDate = mode === "date";
  const pickerValue = value ?? (isDate ? today : NOON);
  const formattedValue = isDate ? formatDate(pickerValue, "full") : formatTime(pickerValue);
  const valueText = value === null ? emptyLabel : formattedValue;

  function handleToggle() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  // An inline picker reports no change for its initial value, so Done accepts that value.
  function handleDone() {
    onChange(pickerValue);
    setIsOpen(false);
  }

  function handleClear() {
    onChange(null);
    setIsOpen(false);
  }

  return (
    <Field {...fieldProps}>
      <View
        className={`flex-row items-center rounded-field border bg-surface ${fieldProps.error ? "border-danger" : "border-outline"}`}
      >
        <Pressable
          role="button"
          aria-label={`${fieldProps.label}, ${valueText}`}
          aria-expanded={isOpen}
          onPress={handleToggle}
          className="min-h-[50px] flex-1 flex-row items-center gap-3 px-4 py-2 active:opacity-70"
        >
          <Icon icon={isDate ? CalendarDays : Clock} tone="textSecondary" />
          <AppText tone={value === null ? "textSecondary" : "text"} className="flex-1">
            {valueText}
          </AppText>
        </Pressable>
        {emptyLabel !== undefined && value !== null && (
          <IconButton
            variant="plain"
            icon={X}
            label={t("field.clear", { label: fieldProps.label })}
            onPress={handleClear}
          />
        )}
      </View>
      {isOpen && !isLocked && (
        <>
          <DateTimePicker
            mode={mode}
            label={fieldProps.label}
            value={
              isDate
                ? toTimestamp(pickerValue, NOON)
                : toTimestamp(TIME_REFERENCE_DATE, pickerValue)
            }
            maxValue={maxDate === undefined ? undefined : toTimestamp(maxDate, "23:59")}
            accentColor={colors.accentText}
            onChange={(timestamp) =>
              onChange(isDate ? toLocalDate(timestamp) : toLocalTime(timestamp))
            }
            onClose={() => setIsOpen(false)}
          />
          <Button variant="secondary" label={t("actions.done")} onPress={handleDone} />
        </>
      )}
    </Field>
  );
}

export function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...options
}: FormFieldProps<Values, Output, string | null> & PickerOptions) {
  const { field, fieldState } = useController({ control, name });

  return (
    <DateTimeField
      {...options}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
