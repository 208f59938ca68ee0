import { isPdf, type Attachment } from "@tarang/domain/files";
import { partition } from "es-toolkit/array/partition";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { joinDetails } from "../../lib/format";
import { Column, ListCard, ListRow, Row } from "../ui";
import { formatFileSize } from "./formatFileSize";
import { ImageViewer } from "./ImageViewer";
import { PdfViewer } from "./PdfReader";
import { Thumbnail } from "./Thumbnail";

const THUMBNAIL_SIZE = 96;

/** Images as thumbnails and PDFs as rows. A tap opens the viewer. */
export function AttachmentList({ attachments }: { attachments: Attachment[] }) {
  const { t } = useTranslation("files");
  const [openFileKey, setOpenFileKey] = useState<string | null>(null);
  if (attachments.length === 0) return null;

  const [pdfs, imageFiles] = partition(attachments, isPdf);
  const images = imageFiles.map((image, index) => ({
    fileKey: image.fileKey,
    label: t("photoNumber", { number: index + 1 }),
  }));
  const openPdf = pdfs.find(({ fileKey }) => fileKey === openFileKey);
  const openImageIndex = images.findIndex(({ fileKey }) => fileKey === openFileKey);
  const closeViewer = () => setOpenFileKey(null);
  return (
    <Column gap="sm">
      {images.length > 0 && (
        <Row isWrapping>
          {images.map(({ fileKey, label }) => (
            <Thumbnail
              key={fileKey}
              fileKey={fileKey}
              label={label}
              size={THUMBNAIL_SIZE}
              onPress={() => setOpenFileKey(fileKey)}
            />
          ))}
        </Row>
      )}
      {pdfs.length > 0 && (
        <ListCard>
          {pdfs.map(({ fileKey, name, sizeBytes }) => (
            <ListRow
              key={fileKey}
              icon="document-text-outline"
              title={name}
              subtitle={joinDetails(t("source.pdf"), formatFileSize(sizeBytes))}
              onPress={() => setOpenFileKey(fileKey)}
            />
          ))}
        </ListCard>
      )}
      {openPdf && <PdfViewer file={openPdf} onClose={closeViewer} />}
      {openImageIndex >= 0 && (
        <ImageViewer images={images} initialIndex={openImageIndex} onClose={closeViewer} />
      )}
    </Column>
  );
}
