export const announcements = {
  title: "Announcement",
  new: "New announcement",
  postedEarlier:
    "Your earlier try had been posted. It now has your text, but keeps its batches and link.",
  posted: "Announcement posted",
  allBatches: "All my batches",
  kinds: {
    update: "Update",
    exam: "Exam",
    special: "Special event",
    session: "Class",
    course: "Course",
  },
  list: {
    title: "Announcements",
    emptyTitle: "No announcements yet",
    emptyForTeacher: "Tell your students about exam dates, special classes and new courses.",
    emptyForStudent: "Exam dates, special classes and news from your teacher will appear here.",
  },
  form: {
    audience: "Send to",
    kind: "What is it about?",
    title: "Title",
    body: "Message",
    post: "Post announcement",
  },
  link: {
    label: "Link (optional)",
    hint: "Students land here when they tap the announcement.",
    placeholder: "Test, class, material or course",
    sheetTitle: "What should it open?",
    remove: "Remove link",
    coursesOnly: "To link a test, a class or material, send the announcement to one batch.",
    types: { Test: "Test", Session: "Class", Material: "Material", Course: "Course" },
    open: {
      Test: "Open the test",
      Session: "Open the class",
      Material: "Open the material",
      Course: "See the course",
    },
    empty: {
      Test: "This batch has no published tests",
      Session: "This batch has no upcoming classes",
      Material: "This batch has no material",
      Course: "You have no published courses",
    },
  },
  edit: {
    title: "Edit announcement",
    hint: "Students see the new text in their inbox. They aren't alerted again.",
    saved: "Announcement updated",
  },
  deletion: {
    title: "Delete this announcement?",
    message: "It is also removed from every student's inbox.",
    done: "Announcement deleted",
  },
};
