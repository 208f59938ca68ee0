import type { Correction } from "@tarang/domain/assignments";
import { isPdf, type Attachment } from "@tarang/domain/files";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AttachmentList, RemoteImage, useUploadImage } from "../../../components/attachments";
import { DrawingEditor } from "../../../components/drawing";
import { Button, Column, Row, Text } from "../../../components/ui";

const MAX_PAGE_HEIGHT = 480;

interface SubmissionPagesProps {
  attachments: Attachment[];
  corrections: Correction[];
  onChange: (corrections: Correction[]) => void;
}

/** A student's pages, each shown with the teacher's drawing if it has one. */
export function SubmissionPages({ attachments, corrections, onChange }: SubmissionPagesProps) {
  const { t } = useTranslation(["assignments", "common"]);
  const uploadImage = useUploadImage();
  const [editedKey, setEditedKey] = useState<string | null>(null);
  const findCorrectionKey = (pageKey: string) =>
    corrections.find(({ originalKey }) => originalKey === pageKey)?.fileKey;
  const omitCorrection = (pageKey: string) =>
    corrections.filter(({ originalKey }) => originalKey !== pageKey);

  async function saveDrawing(originalKey: string, uri: string) {
    const { fileKey } = await uploadImage(uri, "submission");
    onChange([...omitCorrection(originalKey), { originalKey, fileKey }]);
  }

  function renderPage({ fileKey }: Attachment, index: number) {
    const number = index + 1;
    const correctionKey = findCorrectionKey(fileKey);
    return (
      <Column key={fileKey} gap="sm">
        <Row>
          <Text isFlexible variant="label" color="heading">
            {t("page", { number })}
          </Text>
          {correctionKey && (
            <Button
              size="small"
              variant="ghost"
              label={t("common:clear")}
              spokenLabel={t("grading.clearPage", { number })}
              onPress={() => onChange(omitCorrection(fileKey))}
            />
          )}
          <Button
            size="small"
            variant="secondary"
            icon="brush-outline"
            label={t("grading.draw")}
            spokenLabel={t("grading.drawOnPage", { number })}
            onPress={() => setEditedKey(fileKey)}
          />
        </Row>
        <RemoteImage
          fileKey={correctionKey ?? fileKey}
          label={t("page", { number })}
          maxHeight={MAX_PAGE_HEIGHT}
        />
      </Column>
    );
  }

  return (
    <>
      <AttachmentList attachments={attachments.filter(isPdf)} />
      {attachments.filter((file) => !isPdf(file)).map(renderPage)}
      {editedKey && (
        <DrawingEditor
          fileKey={findCorrectionKey(editedKey) ?? editedKey}
          onSave={(uri) => saveDrawing(editedKey, uri)}
          onClose={() => setEditedKey(null)}
        />
      )}
    </>
  );
}
