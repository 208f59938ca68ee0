import { useState } from "react";
import { ImageViewer } from "./ImageViewer";
import { Thumbnail, type ThumbnailProps } from "./Thumbnail";

/** An uploaded image. It stays on the phone once loaded, and a tap opens the zoomable viewer. */
export function RemoteImage(thumbnail: Omit<ThumbnailProps, "onPress">) {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const { fileKey, label } = thumbnail;
  return (
    <>
      <Thumbnail {...thumbnail} onPress={() => setIsViewerOpen(true)} />
      {isViewerOpen && (
        <ImageViewer images={[{ fileKey, label }]} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}
