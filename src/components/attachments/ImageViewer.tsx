import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FullScreenModal } from "./FullScreenModal";
import { ImageGallery, type GalleryImage } from "./ImageGallery";

interface ImageViewerProps {
  images: GalleryImage[];
  initialIndex?: number;
  onClose: () => void;
}

export function ImageViewer({ images, initialIndex = 0, onClose }: ImageViewerProps) {
  const { t } = useTranslation("files");
  const [index, setIndex] = useState(initialIndex);
  const position = t("photoPosition", { number: index + 1, total: images.length });
  return (
    <FullScreenModal
      title={images.length > 1 ? position : (images[0]?.label ?? "")}
      onClose={onClose}
    >
      <ImageGallery images={images} initialIndex={initialIndex} onIndexChange={setIndex} />
    </FullScreenModal>
  );
}
