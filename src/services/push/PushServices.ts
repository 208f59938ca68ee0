import type { PushData } from "@tarang/domain/notifications";

type Unsubscribe = () => void;

/** Remote pushes, and the notifications that arrive or are tapped. */
export interface PushService {
  /** Resolves to this phone's token. It needs no permission. */
  register(): Promise<string>;
  /** Invalidates the token at the provider. */
  unregister(): Promise<void>;
  onTokenChange(handler: (token: string) => void): Unsubscribe;
  /** Reports a notification that arrives in the foreground; `handler` decides whether it shows. */
  onReceive(handler: (data: PushData) => { isShown: boolean }): Unsubscribe;
  /** Reports each tap once, including one from before the call, such as the launching tap. */
  onOpen(handler: (data: PushData) => void): Unsubscribe;
}

/** `askable` means that the system prompt can still be shown; `denied` needs the phone's settings. */
export type NotificationPermission = "granted" | "askable" | "denied";

export interface ScheduledNotification {
  /** Replaces a scheduled notification with the same id. */
  id: string;
  title: string;
  body: string;
  data: PushData;
  /** On the phone's clock. An instant that has passed fires at once. */
  firesAt: Date;
}

/** The phone's permission, schedule and tray. It works without a push provider. */
export interface NotificationCenter {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  schedule(notification: ScheduledNotification): Promise<void>;
  cancelScheduled(): Promise<void>;
  dismissShown(): Promise<void>;
  /** Present where a scheduled notification can be late until the user allows exact alarms. */
  openExactAlarmSettings?: () => Promise<void>;
}

export interface PushServices {
  pushService: PushService;
  notificationCenter: NotificationCenter;
}
