export function TrackerStepEditorPage() {
  return null;
}
