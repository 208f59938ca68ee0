import type { QuestionPrompt, SheetEntry } from "@tarang/domain/online-tests";
import { memo, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import { useStableCallback } from "../../../lib/stableCallback";
import { spacing } from "../../../theme";
import { AnswerInput } from "./AnswerInput";
import { QuestionCard } from "./QuestionCard";

interface QuestionWithInputProps {
  question: QuestionPrompt;
  value: string;
  onChange: (value: string) => void;
}

const QuestionWithInput = memo(function QuestionWithInput(props: QuestionWithInputProps) {
  return (
    <View style={styles.content}>
      <QuestionCard question={props.question} />
      <AnswerInput {...props} />
    </View>
  );
});

interface QuestionStackProps {
  questions: QuestionPrompt[];
  entries: SheetEntry[];
  currentIndex: number;
  /** Receives the answer to the current question. */
  onChange: (value: string) => void;
}

/**
 * Shows the current question. Its two neighbours are rendered and laid out hidden, at low
 * priority, so that moving to one neither typesets formulas nor mounts a keypad.
 */
export function QuestionStack({ questions, entries, currentIndex, onChange }: QuestionStackProps) {
  const settledIndex = useDeferredValue<number | null>(currentIndex, null);
  // A handler that keeps its identity lets a neighbour appear without rendering again.
  const changeValue = useStableCallback(onChange);

  const pages = questions.map((question, index) => {
    const isCurrent = index === currentIndex;
    const isNeighbour = settledIndex !== null && Math.abs(index - settledIndex) <= 1;
    if (!isCurrent && !isNeighbour) return null;
    const value = entries.find(({ questionId }) => questionId === question.id)?.value ?? "";
    return (
      <View key={question.id} aria-hidden={!isCurrent} style={!isCurrent && styles.hidden}>
        <QuestionWithInput question={question} value={value} onChange={changeValue} />
      </View>
    );
  });
  return <View>{pages}</View>;
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  hidden: { position: "absolute", top: 0, width: "100%", height: 0, overflow: "hidden" },
});
