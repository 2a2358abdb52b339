export function CheckInCard() {
  return null;
}
