import { AccessibilityInfo } from "react-native";
import { describeError } from "../i18n";
import { playHaptic } from "./haptics";
import { Store } from "./store";

export interface Toast {
  message: string;
  kind: "success" | "error";
  onUndo?: () => void;
}

export const toastStore = new Store<Toast | null>(null);

function presentToast(toast: Toast): void {
  playHaptic(toast.kind);
  AccessibilityInfo.announceForAccessibility(toast.message);
  toastStore.set(toast);
}

export function showToast(message: string, options: Pick<Toast, "onUndo"> = {}): void {
  presentToast({ message, kind: "success", ...options });
}

export function showErrorToast(error: unknown): void {
  presentToast({ message: describeError(error), kind: "error" });
}
