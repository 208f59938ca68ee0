import type { ProfileErrorCode } from "@tarang/domain/profile";

export const profile = {};

export const profileErrors: Record<ProfileErrorCode, string> = {};
