import { isPdf, type Attachment } from "@tarang/domain/files";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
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
          onPress={openMenu}
        />
      ) : (
        <Touchable
          label={t("editFile", { name })}
          onPress={openMenu}
          style={[styles.pdf, { width: size, height: size }]}
        >
          <Icon name="document-text-outline" size={26} color="primary" />
          <Text variant="tab" color="primary" align="center" numberOfLines={2}>
            {name}
          </Text>
        </Touchable>
      )}
      {!isLocked && (
        <Touchable
          label={t("removeFile", { name })}
          hitSlop={10}
          onPress={() => drafts.remove(fileKey)}
          style={styles.remove}
        >
          <Icon name="close" size={16} color="background" />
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
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.primaryContainer,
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
    backgroundColor: colors.heading,
  },
}));
