import { MAX_TITLE_LENGTH } from "@tarang/domain/common";
import { useTranslation } from "react-i18next";
import { DraftTile, formatFileSize, type AttachmentDrafts } from "../../../components/attachments";
import { Card, Column, FieldError, InputBox, Row, Skeleton, Text } from "../../../components/ui";
import { radii, spacing } from "../../../theme";

const TILE_SIZE = 76;

interface UploadFileListProps {
  drafts: AttachmentDrafts;
  /** In the order of the drafts. */
  titles: string[];
  onChangeTitle: (draftId: string, title: string) => void;
}

/** Each picked file, with the title that students will see. */
export function UploadFileList({ drafts, titles, onChangeTitle }: UploadFileListProps) {
  const { t } = useTranslation(["material", "common"]);
  return (
    <>
      {drafts.items.map(({ id, attachment }, index) => {
        const isBlank = titles[index]?.trim() === "";
        return (
          <Card key={id} style={{ padding: spacing.md }}>
            <Row gap="md" align="flex-start">
              <DraftTile drafts={drafts} attachment={attachment} size={TILE_SIZE} />
              <Column isFlexible gap="xs">
                <InputBox
                  label={t("upload.fileTitle", { number: index + 1 })}
                  placeholder={t("edit.titleLabel")}
                  value={titles[index]}
                  maxLength={MAX_TITLE_LENGTH}
                  editable={drafts.progress === null}
                  hasError={isBlank}
                  onChangeText={(title) => onChangeTitle(id, title)}
                />
                {isBlank ? (
                  <FieldError message={t("common:field.required")} />
                ) : (
                  <Text variant="caption" color="muted">
                    {formatFileSize(attachment.sizeBytes)}
                  </Text>
                )}
              </Column>
            </Row>
          </Card>
        );
      })}
      {drafts.isPreparing && <Skeleton height={TILE_SIZE} radius={radii.lg} />}
    </>
  );
}
