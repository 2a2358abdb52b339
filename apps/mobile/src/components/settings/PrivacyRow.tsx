export function PrivacyRow() {
  return null;
}
