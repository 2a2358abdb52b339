export function FastingPage() {
  return null;
}
