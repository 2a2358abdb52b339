export function FocusPage() {
  return null;
}
