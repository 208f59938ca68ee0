import type { ImageLoadEventData } from "expo-image";
import { useState } from "react";
import { fitContainer } from "react-native-zoom-toolkit";

/** The largest size of an image inside `container`. Pass `onLoad` to the image. */
export function useFittedImage(container: { width: number; height: number }) {
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  return {
    size: aspectRatio === null ? container : fitContainer(aspectRatio, container),
    isLoaded: aspectRatio !== null,
    onLoad: ({ source }: ImageLoadEventData) => setAspectRatio(source.width / source.height),
  };
}
