import {
  getPaletteState,
  normalizeAnswer,
  type QuestionPrompt,
  type SheetEntry,
} from "@tarang/domain/online-tests";
import { memo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button, Card, Row, Sheet, StatRow, Text } from "../../../components/ui";
import { useAppNavigation } from "../../../lib/navigation";
import { useIsOnline } from "../../../lib/network";
import { QuestionPalette } from "./QuestionPalette";
import { PALETTE_STYLES } from "./tileStyles";

/** The sheet keeps its `page` while it slides away. */
export interface AttemptSheetState {
  isOpen: boolean;
  page: "palette" | "summary";
}

interface SheetAnswers {
  questions: QuestionPrompt[];
  entries: SheetEntry[];
}

function listEntriesByQuestion({ questions, entries }: SheetAnswers) {
  const entriesById = new Map(entries.map((entry) => [entry.questionId, entry]));
  return questions.map((question) => ({ question, entry: entriesById.get(question.id) }));
}

function SubmitSummary(props: SheetAnswers) {
  const { t } = useTranslation("onlineTests");
  const isOnline = useIsOnline();
  const rows = listEntriesByQuestion(props).map(({ question, entry }, index) => ({
    number: index + 1,
    isBlank: !entry?.value.trim(),
    isAnswered: normalizeAnswer(question, entry?.value ?? "") !== null,
    isFlagged: entry?.isFlagged,
  }));
  const answeredCount = rows.filter((row) => row.isAnswered).length;
  const unreadable = rows.filter((row) => !row.isBlank && !row.isAnswered).map((row) => row.number);
  return (
    <>
      <Card>
        <StatRow
          stats={[
            { label: t("summary.answered"), value: answeredCount },
            { label: t("summary.unanswered"), value: rows.length - answeredCount },
            { label: t("summary.flagged"), value: rows.filter((row) => row.isFlagged).length },
          ]}
        />
      </Card>
      {unreadable.length > 0 && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          message={t("summary.unreadable", {
            count: unreadable.length,
            numbers: unreadable.join(", "),
          })}
        />
      )}
      {!isOnline && <Banner icon="cloud-offline-outline" message={t("summary.offline")} />}
      <Text color="muted">{t("summary.message")}</Text>
    </>
  );
}

interface PaletteProps extends SheetAnswers {
  currentIndex: number;
  onSelect: (index: number) => void;
}

function AttemptPalette(props: PaletteProps) {
  const { t } = useTranslation("onlineTests");
  return (
    <QuestionPalette
      states={listEntriesByQuestion(props).map((row) => getPaletteState(row.question, row.entry))}
      tileStyles={PALETTE_STYLES}
      getStateName={(state) => t(`palette.states.${state}`)}
      currentIndex={props.currentIndex}
      onSelect={props.onSelect}
    />
  );
}

interface AttemptSheetProps extends PaletteProps {
  state: AttemptSheetState;
  onChangeState: (state: AttemptSheetState) => void;
  onSubmit: () => void;
}

/** The palette, and the summary before Submit. They share a sheet, as iOS shows one at a time. */
export const AttemptSheet = memo(function AttemptSheet({
  state,
  onChangeState,
  onSubmit,
  ...palette
}: AttemptSheetProps) {
  const { t } = useTranslation("onlineTests");
  const navigation = useAppNavigation();
  const actionAfterClosing = useRef<(() => void) | null>(null);
  const isPalette = state.page === "palette";

  function close(action: (() => void) | null = null) {
    actionAfterClosing.current = action;
    onChangeState({ ...state, isOpen: false });
  }

  const paletteActions = (
    <Row>
      <Button
        variant="secondary"
        label={t("leave.confirm")}
        onPress={() => close(() => navigation.goBack())}
      />
      <Button
        isFlexible
        label={t("palette.submit")}
        onPress={() => onChangeState({ isOpen: true, page: "summary" })}
      />
    </Row>
  );
  const summaryActions = (
    <>
      <Button label={t("summary.confirm")} onPress={() => close(onSubmit)} />
      <Button variant="ghost" label={t("leave.cancel")} onPress={() => close()} />
    </>
  );
  return (
    <Sheet
      isOpen={state.isOpen}
      title={t(isPalette ? "palette.title" : "summary.title")}
      onClose={() => close()}
      onClosed={() => actionAfterClosing.current?.()}
      footer={isPalette ? paletteActions : summaryActions}
    >
      {isPalette ? (
        <AttemptPalette
          {...palette}
          onSelect={(index) => {
            palette.onSelect(index);
            close();
          }}
        />
      ) : (
        <SubmitSummary {...palette} />
      )}
    </Sheet>
  );
});
