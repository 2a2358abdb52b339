export function RemindersRow() {
  return null;
}
