import { z } from "zod";
import { localTimeSchema } from "../records/fieldSchemas";

const textSchema = z.string().min(1);

const contactChannelSchema = z.strictObject({
  type: z.enum(["call", "sms", "whatsApp", "website"]),
  /** A number in domestic format, an international number for WhatsApp, or a host name. */
  address: textSchema,
  /** The SMS body that starts a conversation. */
  keyword: textSchema.optional(),
  /** Distinguishes the numbers of a region that has several emergency numbers. */
  service: z.enum(["ambulance", "ambulanceAndFire", "medical", "mobile", "police"]).optional(),
  /** Set when the number serves only a part of the region. */
  area: textSchema.optional(),
});
export type ContactChannel = z.infer<typeof contactChannelSchema>;

const openingHoursSchema = z.union([
  z.strictObject({ type: z.enum(["always", "alwaysForCalls"]) }),
  z.strictObject({
    type: z.enum(["daily", "mondayToSaturday", "mondayToSaturdayExceptHolidays"]),
    opensAt: localTimeSchema,
    closesAt: localTimeSchema,
  }),
]);
export type OpeningHours = z.infer<typeof openingHoursSchema>;

/** Emergency services have no `name`. `ages` and `hours` are absent when no source states them. */
export const supportContactSchema = z.strictObject({
  kind: z.enum(["emergency", "crisis", "youth", "childProtection", "mentalHealth", "directory"]),
  name: textSchema.optional(),
  ages: z.strictObject({ min: z.int().optional(), max: z.int() }).optional(),
  hours: openingHoursSchema.optional(),
  channels: z.array(contactChannelSchema).min(1),
});
export type SupportContact = z.infer<typeof supportContactSchema>;
