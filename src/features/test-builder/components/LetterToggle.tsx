import { useTranslation } from "react-i18next";
import { Text, Touchable } from "../../../components/ui";
import { playHaptic } from "../../../lib/haptics";
import { createStyles, MIN_TOUCH_SIZE, radii } from "../../../theme";

interface LetterToggleProps {
  letter: string;
  isCorrect: boolean;
  onPress: () => void;
  /** Tells the toggles of several questions apart when read aloud. */
  spokenContext?: string;
}

/** Marks an option as correct. */
export function LetterToggle({ letter, isCorrect, onPress, spokenContext }: LetterToggleProps) {
  const { t } = useTranslation("testBuilder");
  const styles = useStyles();
  const label = t("key.isCorrect", { letter });
  return (
    <Touchable
      role="checkbox"
      label={spokenContext ? `${spokenContext}: ${label}` : label}
      aria-checked={isCorrect}
      onPress={() => {
        playHaptic("selection");
        onPress();
      }}
      style={[styles.toggle, isCorrect && styles.correct]}
    >
      <Text variant="subtitle" color={isCorrect ? "onPrimary" : "primary"}>
        {isCorrect ? `${letter} ✓` : letter}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  toggle: {
    flexGrow: 1,
    flexBasis: 56,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.md,
    backgroundColor: colors.primaryContainer,
  },
  correct: { backgroundColor: colors.success },
}));
