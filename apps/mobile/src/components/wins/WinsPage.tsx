export function WinsPage() {
  return null;
}
