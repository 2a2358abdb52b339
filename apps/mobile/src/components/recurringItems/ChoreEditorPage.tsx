export function ChoreEditorPage() {
  return null;
}
