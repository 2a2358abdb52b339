import { normalizeDigits } from "@ringlet/domain/trackers/normalizeDigits";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../controls/IconButton";
import { AppTextInput } from "./AppTextInput";
import { Field } from "./Field";
import type { FormFieldProps } from "./formFieldProps";

type NumberFieldProps = {
  label: string;
  hint?: string;
  /** The range of the buttons. A typed value is checked by the form's schema. */
  min: number;
  max: number;
  step?: number;
  onValueChange?(value: number): void;
};

/**
 * Returns NaN unless `text` is a whole number. The result is capped, because zod reports an unsafe
 * integer in place of the field's own limit.
 */
function parseInteger(text: string): number {
  const digits = normalizeDigits(text).trim();
  return /^\d+$/.test(digits) ? Math.min(Number(digits), Number.MAX_SAFE_INTEGER) : Number.NaN;
}

/** A whole number that is typed or stepped. */
export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  min,
  max,
  step = 1,
  onValueChange,
}: FormFieldProps<Values, Output, number> & NumberFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const value: number = field.value;
  const [typedText, setTypedText] = useState(String(value));
  // The typed text stays, even when invalid, until the value is changed in another way.
  const text = Object.is(parseInteger(typedText), value) ? typedText : String(value);

  function handleChangeText(nextText: string) {
    setTypedText(nextText);
    field.onChange(parseInteger(nextText));
    onValueChange?.(parseInteger(nextText));
  }

  function handleStep(delta: number) {
    const nextValue = Number.isNaN(value) ? min : value + delta;
    handleChangeText(String(Math.min(Math.max(nextValue, min), max)));
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <View
        className={`flex-row items-center rounded-field border bg-surface p-0.5 ${fieldState.error ? "border-danger" : "border-outline"}`}
      >
        <IconButton
          variant="muted"
          icon={Minus}
          label={t("stepper.decrease", { label })}
          isDisabled={value <= min}
          onPress={() => handleStep(-step)}
        />
        <AppTextInput
          ref={field.ref}
          aria-label={label}
          inputMode="numeric"
          selectTextOnFocus
          value={text}
          onChangeText={handleChangeText}
          className="min-h-12 flex-1"
          style={{ textAlign: "center" }}
        />
        <IconButton
          variant="muted"
          icon={Plus}
          label={t("stepper.increase", { label })}
          isDisabled={value >= max}
          onPress={() => handleStep(step)}
        />
      </View>
    </Field>
  );
}
