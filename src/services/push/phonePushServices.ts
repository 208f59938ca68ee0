import { pushDataSchema } from "@tarang/domain/notifications";
import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";
import { i18n } from "../../i18n";
import type {
  NotificationCenter,
  NotificationPermission,
  PushService,
  PushServices,
} from "./PushServices";

/** Also the `defaultChannel` of the expo-notifications plugin in app.json. */
const CHANNEL_ID = "default";
/** iOS rounds a trigger down to the second and rejects one that has passed; Android drops it. */
const MIN_TRIGGER_DELAY_MS = 2000;
/** From this API level on, Android does not grant `SCHEDULE_EXACT_ALARM` at installation. */
const EXACT_ALARM_OPT_IN_API_LEVEL = 34;

/** Android shows neither the permission prompt nor a notification until a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t("notifications:channelName"),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function readPushData({ request }: Notifications.Notification) {
  return pushDataSchema.safeParse(request.content.data).data;
}

function toPermission(
  response: Notifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (response.status === Notifications.PermissionStatus.GRANTED) return "granted";
  // On Android, `granted` can stay true while the app's notifications are switched off.
  return response.canAskAgain && !response.granted ? "askable" : "denied";
}

const pushService: PushService = {
  async register() {
    await createChannel();
    return String((await Notifications.getDevicePushTokenAsync()).data);
  },
  unregister: () => Notifications.unregisterForNotificationsAsync(),
  onTokenChange(handler) {
    const subscription = Notifications.addPushTokenListener(({ data }) => handler(String(data)));
    return () => subscription.remove();
  },
  onReceive(handler) {
    Notifications.setNotificationHandler({
      handleNotification(notification) {
        const data = readPushData(notification);
        const isShown = data === undefined || handler(data).isShown;
        return Promise.resolve({
          shouldShowBanner: isShown,
          shouldShowList: isShown,
          shouldPlaySound: isShown,
          shouldSetBadge: false,
        });
      },
    });
    return () => Notifications.setNotificationHandler(null);
  },
  onOpen(handler) {
    function reportResponse(response: Notifications.NotificationResponse | null) {
      if (response === null) return;
      Notifications.clearLastNotificationResponse();
      const data = readPushData(response.notification);
      if (data) handler(data);
    }
    reportResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
    return () => subscription.remove();
  },
};

const notificationCenter: NotificationCenter = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    await createChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },
  async schedule({ id, title, body, data, firesAt }) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(Math.max(firesAt.getTime(), Date.now() + MIN_TRIGGER_DELAY_MS)),
        channelId: CHANNEL_ID,
      },
    });
  },
  cancelScheduled: () => Notifications.cancelAllScheduledNotificationsAsync(),
  dismissShown: () => Notifications.dismissAllNotificationsAsync(),
};

function openExactAlarmSettings(): Promise<void> {
  return Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM");
}

export function createPhonePushServices(): PushServices {
  const isOptIn = Platform.OS === "android" && Platform.Version >= EXACT_ALARM_OPT_IN_API_LEVEL;
  return {
    pushService,
    notificationCenter: isOptIn
      ? { ...notificationCenter, openExactAlarmSettings }
      : notificationCenter,
  };
}
