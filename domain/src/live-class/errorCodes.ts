export type LiveClassErrorCode = "callsUnavailable" | "handNotRaised";
