export type TestBuilderErrorCode = never;
