export function IdeaPickerPage() {
  return null;
}
