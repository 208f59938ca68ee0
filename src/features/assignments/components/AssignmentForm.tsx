import {
  assignmentFormSchema,
  MAX_BRIEF_FILE_COUNT,
  MAX_BRIEF_LENGTH,
  type Assignment,
} from "@tarang/domain/assignments";
import { MAX_TITLE_LENGTH } from "@tarang/domain/common";
import type { Attachment } from "@tarang/domain/files";
import { isEqual } from "es-toolkit/predicate/isEqual";
import { DateTime } from "luxon";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AttachmentPicker, useAttachmentDrafts } from "../../../components/attachments";
import { FormulaField } from "../../../components/formula";
import {
  Button,
  DateTimeField,
  FieldError,
  Footer,
  FormTextField,
  ScrollContent,
} from "../../../components/ui";
import { describeError, describeFieldError } from "../../../i18n";
import { useSchemaForm } from "../../../lib/form";
import { useUnsavedChangesGuard } from "../../../lib/navigation";
import { getServerNow } from "../../../lib/serverClock";
import { BatchField } from "../../courses";
import { useSaveAssignment } from "../hooks/assignments";

const DEFAULT_MAX_MARKS = 20;

function getDefaultDueTime(): Date {
  const dueDay = DateTime.fromJSDate(getServerNow()).plus({ days: 3 });
  return dueDay.set({ hour: 21 }).startOf("hour").toJSDate();
}

/** An edit may keep a due time that has passed. */
function createSchema(existing: Assignment | null, attachments: Attachment[]) {
  return assignmentFormSchema
    .refine(({ brief }) => brief !== "" || attachments.length > 0, {
      path: ["brief"],
      error: "assignmentEmpty",
    })
    .refine(({ dueAt }) => dueAt > getServerNow() || isEqual(dueAt, existing?.dueAt), {
      path: ["dueAt"],
      error: "assignmentDueInPast",
    });
}

interface AssignmentFormProps {
  existing: Assignment | null;
  /** Without it, the form asks for the batch. */
  batchId?: string;
}

export function AssignmentForm({ existing, batchId }: AssignmentFormProps) {
  const { t } = useTranslation(["assignments", "common"]);
  const initialAttachments = existing?.attachments ?? [];
  const drafts = useAttachmentDrafts({
    kind: "assignmentBrief",
    maxCount: MAX_BRIEF_FILE_COUNT,
    accept: "imagesAndPdfs",
    initialAttachments,
  });
  const schema = createSchema(existing, drafts.attachments);
  const { control, handleSubmit, formState } = useSchemaForm(schema, {
    batchId: batchId ?? "",
    title: existing?.title ?? "",
    brief: existing?.brief ?? "",
    dueAt: existing?.dueAt ?? getDefaultDueTime(),
    maxMarks: String(existing?.maxMarks ?? DEFAULT_MAX_MARKS),
  });
  const { leaveWithToast } = useUnsavedChangesGuard(
    formState.isDirty || !isEqual(drafts.attachments, initialAttachments),
  );
  const save = useSaveAssignment(existing, drafts.uploadAll);
  const saveLabel = t(existing ? "common:save" : "editor.post");

  function closeEditor({ isRepetition }: { isRepetition: boolean }) {
    const postedMessage = t(isRepetition ? "editor.postedEarlier" : "editor.posted");
    leaveWithToast(existing ? t("editor.saved") : postedMessage);
  }

  return (
    <>
      <ScrollContent>
        {batchId === undefined && (
          <Controller
            control={control}
            name="batchId"
            render={({ field, fieldState }) => (
              <BatchField
                value={field.value}
                onChange={field.onChange}
                error={describeFieldError(fieldState.error?.message)}
              />
            )}
          />
        )}
        <FormTextField
          control={control}
          name="title"
          label={t("editor.titleLabel")}
          placeholder={t("editor.titlePlaceholder")}
          maxLength={MAX_TITLE_LENGTH}
        />
        <Controller
          control={control}
          name="brief"
          render={({ field, fieldState }) => (
            <FormulaField
              label={t("editor.briefLabel")}
              hint={t("editor.briefHint")}
              maxLength={MAX_BRIEF_LENGTH}
              value={field.value}
              onChangeText={field.onChange}
              error={describeFieldError(fieldState.error?.message)}
            />
          )}
        />
        <AttachmentPicker drafts={drafts} label={t("editor.filesLabel")} />
        <Controller
          control={control}
          name="dueAt"
          render={({ field, fieldState }) => (
            <DateTimeField
              label={t("editor.dueLabel")}
              value={field.value}
              onChange={field.onChange}
              error={describeFieldError(fieldState.error?.message)}
            />
          )}
        />
        <FormTextField
          control={control}
          name="maxMarks"
          label={t("editor.marksLabel")}
          keyboardType="number-pad"
          readOnly={existing?.hasGrades}
          hint={existing?.hasGrades ? t("editor.marksLocked") : undefined}
        />
      </ScrollContent>
      <Footer>
        {save.error && <FieldError message={describeError(save.error)} />}
        <Button
          label={save.error ? t("common:retry") : saveLabel}
          isLoading={save.isPending || drafts.isPreparing}
          onPress={handleSubmit((details) => save.mutate(details, { onSuccess: closeEditor }))}
        />
      </Footer>
    </>
  );
}
