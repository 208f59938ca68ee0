import { useNavigation, type RouteProp } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { Target } from "@tarang/domain/common";
import { useTranslation } from "react-i18next";
import type { RootParamList } from "../navigation/RootParamList";
import type { ConfirmRequest } from "./confirm";
import { useLeaveConfirmation } from "./leaveConfirmation";
import { showToast } from "./toast";

export interface ScreenProps<Name extends keyof RootParamList> {
  route: RouteProp<RootParamList, Name>;
}

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RootParamList>>();
}

export function useOpenTarget(): (target: Target) => void {
  const navigation = useAppNavigation();
  return (target) => navigation.dispatch({ type: "PUSH", payload: target });
}

/** Returns a function that reports a finished save or deletion, and closes the screen. */
export function useLeaveWithToast(): (message: string) => void {
  const navigation = useAppNavigation();
  return (message) => {
    showToast(message);
    // The user may have left during the request, and `goBack` would close the screen now on top.
    if (navigation.isFocused()) navigation.goBack();
  };
}

/** The confirmation to show before unsaved changes are discarded. */
export function useDiscardRequest(): ConfirmRequest {
  const { t } = useTranslation();
  return {
    title: t("discard.title"),
    message: t("discard.message"),
    confirmLabel: t("discard.confirm"),
    cancelLabel: t("discard.cancel"),
    isDestructive: true,
  };
}

/**
 * Asks before the screen is left while `hasUnsavedChanges`. After a successful save, call
 * `leaveWithToast`, or `allowLeaving` before navigating elsewhere.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean) {
  const allowLeaving = useLeaveConfirmation(useDiscardRequest(), hasUnsavedChanges);
  const leaveWithToast = useLeaveWithToast();
  return {
    allowLeaving,
    leaveWithToast: (message: string) => {
      allowLeaving();
      leaveWithToast(message);
    },
  };
}
