export function HabitIdeaPage() {
  return null;
}
