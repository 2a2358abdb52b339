export function FocusSettingsPage() {
  return null;
}
