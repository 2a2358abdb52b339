import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import type { DateTimePickerProps } from "@ringlet/platform/dateTimePicker";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

function InlinePicker({
  mode,
  label,
  value,
  maxValue,
  accentColor,
  onChange,
}: DateTimePickerProps) {
  return (
    <NativeDateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display={mode === "date" ? "inline" : "spinner"}
      value={new Date(value)}
      maximumDate={maxValue === undefined ? undefined : new Date(maxValue)}
      accentColor={accentColor}
      style={{ alignSelf: "center" }}
      onValueChange={(_event, date) => onChange(date.getTime())}
    />
  );
}

function DialogPicker({ mode, value, maxValue, onChange, onClose }: DateTimePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: new Date(value),
      maximumDate: maxValue === undefined ? undefined : new Date(maxValue),
      onValueChange: (_event, date) => {
        onChange(date.getTime());
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export const DateTimePicker = Platform.OS === "android" ? DialogPicker : InlinePicker;
