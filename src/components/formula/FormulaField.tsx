import { useDeferredValue, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View, type TextInput } from "react-native";
import { playHaptic } from "../../lib/haptics";
import { Store, useStore } from "../../lib/store";
import { createStyles, MIN_TOUCH_SIZE, radii, spacing } from "../../theme";
import { Column, Text, TextField, Touchable, type TextFieldProps } from "../ui";
import { FormulaText } from "./FormulaText";
import { hasFormatting } from "./parseBlocks";
import { insertSymbol, SYMBOLS, type Selection } from "./symbols";

/** The input that was focused last. Only that one shows the symbol row. */
const activeInputStore = new Store<symbol | null>(null);

function SymbolRow({ onInsert }: { onInsert: (tex: string) => void }) {
  const { t } = useTranslation("formula");
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.symbols}
    >
      {SYMBOLS.map(({ name, glyph, tex }) => (
        <Touchable
          key={name}
          label={t("insertSymbol", { name: t(`symbols.${name}`) })}
          onPress={() => onInsert(tex)}
          style={styles.symbol}
        >
          <Text variant="bodyLarge" weight="medium" color="primary">
            {glyph}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

interface FormulaFieldProps extends Omit<TextFieldProps, "ref"> {
  value: string;
  onChangeText: (text: string) => void;
  /** Starts one line tall, and grows with its text. */
  isCompact?: boolean;
}

/** A text field with a row of common symbols and a live preview of its formulas. */
export function FormulaField({ isCompact = false, ...field }: FormulaFieldProps) {
  const { value, onChangeText, maxLength = Infinity } = field;
  const { t } = useTranslation("formula");
  const styles = useStyles();
  const [inputId] = useState(() => Symbol(field.label));
  const isActive = useStore(activeInputStore) === inputId;
  const input = useRef<TextInput>(null);
  const selection = useRef<Selection>({ start: value.length, end: value.length });
  // Android's keyboards misbehave under a controlled selection, so it is set only after an insertion.
  const [forcedSelection, setForcedSelection] = useState<Selection>();
  const previewText = useDeferredValue(value);

  function insertTex(tex: string) {
    const { text, cursorIndex } = insertSymbol(value, selection.current, tex);
    if (text.length > maxLength) return;
    playHaptic("selection");
    selection.current = { start: cursorIndex, end: cursorIndex };
    setForcedSelection(selection.current);
    onChangeText(text);
    input.current?.focus();
  }

  return (
    <Column gap="sm">
      <TextField
        multiline
        autoCorrect={false}
        style={isCompact && styles.compact}
        {...field}
        ref={input}
        selection={forcedSelection}
        onFocus={(event) => {
          activeInputStore.set(inputId);
          field.onFocus?.(event);
        }}
        onChangeText={(text) => {
          setForcedSelection(undefined);
          onChangeText(text);
        }}
        onSelectionChange={({ nativeEvent }) => {
          selection.current = nativeEvent.selection;
          setForcedSelection(undefined);
        }}
      />
      {isActive && <SymbolRow onInsert={insertTex} />}
      {hasFormatting(previewText) && (
        <View style={styles.preview}>
          <Text variant="tab" color="muted">
            {t("preview")}
          </Text>
          <FormulaText text={previewText} variant="bodyLarge" />
        </View>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  compact: { minHeight: 0 },
  symbols: { gap: spacing.xs },
  symbol: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.md,
    backgroundColor: colors.primaryContainer,
  },
  preview: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.accentContainer,
  },
}));
