import {
  OPTION_LETTERS,
  type Question,
  type QuestionStatistics,
} from "@tarang/domain/online-tests";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { RemoteImage } from "../../../components/attachments";
import { FormulaText } from "../../../components/formula";
import { Button, Card, Column, ProgressBar, QueryList, Row, Text } from "../../../components/ui";
import { joinDetails } from "../../../lib/format";
import { combineQueries, mapQuery } from "../../../lib/query";
import { useTestPaper, useTestReport } from "../hooks/publishedTests";
import { KeyCorrectionSheet } from "./KeyCorrectionSheet";
import { QuestionHeading } from "./QuestionHeading";

interface AnalyzedQuestion {
  id: string;
  number: number;
  question: Question;
  statistics: QuestionStatistics | undefined;
  attemptCount: number;
}

interface CountBarProps {
  label: string;
  count: number;
  attemptCount: number;
  isCorrect: boolean;
}

function CountBar({ label, count, attemptCount, isCorrect }: CountBarProps) {
  const { t } = useTranslation("testBuilder");
  const color = isCorrect ? "success" : "muted";
  return (
    <Row>
      <Text variant="label" color={color} style={styles.barLabel}>
        {isCorrect ? `${label} ✓` : label}
      </Text>
      <Column isFlexible>
        <ProgressBar
          label={label || t("key.answer")}
          fraction={count / attemptCount}
          color={color}
        />
      </Column>
      <Text variant="label" align="right" style={styles.barLabel}>
        {count}
      </Text>
    </Row>
  );
}

function Statistics({ question, statistics, attemptCount }: AnalyzedQuestion) {
  const { t } = useTranslation("testBuilder");
  if (!statistics || attemptCount === 0) return null;
  const { counts, optionCounts } = statistics;
  const keyLetters = [question.answer, ...question.alternativeAnswers].join("");
  return (
    <Column gap="xs">
      {OPTION_LETTERS.slice(0, optionCounts.length).map((letter, index) => (
        <CountBar
          key={letter}
          label={letter}
          count={optionCounts[index] ?? 0}
          attemptCount={attemptCount}
          isCorrect={keyLetters.includes(letter)}
        />
      ))}
      {question.type === "numeric" && (
        <CountBar isCorrect label="" count={counts.correct} attemptCount={attemptCount} />
      )}
      <Text variant="caption" color="muted">
        {question.isDropped
          ? t("key.dropHint")
          : joinDetails(
              t("report.correct", { count: counts.correct }),
              counts.partial > 0 && t("report.partial", { count: counts.partial }),
              t("report.wrong", { count: counts.wrong }),
              t("report.skipped", { count: counts.skipped }),
            )}
      </Text>
    </Column>
  );
}

function AnalysisCard({ item, onCorrect }: { item: AnalyzedQuestion; onCorrect: () => void }) {
  const { t } = useTranslation("testBuilder");
  const { question, number, statistics, attemptCount } = item;
  const percent = Math.round((100 * (statistics?.counts.correct ?? 0)) / attemptCount);
  return (
    <Card>
      <QuestionHeading question={question} number={number} />
      {question.text !== "" && <FormulaText text={question.text} numberOfLines={3} />}
      {question.imageKey && (
        <RemoteImage fileKey={question.imageKey} label={t("question.figure")} size={72} />
      )}
      <Statistics {...item} />
      <Row justify="space-between">
        <Text variant="subtitle">
          {attemptCount > 0 && !question.isDropped && t("report.successRate", { percent })}
        </Text>
        <Button
          size="small"
          variant="secondary"
          label={t("key.correct")}
          spokenLabel={t("key.correctNumbered", { number })}
          onPress={onCorrect}
        />
      </Row>
    </Card>
  );
}

export function QuestionAnalysis({ testId }: { testId: string }) {
  const [correction, setCorrection] = useState<{ item: AnalyzedQuestion; isOpen: boolean } | null>(
    null,
  );
  const items = mapQuery(
    combineQueries({ paper: useTestPaper(testId), report: useTestReport(testId) }),
    ({ paper, report }) =>
      (paper?.questions ?? []).map((question, index): AnalyzedQuestion => ({
        id: question.id,
        number: index + 1,
        question,
        statistics: report?.questions[index],
        attemptCount: report?.attemptCount ?? 0,
      })),
  );
  return (
    <>
      <QueryList
        layout="cards"
        query={items}
        renderItem={(item) => (
          <AnalysisCard item={item} onCorrect={() => setCorrection({ item, isOpen: true })} />
        )}
        empty={null}
      />
      {correction && (
        <KeyCorrectionSheet
          testId={testId}
          number={correction.item.number}
          initialQuestion={correction.item.question}
          isOpen={correction.isOpen}
          onClose={() => setCorrection({ ...correction, isOpen: false })}
          onClosed={() => setCorrection(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ barLabel: { minWidth: 36 } });
