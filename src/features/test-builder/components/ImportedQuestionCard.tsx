import { OPTION_LETTERS, type Question } from "@tarang/domain/online-tests";
import type { ImportError } from "@tarang/domain/test-builder";
import { useTranslation } from "react-i18next";
import { FormulaText } from "../../../components/formula";
import { Button, Card, Column, Row, Text } from "../../../components/ui";
import { ImportErrors } from "./ImportErrors";
import { KeyInput } from "./KeyInput";
import { QuestionHeading } from "./QuestionHeading";

interface ImportedQuestionCardProps {
  question: Question;
  number: number;
  errors: ImportError[];
  onChangeKey: (answer: string) => void;
  onRemove: () => void;
}

const isKeyError = ({ code }: ImportError) =>
  code === "missingAnswer" || code === "unreadableAnswer";

/** A question as it was read. If its key was not, the card asks for it. */
export function ImportedQuestionCard({
  question,
  number,
  errors,
  onChangeKey,
  onRemove,
}: ImportedQuestionCardProps) {
  const { t } = useTranslation("testBuilder");
  const name = t("question.numbered", { number });
  return (
    <Card>
      <QuestionHeading question={question} number={number} />
      <FormulaText text={question.text} />
      {question.options?.map((option, index) => (
        <Row key={index} gap="md" align="baseline">
          <Text
            variant="label"
            color={question.answer.includes(OPTION_LETTERS[index] ?? "") ? "success" : "muted"}
          >
            {OPTION_LETTERS[index]}
          </Text>
          <Column isFlexible>
            <FormulaText text={option} />
          </Column>
        </Row>
      ))}
      {question.solution !== "" && (
        <FormulaText
          variant="caption"
          color="muted"
          text={t("import.solution", { text: question.solution })}
        />
      )}
      <ImportErrors
        errors={errors.filter((error) => question.answer === "" || !isKeyError(error))}
      />
      {errors.some(isKeyError) && (
        <KeyInput
          question={question}
          label={t("key.answer")}
          spokenContext={name}
          value={question.answer}
          onChange={onChangeKey}
        />
      )}
      <Row justify="flex-end">
        <Button
          variant="ghost"
          size="small"
          label={t("import.leaveOut")}
          spokenLabel={`${t("import.leaveOut")}: ${name}`}
          onPress={onRemove}
        />
      </Row>
    </Card>
  );
}
