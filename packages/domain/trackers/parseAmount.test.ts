import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { parseAmount } from "./parseAmount";
import { MAX_AMOUNT, trackerStepSchema } from "./trackerSchema";

function parseInLocale(text: string, languageTag = "en-GB") {
  return parseAmount(text, new Intl.NumberFormat(languageTag).format);
}

test.each([
  ["12,5", 12.5],
  [" 12.50 ", 12.5],
  [".5", 0.5],
  ["12.", 12],
  ["007", 7],
  ["1,250.75", 1250.75],
  ["1.250,75", 1250.75],
  ["1 250,75", 1250.75],
  ["1\u202f250", 1250],
  ["1’250.75", 1250.75],
  ["1.250.000", 1_250_000],
  ["12,34,567", 1_234_567],
  ["£12.50", 12.5],
  ["12,50 €", 12.5],
  ["+5", 5],
  ["-5", -5],
  ["− £5", -5],
  ["١٢٫٥", 12.5],
  ["۱٬۲۵۰", 1250],
  ["१२.५", 12.5],
  ["１２．５", 12.5],
  ["\u200e12", 12],
])("parses %j as %d", (text, amount) => {
  expect(parseInLocale(text)).toEqual({ amount });
});

test.each([
  ["  ", "empty"],
  ["5k", "hasLetters"],
  ["1e3", "hasLetters"],
  ["50¢", "notNumber"],
  ["12€50", "notNumber"],
  ["1 €250", "notNumber"],
  ["$5$6", "notNumber"],
  ["1:30", "notNumber"],
  ["1½", "notNumber"],
  ["10-20", "notNumber"],
  ["--5", "notNumber"],
  [".", "notNumber"],
  ["1.2.3", "invalidGrouping"],
  ["12 50", "invalidGrouping"],
  ["1,250,50", "invalidGrouping"],
  ["12.345", "tooManyDecimals"],
  ["0,125", "tooManyDecimals"],
  ["1,250.125", "tooManyDecimals"],
  ["3.14159", "tooManyDecimals"],
  ["1000000000", "tooLarge"],
])("rejects %j with the issue %s", (text, issue) => {
  expect(parseInLocale(text)).toEqual({ issue });
});

describe("one separator before three digits", () => {
  test.each([
    ["1,250", "en-GB"],
    ["1.250", "de-DE"],
    ["1.250", "es-ES"],
  ])("%s is 1250 in %s", (text, languageTag) => {
    expect(parseInLocale(text, languageTag)).toEqual({ amount: 1250 });
  });

  test.each([
    ["1.250", "en-GB"],
    ["1,250", "de-DE"],
    ["1,250", "fr-FR"],
    ["1.250", "fr-FR"],
  ])("%s is rejected in %s", (text, languageTag) => {
    expect(parseInLocale(text, languageTag)).toEqual({ issue: "tooManyDecimals" });
  });
});

test.each(["en-GB", "en-IN", "de-DE", "de-CH", "fr-FR", "sv-SE", "ar-EG", "fa-IR", "bn-BD", "my"])(
  "parses every amount that is formatted for %s",
  (languageTag) => {
    const { format } = new Intl.NumberFormat(languageTag);
    const hundredthsArbitrary = fc.integer({ min: -100 * MAX_AMOUNT, max: 100 * MAX_AMOUNT });

    fc.assert(
      fc.property(hundredthsArbitrary, (hundredths) => {
        const amount = hundredths / 100;
        expect(parseAmount(format(amount), format)).toEqual({ amount });
      }),
    );
  },
);

test("every parsed amount satisfies the stored schema", () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(..."0123456789.,- £") });

  fc.assert(
    fc.property(textArbitrary, (text) => {
      const result = parseInLocale(text);
      fc.pre("amount" in result);
      expect(trackerStepSchema.shape.delta.parse(result.amount)).toBe(result.amount);
    }),
  );
});
