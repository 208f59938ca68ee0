import type { FeesErrorCode } from "@tarang/domain/fees";

export const fees = {};

export const feesErrors: Record<FeesErrorCode, string> = {};
