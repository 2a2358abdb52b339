export function FocusHistoryPage() {
  return null;
}
