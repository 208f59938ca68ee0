export const chat = {
  newChat: "New chat",
  messageContact: "Message {{name}}",
  relation: {
    parent: "{{name}}'s parent",
    teacher: "{{name}}'s teacher",
    none: "No longer linked",
  },
  list: {
    emptyTitle: "No chats yet",
    parent: {
      message: "Ask the teacher how your child is doing. Only the two of you see the chat.",
      action: "Message a teacher",
    },
    teacher: {
      message: "Messages from parents appear here. You can also write first.",
      action: "Message a parent",
    },
  },
  preview: {
    own: "You: {{text}}",
    photo: "Photo",
    waiting: "Waiting to send",
    failed: "A message wasn't sent",
  },
  room: {
    composer: "Message",
    emptyTitle: "Start the conversation",
    emptyMessage: "Only you and {{name}} can see these messages.",
    closed: {
      parent: "Link your child again to message this teacher.",
      teacher: "This parent is no longer linked to one of your students.",
    },
  },
  picker: {
    search: "Search students",
    parentsOf: "{{name}}'s parents",
    teachersOf: "{{name}}'s teachers",
    emptyTitle: "No students here",
    emptyMessage: "Once students join a batch, you can message their parents.",
  },
  noContacts: {
    parent: {
      title: "No parent is linked yet",
      message: "Ask the student to share the link code from their Profile.",
    },
    teacher: { title: "No teacher yet", message: "Teachers appear once your child joins a batch." },
  },
  noWard: { title: "Link your child first", message: "Then you can message their teachers." },
};
