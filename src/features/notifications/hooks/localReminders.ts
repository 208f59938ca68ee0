import { joinIds } from "@tarang/domain/common";
import {
  planLocalReminders,
  type LocalReminder,
  type ReminderEvent,
} from "@tarang/domain/notifications";
import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { formatTime } from "../../../lib/format";
import { reportError } from "../../../lib/reportError";
import { getServerNow } from "../../../lib/serverClock";
import { useServices } from "../../../services";
import type { ScheduledNotification } from "../../../services/push/PushServices";
import { useCapabilities, useUser } from "../../auth";
import { useNotificationPermission } from "./permission";

/**
 * Keeps the phone's scheduled reminders equal to `events` where no push sender is configured.
 * While `events` is undefined, the scheduled ones stay. Call it from one component only.
 */
export function useLocalReminders(events: ReminderEvent[] | undefined): void {
  const { t, i18n } = useTranslation("notifications");
  const { notificationCenter } = useServices();
  const hasPush = useCapabilities().data?.hasPush;
  const mutedCategories = useUser().data?.mutedCategories;
  const permission = useNotificationPermission();
  const lastUpdate = useRef(Promise.resolve());

  function toNotification(reminder: LocalReminder): ScheduledNotification {
    const { kind, id, title, occursAt, firesAt, target } = reminder;
    const clockOffsetMs = Date.now() - getServerNow().getTime();
    return {
      id: joinIds(kind, id),
      title,
      body: t(`reminders.${kind}`, { time: formatTime(occursAt) }),
      data: { target },
      firesAt: new Date(firesAt.getTime() + clockOffsetMs),
    };
  }

  const updateSchedule = useEffectEvent(() => {
    if (!events || !mutedCategories || !permission || hasPush === undefined) return;
    const isNeeded = !hasPush && permission === "granted";
    const reminders = isNeeded ? planLocalReminders(events, mutedCategories, getServerNow()) : [];
    const notifications = reminders.map(toNotification);
    // Updates run in turn, so that an earlier one cannot schedule after a later one's cancellation.
    lastUpdate.current = lastUpdate.current
      .then(async () => {
        await notificationCenter.cancelScheduled();
        await Promise.all(notifications.map((entry) => notificationCenter.schedule(entry)));
      })
      .catch(reportError);
  });

  const inputsKey = JSON.stringify([hasPush || events, mutedCategories, i18n.language]);
  useEffect(() => updateSchedule(), [inputsKey, hasPush, permission]);
}
