export function IdeaCollectionPage() {
  return null;
}
