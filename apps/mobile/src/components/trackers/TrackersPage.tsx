export function TrackersPage() {
  return null;
}
