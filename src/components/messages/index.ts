export { Conversation } from "./Conversation";
export type { Message } from "./Message";
export { useMessageDrafts } from "./MessageComposer";
