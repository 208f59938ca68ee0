import { useState } from "react";
import { ImageViewer, type ViewerImage } from "./ImageViewer";
import { Thumbnail, type ThumbnailProps } from "./Thumbnail";

type RemoteImageProps = Omit<ThumbnailProps, "onPress"> & ViewerImage;

/** An uploaded image. It stays on the phone once loaded, and a tap opens the zoomable viewer. */
export function RemoteImage({ action, ...thumbnail }: RemoteImageProps) {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const { fileKey, label } = thumbnail;
  return (
    <>
      <Thumbnail {...thumbnail} onPress={() => setIsViewerOpen(true)} />
      {isViewerOpen && (
        <ImageViewer images={[{ fileKey, label, action }]} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}
