import type { ParentsErrorCode } from "@tarang/domain/parents";

export const parents = {
  linkedOn: "Linked on {{date}}",
  code: {
    title: "Your link code",
    hint: "A parent enters it in Tarang to follow your progress.",
    copy: "Copy",
    copied: "Code copied",
    shareMessage:
      "Follow my progress on Tarang: sign in as a parent, tap “Link a child” and enter {{code}}",
  },
  regenerate: {
    action: "Get a new code",
    title: "Replace your code?",
    message: "The old code stops working. Parents who are already linked stay linked.",
    confirm: "Replace code",
    done: "You have a new code",
  },
  linked: {
    title: "Parents",
    section: "Linked parents ({{linkedCount}} of {{limit}})",
    emptyTitle: "No one is linked yet",
    emptyMessage: "Share your code with a parent or guardian.",
    privacy:
      "A linked parent sees your scores, attendance, assignments and fees, but not your doubts.",
  },
  link: {
    title: "Link a child",
    codeLabel: "Link code",
    codeHint: "Six letters and digits.",
    stepsTitle: "Where to find the code",
    steps: {
      openProfile: "Open Tarang on your child's phone and go to Profile.",
      readCode: "Tap “Parent link code”. Your child can also share it with you.",
      enterCode: "Enter the code here.",
    },
    action: "Link child",
    done: "{{name}} is linked",
    wards: "Your children",
  },
  unlink: {
    action: "Unlink",
    title: "Unlink {{name}}?",
    messageForParent:
      "You will no longer see their scores, attendance or fees. You can link again with their code.",
    messageForStudent:
      "They will no longer see your progress. Get a new code too, or they can link again with this one.",
    done: "{{name}} is unlinked",
  },
  home: {
    emptyTitle: "Follow your child's progress",
    emptyMessage: "Link your child to see scores, attendance and fees, and to talk to the teacher.",
    notEnrolledTitle: "{{name}} hasn't joined a batch yet",
    notEnrolledMessage: "Scores, attendance and fees will appear here once they enroll.",
    tasks: "For you",
    records: "Classes and homework",
    attendance: "Attendance",
    attendanceDetails: "{{presentCount}} of {{sessionCount}} classes attended",
    noClasses: "No classes held yet",
    missedCount_one: "{{count}} missed",
    missedCount_other: "{{count}} missed",
    assignments: "Assignments",
    assignmentDetails: "{{submittedCount}} of {{totalCount}} submitted",
    noAssignments: "None in a current batch",
  },
};

export const parentsErrors: Record<ParentsErrorCode, string> = {
  invalidLinkCodeFormat: "Enter the six letters and digits of the code.",
  wrongLinkCode:
    "That code isn't right, or it has been replaced. Ask your child for the current one.",
  tooManyParents:
    "This student already has {{limit}} linked parents. One has to be unlinked first.",
  tooManyWards: "You can link up to {{limit}} children.",
};
