import type { Question } from "@tarang/domain/online-tests";
import { insertQuestion, moveQuestion, removeQuestion } from "@tarang/domain/test-builder";
import { range } from "es-toolkit/math/range";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { RemoteImage } from "../../../components/attachments";
import { FormulaText } from "../../../components/formula";
import { ActionMenu, Card, Row, SelectSheet, Touchable } from "../../../components/ui";
import { useAppNavigation } from "../../../lib/navigation";
import { showToast } from "../../../lib/toast";
import { spacing } from "../../../theme";
import type { EditedTest } from "../api/drafts";
import { useTestEditing } from "../hooks/editedTest";
import { QuestionHeading } from "./QuestionHeading";

interface QuestionRowProps {
  edited: EditedTest;
  question: Question;
}

function QuestionMenu({
  edited: { content },
  question,
  index,
}: QuestionRowProps & { index: number }) {
  const { t } = useTranslation(["testBuilder", "common"]);
  const { changeQuestions, createId } = useTestEditing(content.id);
  const [isMoving, setIsMoving] = useState(false);
  const questionCount = content.questions.length;
  const moveTo = (toIndex: number) =>
    changeQuestions((all) => moveQuestion(all, question, toIndex));

  function deleteQuestion() {
    changeQuestions((all) => removeQuestion(all, question.id));
    showToast(t("question.deleted"), { onUndo: () => moveTo(index) });
  }

  return (
    <>
      <ActionMenu
        isInRow
        title={t("question.numbered", { number: index + 1 })}
        actions={[
          index > 0 && {
            label: t("question.moveUp"),
            icon: "arrow-up",
            onPress: () => moveTo(index - 1),
          },
          index < questionCount - 1 && {
            label: t("question.moveDown"),
            icon: "arrow-down",
            onPress: () => moveTo(index + 1),
          },
          questionCount > 2 && {
            label: t("question.moveTo"),
            icon: "swap-vertical",
            onPress: () => setIsMoving(true),
          },
          {
            label: t("duplicate"),
            icon: "copy-outline",
            onPress: () =>
              changeQuestions((all) =>
                insertQuestion(all, index + 1, { ...question, id: createId() }),
              ),
          },
          {
            label: t("common:delete"),
            icon: "trash-outline",
            isDestructive: true,
            onPress: deleteQuestion,
          },
        ]}
      />
      <SelectSheet
        title={t("question.moveTo")}
        isOpen={isMoving}
        onClose={() => setIsMoving(false)}
        options={range(isMoving ? questionCount : 0).map((position) => ({
          value: String(position),
          label: t("question.position", { number: position + 1 }),
        }))}
        value={String(index)}
        onChange={(position) => moveTo(Number(position))}
      />
    </>
  );
}

export function QuestionRow({ edited, question }: QuestionRowProps) {
  const { t } = useTranslation("testBuilder");
  const navigation = useAppNavigation();
  const index = edited.content.questions.indexOf(question);
  const isLocked = edited.mode === "locked";
  return (
    <Card style={!isLocked && styles.cardWithMenu}>
      <Row gap="xxs" align="flex-start">
        <Touchable
          label={t("question.edit", { number: index + 1 })}
          onPress={() =>
            navigation.navigate("QuestionEditor", {
              testId: edited.content.id,
              questionId: question.id,
            })
          }
          style={styles.summary}
        >
          <QuestionHeading question={question} number={index + 1} />
          {question.text !== "" && <FormulaText text={question.text} numberOfLines={2} />}
        </Touchable>
        {!isLocked && <QuestionMenu edited={edited} question={question} index={index} />}
      </Row>
      {question.imageKey && (
        <RemoteImage fileKey={question.imageKey} label={t("question.figure")} size={72} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  cardWithMenu: { paddingRight: spacing.xs },
  summary: { flex: 1, gap: spacing.sm },
});
