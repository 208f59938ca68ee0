import {
  isLate,
  MAX_COMMENT_LENGTH,
  MAX_SUBMISSION_FILE_COUNT,
  type Assignment,
  type Submission,
} from "@tarang/domain/assignments";
import { AppError } from "@tarang/domain/common";
import { isEqual } from "es-toolkit/predicate/isEqual";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AttachmentPicker, useAttachmentDrafts } from "../../../components/attachments";
import {
  Banner,
  Button,
  FieldError,
  Footer,
  Row,
  ScrollContent,
  Section,
  TextField,
} from "../../../components/ui";
import { describeError } from "../../../i18n";
import { useConfirm } from "../../../lib/confirm";
import { useDiscardRequest, useUnsavedChangesGuard } from "../../../lib/navigation";
import { useServerNow } from "../../../lib/serverClock";
import { useSubmitAssignment } from "../hooks/submissions";

const DUE_CHECK_INTERVAL_MS = 10_000;

interface SubmissionFormProps {
  assignment: Assignment;
  /** The submission that is being replaced, if any. */
  previous: Submission | null;
  header: ReactNode;
  onClose: () => void;
}

export function SubmissionForm({ assignment, previous, header, onClose }: SubmissionFormProps) {
  const { t } = useTranslation(["assignments", "common"]);
  const confirm = useConfirm();
  const discardRequest = useDiscardRequest();
  const isOverdue = isLate(useServerNow(DUE_CHECK_INTERVAL_MS), assignment.dueAt);
  const initial = { attachments: previous?.attachments ?? [], comment: previous?.comment ?? "" };
  const drafts = useAttachmentDrafts({
    kind: "submission",
    maxCount: MAX_SUBMISSION_FILE_COUNT,
    accept: "imagesOrOnePdf",
    initialAttachments: initial.attachments,
  });
  const [comment, setComment] = useState(initial.comment);
  const [hasTriedEmpty, setHasTriedEmpty] = useState(false);
  const submitAssignment = useSubmitAssignment(assignment.id, drafts.uploadAll);
  const hasChanges = !isEqual(initial, { attachments: drafts.attachments, comment });
  useUnsavedChangesGuard(hasChanges);

  const isEmpty = drafts.attachments.length === 0;
  const error = isEmpty && hasTriedEmpty ? new AppError("submissionEmpty") : submitAssignment.error;
  const submitLabel = t(isOverdue ? "work.submitLate" : "work.submit");
  function submit() {
    setHasTriedEmpty(isEmpty);
    if (!isEmpty) submitAssignment.mutate(comment, { onSuccess: onClose });
  }
  async function cancelReplacement() {
    if (!hasChanges || (await confirm(discardRequest))) onClose();
  }

  return (
    <>
      <ScrollContent>
        {header}
        <Section title={t("work.title")} />
        {isOverdue && <Banner tone="warning" icon="time-outline" message={t("work.lateWarning")} />}
        <AttachmentPicker drafts={drafts} label={t("work.filesLabel")} />
        <TextField
          multiline
          label={t("work.commentLabel")}
          placeholder={t("work.commentPlaceholder")}
          maxLength={MAX_COMMENT_LENGTH}
          value={comment}
          onChangeText={setComment}
        />
      </ScrollContent>
      <Footer>
        {error && <FieldError message={describeError(error)} />}
        <Row>
          {previous && (
            <Button variant="secondary" label={t("common:cancel")} onPress={cancelReplacement} />
          )}
          <Button
            isFlexible
            label={submitAssignment.error ? t("common:retry") : submitLabel}
            isLoading={submitAssignment.isPending || drafts.isPreparing}
            onPress={submit}
          />
        </Row>
      </Footer>
    </>
  );
}
