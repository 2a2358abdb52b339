import { ChoiceGroup, type ChoiceGroupProps } from "../controls/ChoiceGroup";
import { Field, type FieldProps } from "./Field";

/** A `ChoiceGroup` with a visible label. */
export function ChoiceField<Value extends string | number>({
  hint,
  error,
  ...groupProps
}: FieldProps & ChoiceGroupProps<Value>) {
  return (
    <Field label={groupProps.label} hint={hint} error={error}>
      <ChoiceGroup {...groupProps} />
    </Field>
  );
}
