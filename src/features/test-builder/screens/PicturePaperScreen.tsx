import { createQuestion, MAX_QUESTION_COUNT } from "@tarang/domain/online-tests";
import { applyDraftMarking, type DraftContent } from "@tarang/domain/test-builder";
import { useTranslation } from "react-i18next";
import { AttachmentPicker, useAttachmentDrafts } from "../../../components/attachments";
import {
  Button,
  EmptyState,
  Footer,
  Header,
  Screen,
  ScrollContent,
  Text,
} from "../../../components/ui";
import { useUnsavedChangesGuard, type ScreenProps } from "../../../lib/navigation";
import { useAction } from "../../../lib/query";
import { EditedTestGate } from "../components/EditedTestGate";
import { useTestEditing } from "../hooks/editedTest";

function PicturePaper({ content }: { content: DraftContent }) {
  const { t } = useTranslation("testBuilder");
  const { changeQuestions, createId } = useTestEditing(content.id);
  const drafts = useAttachmentDrafts({
    kind: "question",
    accept: "images",
    maxCount: MAX_QUESTION_COUNT - content.questions.length,
  });
  const count = drafts.attachments.length;
  const { leaveWithToast } = useUnsavedChangesGuard(count > 0);
  const upload = useAction(drafts.uploadAll);

  function addQuestions(attachments: { fileKey: string }[]) {
    const added = attachments.map(({ fileKey }) =>
      applyDraftMarking(
        createQuestion({ id: createId(), imageKey: fileKey }),
        content.markingPreset,
      ),
    );
    if (!changeQuestions((all) => [...all, ...added])) return;
    leaveWithToast(t("add.done", { count: added.length }));
  }

  return (
    <Screen header={<Header title={t("add.pictures")} />}>
      <ScrollContent>
        {count === 0 ? (
          <EmptyState
            illustration="prism"
            title={t("pictures.emptyTitle")}
            message={t("pictures.emptyMessage")}
          />
        ) : (
          <Text color="muted">{t("pictures.orderHint")}</Text>
        )}
        <AttachmentPicker drafts={drafts} />
      </ScrollContent>
      {count > 0 && (
        <Footer>
          <Button
            label={t("add.count", { count })}
            isLoading={upload.isPending || drafts.isPreparing}
            onPress={() => upload.mutate(undefined, { onSuccess: addQuestions })}
          />
        </Footer>
      )}
    </Screen>
  );
}

export function PicturePaperScreen({ route }: ScreenProps<"PicturePaper">) {
  return (
    <EditedTestGate testId={route.params.testId}>
      {({ content }) => <PicturePaper content={content} />}
    </EditedTestGate>
  );
}
