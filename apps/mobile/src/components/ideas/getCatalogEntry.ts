/** Routes receive ids only from the bundled catalog, so an unknown `id` is a programming error. */
export function getCatalogEntry<Entry extends { id: string }>(entries: Entry[], id: string): Entry {
  const entry = entries.find((candidate) => candidate.id === id);
  if (!entry) throw new Error(`The catalog has no entry with the id "${id}"`);
  return entry;
}
