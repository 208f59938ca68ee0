import type { Batch } from "@tarang/domain/courses";
import {
  materialDestinationSchema,
  MAX_FILES_PER_UPLOAD,
  suggestTitle,
  type MaterialDestination,
} from "@tarang/domain/material";
import { xor } from "es-toolkit/array/xor";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  SourceButtons,
  UploadProgress,
  useAttachmentDrafts,
} from "../../../components/attachments";
import {
  Button,
  ChapterField,
  Chip,
  Field,
  Footer,
  Row,
  ScrollContent,
} from "../../../components/ui";
import { describeFieldError } from "../../../i18n";
import { useSchemaForm } from "../../../lib/form";
import { joinDetails } from "../../../lib/format";
import { useUnsavedChangesGuard } from "../../../lib/navigation";
import { isConnectionError } from "../../../lib/reportError";
import { useOwnChapters, useUploadMaterials } from "../hooks/materials";
import { UploadFileList } from "./UploadFileList";

interface UploadFormProps {
  batches: Batch[];
  initialBatchIds: string[];
}

export function UploadForm({ batches, initialBatchIds }: UploadFormProps) {
  const { t } = useTranslation(["material", "common"]);
  const drafts = useAttachmentDrafts({
    kind: "material",
    maxCount: MAX_FILES_PER_UPLOAD,
    accept: "imagesAndPdfs",
  });
  const upload = useUploadMaterials(drafts);
  const { control, handleSubmit, formState } = useSchemaForm(materialDestinationSchema, {
    batchIds: initialBatchIds,
    chapter: "",
  });
  const batchIds = useController({ control, name: "batchIds" });
  const chapter = useController({ control, name: "chapter" });
  const ownChapters = useOwnChapters(batchIds.field.value[0] ?? null);
  const [typedTitles, setTypedTitles] = useState<Record<string, string>>({});
  const titles = drafts.items.map(
    ({ id, attachment }) => typedTitles[id] ?? suggestTitle(attachment.name),
  );
  const count = titles.length;
  const { leaveWithToast } = useUnsavedChangesGuard(count > 0);

  function submit(destination: MaterialDestination) {
    const trimmedTitles = titles.map((title) => title.trim());
    if (count === 0 || trimmedTitles.includes("")) return;
    upload.mutate({ ...destination, titles: trimmedTitles }, { onSuccess: finishUpload });
  }

  const finishUpload = () => leaveWithToast(t("upload.done", { count }));

  const submitLabel = count > 0 ? t("upload.submitCount", { count }) : t("upload.submit");
  return (
    <>
      <ScrollContent>
        <Field
          label={t("upload.batches")}
          error={describeFieldError(batchIds.fieldState.error?.message)}
        >
          <Row isWrapping>
            {batches.map(({ id, name, courseTitle }) => {
              const isSelected = batchIds.field.value.includes(id);
              const isNameShared = batches.some((other) => other.id !== id && other.name === name);
              return (
                <Chip
                  key={id}
                  label={joinDetails(name, isNameShared && courseTitle)}
                  icon={isSelected ? "checkmark" : "add"}
                  isSelected={isSelected}
                  onPress={() => batchIds.field.onChange(xor(batchIds.field.value, [id]))}
                />
              );
            })}
          </Row>
        </Field>
        <ChapterField
          value={chapter.field.value || null}
          extraChapters={ownChapters}
          error={describeFieldError(chapter.fieldState.error?.message)}
          onChange={chapter.field.onChange}
        />
        <Field
          label={t("upload.files")}
          hint={t("upload.filesHint", { limit: MAX_FILES_PER_UPLOAD })}
          error={formState.isSubmitted && count === 0 ? t("upload.noFiles") : undefined}
        >
          <UploadFileList
            drafts={drafts}
            titles={titles}
            onChangeTitle={(id, title) => setTypedTitles({ ...typedTitles, [id]: title })}
          />
          <SourceButtons drafts={drafts} />
        </Field>
      </ScrollContent>
      <Footer>
        <UploadProgress drafts={drafts} />
        <Button
          label={isConnectionError(upload.error) ? t("common:retry") : submitLabel}
          icon="cloud-upload-outline"
          isLoading={upload.isPending || drafts.isPreparing}
          onPress={handleSubmit(submit)}
        />
      </Footer>
    </>
  );
}
