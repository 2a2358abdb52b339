import { z } from "zod";
import { localDateSchema } from "../records/fieldSchemas";

export const MAX_INTERVAL_LENGTH = 365;

/** The number of days, weeks or months in an interval. */
export const intervalLengthSchema = z.int().min(1).max(MAX_INTERVAL_LENGTH);

/** The date on which the user says that an item was last done. It is not a Completion. */
export const initialDoneDateSchema = localDateSchema.nullable().default(null);
