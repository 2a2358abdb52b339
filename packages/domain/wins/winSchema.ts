import { z } from "zod";
import { createRequiredTextSchema, idSchema, localDateSchema } from "../records/fieldSchemas";

export const MAX_WIN_LENGTH = 500;

export const winSchema = z.object({
  id: idSchema,
  date: localDateSchema,
  text: createRequiredTextSchema(MAX_WIN_LENGTH),
});
export type Win = z.infer<typeof winSchema>;
