import {
  formatNumericKey,
  OPTION_LETTERS,
  scoreAnswer,
  type Question,
} from "@tarang/domain/online-tests";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { FormulaText } from "../../../components/formula";
import { Banner, Card, Column, ListCard, Row, Text } from "../../../components/ui";
import { joinDetails } from "../../../lib/format";
import { spacing, type Tone } from "../../../theme";
import { OptionRow } from "./OptionRow";
import { OUTCOME_STYLES } from "./tileStyles";

interface SolutionViewProps {
  question: Question;
  /** The student's answer; empty for none. */
  value: string;
}

function getOptionTone(isKey: boolean, isChosen: boolean): Tone | null {
  if (isKey) return "success";
  return isChosen ? "danger" : null;
}

function MarkedOptions({ question, value }: SolutionViewProps) {
  const { t } = useTranslation("onlineTests");
  const { options, answer, alternativeAnswers, isMultipleCorrect } = question;
  // An accepted alternative that the student chose is marked, in place of the first key.
  const key = alternativeAnswers.includes(value) ? value : answer;
  const otherKeys = [answer, ...alternativeAnswers].filter((other) => other !== key);
  return (
    <Column gap="md">
      {OPTION_LETTERS.slice(0, options?.length).map((letter, index) => {
        const [isKey, isChosen] = [key.includes(letter), value.includes(letter)];
        const tone = getOptionTone(isKey, isChosen);
        return (
          <OptionRow
            key={letter}
            letter={letter}
            text={options?.[index] || t("question.option", { letter })}
            tone={tone}
            isMultipleCorrect={isMultipleCorrect}
          >
            {tone && (
              <Text variant="caption" weight="semibold" color={tone}>
                {joinDetails(isChosen && t("solution.yourAnswer"), isKey && t("solution.key"))}
              </Text>
            )}
          </OptionRow>
        );
      })}
      {otherKeys.length > 0 && (
        <Text color="muted">{t("solution.alsoAccepted", { keys: otherKeys.join("; ") })}</Text>
      )}
    </Column>
  );
}

function MarkedNumber({ question, value }: SolutionViewProps) {
  const { t } = useTranslation("onlineTests");
  const { answer, alternativeAnswers, rangeEnd, tolerance } = question;
  const margin = tolerance ? ` ± ${formatNumericKey(String(tolerance))}` : "";
  const firstKey =
    rangeEnd === null
      ? formatNumericKey(answer) + margin
      : t("solution.range", { from: formatNumericKey(answer), to: formatNumericKey(rangeEnd) });
  const keys = [firstKey, ...alternativeAnswers.map((key) => formatNumericKey(key) + margin)];
  const { outcome } = scoreAnswer(question, value, 0);
  return (
    <ListCard>
      <Row justify="space-between" style={styles.answerRow}>
        <Text color="muted">{t("solution.yourAnswer")}</Text>
        <Text variant="subtitle" color={OUTCOME_STYLES[outcome].tone}>
          {value === "" ? t("solution.noAnswer") : value}
        </Text>
      </Row>
      <Row justify="space-between" style={styles.answerRow}>
        <Text color="muted">{t("solution.key")}</Text>
        <Text variant="subtitle" color="success" align="right">
          {keys.join(t("solution.or"))}
        </Text>
      </Row>
    </ListCard>
  );
}

/** The student's answer beside the key, and the worked solution. */
export function SolutionView({ question, value }: SolutionViewProps) {
  const { t } = useTranslation("onlineTests");
  const MarkedAnswer = question.type === "numeric" ? MarkedNumber : MarkedOptions;
  return (
    <Column gap="md">
      {question.isDropped && <Banner icon="gift-outline" message={t("solution.dropped")} />}
      <MarkedAnswer question={question} value={value} />
      {question.solution.trim() !== "" && (
        <Card>
          <Text role="heading" variant="subtitle">
            {t("solution.title")}
          </Text>
          <FormulaText text={question.solution} variant="bodyLarge" />
        </Card>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  answerRow: { padding: spacing.lg },
});
