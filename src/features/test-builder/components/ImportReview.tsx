import type { Question } from "@tarang/domain/online-tests";
import {
  moveQuestion,
  removeQuestion,
  upsertQuestion,
  type ImportResult,
} from "@tarang/domain/test-builder";
import { useState, type Dispatch, type SetStateAction } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  Card,
  EmptyState,
  Footer,
  QueryList,
  Row,
  StatRow,
  Text,
} from "../../../components/ui";
import { showToast } from "../../../lib/toast";
import { ImportedQuestionCard } from "./ImportedQuestionCard";
import { ImportErrors } from "./ImportErrors";
import { KeyListSheet } from "./KeyListSheet";
import { toLoadedQuery } from "./toLoadedQuery";

interface ImportReviewProps {
  result: ImportResult;
  /** The questions of `result`, with the changes made in the review. */
  questions: Question[];
  setQuestions: Dispatch<SetStateAction<Question[]>>;
  /** How many more questions the test can hold. */
  freeCount: number;
  onAdd: (questions: Question[]) => void;
  onChangeSource: () => void;
}

export function ImportReview(props: ImportReviewProps) {
  const { result, questions, setQuestions, freeCount, onAdd, onChangeSource } = props;
  const { t } = useTranslation("testBuilder");
  const [isPastingKey, setIsPastingKey] = useState(false);
  const unparsedParts = result.errors.filter(({ questionId }) => questionId === null);
  const keylessCount = questions.filter(({ answer }) => answer === "").length;
  const addedCount = Math.min(questions.length, freeCount);

  function renderQuestion(question: Question) {
    const index = questions.indexOf(question);
    return (
      <ImportedQuestionCard
        question={question}
        number={index + 1}
        errors={result.errors.filter(({ questionId }) => questionId === question.id)}
        onChangeKey={(answer) => setQuestions(upsertQuestion(questions, { ...question, answer }))}
        onRemove={() => {
          setQuestions(removeQuestion(questions, question.id));
          showToast(t("import.leftOut"), {
            onUndo: () => setQuestions((all) => moveQuestion(all, question, index)),
          });
        }}
      />
    );
  }

  const header = (
    <>
      <Card>
        <StatRow
          stats={[
            { label: t("import.readCount"), value: questions.length },
            { label: t("import.keylessCount"), value: keylessCount },
            { label: t("import.unread"), value: unparsedParts.length },
          ]}
        />
        {result.heading !== "" && (
          <Text variant="caption" color="muted" numberOfLines={4}>
            {t("import.heading", { text: result.heading })}
          </Text>
        )}
      </Card>
      {addedCount < questions.length && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          message={t("import.overLimit", { count: freeCount })}
        />
      )}
      {keylessCount > 0 && (
        <Banner
          tone="warning"
          icon="key-outline"
          message={t("key.missingCount", { count: keylessCount })}
          action={{ label: t("keyList.paste"), onPress: () => setIsPastingKey(true) }}
        />
      )}
      {unparsedParts.length > 0 && (
        <Card>
          <Text role="heading" variant="subtitle">
            {t("import.unread")}
          </Text>
          <ImportErrors errors={unparsedParts} />
        </Card>
      )}
    </>
  );

  return (
    <>
      <QueryList
        layout="cards"
        query={toLoadedQuery(questions)}
        header={header}
        renderItem={renderQuestion}
        empty={
          <EmptyState
            illustration="magnet"
            title={t("import.emptyTitle")}
            message={t("import.emptyMessage")}
          />
        }
      />
      <Footer>
        <Row>
          {addedCount > 0 ? (
            <Button
              isFlexible
              label={t("add.count", { count: addedCount })}
              onPress={() => onAdd(questions.slice(0, addedCount))}
            />
          ) : (
            <Button isFlexible label={t("import.tryAgain")} onPress={onChangeSource} />
          )}
        </Row>
      </Footer>
      <KeyListSheet
        questions={questions}
        isOpen={isPastingKey}
        onClose={() => setIsPastingKey(false)}
        onApply={setQuestions}
      />
    </>
  );
}
