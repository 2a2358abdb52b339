export function FocusSessionEditorPage() {
  return null;
}
