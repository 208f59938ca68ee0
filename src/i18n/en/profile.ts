import type { ProfileErrorCode } from "@tarang/domain/profile";

export const profile = {
  sections: {
    study: "My studies",
    teaching: "Teaching",
    account: "Account",
    settings: "Settings",
    privacy: "Your data",
  },
  editName: "Edit name",
  nameLabel: "Your full name",
  notAdded: "Not added",
  performance: "Performance",
  linkCode: "Parent link code",
  linkCodeHint: "Let a parent follow your progress",
  assignments: "Assignments",
  fees: "Fees and receipts",
  savedMaterial: "Saved for offline",
  linkWard: "Link a child",
  feesOverview: "Fees",
  notifications: "Notifications",
  theme: { title: "Theme", system: "Same as phone", light: "Light", dark: "Dark" },
  language: { title: "Language", system: "Same as phone", en: "English", hi: "हिन्दी" },
  contact: {
    phone: "Mobile number",
    email: "E-mail address",
    intro: "You can sign in with it once you've confirmed the code that we send.",
    getCode: "Get code",
    confirm: "Confirm",
    changed: "Saved. You can now sign in with it.",
  },
  invite: {
    title: "Invite a teacher",
    intro:
      "They become a teacher when they first sign in with this contact, within 30 days. Each teacher sees only their own batches.",
    label: "Mobile number or e-mail address",
    emailLabel: "E-mail address",
    submit: "Send invitation",
    sent: "{{contact}} is invited.",
    pending: "Yet to sign in",
    expires: "Valid until {{date}}",
  },
  signOut: {
    label: "Sign out",
    title: "Sign out of Tarang?",
    message:
      "Files and results saved on this phone will be removed. Your account keeps everything else.",
    unsent_one:
      "{{count}} answer sheet or message hasn't been sent yet, and will be lost if you sign out now.",
    unsent_other:
      "{{count}} answer sheets or messages haven't been sent yet, and will be lost if you sign out now.",
  },
  export: { label: "Download my data", preparing: "Preparing your file…" },
  privacy: {
    title: "Privacy",
    headline: "Your data is for your studies, and nothing else",
    noAds: {
      title: "No ads, no tracking",
      text: "Tarang shows no advertising and has no tracking tools. We never sell your data or use it for advertising.",
    },
    stored: {
      title: "What we keep",
      text: "Your name, number or e-mail, batches, attendance, answers, marks, doubts, messages, photos and fee records. Photos are stored without their location. Notifications are deleted after six months.",
    },
    classmates: {
      title: "What classmates see",
      text: "Your name and score on leaderboards, and what you write in a live class. They never see your number, e-mail, work or fees.",
    },
    teachers: {
      title: "What teachers see",
      text: "The attendance, work, marks and fees of students in their own batches.",
    },
    parents: {
      title: "What parents see",
      text: "A parent sees a child's scores, attendance, assignments and fees only after entering the child's link code. Either of them can unlink.",
    },
    transit: {
      title: "Encrypted on the way",
      text: "Everything between your phone and Tarang travels encrypted. Card and bank details never reach us.",
    },
    control: {
      title: "You're in control",
      text: "From Profile you can download your data, or delete your account at any time.",
    },
  },
  deletion: {
    label: "Request data deletion",
    title: "Delete your account",
    headline: "This can't be undone",
    intro: "Your account is hidden at once, and your data is erased after {{days}} days.",
    goes: "What goes",
    stays: "What stays, without your name",
    account: "Your name, number and e-mail",
    student: "Your batches, results, attendance, doubts and uploads",
    parent: "Your links to your children, and your chats",
    teacher: "Your courses close, and your files and messages are erased",
    aggregates: "Batch averages and totals",
    payments: "The amounts of payments, for the accounts",
    noRefund: "Fees already paid aren't refunded automatically. Talk to your teacher first.",
    runningBatches_one: "Your {{count}} running batch will end, and its students will lose access.",
    runningBatches_other:
      "Your {{count}} running batches will end, and their students will lose access.",
    endBatchesTitle: "End your running batches?",
    endBatches: "End batches and continue",
    sendCode: "Send me a code to confirm",
    confirm: "Delete my account",
    done: "Your account has been deleted.",
  },
};

export const profileErrors: Record<ProfileErrorCode, string> = {
  exportTooLarge:
    "Your data is over 20 MB, which is too much for one file. Please ask whoever runs your Tarang for a copy.",
};
