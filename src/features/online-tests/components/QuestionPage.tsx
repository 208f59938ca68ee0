import { useEffect, useRef, type ComponentRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { Row, Text, useScreenLayout } from "../../../components/ui";
import { SCREEN_MARGIN, spacing } from "../../../theme";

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
  const { footerHeight, bottomPadding } = useScreenLayout();
  const scrollView = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  useEffect(() => {
    // A field that kept its focus would go on receiving keys for the next question.
    Keyboard.dismiss();
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [questionIndex]);
  return (
    <KeyboardAwareScrollView
      ref={scrollView}
      bottomOffset={footerHeight + spacing.xxl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
    >
      <Row>
        <Text isFlexible role="heading" aria-live="polite" variant="subtitle">
          {t("question.position", { number: questionIndex + 1, total: questionCount })}
        </Text>
        {marks}
      </Row>
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: SCREEN_MARGIN },
});
