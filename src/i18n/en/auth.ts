import type { AuthErrorCode } from "@tarang/domain/auth";

export const auth = {
  signIn: {
    title: "Physics, with your teacher beside you",
    subtitle: "Live classes, tests and quick answers to your doubts, all in Tarang.",
    otherLanguage: "हिन्दी",
    getCode: "Get code",
    privacy: "No ads. Classmates never see your number.",
  },
  contact: {
    phone: { tab: "Phone", label: "Mobile number", hint: "We'll text you a six-digit code." },
    email: { tab: "E-mail", label: "E-mail address", hint: "We'll e-mail you a six-digit code." },
  },
  removeContact: "Remove {{contact}}",
  code: {
    title: "Enter your code",
    label: "Six-digit code",
    sentTo: "We sent six digits to {{contact}}.",
    verify: "Verify",
    resend: "Send a new code",
    resendIn: "You can ask for a new code in {{time}}",
    resent: "We sent a new code.",
  },
  signUp: {
    title: "Welcome to Tarang",
    invited: "You've been invited to teach. Your account will be a teacher's.",
    nameLabel: "Your full name",
    roleLabel: "I am a",
    roleHint: "You can't change this later. Teachers join by invitation.",
    student: "Attend classes, take tests, ask doubts",
    parent: "Follow your child's progress and pay fees",
  },
};

export const authErrors: Record<AuthErrorCode, string> = {
  invalidPhone: "Enter a 10-digit Indian mobile number.",
  invalidEmail: "Enter an e-mail address, like name@example.com.",
  invalidContact: "Enter a 10-digit mobile number or an e-mail address.",
  invalidCodeFormat: "The code has six digits.",
  wrongCode: "That code isn't right. Check it and try again.",
  codeExpired: "That code has expired or was already used. Ask for a new one.",
  tooManyGuesses: "Too many wrong tries. Ask for a new code.",
  smsUnavailable: "Text messages aren't available. Please use an e-mail address.",
  codeNotSent: "We couldn't send the code. Please try again.",
  contactInUse: "Another Tarang account already uses this number or address.",
  notInvited: "Teachers join by invitation. Ask a teacher to invite you.",
};
