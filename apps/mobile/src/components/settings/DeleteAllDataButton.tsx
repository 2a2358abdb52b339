export function DeleteAllDataButton() {
  return null;
}
