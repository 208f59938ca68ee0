import { answerKeySchema, type Question } from "@tarang/domain/online-tests";
import { findQuestionProblems } from "@tarang/domain/test-builder";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, ListCard, Sheet, SwitchRow, Text } from "../../../components/ui";
import { showToast } from "../../../lib/toast";
import { InvalidFieldCountContext } from "../hooks/invalidFields";
import { useCorrectKey } from "../hooks/publishedTests";
import { KeyFields } from "./KeyFields";

interface KeyCorrectionSheetProps {
  testId: string;
  number: number;
  initialQuestion: Question;
  isOpen: boolean;
  onClose: () => void;
  onClosed: () => void;
}

export function KeyCorrectionSheet({
  testId,
  number,
  initialQuestion,
  ...sheet
}: KeyCorrectionSheetProps) {
  const { t } = useTranslation("testBuilder");
  const correctKey = useCorrectKey();
  const [question, setQuestion] = useState(initialQuestion);
  const [areProblemsShown, setAreProblemsShown] = useState(false);
  const [invalidFieldCount, setInvalidFieldCount] = useState(0);
  const problems = findQuestionProblems(question);
  const change = (patch: Partial<Question>) => setQuestion({ ...question, ...patch });

  function saveKey() {
    setAreProblemsShown(true);
    if (invalidFieldCount > 0) return;
    if (problems.answer ?? problems.rangeEnd ?? problems.alternativeAnswers) return;
    const input = { testId, questionId: question.id, key: answerKeySchema.parse(question) };
    correctKey.mutate(input, {
      onSuccess: () => {
        sheet.onClose();
        showToast(t("key.corrected"));
      },
    });
  }

  return (
    <Sheet
      {...sheet}
      title={t("key.correctNumbered", { number })}
      footer={
        <Button
          label={t("key.saveAndRescore")}
          isLoading={correctKey.isPending}
          onPress={saveKey}
        />
      }
    >
      <InvalidFieldCountContext value={setInvalidFieldCount}>
        <KeyFields
          question={question}
          problems={areProblemsShown ? problems : {}}
          onChange={change}
        />
      </InvalidFieldCountContext>
      <ListCard>
        <SwitchRow
          title={t("key.drop")}
          subtitle={t("key.dropHint")}
          value={question.isDropped}
          onChange={(isDropped) => change({ isDropped })}
        />
      </ListCard>
      <Text variant="caption" color="muted">
        {t("key.rescoreHint")}
      </Text>
    </Sheet>
  );
}
