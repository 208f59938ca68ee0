import { MAX_QUESTION_COUNT, type Question } from "@tarang/domain/online-tests";
import {
  applyDraftMarking,
  type DraftContent,
  type ImportResult,
} from "@tarang/domain/test-builder";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Header, Screen } from "../../../components/ui";
import { useUnsavedChangesGuard, type ScreenProps } from "../../../lib/navigation";
import { EditedTestGate } from "../components/EditedTestGate";
import { ImportReview } from "../components/ImportReview";
import { ImportSource } from "../components/ImportSource";
import { useTestEditing } from "../hooks/editedTest";

function QuestionImport({ content }: { content: DraftContent }) {
  const { t } = useTranslation("testBuilder");
  const { changeQuestions, createId } = useTestEditing(content.id);
  const [text, setText] = useState("");
  const [result, setResult] = useState<ImportResult | null>(null);
  const { leaveWithToast } = useUnsavedChangesGuard(text !== "" || result !== null);

  function addQuestions(imported: Question[]) {
    const preset = result?.hasOwnMarks ? null : content.markingPreset;
    const added = imported.map((question) =>
      applyDraftMarking({ ...question, id: createId() }, preset),
    );
    if (!changeQuestions((all) => [...all, ...added])) return;
    leaveWithToast(t("add.done", { count: added.length }));
  }

  const closeReview = () => setResult(null);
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
          freeCount={MAX_QUESTION_COUNT - content.questions.length}
          onAdd={addQuestions}
          onChangeSource={closeReview}
        />
      ) : (
        <ImportSource text={text} onChangeText={setText} onRead={setResult} />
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
