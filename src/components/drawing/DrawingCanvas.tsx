import { useQuery } from "@tanstack/react-query";
import { useEffect, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { Image, PixelRatio, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useLayoutSize } from "../../lib/layoutSize";
import { createStyles } from "../../theme";
import { QueryView } from "../ui";
import type { Drawing, DrawingAction } from "./drawingState";
import type { Size } from "./geometry";
import { MarkedPhoto } from "./MarkedPhoto";

interface DrawingCanvasProps {
  uri: string;
  drawing: Drawing;
  penColor: string;
  dispatch: (action: DrawingAction) => void;
  /** Receives the view that holds the result at the photo's own resolution. */
  exportRef: Ref<View>;
}

function usePhotoSize(uri: string) {
  return useQuery({
    queryKey: ["photoSize", uri],
    queryFn: () =>
      new Promise<Size>((resolve, reject) =>
        Image.getSize(uri, (width, height) => resolve({ width, height }), reject),
      ),
    networkMode: "always",
    meta: { isTransient: true },
  });
}

/** One finger draws. A second finger discards that stroke, and zooms and moves the photo. */
function createGesture(penColor: string, dispatch: DrawingCanvasProps["dispatch"]) {
  const pen = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ x, y }) => dispatch({ type: "startStroke", point: { x, y }, color: penColor }))
    .onTouchesDown(({ numberOfTouches }) => {
      if (numberOfTouches > 1) dispatch({ type: "startPinch" });
    })
    .onUpdate(({ x, y }) => dispatch({ type: "extendStroke", point: { x, y } }))
    .onFinalize(() => dispatch({ type: "endStroke" }));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(() => dispatch({ type: "startPinch" }))
    .onChange(({ focalX, focalY, scaleChange, numberOfPointers }) => {
      // The focus jumps to the remaining finger when the other one lifts.
      if (numberOfPointers < 2) return;
      dispatch({ type: "pinch", point: { x: focalX, y: focalY }, factor: scaleChange });
    });
  return Gesture.Simultaneous(pen, pinch);
}

export function DrawingCanvas({ uri, drawing, penColor, dispatch, exportRef }: DrawingCanvasProps) {
  const { t } = useTranslation("messages");
  const styles = useStyles();
  const photoSize = usePhotoSize(uri);
  const { size: canvas, onLayout } = useLayoutSize();
  const { sizes, viewport, strokes, activeStroke } = drawing;
  useEffect(() => {
    if (photoSize.data && canvas) dispatch({ type: "resize", photo: photoSize.data, canvas });
  }, [photoSize.data, canvas, dispatch]);

  function renderLayers(photo: Size) {
    // A capture of the visible canvas would have only the screen's resolution.
    const scale = 1 / PixelRatio.get();
    const exportSize = { width: photo.width * scale, height: photo.height * scale };
    return (
      <>
        <View ref={exportRef} aria-hidden collapsable={false} style={[styles.export, exportSize]}>
          <MarkedPhoto
            uri={uri}
            photo={photo}
            canvas={exportSize}
            viewport={{ x: 0, y: 0, scale }}
            strokes={strokes}
          />
        </View>
        <GestureDetector gesture={createGesture(penColor, dispatch)}>
          <View accessible role="img" aria-label={t("drawing.canvas")} style={styles.canvas}>
            {sizes && (
              <MarkedPhoto
                {...sizes}
                uri={uri}
                viewport={viewport}
                strokes={activeStroke ? [...strokes, activeStroke] : strokes}
              />
            )}
          </View>
        </GestureDetector>
      </>
    );
  }

  return (
    <View onLayout={onLayout} style={styles.canvas}>
      <QueryView query={photoSize} skeleton={null}>
        {renderLayers}
      </QueryView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  canvas: { flex: 1, overflow: "hidden", backgroundColor: colors.stage },
  export: { position: "absolute", backgroundColor: colors.paper },
}));
