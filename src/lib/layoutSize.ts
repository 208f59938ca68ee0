import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** The size of a parent view, for its `onLayout`. It is null until the first layout. */
export function useLayoutSize() {
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  return {
    size,
    onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      setSize({ width: layout.width, height: layout.height }),
  };
}
