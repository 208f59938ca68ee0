import { clamp } from "es-toolkit/math/clamp";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Row, Text } from "../../../components/ui";
import { formatClock } from "../../../lib/format";
import { createStyles, MIN_TOUCH_SIZE, radii } from "../../../theme";

export const SKIP_SEC = 10;
const THUMB_SIZE = 16;

interface SeekBarProps {
  positionSec: number;
  durationSec: number;
  isDisabled: boolean;
  onSeek: (positionSec: number) => void;
}

export function SeekBar({ positionSec, durationSec, isDisabled, onSeek }: SeekBarProps) {
  const { t } = useTranslation("recordings");
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const shownSec = draggedSec ?? positionSec;
  const percent = durationSec > 0 ? clamp(shownSec / durationSec, 0, 1) * 100 : 0;
  const toPositionSec = (x: number) => clamp(x / width, 0, 1) * durationSec;

  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(!isDisabled && durationSec > 0)
    .onUpdate(({ x }) => setDraggedSec(toPositionSec(x)))
    .onEnd(({ x }) => onSeek(toPositionSec(x)))
    .onFinalize(() => setDraggedSec(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(!isDisabled && durationSec > 0)
    .onEnd(({ x }) => onSeek(toPositionSec(x)));

  return (
    <View>
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View
          accessible
          role="slider"
          aria-label={t("position")}
          aria-valuemin={0}
          aria-valuemax={Math.round(durationSec)}
          aria-valuenow={Math.floor(shownSec)}
          aria-valuetext={formatClock(shownSec)}
          accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
          onAccessibilityAction={({ nativeEvent }) =>
            onSeek(positionSec + (nativeEvent.actionName === "increment" ? SKIP_SEC : -SKIP_SEC))
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.touchArea}
        >
          <View style={styles.track}>
            <View style={[styles.elapsed, { width: `${percent}%` }]} />
            <View style={[styles.thumb, { left: `${percent}%` }]} />
          </View>
        </View>
      </GestureDetector>
      <Row justify="space-between" style={styles.times}>
        <Text variant="label">{formatClock(shownSec)}</Text>
        {durationSec > 0 && <Text variant="label">{formatClock(durationSec)}</Text>}
      </Row>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  touchArea: { height: MIN_TOUCH_SIZE, justifyContent: "center", marginHorizontal: THUMB_SIZE / 2 },
  track: {
    height: 4,
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.heroOverlay,
  },
  elapsed: { height: 4, borderRadius: radii.pill, backgroundColor: colors.highlight },
  thumb: {
    position: "absolute",
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.highlight,
  },
  times: { marginTop: -THUMB_SIZE / 2, paddingHorizontal: THUMB_SIZE / 2, pointerEvents: "none" },
}));
