export function GoalEditorPage() {
  return null;
}
