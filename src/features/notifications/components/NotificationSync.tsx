import { NavigationContainerRefContext } from "@react-navigation/native";
import type { Target } from "@tarang/domain/common";
import type { PushData } from "@tarang/domain/notifications";
import { isEqual } from "es-toolkit/predicate/isEqual";
import { use, useEffect, useEffectEvent } from "react";
import { pendingTargetStore } from "../../../lib/pendingTarget";
import { useServices } from "../../../services";
import { useMarkItemsRead } from "../hooks/inbox";
import { usePushRegistration } from "../hooks/pushToken";

/** These screens update by themselves, so a banner over one would repeat what it shows. */
const CONVERSATION_SCREENS: Target["name"][] = ["ChatRoom", "Doubt"];

/** Registers this phone for pushes, and opens the target of a tapped notification. */
export function NotificationSync() {
  const { pushService } = useServices();
  const navigation = use(NavigationContainerRefContext);
  const markItemsRead = useMarkItemsRead();
  usePushRegistration();

  function isOnScreen(target: Target): boolean {
    const route = navigation?.getCurrentRoute();
    return isEqual({ name: route?.name, params: route?.params }, target);
  }

  const handleReceive = useEffectEvent(({ target }: PushData) => ({
    isShown: !(CONVERSATION_SCREENS.includes(target.name) && isOnScreen(target)),
  }));

  const handleOpen = useEffectEvent(({ target, inboxItemId }: PushData) => {
    if (!isOnScreen(target)) pendingTargetStore.set(target);
    if (inboxItemId) markItemsRead([inboxItemId]);
  });

  useEffect(() => pushService.onReceive((data) => handleReceive(data)), [pushService]);
  useEffect(() => pushService.onOpen((data) => handleOpen(data)), [pushService]);
  return null;
}
