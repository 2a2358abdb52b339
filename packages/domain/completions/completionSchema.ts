import { z } from "zod";
import { dateTimeSchema } from "../records/fieldSchemas";

/** The record of one item on one date. The item id and the date are its key in the log. */
export const completionSchema = z.object({
  count: z.int().min(0),
  status: z.enum(["done", "missed"]),
  at: dateTimeSchema,
});
export type Completion = z.infer<typeof completionSchema>;
