export { HomeHeader } from "./components/HomeHeader";
export { NotificationPermissionBanner } from "./components/NotificationPermissionBanner";
export { NotificationSync } from "./components/NotificationSync";
export { useMarkTargetRead } from "./hooks/inbox";
export { useLocalReminders } from "./hooks/localReminders";
export { useSignedOutNotificationCleanup, useUnregisterPush } from "./hooks/pushToken";
