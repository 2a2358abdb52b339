export function RoomsCard() {
  return null;
}
