import { hueSchema } from "@ringlet/domain/appearance/appearanceSchema";
import { ICON_NAMES } from "@ringlet/domain/appearance/iconNames";
import { addDays, toLocalDate } from "@ringlet/domain/dates/localDate";
import fc from "fast-check";
import { DEFAULT_NOW } from "../launchOptions";

const SPECIAL_TEXTS = [
  "<b>",
  "{{count}}",
  "$t(x)",
  'a"b\\c\nd',
  "שלום",
  "e\u0301",
  "👩‍👩‍👧",
  "\ud83d",
];

/** Valid in every required text field, the shortest of which holds 30 characters. */
export const textArbitrary = fc.oneof(
  fc.constantFrom(...SPECIAL_TEXTS),
  fc.string({ unit: "binary", minLength: 1, maxLength: 10 }).filter((text) => text.trim() !== ""),
);

/** Within 45 days before `DEFAULT_NOW`, so that actions often meet on one date. */
export const recentDateArbitrary = fc
  .nat(45)
  .map((dayCount) => addDays(toLocalDate(DEFAULT_NOW), -dayCount));

export const localTimeArbitrary = fc.constantFrom("00:00", "07:30", "12:00", "23:59");

export const moodArbitrary = fc.constantFrom(1, 2, 3, 4, 5);

export const appearanceArbitraries = {
  icon: fc.constantFrom(...ICON_NAMES),
  hue: fc.constantFrom(...hueSchema.options),
};
