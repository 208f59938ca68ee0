export { ChatSync } from "./components/ChatSync";
export { ContactRow } from "./components/ContactRow";
export { useUnreadChatCount } from "./hooks/threads";
