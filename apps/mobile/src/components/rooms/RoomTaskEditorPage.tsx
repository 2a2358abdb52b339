export function RoomTaskEditorPage() {
  return null;
}
