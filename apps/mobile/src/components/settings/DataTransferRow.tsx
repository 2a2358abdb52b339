export function DataTransferRow() {
  return null;
}
