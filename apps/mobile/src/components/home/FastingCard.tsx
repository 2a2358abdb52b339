export function FastingCard() {
  return null;
}
