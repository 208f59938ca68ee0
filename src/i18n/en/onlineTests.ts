import type { OnlineTestsErrorCode } from "@tarang/domain/online-tests";

export const onlineTests = {};

export const onlineTestsErrors: Record<OnlineTestsErrorCode, string> = {};
