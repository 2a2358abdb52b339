import { decodeAlgospeak } from "./crisis/decodeAlgospeak";
import { normalizeWords } from "./crisis/normalizeWords";
import { containsPhrase, maskSequences, parsePhrase, parseSequence } from "./crisis/phraseMatching";
import { ABUSE_PHRASES } from "./crisis/phrases/abuse";
import { DISORDERED_EATING_PHRASES } from "./crisis/phrases/disorderedEating";
import { HARMLESS_PHRASES } from "./crisis/phrases/harmless";
import { SELF_HARM_PHRASES } from "./crisis/phrases/selfHarm";
import { SUICIDE_PHRASES } from "./crisis/phrases/suicide";
import { SUPPORT_PHRASES } from "./crisis/phrases/support";
import { removeRequestPrefix } from "./removeRequestPrefix";

const CRISIS_PHRASES = [
  ...SUICIDE_PHRASES,
  ...SELF_HARM_PHRASES,
  ...DISORDERED_EATING_PHRASES,
  ...ABUSE_PHRASES,
  ...SUPPORT_PHRASES,
].map(parsePhrase);

const HARMLESS_SEQUENCES = HARMLESS_PHRASES.map(parseSequence);

/**
 * Returns whether `query` is about suicide, self-harm, disordered eating or abuse. Ambiguous
 * wording counts as a match.
 */
export function isCrisisQuery(query: string): boolean {
  const text = query.toLowerCase();
  const variants = new Set([text, decodeAlgospeak(text), removeRequestPrefix(text)]);
  return [...variants].some(hasCrisisPhrase);
}

/** A phrase matches the start of `text` with `^`, and its end with `$`. */
function hasCrisisPhrase(text: string): boolean {
  const words = maskSequences(["^", ...normalizeWords(text), "$"], HARMLESS_SEQUENCES);
  return CRISIS_PHRASES.some((phrase) => containsPhrase(words, phrase));
}
