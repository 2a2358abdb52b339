import { memo } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { AppTextInput, type AppTextInputProps } from "./AppTextInput";
import { Field, type FieldProps } from "./Field";
import type { FormFieldProps } from "./formFieldProps";

type TextFieldProps = FieldProps & AppTextInputProps;

export function TextField({ label, hint, error, multiline, ...inputProps }: TextFieldProps) {
  return (
    <Field label={label} hint={hint} error={error}>
      <AppTextInput
        aria-label={label}
        multiline={multiline}
        textAlignVertical={multiline ? "top" : "center"}
        className={`rounded-field border bg-surface px-4 ${multiline ? "min-h-28" : "min-h-[52px]"} ${error ? "border-danger" : "border-outline"}`}
        {...inputProps}
      />
    </Field>
  );
}

function BaseFormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Values, Output, string | null> & TextFieldProps) {
  const { field, fieldState } = useController({ control, name });

  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value ?? ""}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
    />
  );
}

export const FormTextField = memo(BaseFormTextField) as typeof BaseFormTextField;
