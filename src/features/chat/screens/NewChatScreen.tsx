export function NewChatScreen() {
  return null;
}
