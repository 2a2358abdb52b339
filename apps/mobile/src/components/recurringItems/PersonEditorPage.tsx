export function PersonEditorPage() {
  return null;
}
