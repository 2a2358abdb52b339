export function FastEditorPage() {
  return null;
}
