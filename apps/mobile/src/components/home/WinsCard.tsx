export function WinsCard() {
  return null;
}
