import type { PushData } from "@tarang/domain/notifications";
import type {
  NotificationCenter,
  NotificationPermission,
  PushService,
  ScheduledNotification,
} from "../../../src/services/push/PushServices";

declare global {
  interface Window {
    /** Lets a test read and tap the notifications, and set the permission. */
    notificationTray: PreviewNotificationTray;
  }
}

const PERMISSION_KEY = "notification-permission";
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;
const BANNER_DURATION_MS = 8000;
const BANNER_STYLE =
  "position:fixed;top:16px;right:16px;width:320px;padding:14px;border:0;border-radius:14px;background:#fff;box-shadow:0 6px 24px #0004;font:14px/20px system-ui;text-align:left;cursor:pointer";

/** The phone's notification tray. Its banners appear on the page around the phone-sized frame. */
export class PreviewNotificationTray implements NotificationCenter {
  shown: ScheduledNotification[] = [];
  private readonly timersById = new Map<string, ReturnType<typeof setTimeout>>();
  private receiveHandler: Parameters<PushService["onReceive"]>[0] | null = null;
  private openHandler: ((data: PushData) => void) | null = null;
  private unreportedTap: PushData | null = null;

  setPermission(permission: NotificationPermission): void {
    localStorage.setItem(PERMISSION_KEY, permission);
  }

  getPermission(): Promise<NotificationPermission> {
    const stored = localStorage.getItem(PERMISSION_KEY) as NotificationPermission | null;
    return Promise.resolve(stored ?? "granted");
  }

  async requestPermission(): Promise<NotificationPermission> {
    if ((await this.getPermission()) === "askable") this.setPermission("granted");
    return this.getPermission();
  }

  schedule(notification: ScheduledNotification): Promise<void> {
    const delayMs = Math.min(notification.firesAt.getTime() - Date.now(), MAX_TIMER_DELAY_MS);
    clearTimeout(this.timersById.get(notification.id));
    this.timersById.set(
      notification.id,
      setTimeout(() => void this.show(notification), delayMs),
    );
    return Promise.resolve();
  }

  cancelScheduled(): Promise<void> {
    this.timersById.forEach((timer) => clearTimeout(timer));
    this.timersById.clear();
    return Promise.resolve();
  }

  dismissShown(): Promise<void> {
    this.shown = [];
    return Promise.resolve();
  }

  readonly onReceive: PushService["onReceive"] = (handler) => {
    this.receiveHandler = handler;
    return () => (this.receiveHandler = null);
  };

  readonly onOpen: PushService["onOpen"] = (handler) => {
    this.openHandler = handler;
    if (this.unreportedTap) handler(this.unreportedTap);
    this.unreportedTap = null;
    return () => (this.openHandler = null);
  };

  tap({ id, data }: Pick<ScheduledNotification, "id" | "data">): void {
    this.shown = this.shown.filter((notification) => notification.id !== id);
    if (this.openHandler) this.openHandler(data);
    else this.unreportedTap = data;
  }

  private async show(notification: ScheduledNotification): Promise<void> {
    if ((await this.getPermission()) !== "granted") return;
    if (this.receiveHandler?.(notification.data).isShown === false) return;
    this.shown.push(notification);
    if (window.parent !== window) this.showBanner(notification);
  }

  private showBanner(notification: ScheduledNotification): void {
    const banner = window.parent.document.createElement("button");
    banner.style.cssText = BANNER_STYLE;
    banner.innerText = `${notification.title}\n${notification.body}`;
    banner.onclick = () => {
      banner.remove();
      this.tap(notification);
    };
    window.parent.document.body.append(banner);
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  }
}
