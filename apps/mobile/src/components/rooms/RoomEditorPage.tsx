export function RoomEditorPage() {
  return null;
}
