export function RecurringItemsPage() {
  return null;
}
