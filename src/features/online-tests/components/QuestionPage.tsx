import {
  createContext,
  use,
  useEffect,
  useRef,
  type ComponentRef,
  type ReactNode,
  type RefObject,
} from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { Row, Text, useScreenLayout } from "../../../components/ui";
import { SCREEN_MARGIN, spacing } from "../../../theme";

type ScrollViewHandle = ComponentRef<typeof KeyboardAwareScrollView>;

const ScrollViewContext = createContext<RefObject<ScrollViewHandle | null> | null>(null);

/** Holds a `QuestionPage`. It is separate, so that a move does not have to render it. */
export function QuestionScrollView({ children }: { children: ReactNode }) {
  const { footerHeight, bottomPadding } = useScreenLayout();
  const scrollView = useRef<ScrollViewHandle>(null);
  return (
    <KeyboardAwareScrollView
      ref={scrollView}
      bottomOffset={footerHeight + spacing.xxl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
    >
      <ScrollViewContext value={scrollView}>{children}</ScrollViewContext>
    </KeyboardAwareScrollView>
  );
}

interface QuestionPageProps {
  questionIndex: number;
  questionCount: number;
  /** Shown beside the question's number. */
  marks: ReactNode;
  children: ReactNode;
}

/** One question a page. It stays mounted between questions, and scrolls back to the top. */
export function QuestionPage({ questionIndex, questionCount, marks, children }: QuestionPageProps) {
  const { t } = useTranslation("onlineTests");
  const scrollView = use(ScrollViewContext);
  useEffect(() => {
    // A field that kept its focus would go on receiving keys for the next question.
    Keyboard.dismiss();
    scrollView?.current?.scrollTo({ y: 0, animated: false });
  }, [questionIndex, scrollView]);
  return (
    <>
      <Row>
        <Text isFlexible role="heading" aria-live="polite" variant="subtitle">
          {t("question.position", { number: questionIndex + 1, total: questionCount })}
        </Text>
        {marks}
      </Row>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: SCREEN_MARGIN },
});
