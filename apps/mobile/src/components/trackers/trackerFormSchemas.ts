import { parseAmount } from "@ringlet/domain/trackers/parseAmount";
import { getStepDelta, stepOperationSchema } from "@ringlet/domain/trackers/stepOperation";
import { trackerSchema, trackerStepSchema } from "@ringlet/domain/trackers/trackerSchema";
import { addAmounts, getTotalIssue } from "@ringlet/domain/trackers/trackerTotals";
import { describeTrackerIssue, type TrackerIssue } from "@ringlet/i18n/describeTracker";
import type { Formatters } from "@ringlet/i18n/formatters";
import { z } from "zod";

/** Parses the typed `target`. A bucket-list tracker ignores its hidden `target` and `unit` fields. */
export function createTrackerFormSchema(formatters: Formatters) {
  const { type, name, unit } = trackerSchema.shape;
  const target = z.string().transform((text, context) => {
    const result = parseAmount(text, formatters.formatNumber);
    if ("amount" in result && result.amount > 0) return result.amount;
    const issue = "issue" in result ? result.issue : "notPositive";
    if (issue !== "empty") context.addIssue(describeTrackerIssue(issue, formatters));
    return null;
  });

  return z.discriminatedUnion("type", [
    z.object({ type: type.exclude(["bucket"]), name, target, unit }),
    z
      .object({ type: z.literal("bucket"), name })
      .transform((fields) => ({ ...fields, target: 1, unit: "" })),
  ]);
}

const stepFieldsSchema = z.object({
  operation: stepOperationSchema,
  amount: z.string(),
  date: trackerStepSchema.shape.date,
});
export type StepFormValues = z.infer<typeof stepFieldsSchema>;

/** `baseTotal` is the tracker's total without the edited step. */
export function createStepFormSchema(baseTotal: number, formatters: Formatters) {
  return stepFieldsSchema.transform(({ operation, amount, date }, context) => {
    function rejectAmount(issue: TrackerIssue) {
      const message = describeTrackerIssue(issue, formatters);
      context.addIssue({ code: "custom", path: ["amount"], message });
      return z.NEVER;
    }

    const result = parseAmount(amount, formatters.formatNumber);
    if ("issue" in result) return rejectAmount(result.issue);
    const delta = getStepDelta(operation, result.amount, baseTotal);
    if (delta === 0)
      return rejectAmount(operation === "setTotal" ? "unchangedTotal" : "notPositive");
    const totalIssue = getTotalIssue(addAmounts(baseTotal, delta));
    return totalIssue ? rejectAmount(totalIssue) : { delta, date };
  });
}
