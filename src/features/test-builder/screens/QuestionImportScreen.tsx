import { MAX_QUESTION_COUNT, type Question } from "@tarang/domain/online-tests";
import {
  applyDraftMarking,
  type DraftContent,
  type ImportResult,
} from "@tarang/domain/test-builder";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Header, Screen } from "../../../components/ui";
import { useConfirm } from "../../../lib/confirm";
import {
  useDiscardRequest,
  useUnsavedChangesGuard,
  type ScreenProps,
} from "../../../lib/navigation";
import { EditedTestGate } from "../components/EditedTestGate";
import { ImportReview } from "../components/ImportReview";
import { ImportSource } from "../components/ImportSource";
import { useTestEditing } from "../hooks/editedTest";

function QuestionImport({ content }: { content: DraftContent }) {
  const { t } = useTranslation("testBuilder");
  const { changeQuestions, createId } = useTestEditing(content.id);
  const [text, setText] = useState("");
  const [result, setResult] = useState<ImportResult | null>(null);
  const [questions, setQuestions] = useState<Question[]>([]);
  const confirm = useConfirm();
  const discardRequest = useDiscardRequest();
  const { leaveWithToast } = useUnsavedChangesGuard(text !== "" || result !== null);

  function addQuestions(imported: Question[]) {
    const preset = result?.hasOwnMarks ? null : content.markingPreset;
    const added = imported.map((question) =>
      applyDraftMarking({ ...question, id: createId() }, preset),
    );
    if (!changeQuestions((all) => [...all, ...added])) return;
    leaveWithToast(t("add.done", { count: added.length }));
  }

  function openReview(imported: ImportResult) {
    setResult(imported);
    setQuestions(imported.questions);
  }

  async function closeReview() {
    const isEdited = questions !== result?.questions;
    if (!isEdited || (await confirm(discardRequest))) setResult(null);
  }

  return (
    <Screen
      isBannerHidden
      header={
        <Header
          title={t(result ? "import.reviewTitle" : "import.title")}
          onBack={result ? closeReview : undefined}
        />
      }
    >
      {result ? (
        <ImportReview
          result={result}
          questions={questions}
          setQuestions={setQuestions}
          freeCount={MAX_QUESTION_COUNT - content.questions.length}
          onAdd={addQuestions}
          onChangeSource={closeReview}
        />
      ) : (
        <ImportSource text={text} onChangeText={setText} onRead={openReview} />
      )}
    </Screen>
  );
}

export function QuestionImportScreen({ route }: ScreenProps<"QuestionImport">) {
  return (
    <EditedTestGate testId={route.params.testId}>
      {({ content }) => <QuestionImport content={content} />}
    </EditedTestGate>
  );
}
