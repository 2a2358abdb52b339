export function RecurringItemsCard() {
  return null;
}
