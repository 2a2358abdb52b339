export function FocusCard() {
  return null;
}
