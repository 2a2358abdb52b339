const LETTERS_BY_SYMBOL: Record<string, string> = {
  "0": "o",
  "1": "i",
  "3": "e",
  "4": "a",
  "5": "s",
  "!": "i",
  "@": "a",
  $: "s",
  "⭐": "star",
};

const SYMBOL_BESIDE_LETTER = /[01345!@$⭐]+[a-z]|[a-z][01345]+\b/g;
/** U+FE0F is the variation selector that keyboards append to an emoji. */
const MASKING_CHARACTER = /[*./]|\uFE0F/g;
const SPACED_LETTERS = /\b[a-z]( [a-z]\b){2,}/g;
const REPEATED_LETTER = /([a-z])\1{2,}/g;

/** Reverses spellings that evade content filters: "k1ll", "s/h", "k m s", "⭐ving" and "dieee". */
export function decodeAlgospeak(lowerCaseText: string): string {
  return lowerCaseText
    .replace(MASKING_CHARACTER, "")
    .replace(SPACED_LETTERS, (match) => match.replaceAll(" ", ""))
    .replace(SYMBOL_BESIDE_LETTER, (match) =>
      [...match].map((character) => LETTERS_BY_SYMBOL[character] ?? character).join(""),
    )
    .replace(REPEATED_LETTER, "$1");
}
