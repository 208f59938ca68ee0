import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useRef } from "react";
import { useConfirm, type ConfirmRequest } from "./confirm";

/**
 * While `isEnabled`, shows `request` before the screen is left: by a button, a gesture or Android's
 * back button. After the returned function is called, leaving needs no confirmation.
 */
export function useLeaveConfirmation(request: ConfirmRequest, isEnabled = true): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowed = useRef(false);

  async function confirmLeaving(action: NavigationAction) {
    if (isLeavingAllowed.current || (await confirm(request))) navigation.dispatch(action);
  }

  usePreventRemove(isEnabled, ({ data }) => void confirmLeaving(data.action));
  return () => {
    isLeavingAllowed.current = true;
  };
}
