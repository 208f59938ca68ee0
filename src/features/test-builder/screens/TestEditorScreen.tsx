import { AppError } from "@tarang/domain/common";
import { applyMarkingToChangedKinds } from "@tarang/domain/test-builder";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Header, Screen, SegmentedControl } from "../../../components/ui";
import { describeError } from "../../../i18n";
import {
  useAppNavigation,
  useUnsavedChangesGuard,
  type ScreenProps,
} from "../../../lib/navigation";
import { useNewId } from "../../../lib/newId";
import type { EditedTest } from "../api/drafts";
import { BatchChoice } from "../components/BatchChoice";
import { EditedTestGate } from "../components/EditedTestGate";
import { EditorMenu } from "../components/EditorMenu";
import { KeyListSheet } from "../components/KeyListSheet";
import { PublishButton } from "../components/PublishButton";
import { QuestionList } from "../components/QuestionList";
import { SaveStatus } from "../components/SaveStatus";
import { TestDetailsForm } from "../components/TestDetailsForm";
import { useDraftSaveState, useTestEditing } from "../hooks/editedTest";

const TABS = ["details", "questions"] as const;

function TestEditor({ edited }: { edited: EditedTest }) {
  const { t } = useTranslation(["testBuilder", "common"]);
  const navigation = useAppNavigation();
  const { content, mode, hasChanges } = edited;
  const { changeQuestions } = useTestEditing(content.id);
  const { errorCode, retry } = useDraftSaveState(content.id);
  const { allowLeaving } = useUnsavedChangesGuard(mode !== "draft" && hasChanges);
  const [tab, setTab] = useState<(typeof TABS)[number]>(content.title ? "questions" : "details");
  const [areProblemsShown, setAreProblemsShown] = useState(false);
  const [isPastingKey, setIsPastingKey] = useState(false);
  const pasteKey = () => setIsPastingKey(true);

  function showInvalidDetails() {
    setAreProblemsShown(true);
    setTab("details");
  }

  function leaveEditor() {
    allowLeaving();
    if (mode === "draft") navigation.replace("TestReport", { testId: content.id });
    else navigation.goBack();
  }

  return (
    <Screen
      isBannerHidden
      header={
        <Header
          title={content.title || t("newTest")}
          subtitle={<SaveStatus edited={edited} />}
          action={<EditorMenu edited={edited} onPasteKey={pasteKey} />}
        />
      }
      toolbar={
        <>
          <SegmentedControl
            options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
          {errorCode && (
            <Banner
              tone="danger"
              icon="cloud-offline-outline"
              message={describeError(new AppError(errorCode))}
              action={{ label: t("common:retry"), onPress: retry }}
            />
          )}
        </>
      }
    >
      {tab === "details" ? (
        <TestDetailsForm
          edited={edited}
          areProblemsShown={areProblemsShown}
          onContinue={() => setTab("questions")}
        />
      ) : (
        <QuestionList
          edited={edited}
          onPasteKey={pasteKey}
          publishButton={
            <PublishButton
              edited={edited}
              onInvalidDetails={showInvalidDetails}
              onPublished={leaveEditor}
            />
          }
        />
      )}
      <KeyListSheet
        questions={content.questions}
        isOpen={isPastingKey}
        onClose={() => setIsPastingKey(false)}
        onApply={(keyed) =>
          changeQuestions((all) => applyMarkingToChangedKinds(all, keyed, content.markingPreset))
        }
      />
    </Screen>
  );
}

/** Opens the draft or published test `testId`, or else starts a draft in `batchId`. */
export function TestEditorScreen({ route: { params } }: ScreenProps<"TestEditor">) {
  const newDraftId = useNewId();
  const [batchId, setBatchId] = useState(params.batchId);
  if (!params.testId && !batchId) return <BatchChoice onChoose={setBatchId} />;
  return (
    <EditedTestGate
      testId={params.testId ?? newDraftId}
      newTestBatchId={params.testId ? undefined : batchId}
    >
      {(edited) => <TestEditor edited={edited} />}
    </EditedTestGate>
  );
}
