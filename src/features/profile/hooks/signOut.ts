import { useTranslation } from "react-i18next";
import { useConfirm } from "../../../lib/confirm";
import { useOutbox } from "../../../lib/outbox";
import { useAction } from "../../../lib/query";
import { useServices } from "../../../services";
import { useUnregisterPush } from "../../notifications";

/** Asks first, with a warning if anything is unsent. */
export function useSignOut() {
  const { t } = useTranslation("profile");
  const { auth } = useServices();
  const confirm = useConfirm();
  const outbox = useOutbox();
  const unregisterPush = useUnregisterPush();
  return useAction(async () => {
    const count = outbox.entries.get().length;
    const isConfirmed = await confirm({
      title: t("signOut.title"),
      message: count > 0 ? t("signOut.unsent", { count }) : t("signOut.message"),
      confirmLabel: t("signOut.label"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await unregisterPush();
    await auth.signOut();
  });
}
