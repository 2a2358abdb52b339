export function AppLockPage() {
  return null;
}
