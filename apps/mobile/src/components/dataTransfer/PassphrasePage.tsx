export function PassphrasePage() {
  return null;
}
