import { zodResolver } from "@hookform/resolvers/zod";
import { describeFieldIssue } from "@ringlet/i18n/describeFieldIssue";
import { type DefaultValues, type FieldValues, useForm } from "react-hook-form";
import type { z } from "zod";

export type ValidatedFormOptions<Values extends FieldValues, Output> = {
  /** A refinement that supplies its own `message` is shown as it is. */
  schema: z.ZodType<Output>;
  defaultValues: Values;
  /** The names that error messages use, by the last segment of each field's path. */
  fieldLabels: Record<string, string>;
};

/** A form whose errors name the field and its limit, both taken from `schema`. */
export function useValidatedForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  fieldLabels,
}: ValidatedFormOptions<Values, Output>) {
  return useForm<Values, unknown, Output>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver: zodResolver(schema as z.ZodType<Output, Values>, {
      error: (issue) => describeFieldIssue(issue, fieldLabels[String(issue.path?.at(-1))]),
    }),
  });
}
