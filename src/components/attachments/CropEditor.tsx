import { Image } from "expo-image";
import { useState, type Dispatch, type SetStateAction } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useLayoutSize } from "../../lib/layoutSize";
import type { CropArea } from "../../services/files/FileServices";
import { createStyles, MIN_TOUCH_SIZE, radii, spacing } from "../../theme";
import { Button, Text } from "../ui";
import { CORNERS, FULL_AREA, moveArea, moveCorner } from "./cropArea";
import { FileGate } from "./FileGate";
import { FullScreenModal } from "./FullScreenModal";
import { useFittedImage } from "./useFittedImage";

/** Leaves room for the handles, which reach beyond the image. */
const STAGE_MARGIN = spacing.xxl;

interface CropFrameProps {
  uri: string;
  container: { width: number; height: number };
  area: CropArea;
  onChange: Dispatch<SetStateAction<CropArea>>;
}

function CropFrame({ uri, container, area, onChange }: CropFrameProps) {
  const { t } = useTranslation("files");
  const styles = useStyles();
  const { size, isLoaded, onLoad } = useFittedImage(container);
  const toPoint = (x: number, y: number) => ({
    left: STAGE_MARGIN + x * size.width,
    top: STAGE_MARGIN + y * size.height,
  });
  const createDrag = (move: (current: CropArea, dx: number, dy: number) => CropArea) =>
    Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onChange(({ changeX, changeY }) =>
        onChange((current) => move(current, changeX / size.width, changeY / size.height)),
      );
  // The wide borders shade what lies outside the area.
  const shade = {
    borderLeftWidth: area.left * size.width,
    borderTopWidth: area.top * size.height,
    borderRightWidth: (1 - area.right) * size.width,
    borderBottomWidth: (1 - area.bottom) * size.height,
  };
  return (
    <View style={styles.frame}>
      <View style={size}>
        <Image
          accessibilityLabel={t("photo")}
          source={uri}
          contentFit="contain"
          cachePolicy="none"
          onLoad={onLoad}
          style={styles.image}
        />
        <View style={[StyleSheet.absoluteFill, styles.shade, shade]}>
          <GestureDetector gesture={createDrag(moveArea)}>
            <View style={styles.area} />
          </GestureDetector>
        </View>
      </View>
      {isLoaded &&
        CORNERS.map((corner) => (
          <GestureDetector
            key={corner.xEdge + corner.yEdge}
            gesture={createDrag((current, dx, dy) => moveCorner(current, corner, dx, dy))}
          >
            <View
              accessible
              role="img"
              aria-label={t("cropCorner")}
              style={[styles.handle, toPoint(area[corner.xEdge], area[corner.yEdge])]}
            >
              <View style={styles.dot} />
            </View>
          </GestureDetector>
        ))}
    </View>
  );
}

interface CropEditorProps {
  fileKey: string;
  onCrop: (area: CropArea) => void;
  onClose: () => void;
}

export function CropEditor({ fileKey, onCrop, onClose }: CropEditorProps) {
  const { t } = useTranslation(["files", "common"]);
  const styles = useStyles();
  const [area, setArea] = useState(FULL_AREA);
  const { size, onLayout } = useLayoutSize();
  const container = size && {
    width: size.width - 2 * STAGE_MARGIN,
    height: size.height - 2 * STAGE_MARGIN,
  };
  return (
    <FullScreenModal
      title={t("crop")}
      onClose={onClose}
      footer={
        <>
          <Text color="muted" align="center">
            {t("cropHint")}
          </Text>
          <Button label={t("common:done")} onPress={() => onCrop(area)} />
        </>
      }
    >
      <View onLayout={onLayout} style={styles.stage}>
        <FileGate fileKey={fileKey}>
          {(uri) =>
            container && (
              <CropFrame uri={uri} container={container} area={area} onChange={setArea} />
            )
          }
        </FileGate>
      </View>
    </FullScreenModal>
  );
}

const useStyles = createStyles((colors) => ({
  stage: { flex: 1, alignItems: "center", justifyContent: "center" },
  frame: { padding: STAGE_MARGIN },
  image: { flex: 1, backgroundColor: colors.paper },
  shade: { borderColor: colors.scrim },
  area: { flex: 1, borderWidth: 2, borderColor: colors.highlight },
  handle: {
    position: "absolute",
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    margin: -MIN_TOUCH_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  dot: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.highlight },
}));
