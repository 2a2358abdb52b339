import { z } from "zod";

/** Ids are used as object keys, so names inherited from `Object.prototype` are invalid. */
export const idSchema = z
  .string()
  .regex(/^[\w-]{1,64}$/)
  .refine((id) => !(id in Object.prototype));

export const localDateSchema = z.iso.date();

export const localTimeSchema = z.iso.time({ precision: -1 });

export const dateTimeSchema = z.iso.datetime({ offset: true });

export function createRequiredTextSchema(maxLength: number) {
  return z.string().trim().min(1).max(maxLength);
}

/** Blank text parses to null. */
export function createOptionalTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .nullable()
    .transform((text) => text || null);
}
