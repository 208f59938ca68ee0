import { useState } from "react";
import { useTranslation } from "react-i18next";
import { createStyles, radii, spacing } from "../../theme";
import {
  ActionSheet,
  Column,
  FieldError,
  Icon,
  IconButton,
  ProgressBar,
  Row,
  Skeleton,
  Text,
  Touchable,
  type IconName,
} from "../ui";
import { DraftTile } from "./DraftTile";
import type { AttachmentDrafts, AttachmentSource } from "./useAttachmentDrafts";

const SOURCE_ICONS: Record<AttachmentSource, IconName> = {
  camera: "camera-outline",
  gallery: "images-outline",
  pdf: "document-text-outline",
};

interface DraftsProps {
  drafts: AttachmentDrafts;
}

function isBusy(drafts: AttachmentDrafts): boolean {
  return drafts.isPreparing || drafts.progress !== null;
}

/** Shows nothing unless `uploadAll` is running. */
export function UploadProgress({ drafts: { progress } }: DraftsProps) {
  const { t } = useTranslation("files");
  if (progress === null) return null;
  const label = t("uploading", { percent: Math.round(progress * 100) });
  return (
    <Column gap="xs">
      <ProgressBar label={label} fraction={progress} height={6} />
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Column>
  );
}

/** The picked files as tiles. It shows nothing while there are none. */
export function DraftStrip({ drafts, tileSize = 72 }: DraftsProps & { tileSize?: number }) {
  const { t } = useTranslation("files");
  if (drafts.attachments.length === 0 && !drafts.isPreparing) return null;
  return (
    <Row isWrapping>
      {drafts.attachments.map((attachment) => (
        <DraftTile
          key={attachment.fileKey}
          drafts={drafts}
          attachment={attachment}
          size={tileSize}
        />
      ))}
      {drafts.isPreparing && (
        <Column accessible role="progressbar" aria-label={t("preparing")}>
          <Skeleton width={tileSize} height={tileSize} radius={radii.md} />
        </Column>
      )}
    </Row>
  );
}

/** One large button for each source. It shows nothing when no more files fit. */
export function SourceButtons({ drafts }: DraftsProps) {
  const { t } = useTranslation("files");
  const styles = useStyles();
  if (drafts.sources.length === 0) return null;
  return (
    <Row style={isBusy(drafts) && styles.disabled}>
      {drafts.sources.map((source) => (
        <Touchable
          key={source}
          label={t(`source.${source}`)}
          disabled={isBusy(drafts)}
          onPress={() => drafts.pick(source)}
          style={styles.source}
        >
          <Icon name={SOURCE_ICONS[source]} size={24} color="accent" />
          <Text variant="label" color="accent" numberOfLines={1}>
            {t(`source.${source}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

/** A form's field for files: the picked ones, the buttons that add more, and the upload's progress. */
export function AttachmentPicker(props: DraftsProps & { label?: string; error?: string }) {
  const { drafts, label, error } = props;
  const { t } = useTranslation("files");
  const addedCount = drafts.attachments.length;
  return (
    <Column gap="sm">
      {label ? (
        <Text variant="label" color="heading">
          {label}
        </Text>
      ) : null}
      <DraftStrip drafts={drafts} tileSize={96} />
      <SourceButtons drafts={drafts} />
      <UploadProgress drafts={drafts} />
      {error ? <FieldError message={error} /> : null}
      {!error && addedCount > 0 && drafts.progress === null && (
        <Text variant="caption" color="muted">
          {t("draftHint", { added: addedCount, limit: drafts.maxCount })}
        </Text>
      )}
    </Column>
  );
}

/** A composer's button, with a sheet of the sources. */
export function AttachButton({ drafts }: DraftsProps) {
  const { t } = useTranslation("files");
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="camera-outline"
        label={t("attach")}
        isDisabled={drafts.sources.length === 0 || isBusy(drafts)}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title={t("attach")}
        onClose={() => setIsOpen(false)}
        actions={drafts.sources.map((source) => ({
          label: t(`source.${source}`),
          icon: SOURCE_ICONS[source],
          onPress: () => drafts.pick(source),
        }))}
      />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  source: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    minHeight: 76,
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderRadius: radii.md,
    borderColor: colors.accent,
    backgroundColor: colors.accentContainer,
  },
  disabled: { opacity: 0.5 },
}));
