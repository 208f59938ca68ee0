import { changeContactContract, type ContactKind } from "@tarang/domain/auth";
import { exportMyDataContract, requestDeletionContract } from "@tarang/domain/profile";
import { useTranslation } from "react-i18next";
import { useAction, useCallableAction } from "../../../lib/query";
import { showToast } from "../../../lib/toast";
import { useServices } from "../../../services";

export function useChangeContact() {
  return useCallableAction(changeContactContract, { isErrorShownInline: true });
}

export function useExportData() {
  const { callFunction, sharing } = useServices();
  return useAction(async () => {
    const { json } = await callFunction(exportMyDataContract, {});
    await sharing.shareTextFile({
      fileName: "tarang-my-data.json",
      mime: "application/json",
      text: json,
    });
  });
}

export function useRequestDeletion(contactKind: ContactKind) {
  const { t } = useTranslation("profile");
  const { auth, callFunction } = useServices();
  return useAction(
    async (code: string) => {
      await callFunction(requestDeletionContract, { contactKind, code });
      showToast(t("deletion.done"));
      await auth.signOut();
    },
    { isErrorShownInline: true },
  );
}
