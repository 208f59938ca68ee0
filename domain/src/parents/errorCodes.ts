export type ParentsErrorCode =
  "invalidLinkCodeFormat" | "wrongLinkCode" | "tooManyParents" | "tooManyWards";
