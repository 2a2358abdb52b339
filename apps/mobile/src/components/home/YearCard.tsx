export function YearCard() {
  return null;
}
