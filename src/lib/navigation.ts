import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
  type RouteProp,
} from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { Target } from "@tarang/domain/common";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import type { RootParamList } from "../navigation/RootParamList";
import { useConfirm } from "./confirm";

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

/**
 * Asks before the screen is left while `hasUnsavedChanges`. Call the returned function after a
 * successful save, before navigating away.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const isLeavingAllowed = useRef(false);

  async function confirmLeaving(action: NavigationAction) {
    const isConfirmed =
      isLeavingAllowed.current ||
      (await confirm({
        title: t("discard.title"),
        message: t("discard.message"),
        confirmLabel: t("discard.confirm"),
        cancelLabel: t("discard.cancel"),
        isDestructive: true,
      }));
    if (isConfirmed) navigation.dispatch(action);
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => void confirmLeaving(data.action));
  return () => {
    isLeavingAllowed.current = true;
  };
}
