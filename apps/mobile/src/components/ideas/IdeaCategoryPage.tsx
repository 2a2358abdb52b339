export function IdeaCategoryPage() {
  return null;
}
