export type DoubtsErrorCode = "doubtTooShort";
