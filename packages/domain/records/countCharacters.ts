/** Counts as the text schemas do: in code points, without leading and trailing whitespace. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}
