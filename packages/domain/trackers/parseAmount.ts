import { normalizeDigits } from "./normalizeDigits";
import { MAX_AMOUNT } from "./trackerSchema";

export type AmountIssue =
  "empty" | "hasLetters" | "notNumber" | "invalidGrouping" | "tooManyDecimals" | "tooLarge";

type ParseResult = { amount: number } | { issue: AmountIssue };

const FORMAT_CHARACTERS = /\p{Format}/gu;
const CURRENCY_SYMBOLS = /\p{Currency_Symbol}/gu;
/** Without its symbol, "50¢" would be read as 50 and "12€50" as 1250. */
const SIGNIFICANT_SYMBOL = /[¢￠]|\d.*\p{Currency_Symbol}.*\d/u;
const LETTER = /\p{Letter}/u;
const DIGITS_AND_SEPARATORS = /^[., ]*\d[\d., ]*$/;
/** An integer part, then optionally a decimal separator and up to two digits. */
const NUMBER_PARTS = /^(.*?)(?:([.,])(\d{0,2}))?$/;
/** Groups of two digits are valid before the last group, as in the Indian "12,34,567". */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., ])(?:\d{2,3}\1)*\d{3}$/;
const AMBIGUOUS_NUMBER = /^\d+[.,]\d{3}$/;
const LONG_FRACTION = /[.,]\d{3,}$/;

/**
 * Parses typed or pasted `text`, in which a point or a comma can be the decimal separator. "1,250"
 * is ambiguous: it is 1250 if `formatNumber` groups with a comma, and is rejected otherwise.
 */
export function parseAmount(text: string, formatNumber: (value: number) => string): ParseResult {
  const normalizedText = normalizeText(text);
  if (LETTER.test(normalizedText)) return { issue: "hasLetters" };
  if (SIGNIFICANT_SYMBOL.test(normalizedText)) return { issue: "notNumber" };

  const signedText = normalizedText.replace(CURRENCY_SYMBOLS, "").trim();
  if (signedText === "") return { issue: "empty" };

  const unsignedText = signedText.replace(/^[+-] */, "");
  if (!DIGITS_AND_SEPARATORS.test(unsignedText)) return { issue: "notNumber" };

  const groupSeparator = normalizeText(formatNumber(10_000)).charAt(2);
  if (AMBIGUOUS_NUMBER.test(unsignedText) && unsignedText.at(-4) !== groupSeparator) {
    return { issue: "tooManyDecimals" };
  }

  const magnitude = parseMagnitude(unsignedText);
  if (magnitude === null) {
    return { issue: LONG_FRACTION.test(unsignedText) ? "tooManyDecimals" : "invalidGrouping" };
  }
  if (magnitude > MAX_AMOUNT) return { issue: "tooLarge" };
  return { amount: signedText.startsWith("-") ? -magnitude : magnitude };
}

/** Maps the variants of each digit, sign and separator to ASCII. */
function normalizeText(text: string): string {
  return normalizeDigits(text)
    .replace(FORMAT_CHARACTERS, "")
    .replace(/[−–—－]/g, "-")
    .replace(/[٫．。]/g, ".")
    .replace(/[،，]/g, ",")
    .replace(/[\s'’٬]/g, " ")
    .trim();
}

/** Returns null when the separators in `unsignedText` are in invalid positions. */
function parseMagnitude(unsignedText: string): number | null {
  const [, integerText = "", decimalSeparator, fractionText = ""] =
    NUMBER_PARTS.exec(unsignedText) ?? [];
  const integerDigits = integerText.replace(/\D/g, "");
  const isGrouped = integerDigits !== integerText;
  if (isGrouped && !GROUPED_INTEGER.test(integerText)) return null;
  if (decimalSeparator && integerText.includes(decimalSeparator)) return null;
  return Number(`${integerDigits}.${fractionText}`);
}
