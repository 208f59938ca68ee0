import type { SheetEntry } from "@tarang/domain/online-tests";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { Footer, Button, IconButton, Row } from "../../../components/ui";

/** Below this width, in points at the normal text size, the flag button has no room for its label. */
const MIN_WIDTH_FOR_LABELS = 380;

interface AttemptFooterProps {
  isFlagged: boolean;
  isFirst: boolean;
  isLast: boolean;
  onChange: (change: Partial<SheetEntry>) => void;
  onMove: (offset: number) => void;
  onFinish: () => void;
}

export const AttemptFooter = memo(function AttemptFooter(props: AttemptFooterProps) {
  const { isFlagged, isFirst, isLast, onChange, onMove, onFinish } = props;
  const { t } = useTranslation("onlineTests");
  const { width, fontScale } = useWindowDimensions();
  const flagIcon = isFlagged ? "flag" : "flag-outline";
  const flagLabel = t(isFlagged ? "attempt.unflag" : "attempt.flag");
  const toggleFlag = () => onChange({ isFlagged: !isFlagged });
  return (
    <Footer>
      <Row>
        <IconButton
          icon="chevron-back"
          label={t("question.previous")}
          isDisabled={isFirst}
          onPress={() => onMove(-1)}
        />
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
        <Button
          isFlexible
          label={t(isLast ? "attempt.finish" : "question.next")}
          onPress={isLast ? onFinish : () => onMove(1)}
        />
      </Row>
    </Footer>
  );
});
