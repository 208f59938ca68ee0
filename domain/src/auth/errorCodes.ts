export type AuthErrorCode =
  | "invalidPhone"
  | "invalidEmail"
  | "invalidContact"
  | "invalidCodeFormat"
  | "wrongCode"
  | "codeExpired"
  | "tooManyGuesses"
  | "smsUnavailable"
  | "codeNotSent"
  | "contactInUse"
  | "notInvited";
