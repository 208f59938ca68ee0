import { useNavigation, type RouteProp } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { Target } from "@tarang/domain/common";
import { useTranslation } from "react-i18next";
import type { RootParamList } from "../navigation/RootParamList";
import type { ConfirmRequest } from "./confirm";
import { useLeaveConfirmation } from "./leaveConfirmation";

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
 * Asks before the screen is left while `hasUnsavedChanges`. Call the returned function after a
 * successful save, before navigating away.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  return useLeaveConfirmation(useDiscardRequest(), hasUnsavedChanges);
}
