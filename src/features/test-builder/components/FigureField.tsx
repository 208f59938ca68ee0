import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import {
  DraftStrip,
  RemoteImage,
  UploadProgress,
  useAttachmentDrafts,
} from "../../../components/attachments";
import { Banner, Chip, Column, Row } from "../../../components/ui";
import { describeError } from "../../../i18n";
import { useAction } from "../../../lib/query";

interface FigureFieldProps {
  imageKey: string | null;
  onChange: (imageKey: string | null) => void;
  /** A figure is pending from when it is picked until it has been uploaded. */
  onPendingChange: (isPending: boolean) => void;
}

/** A picked or edited picture uploads at once, and becomes the figure when that succeeds. */
export function FigureField({ imageKey, onChange, onPendingChange }: FigureFieldProps) {
  const { t } = useTranslation(["testBuilder", "common"]);
  const initialAttachments = imageKey
    ? [{ fileKey: imageKey, name: t("question.figure"), mime: "image/jpeg", sizeBytes: 0 }]
    : [];
  const drafts = useAttachmentDrafts({
    kind: "question",
    maxCount: 1,
    accept: "images",
    initialAttachments,
  });
  const pickedKey = drafts.attachments[0]?.fileKey ?? null;
  const upload = useAction(
    async () => {
      const [attachment] = await drafts.uploadAll();
      onChange(attachment?.fileKey ?? null);
    },
    { isErrorShownInline: true },
  );

  const uploadIfChanged = useEffectEvent(() => {
    if (pickedKey !== imageKey) upload.mutate();
  });
  useEffect(() => uploadIfChanged(), [pickedKey]);
  const isPending = drafts.isPreparing || pickedKey !== imageKey;
  useEffect(() => onPendingChange(isPending), [isPending, onPendingChange]);

  return (
    <Column gap="sm">
      {pickedKey && <RemoteImage fileKey={pickedKey} label={t("question.figure")} />}
      <DraftStrip drafts={drafts} />
      <UploadProgress drafts={drafts} />
      {upload.error && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={describeError(upload.error)}
          action={{ label: t("common:retry"), onPress: () => upload.mutate() }}
        />
      )}
      {pickedKey === null && !drafts.isPreparing && (
        <Row isWrapping>
          <Chip
            icon="image-outline"
            label={t("question.addFigure")}
            onPress={() => drafts.pick("gallery")}
          />
          <Chip
            icon="camera-outline"
            label={t("question.takePhoto")}
            onPress={() => drafts.pick("camera")}
          />
        </Row>
      )}
    </Column>
  );
}
