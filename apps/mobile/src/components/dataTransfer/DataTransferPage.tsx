export function DataTransferPage() {
  return null;
}
