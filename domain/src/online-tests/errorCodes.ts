export type OnlineTestsErrorCode =
  | "questionEmpty"
  | "optionsInvalid"
  | "answerKeyInvalid"
  | "answerRangeInvalid"
  | "paperTooLarge"
  | "closesBeforeOpening"
  | "closingTimePassed"
  | "closingTimeNotLater"
  | "testNotOpen"
  | "testClosed"
  | "testCancelled"
  | "testHasAttempts"
  | "keysNotReleased";
