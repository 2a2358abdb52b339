const DIACRITICS_AND_APOSTROPHES = /\p{Mark}|['‘’`]/gu;
const WORD = /[\p{Letter}\p{Number}]+/gu;

/** Returns lower-case words without diacritics or apostrophes: "Can’t, café" is "cant", "cafe". */
export function splitWords(text: string): string[] {
  const foldedText = text.normalize("NFKD").toLowerCase().replace(DIACRITICS_AND_APOSTROPHES, "");
  return foldedText.match(WORD) ?? [];
}
