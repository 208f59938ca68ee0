import {
  createGradeFormSchema,
  MAX_FEEDBACK_LENGTH,
  type Submission,
} from "@tarang/domain/assignments";
import { isEqual } from "es-toolkit/predicate/isEqual";
import { useState } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { usePrefetchFiles } from "../../../components/attachments";
import { FormulaField } from "../../../components/formula";
import {
  Avatar,
  Button,
  Card,
  Column,
  FieldError,
  Footer,
  InputBox,
  Pill,
  Row,
  ScrollContent,
  Text,
} from "../../../components/ui";
import { describeFieldError } from "../../../i18n";
import { useSchemaForm } from "../../../lib/form";
import { formatDateTime } from "../../../lib/format";
import { useAppNavigation, useUnsavedChangesGuard } from "../../../lib/navigation";
import { showToast } from "../../../lib/toast";
import { useGradeSubmission, useNextSubmission } from "../hooks/grading";
import { SubmissionPages } from "./SubmissionPages";

function StudentCard({ submission }: { submission: Submission }) {
  const { t } = useTranslation("assignments");
  return (
    <Card>
      <Row gap="md">
        <Avatar name={submission.studentName} />
        <Column isFlexible>
          <Text variant="subtitle">{submission.studentName}</Text>
          <Text variant="caption" color="muted">
            {t("submittedAt", { time: formatDateTime(submission.submittedAt) })}
          </Text>
        </Column>
        {submission.late && <Pill tone="warning" label={t("status.late")} />}
      </Row>
      {submission.comment ? <Text>{submission.comment}</Text> : null}
    </Card>
  );
}

interface GradingFormProps {
  submission: Submission;
  /** Limits the queue to one assignment. */
  assignmentId?: string;
}

export function GradingForm({ submission, assignmentId }: GradingFormProps) {
  const { t } = useTranslation("assignments");
  const navigation = useAppNavigation();
  const { id, maxMarks, submittedAt, studentName } = submission;
  const { control, handleSubmit, formState } = useSchemaForm(createGradeFormSchema(maxMarks), {
    marks: submission.marks?.toString() ?? "",
    feedback: submission.feedback ?? "",
  });
  const [editedCorrections, setCorrections] = useState<Submission["corrections"]>();
  const corrections = editedCorrections ?? submission.corrections;
  const { allowLeaving } = useUnsavedChangesGuard(
    formState.isDirty || !isEqual(corrections, submission.corrections),
  );
  const grade = useGradeSubmission();
  // Changing an earlier grade does not enter the queue.
  const [isInQueue] = useState(submission.status === "submitted");
  const following = useNextSubmission(submission, assignmentId);
  const next = isInQueue ? following : null;
  usePrefetchFiles(next?.fileKeys ?? []);

  function openNext() {
    if (next) navigation.replace("Grading", { submissionId: next.id, assignmentId });
    else navigation.goBack();
  }
  const submit = handleSubmit(({ marks, feedback }) => {
    function finishGrading() {
      showToast(t("grading.saved", { name: studentName, marks, maxMarks }));
      allowLeaving();
      openNext();
    }
    const input = { submissionId: id, submittedAt, marks, feedback, corrections };
    grade.mutate(input, { onSuccess: finishGrading });
  });

  const marksError = describeFieldError(formState.errors.marks?.message);
  return (
    <>
      <ScrollContent>
        <StudentCard submission={submission} />
        <SubmissionPages
          attachments={submission.attachments}
          corrections={corrections}
          onChange={setCorrections}
        />
        <Controller
          control={control}
          name="feedback"
          render={({ field }) => (
            <FormulaField
              label={t("grading.feedbackLabel")}
              maxLength={MAX_FEEDBACK_LENGTH}
              value={field.value}
              onChangeText={field.onChange}
            />
          )}
        />
        {next && (
          <Button variant="ghost" size="medium" label={t("grading.skip")} onPress={openNext} />
        )}
      </ScrollContent>
      <Footer>
        {marksError && <FieldError message={marksError} />}
        <Row>
          <Column isFlexible>
            <Controller
              control={control}
              name="marks"
              render={({ field: { ref, value, onChange } }) => (
                <InputBox
                  ref={ref}
                  label={t("grading.marksLabel", { maxMarks })}
                  placeholder={t("grading.marksPlaceholder")}
                  keyboardType="decimal-pad"
                  value={value}
                  onChangeText={onChange}
                  hasError={marksError !== undefined}
                  trailing={<Text color="muted">{t("grading.marksSuffix", { maxMarks })}</Text>}
                />
              )}
            />
          </Column>
          <Button
            label={t(next ? "grading.saveAndNext" : "grading.save")}
            isLoading={grade.isPending}
            onPress={submit}
          />
        </Row>
      </Footer>
    </>
  );
}
