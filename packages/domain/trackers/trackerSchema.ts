import { z } from "zod";
import {
  createRequiredTextSchema,
  dateTimeSchema,
  idSchema,
  localDateSchema,
} from "../records/fieldSchemas";

export const MAX_AMOUNT = 999_999_999;

/** A decimal with at most two fraction digits. Sums are calculated in integer hundredths. */
const amountSchema = z
  .number()
  .min(-MAX_AMOUNT)
  .max(MAX_AMOUNT)
  .refine((amount) => Number(amount.toFixed(2)) === amount);

export const trackerTypeSchema = z.enum([
  "book",
  "course",
  "skill",
  "certificate",
  "saving",
  "payoff",
  "bucket",
]);
export type TrackerType = z.infer<typeof trackerTypeSchema>;

export const trackerSchema = z.object({
  id: idSchema,
  type: trackerTypeSchema,
  name: createRequiredTextSchema(80),
  unit: z.string().trim().max(20),
  target: amountSchema.positive().nullable().default(null),
});
export type Tracker = z.infer<typeof trackerSchema>;
export type TrackerDraft = Omit<Tracker, "id">;

export const trackerStepSchema = z.object({
  id: idSchema,
  trackerId: idSchema,
  /** The local date of `at` when the step was recorded. */
  date: localDateSchema,
  delta: amountSchema,
  at: dateTimeSchema,
});
export type TrackerStep = z.infer<typeof trackerStepSchema>;
export type TrackerStepDraft = Pick<TrackerStep, "date" | "delta">;

export function isMoneyType(type: TrackerType): boolean {
  return type === "saving" || type === "payoff";
}

/** A binary tracker is done or not done, and shows no amounts. */
export function isBinaryTracker({ type, target }: TrackerDraft): boolean {
  return type === "bucket" && target === 1;
}
