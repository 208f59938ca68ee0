import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Button, type IconName } from "../ui";
import { FullScreenModal } from "./FullScreenModal";
import { ImageGallery, type GalleryImage } from "./ImageGallery";

/** A button under the image. It closes the viewer. */
export interface ViewerAction {
  label: string;
  icon: IconName;
  onPress: () => unknown;
}

export interface ViewerImage extends GalleryImage {
  action?: ViewerAction | null;
}

interface ImageViewerProps {
  images: ViewerImage[];
  initialIndex?: number;
  onClose: () => void;
}

export function ImageViewer({ images, initialIndex = 0, onClose }: ImageViewerProps) {
  const { t } = useTranslation("files");
  const [index, setIndex] = useState(initialIndex);
  const [isHidden, setIsHidden] = useState(false);
  const { label = "", action } = images[index] ?? {};
  const position = t("photoPosition", { number: index + 1, total: images.length });
  function runAction() {
    onClose();
    action?.onPress();
  }
  // iOS can present the action's own modal only after this one has gone.
  const startAction = Platform.OS === "ios" ? () => setIsHidden(true) : runAction;
  return (
    <FullScreenModal
      title={images.length > 1 ? position : label}
      onClose={onClose}
      isHidden={isHidden}
      onDismiss={isHidden ? runAction : undefined}
      footer={action && <Button {...action} onPress={startAction} />}
    >
      <ImageGallery images={images} initialIndex={initialIndex} onIndexChange={setIndex} />
    </FullScreenModal>
  );
}
