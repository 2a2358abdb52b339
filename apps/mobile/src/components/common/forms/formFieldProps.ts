import type { Control, FieldPathByValue, FieldValues } from "react-hook-form";

/** The props of an input that is bound to the form field `name`, whose type is `Value`. */
export type FormFieldProps<Values extends FieldValues, Output, Value> = {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
};
