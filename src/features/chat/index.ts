export function ChatSync() {
  return null;
}

export function useUnreadChatCount(): number {
  return 0;
}
