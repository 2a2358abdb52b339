export function ChoreIdeasPage() {
  return null;
}
