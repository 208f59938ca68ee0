import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionMenu } from "../../../components/ui";
import { useConfirm } from "../../../lib/confirm";
import { useAppNavigation } from "../../../lib/navigation";
import type { EditedTest } from "../api/drafts";
import { useDeleteDraft } from "../hooks/drafts";
import { CopyTestSheet } from "./CopyTestSheet";

export function EditorMenu({
  edited: { content, mode },
  onPasteKey,
}: {
  edited: EditedTest;
  onPasteKey: () => void;
}) {
  const { t } = useTranslation(["testBuilder", "common"]);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const deleteDraft = useDeleteDraft();
  const [isCopying, setIsCopying] = useState(false);
  const hasQuestions = content.questions.length > 0;

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t("editor.deleteTitle"),
      message: t("editor.deleteMessage"),
      confirmLabel: t("common:delete"),
      isDestructive: true,
    });
    if (isConfirmed) deleteDraft.mutate(content.id, { onSuccess: () => navigation.goBack() });
  }

  return (
    <>
      <ActionMenu
        title={content.title || t("untitled")}
        actions={[
          hasQuestions && {
            label: t("preview.action"),
            icon: "eye-outline",
            onPress: () => navigation.navigate("TestPreview", { testId: content.id }),
          },
          hasQuestions && { label: t("keyList.title"), icon: "key-outline", onPress: onPasteKey },
          { label: t("copy.action"), icon: "copy-outline", onPress: () => setIsCopying(true) },
          mode === "draft" && {
            label: t("editor.delete"),
            icon: "trash-outline",
            isDestructive: true,
            onPress: confirmDeletion,
          },
        ]}
      />
      <CopyTestSheet content={content} isOpen={isCopying} onClose={() => setIsCopying(false)} />
    </>
  );
}
