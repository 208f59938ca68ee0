export function ChatRoomScreen() {
  return null;
}
