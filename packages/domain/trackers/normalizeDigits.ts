const DIGIT = /\p{Decimal_Number}/u;

/** Replaces the decimal digits of every script with ASCII digits. */
export function normalizeDigits(text: string): string {
  return Array.from(text, (character) =>
    DIGIT.test(character) ? getDigitValue(character) : character,
  ).join("");
}

/** Unicode encodes each set of digits consecutively from 0 to 9, and sets can be adjacent. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let firstCodePoint = codePoint;
  while (DIGIT.test(String.fromCodePoint(firstCodePoint - 1))) firstCodePoint -= 1;
  return (codePoint - firstCodePoint) % 10;
}
