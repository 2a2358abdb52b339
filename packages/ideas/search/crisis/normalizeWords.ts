import { splitWords } from "../splitWords";
import { addWords, findCorrections, type Vocabulary } from "../vocabulary";

/** Removed from phrases and from queries, so "dad is always hitting me" equals "dad hitting me". */
export const IGNORED_WORDS = new Set(
  splitWords(`
    a actually always am an are been completely constantly even ever fucking has have is just keeps
    kinda literally lowkey own really so sometimes still the to very was were
  `),
);

const VARIANTS_BY_WORD = {
  altogether: ["at all"],
  anymore: ["any more", "any longer"],
  cant: ["cannot", "can not"],
  dont: ["do not", "doesnt", "does not", "no longer", "dnt"],
  going: ["gonna", "imma", "finna"],
  i: ["im", "ive", "id"],
  myself: ["my self", "my slef", "me self"],
  nobody: ["no one", "noone", "no1"],
  self: ["slef", "sef", "selv"],
  themselves: [
    "themself",
    "them self",
    "them selves",
    "himself",
    "him self",
    "herself",
    "her self",
  ],
  vomit: ["throw up", "throwup", "threw up", "puke", "barf"],
  vomiting: ["throwing up", "puking"],
  want: ["want 2", "wants", "wanted", "wanting", "wanna", "wana"],
  yourself: ["your self", "yourselves", "urself", "ur self"],
};

/** Words that are recognised with one typo. No common word is one edit away from any of them. */
const CORRECTABLE_WORDS: Vocabulary = new Map();
addWords(
  CORRECTABLE_WORDS,
  splitWords("abusive anorexia anorexic bulimia bulimic molested myself suicidal suicide"),
);

/** Returns the words of `query` in their canonical spelling, without `IGNORED_WORDS`. */
export function normalizeWords(query: string): string[] {
  let text = ` ${splitWords(query).join(" ")} `;
  for (const [word, variants] of Object.entries(VARIANTS_BY_WORD)) {
    for (const variant of variants) text = text.replaceAll(` ${variant} `, ` ${word} `);
  }
  return splitWords(text)
    .filter((word) => !IGNORED_WORDS.has(word))
    .map(correctWord);
}

function correctWord(word: string): string {
  const { corrections, editCount } = findCorrections(CORRECTABLE_WORDS, word);
  return editCount === 1 ? (corrections[0] ?? word) : word;
}
