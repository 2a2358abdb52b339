import { z } from "zod";
import { addAmounts } from "./trackerTotals";

export const stepOperationSchema = z.enum(["add", "subtract", "setTotal"]);
export type StepOperation = z.infer<typeof stepOperationSchema>;

/** A negative `amount` subtracts with both `add` and `subtract`: the two signs never cancel. */
export function getStepDelta(operation: StepOperation, amount: number, total: number): number {
  if (operation === "setTotal") return addAmounts(amount, -total);
  return operation === "subtract" ? -Math.abs(amount) : amount;
}
