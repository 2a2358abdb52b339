export function TrackerEditorPage() {
  return null;
}
