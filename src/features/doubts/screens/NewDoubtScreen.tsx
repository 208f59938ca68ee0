import { AppError } from "@tarang/domain/common";
import {
  doubtFormSchema,
  hasDoubtContent,
  MAX_DOUBT_IMAGE_COUNT,
  MAX_DOUBT_TEXT_LENGTH,
  MAX_QUOTED_QUESTION_LENGTH,
} from "@tarang/domain/doubts";
import { Controller, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AttachmentPicker, useAttachmentDrafts } from "../../../components/attachments";
import { FormulaField } from "../../../components/formula";
import {
  Button,
  ChapterField,
  FieldError,
  Footer,
  Header,
  QueryView,
  Screen,
  ScrollContent,
} from "../../../components/ui";
import { describeError, describeFieldError } from "../../../i18n";
import { useSchemaForm } from "../../../lib/form";
import {
  useAppNavigation,
  useUnsavedChangesGuard,
  type ScreenProps,
} from "../../../lib/navigation";
import { showToast } from "../../../lib/toast";
import { BatchField, useCurrentBatches, type BatchSummary } from "../../courses";
import { NoBatchState } from "../components/DoubtStates";
import { QuotedQuestionCard } from "../components/QuotedQuestionCard";
import { useAskDoubt } from "../hooks/doubts";

type Params = ScreenProps<"NewDoubt">["route"]["params"];

function DoubtForm({ batches, params }: { batches: BatchSummary[]; params: Params }) {
  const { t } = useTranslation(["doubts", "common"]);
  const navigation = useAppNavigation();
  const drafts = useAttachmentDrafts({
    kind: "doubt",
    maxCount: MAX_DOUBT_IMAGE_COUNT,
    accept: "images",
  });
  const { control, handleSubmit, formState } = useSchemaForm(doubtFormSchema, {
    batchId: (batches.find(({ id }) => id === params.batchId) ?? batches[0])?.id,
    chapter: params.chapter ?? "",
    text: "",
  });
  const text = useWatch({ control, name: "text" });
  const imageCount = drafts.attachments.length;
  const question = params.question
    ? { ...params.question, text: params.question.text.slice(0, MAX_QUOTED_QUESTION_LENGTH) }
    : null;
  const hasContent = hasDoubtContent({ text, imageCount, hasQuestion: question !== null });
  const { allowLeaving } = useUnsavedChangesGuard(text !== "" || imageCount > 0);
  const askDoubt = useAskDoubt(drafts.uploadAll);

  function openDoubt({ doubtId, isRepetition }: { doubtId: string; isRepetition: boolean }) {
    if (isRepetition) showToast(t("common:savedEarlier"));
    allowLeaving();
    navigation.replace("Doubt", { doubtId });
  }
  const submit = handleSubmit(({ batchId, ...details }) => {
    const batch = batches.find(({ id }) => id === batchId);
    if (!batch || !hasContent) return;
    askDoubt.mutate({ ...details, batch, question }, { onSuccess: openDoubt });
  });

  const contentError =
    formState.isSubmitted && !hasContent ? describeError(new AppError("doubtTooShort")) : undefined;
  return (
    <>
      <ScrollContent>
        {question && <QuotedQuestionCard question={question} />}
        <AttachmentPicker
          drafts={drafts}
          label={t(question ? "form.workingLabel" : "form.photosLabel")}
        />
        {batches.length > 1 && (
          <Controller
            control={control}
            name="batchId"
            render={({ field }) => <BatchField value={field.value} onChange={field.onChange} />}
          />
        )}
        <Controller
          control={control}
          name="chapter"
          render={({ field, fieldState }) => (
            <ChapterField
              value={field.value || null}
              onChange={field.onChange}
              error={describeFieldError(fieldState.error?.message)}
            />
          )}
        />
        <Controller
          control={control}
          name="text"
          render={({ field }) => (
            <FormulaField
              label={t("form.textLabel")}
              placeholder={t("form.textPlaceholder")}
              hint={question ? undefined : t("form.textHint")}
              maxLength={MAX_DOUBT_TEXT_LENGTH}
              value={field.value}
              onChangeText={field.onChange}
              error={contentError}
            />
          )}
        />
      </ScrollContent>
      <Footer>
        {askDoubt.error && <FieldError message={describeError(askDoubt.error)} />}
        <Button
          label={t(askDoubt.error ? "common:retry" : "form.send")}
          isLoading={askDoubt.isPending || drafts.isPreparing}
          onPress={submit}
        />
      </Footer>
    </>
  );
}

export function NewDoubtScreen({ route }: ScreenProps<"NewDoubt">) {
  const { t } = useTranslation("doubts");
  return (
    <Screen header={<Header title={t("ask")} />}>
      <QueryView query={useCurrentBatches()}>
        {(batches) =>
          batches.length > 0 ? (
            <DoubtForm batches={batches} params={route.params} />
          ) : (
            <NoBatchState />
          )
        }
      </QueryView>
    </Screen>
  );
}
