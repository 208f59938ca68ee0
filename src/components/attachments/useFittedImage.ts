import type { ImageLoadEventData } from "expo-image";
import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import { fitContainer } from "react-native-zoom-toolkit";

/** The size of a parent view, for its `onLayout`. It is null until the first layout. */
export function useLayoutSize() {
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  return {
    size,
    onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      setSize({ width: layout.width, height: layout.height }),
  };
}

/** The largest size of an image inside `container`. Pass `onLoad` to the image. */
export function useFittedImage(container: { width: number; height: number }) {
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  return {
    size: aspectRatio === null ? container : fitContainer(aspectRatio, container),
    isLoaded: aspectRatio !== null,
    onLoad: ({ source }: ImageLoadEventData) => setAspectRatio(source.width / source.height),
  };
}
