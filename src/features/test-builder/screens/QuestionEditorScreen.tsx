import { createQuestion, MAX_QUESTION_COUNT, type Question } from "@tarang/domain/online-tests";
import {
  applyDraftMarking,
  findQuestionProblems,
  upsertQuestion,
  type DraftContent,
} from "@tarang/domain/test-builder";
import { pick } from "es-toolkit/object/pick";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, FieldError, Footer, Header, Row, Screen } from "../../../components/ui";
import { describeFieldError } from "../../../i18n";
import {
  useAppNavigation,
  useUnsavedChangesGuard,
  type ScreenProps,
} from "../../../lib/navigation";
import type { EditedTest } from "../api/drafts";
import { EditedTestGate } from "../components/EditedTestGate";
import { QuestionForm } from "../components/QuestionForm";
import { SaveStatus } from "../components/SaveStatus";
import { useAutoSavedState } from "../hooks/autoSavedState";
import { useTestEditing } from "../hooks/editedTest";
import { InvalidFieldCountContext } from "../hooks/invalidFields";

/** A new question is of the same kind, chapter and marking as the last one. */
function createNextQuestion(id: string, { questions, markingPreset }: DraftContent): Question {
  const last = questions.at(-1);
  if (!last) return applyDraftMarking(createQuestion({ id }), markingPreset);
  return createQuestion({
    id,
    ...pick(last, [
      "type",
      "isMultipleCorrect",
      "chapter",
      "marks",
      "penaltyMarks",
      "partialMarks",
    ]),
  });
}

interface QuestionEditorProps {
  edited: EditedTest;
  questionId: string;
  areProblemsShown?: boolean;
}

function QuestionEditor({ edited, questionId, ...props }: QuestionEditorProps) {
  const { t } = useTranslation(["testBuilder", "common"]);
  const navigation = useAppNavigation();
  const { content, mode } = edited;
  const { changeQuestions, createId } = useTestEditing(content.id);
  const storedIndex = content.questions.findIndex(({ id }) => id === questionId);
  const index = storedIndex === -1 ? content.questions.length : storedIndex;
  const [initialQuestion] = useState(
    () => content.questions[index] ?? createNextQuestion(questionId, content),
  );
  const {
    value: question,
    change,
    flush,
  } = useAutoSavedState(initialQuestion, (saved) =>
    changeQuestions((all) => upsertQuestion(all, saved)),
  );
  const [areProblemsShown, setAreProblemsShown] = useState(props.areProblemsShown ?? false);
  const [invalidFieldCount, setInvalidFieldCount] = useState(0);
  const [isFigurePending, setIsFigurePending] = useState(false);
  useUnsavedChangesGuard(isFigurePending);
  const problems = findQuestionProblems(question);
  const firstProblem = describeFieldError(
    (isFigurePending ? "figureNotUploaded" : undefined) ??
      problems.text ??
      problems.options ??
      Object.values(problems)[0] ??
      (invalidFieldCount > 0 ? "invalidInput" : undefined),
  );
  const nextQuestion = content.questions[index + 1];
  const canContinue =
    nextQuestion !== undefined || (mode !== "locked" && index + 1 < MAX_QUESTION_COUNT);

  function saveAndCheck(): boolean {
    const isSaved = flush();
    setAreProblemsShown(true);
    return isSaved && firstProblem === undefined;
  }

  function finishEditing() {
    const isUntouched = storedIndex === -1 && question === initialQuestion;
    if (isUntouched || saveAndCheck()) navigation.goBack();
  }

  function openNextQuestion() {
    if (saveAndCheck())
      navigation.setParams({ questionId: nextQuestion?.id ?? createId(), areProblemsShown: false });
  }

  return (
    <Screen
      isBannerHidden
      header={
        <Header
          title={t("question.numbered", { number: index + 1 })}
          subtitle={<SaveStatus edited={edited} />}
        />
      }
    >
      <InvalidFieldCountContext value={setInvalidFieldCount}>
        <QuestionForm
          edited={edited}
          question={question}
          problems={areProblemsShown ? problems : {}}
          onChange={change}
          onFigurePendingChange={setIsFigurePending}
        />
      </InvalidFieldCountContext>
      <Footer>
        {areProblemsShown && firstProblem && <FieldError message={firstProblem} />}
        <Row>
          <Button
            isFlexible={!canContinue}
            variant={canContinue ? "secondary" : "primary"}
            label={t("common:done")}
            onPress={finishEditing}
          />
          {canContinue && (
            <Button
              isFlexible
              label={t(nextQuestion ? "next" : "question.addNext")}
              onPress={openNextQuestion}
            />
          )}
        </Row>
      </Footer>
    </Screen>
  );
}

export function QuestionEditorScreen({ route }: ScreenProps<"QuestionEditor">) {
  const { testId, ...params } = route.params;
  return (
    <EditedTestGate testId={testId}>
      {(edited) => <QuestionEditor key={params.questionId} edited={edited} {...params} />}
    </EditedTestGate>
  );
}
