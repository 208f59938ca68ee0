import type { LiveClassErrorCode } from "@tarang/domain/live-class";

export const liveClass = {};

export const liveClassErrors: Record<LiveClassErrorCode, string> = {};
