import { toLocalDate, toLocalTime, toTimestamp } from "@ringlet/domain/dates/localDate";
import { useTheme } from "@ringlet/mobile/src/theme/ThemeScope";
import type { DateTimePickerProps } from "@ringlet/platform/dateTimePicker";
import type { ChangeEvent } from "react";

export function BrowserDateTimePicker({
  mode,
  label,
  value,
  maxValue,
  onChange,
}: DateTimePickerProps) {
  const { colors, colorScheme, fonts } = useTheme();
  const isDate = mode === "date";

  function handleChange({ target }: ChangeEvent<HTMLInputElement>) {
    if (!target.validity.valid) return;
    onChange(
      isDate
        ? toTimestamp(target.value, toLocalTime(value))
        : toTimestamp(toLocalDate(value), target.value),
    );
  }

  return (
    <input
      required
      type={mode}
      aria-label={label}
      defaultValue={isDate ? toLocalDate(value) : toLocalTime(value)}
      min="1970-01-01"
      max={maxValue === undefined ? "9999-12-31" : toLocalDate(maxValue)}
      onChange={handleChange}
      style={{
        padding: 14,
        borderRadius: 12,
        background: colors.surfaceMuted,
        color: colors.text,
        colorScheme,
        fontFamily: fonts.body,
      }}
    />
  );
}
