export function GoalDetailPage() {
  return null;
}
