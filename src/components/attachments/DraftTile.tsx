import { isPdf, type Attachment } from "@tarang/domain/files";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { createStyles, radii, spacing } from "../../theme";
import { ActionSheet, Icon, Text, Touchable } from "../ui";
import { CropEditor } from "./CropEditor";
import { ImageViewer } from "./ImageViewer";
import { PdfViewer } from "./PdfReader";
import { Thumbnail } from "./Thumbnail";
import type { AttachmentDrafts } from "./useAttachmentDrafts";

interface DraftTileProps {
  drafts: AttachmentDrafts;
  attachment: Attachment;
  size: number;
}

/** One picked file, with its remove button. A tap offers view, crop, rotate and reorder. */
export function DraftTile({ drafts, attachment, size }: DraftTileProps) {
  const { t } = useTranslation(["files", "common"]);
  const styles = useStyles();
  const [overlay, setOverlay] = useState<"menu" | "viewer" | "crop" | null>(null);
  const { fileKey } = attachment;
  const index = drafts.attachments.indexOf(attachment);
  const isImage = !isPdf(attachment);
  const name = isImage ? t("photoNumber", { number: index + 1 }) : attachment.name;
  const isLocked = drafts.progress !== null;
  const closeOverlay = () => setOverlay(null);
  const openMenu = () => setOverlay(isLocked ? "viewer" : "menu");

  return (
    <View>
      {isImage ? (
        <Thumbnail
          fileKey={fileKey}
          label={t("editFile", { name })}
          size={size}
          // A second edit would start from the image before the running one.
          isDisabled={drafts.isPreparing}
          onPress={openMenu}
        />
      ) : (
        <Touchable
          label={t("editFile", { name })}
          onPress={openMenu}
          style={[styles.pdf, { width: size, height: size }]}
        >
          <Icon name="document-text-outline" size={24} color="primary" />
          <Text variant="tab" color="primary" numberOfLines={2}>
            {name}
          </Text>
        </Touchable>
      )}
      {drafts.failedFileKey === fileKey && (
        <View
          accessible
          role="img"
          aria-label={t("uploadFailed", { name })}
          style={[StyleSheet.absoluteFill, styles.failure]}
        >
          <Icon name="alert-circle" size={22} color="alert" />
        </View>
      )}
      {!isLocked && (
        <Touchable
          label={t("removeFile", { name })}
          hitSlop={10}
          onPress={() => drafts.remove(fileKey)}
          style={styles.remove}
        >
          <Icon name="close" size={16} color="paper" />
        </Touchable>
      )}
      <ActionSheet
        isOpen={overlay === "menu"}
        title={name}
        onClose={closeOverlay}
        actions={[
          { label: t("view"), icon: "expand-outline", onPress: () => setOverlay("viewer") },
          isImage && { label: t("crop"), icon: "crop-outline", onPress: () => setOverlay("crop") },
          isImage && {
            label: t("rotate"),
            icon: "refresh-outline",
            onPress: () => drafts.edit(fileKey, { type: "rotate" }),
          },
          index > 0 && {
            label: t("moveEarlier"),
            icon: "arrow-back-outline",
            onPress: () => drafts.move(fileKey, -1),
          },
          index < drafts.attachments.length - 1 && {
            label: t("moveLater"),
            icon: "arrow-forward-outline",
            onPress: () => drafts.move(fileKey, 1),
          },
        ]}
      />
      {overlay === "viewer" && isImage && (
        <ImageViewer images={[{ fileKey, label: name }]} onClose={closeOverlay} />
      )}
      {overlay === "viewer" && !isImage && <PdfViewer file={attachment} onClose={closeOverlay} />}
      {overlay === "crop" && (
        <CropEditor
          fileKey={fileKey}
          onClose={closeOverlay}
          onCrop={(area) => {
            closeOverlay();
            void drafts.edit(fileKey, { type: "crop", area });
          }}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  pdf: {
    justifyContent: "space-between",
    overflow: "hidden",
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.primaryContainer,
  },
  failure: {
    alignItems: "flex-end",
    justifyContent: "flex-end",
    borderWidth: 2,
    borderRadius: radii.md,
    borderColor: colors.alert,
    pointerEvents: "none",
  },
  remove: {
    position: "absolute",
    top: spacing.xs,
    right: spacing.xs,
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.onPaper,
  },
}));
