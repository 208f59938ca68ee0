import type { Role } from "@tarang/domain/common";
import { NOTIFICATION_CATEGORIES, type NotificationCategory } from "@tarang/domain/notifications";
import { without } from "es-toolkit/array/without";
import { mapQuery, type QueryState } from "../../../lib/query";
import { useAccount, useCapabilities } from "../../auth";

const PUSHED_CATEGORIES: Record<Role, NotificationCategory[]> = {
  student: without(NOTIFICATION_CATEGORIES, "chat"),
  parent: ["classes", "tests", "fees", "chat", "account"],
  teacher: without(NOTIFICATION_CATEGORIES, "announcements", "material"),
};

const LOCALLY_REMINDED_CATEGORIES: Record<Role, NotificationCategory[]> = {
  student: ["classes", "tests", "assignments"],
  parent: [],
  teacher: ["classes"],
};

/** The categories that can alert this user on the phone. All others only fill the inbox. */
export function useAlertCategories(): QueryState<NotificationCategory[]> {
  const { role } = useAccount();
  return mapQuery(useCapabilities(), ({ hasPush }) =>
    hasPush ? PUSHED_CATEGORIES[role] : LOCALLY_REMINDED_CATEGORIES[role],
  );
}
