import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useConfirm, type ConfirmRequest } from "./confirm";

/** Shows `request` before the screen is left, by a button, a gesture or Android's back button. */
export function useLeaveConfirmation(request: ConfirmRequest): void {
  const navigation = useNavigation();
  const confirm = useConfirm();

  async function confirmLeaving(action: NavigationAction) {
    if (await confirm(request)) navigation.dispatch(action);
  }

  usePreventRemove(true, ({ data }) => void confirmLeaving(data.action));
}
