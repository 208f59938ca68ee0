import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { Footer, Button, IconButton, Row } from "../../../components/ui";
import { useCurrentSheet, type AnswerSheetState } from "../hooks/answerSheet";

/** Below this width, in points at the normal text size, the flag button has no room for its label. */
const MIN_WIDTH_FOR_LABELS = 380;

interface PreviousButtonProps {
  isFirst: boolean;
  onMove: AnswerSheetState["move"];
}

const PreviousButton = memo(function PreviousButton({ isFirst, onMove }: PreviousButtonProps) {
  const { t } = useTranslation("onlineTests");
  return (
    <IconButton
      icon="chevron-back"
      label={t("question.previous")}
      isDisabled={isFirst}
      onPress={() => onMove(-1)}
    />
  );
});

interface EntryButtonsProps {
  isFlagged: boolean;
  onChange: AnswerSheetState["changeEntry"];
}

const EntryButtons = memo(function EntryButtons({ isFlagged, onChange }: EntryButtonsProps) {
  const { t } = useTranslation("onlineTests");
  const { width, fontScale } = useWindowDimensions();
  const flagIcon = isFlagged ? "flag" : "flag-outline";
  const flagLabel = t(isFlagged ? "attempt.unflag" : "attempt.flag");
  const toggleFlag = () => onChange({ isFlagged: !isFlagged });
  return (
    <>
      {width / fontScale < MIN_WIDTH_FOR_LABELS ? (
        <IconButton icon={flagIcon} color="review" label={flagLabel} onPress={toggleFlag} />
      ) : (
        <Button
          variant="secondary"
          icon={flagIcon}
          label={t("attempt.review")}
          spokenLabel={flagLabel}
          onPress={toggleFlag}
        />
      )}
      <Button
        variant="secondary"
        label={t("attempt.clear")}
        onPress={() => onChange({ value: "" })}
      />
    </>
  );
});

interface NextButtonProps {
  isLast: boolean;
  onMove: AnswerSheetState["move"];
  onFinish: () => void;
}

const NextButton = memo(function NextButton({ isLast, onMove, onFinish }: NextButtonProps) {
  const { t } = useTranslation("onlineTests");
  return (
    <Button
      isFlexible
      label={t(isLast ? "attempt.finish" : "question.next")}
      onPress={isLast ? onFinish : () => onMove(1)}
    />
  );
});

/** Each is memoized, so that a move renders only a button that changes. */
function FooterButtons({ onFinish }: { onFinish: () => void }) {
  const { questionIndex, questionCount, entry, changeEntry, move } = useCurrentSheet();
  return (
    <>
      <PreviousButton isFirst={questionIndex === 0} onMove={move} />
      <EntryButtons isFlagged={entry.isFlagged} onChange={changeEntry} />
      <NextButton isLast={questionIndex === questionCount - 1} onMove={move} onFinish={onFinish} />
    </>
  );
}

export function AttemptFooter({ onFinish }: { onFinish: () => void }) {
  return (
    <Footer>
      <Row>
        <FooterButtons onFinish={onFinish} />
      </Row>
    </Footer>
  );
}
