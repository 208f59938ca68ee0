import { DELETED_BODY, type Collection } from "@tarang/domain/common";
import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { useConfirm } from "../../lib/confirm";
import { useAction } from "../../lib/query";
import { showErrorToast, showToast } from "../../lib/toast";
import { updateDocument, useServices } from "../../services";
import type { SheetAction } from "../ui";
import type { Message } from "./Message";

/** What can be done with a message in `collection`. Only its author can delete it. */
export function useMessageActions(
  collection: Collection<Message>,
  message: Message | null,
  isDeletable: boolean,
) {
  const { t } = useTranslation(["messages", "common"]);
  const confirm = useConfirm();
  const { database } = useServices();
  const deleteMessage = useAction((id: string) =>
    database.commit(updateDocument(collection, id, DELETED_BODY)),
  );
  if (!message) return [];
  const { id, text } = message;
  const copyAction: SheetAction | null =
    text === null
      ? null
      : {
          label: t("actions.copy"),
          icon: "copy-outline",
          onPress: () =>
            setStringAsync(text).then(() => showToast(t("actions.copied")), showErrorToast),
        };
  const deleteAction: SheetAction = {
    label: t("actions.delete"),
    icon: "trash-outline",
    isDestructive: true,
    async onPress() {
      const isConfirmed = await confirm({
        title: t("actions.deleteTitle"),
        message: t("actions.deleteMessage"),
        confirmLabel: t("common:delete"),
        isDestructive: true,
      });
      if (isConfirmed) deleteMessage.mutate(id);
    },
  };
  return [copyAction, isDeletable ? deleteAction : null];
}
