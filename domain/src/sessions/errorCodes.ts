export type SessionsErrorCode =
  | "invalidMeetingLink"
  | "meetingLinkRequired"
  | "noWeekdays"
  | "seriesEmpty"
  | "seriesTooLong"
  | "sessionAfterBatchEnd"
  | "sessionAlreadyStarted"
  | "sessionInPast"
  | "sessionNotLive"
  | "sessionNotOpen"
  | "sessionOver";
