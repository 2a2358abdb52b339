export function TrackerDetailPage() {
  return null;
}
