import type { DoubtsErrorCode } from "@tarang/domain/doubts";

export const doubts = {
  title: "Doubts",
  ask: "Ask a doubt",
  all: "All",
  photoCount_one: "Photo",
  photoCount_other: "{{count}} photos",
  testQuestion: "Test question",
  status: {
    open: "Waiting",
    answered: "Answered",
    resolved: "Resolved",
    followUp: "Follow-up",
  },
  list: {
    emptyTitle: "Stuck on a question?",
    emptyMessage: "Take a photo of it and your teacher will reply right here.",
    noMatchTitle: "No doubts here",
    noMatchMessage: "None match this filter.",
    showAll: "Show all",
    noBatchTitle: "Join a batch to ask doubts",
    noBatchMessage: "Your batch's teacher answers your doubts here.",
    browseCourses: "Browse courses",
  },
  form: {
    photosLabel: "Photos of the question",
    workingLabel: "Photos of your working (optional)",
    textLabel: "Your question",
    textPlaceholder: "What have you tried, and where are you stuck?",
    textHint: "Optional if you add a photo.",
    send: "Send to teacher",
  },
  thread: {
    reply: "Reply",
    resolve: "Mark as resolved",
    reopen: "Reopen",
    resolved: "Marked as resolved",
    reopened: "Reopened",
    waiting: "Your teacher hasn't replied yet. We'll notify you.",
    drawOnPhoto: "Draw on photo",
    drawOnNumberedPhoto: "Draw on photo {{number}}",
    closed: "You're no longer in this batch, so you can't reply.",
    deleteTitle: "Delete this doubt?",
    deleteMessage: "Its replies will be deleted too. This can't be undone.",
    deleted: "Doubt deleted",
  },
  inbox: {
    open: "Unanswered",
    answered: "Answered",
    resolved: "Resolved",
    batch: "Batch",
    allBatches: "All batches",
    allChapters: "All chapters",
    emptyTitle: "No doubts yet",
    emptyMessage: "When a student asks one, it will appear here.",
  },
};

export const doubtsErrors: Record<DoubtsErrorCode, string> = {
  doubtTooShort: "Add a photo, or write at least 10 characters.",
};
