import type { NotificationsErrorCode } from "@tarang/domain/notifications";

export const notifications = {};

export const notificationsErrors: Record<NotificationsErrorCode, string> = {};
