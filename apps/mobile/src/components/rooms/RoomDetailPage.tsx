export function RoomDetailPage() {
  return null;
}
