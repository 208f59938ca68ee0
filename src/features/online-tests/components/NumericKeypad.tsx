import { MAX_ANSWER_LENGTH } from "@tarang/domain/online-tests";
import { useTranslation } from "react-i18next";
import { Column, Icon, Row, Text, Touchable } from "../../../components/ui";
import { playHaptic } from "../../../lib/haptics";
import { createStyles, radii } from "../../../theme";

const BACKSPACE = "⌫";
const POWER_OF_TEN = "×10^";

const KEY_ROWS = [
  ["7", "8", "9", BACKSPACE],
  ["4", "5", "6", "/"],
  ["1", "2", "3", POWER_OF_TEN],
  ["−", "0", "."],
];

const SYMBOL_NAMES: Partial<Record<string, "backspace" | "divide" | "power" | "minus" | "point">> =
  {
    [BACKSPACE]: "backspace",
    "/": "divide",
    [POWER_OF_TEN]: "power",
    "−": "minus",
    ".": "point",
  };

function applyKey(value: string, key: string): string {
  if (key === BACKSPACE)
    return value.slice(0, value.endsWith(POWER_OF_TEN) ? -POWER_OF_TEN.length : -1);
  return value.length + key.length > MAX_ANSWER_LENGTH ? value : value + key;
}

interface NumericKeypadProps {
  value: string;
  onChange: (value: string) => void;
}

export function NumericKeypad({ value, onChange }: NumericKeypadProps) {
  const { t } = useTranslation("onlineTests");
  const styles = useStyles();

  function renderKey(key: string) {
    const symbolName = SYMBOL_NAMES[key];
    return (
      <Touchable
        key={key}
        label={symbolName ? t(`numeric.keys.${symbolName}`) : key}
        onPress={() => {
          playHaptic("selection");
          onChange(applyKey(value, key));
        }}
        style={[styles.key, symbolName && styles.symbolKey, key === "0" && styles.wideKey]}
      >
        {key === BACKSPACE ? (
          <Icon name="backspace-outline" color="primary" size={24} />
        ) : (
          <Text variant="titleSmall" color={symbolName ? "primary" : "heading"}>
            {key}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <Column gap="sm">
      {KEY_ROWS.map((keys) => (
        <Row key={keys.join("")}>{keys.map(renderKey)}</Row>
      ))}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  key: {
    flex: 1,
    minHeight: 48,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: radii.md,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  symbolKey: { borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer },
  // The basis is the gap that it spans, so that it lines up with the two keys above.
  wideKey: { flexGrow: 2, flexBasis: 12 },
}));
