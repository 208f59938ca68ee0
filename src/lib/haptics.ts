import * as Haptics from "expo-haptics";
import { reportError } from "./reportError";

const FEEDBACK = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(meaning: keyof typeof FEEDBACK): void {
  FEEDBACK[meaning]().catch(reportError);
}
