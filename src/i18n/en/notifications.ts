export const notifications = {
  channelName: "Updates and reminders",
  greeting: { morning: "Good morning", afternoon: "Good afternoon", evening: "Good evening" },
  inbox: {
    title: "Inbox",
    unread: "Unread",
    markAllRead: "Mark all as read",
    emptyTitle: "Nothing new yet",
    emptyMessage: {
      student: "Announcements, reminders and your teacher's replies will appear here.",
      parent: "Your child's results, missed classes and fee reminders will appear here.",
      teacher: "Doubts, payments and messages from parents will appear here.",
    },
  },
  permission: {
    ask: "Get reminders and updates on this phone.",
    allow: "Turn on",
    denied: "Notifications are off. Updates still reach your inbox.",
    settings: "Settings",
  },
  settings: {
    title: "Notification settings",
    heading: "Notifications",
    intro: "Choose what alerts you on your phone. Everything still reaches your inbox.",
    remindersOnly:
      "Choose which reminders this phone gives you. All other updates reach your inbox.",
    exactAlarms: "Get reminders on time",
    exactAlarmsHint: "Allow alarms for Tarang, or they can be up to an hour late.",
    inboxOnlyTitle: "Updates reach your inbox",
    inboxOnlyMessage: "Phone alerts aren't available yet. Tap the bell on Home to see what's new.",
  },
  categories: {
    announcements: { title: "Announcements", hint: "Exam dates, special classes and new courses" },
    classes: { title: "Classes", hint: "Reminders, schedule changes and absences" },
    tests: { title: "Tests", hint: "Opening, closing and results" },
    assignments: { title: "Assignments", hint: "New work, submissions and marks" },
    material: { title: "Material", hint: "New notes and worksheets" },
    doubts: { title: "Doubts", hint: "Questions and replies" },
    fees: { title: "Fees", hint: "Due dates, payments and receipts" },
    chat: { title: "Chat", hint: "New messages" },
    account: { title: "Account", hint: "Changes to your account and access" },
  },
  reminders: {
    classStart: "Class starts in 15 minutes, at {{time}}.",
    testOpen: "The test is open now.",
    testClose: "The test closes at {{time}}.",
    assignmentDue: "The assignment is due tomorrow at {{time}}.",
  },
};
