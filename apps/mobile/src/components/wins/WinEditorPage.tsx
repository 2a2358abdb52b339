export function WinEditorPage() {
  return null;
}
