export function GoalIdeaPage() {
  return null;
}
