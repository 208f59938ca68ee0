import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { playHaptic } from "../../lib/haptics";
import { createStyles, MIN_TOUCH_SIZE, PEN_COLORS, radii } from "../../theme";
import { Icon, IconButton, Row, Touchable } from "../ui";

export type PenName = keyof typeof PEN_COLORS;

const PEN_NAMES = Object.keys(PEN_COLORS) as PenName[];
const ZOOM_STEP = 1.6;

interface DrawingToolsProps {
  pen: PenName;
  onPenChange: (pen: PenName) => void;
  onZoom: (factor: number) => void;
}

export function DrawingTools({ pen, onPenChange, onZoom }: DrawingToolsProps) {
  const { t } = useTranslation("messages");
  const styles = useStyles();
  return (
    <Row>
      <Row isFlexible gap="xs" role="radiogroup" aria-label={t("drawing.pen")}>
        {PEN_NAMES.map((name) => (
          <Touchable
            key={name}
            role="radio"
            label={t(`drawing.colors.${name}`)}
            aria-checked={name === pen}
            style={styles.pen}
            onPress={() => {
              playHaptic("selection");
              onPenChange(name);
            }}
          >
            <View style={[styles.swatch, { backgroundColor: PEN_COLORS[name] }]}>
              {name === pen && <Icon name="checkmark" color="paper" />}
            </View>
          </Touchable>
        ))}
      </Row>
      <IconButton
        icon="remove"
        label={t("drawing.zoomOut")}
        onPress={() => onZoom(1 / ZOOM_STEP)}
      />
      <IconButton icon="add" label={t("drawing.zoomIn")} onPress={() => onZoom(ZOOM_STEP)} />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  pen: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, justifyContent: "center" },
  swatch: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.paper,
  },
}));
