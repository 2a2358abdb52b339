import { z } from "zod";
import { dateTimeSchema, idSchema } from "../records/fieldSchemas";

export const baseItemSchema = z.object({
  id: idSchema,
  createdAt: dateTimeSchema,
  archived: z.boolean().default(false),
  /** The bundled idea that the item was created from. */
  sourceIdeaId: idSchema.nullable().default(null),
});
