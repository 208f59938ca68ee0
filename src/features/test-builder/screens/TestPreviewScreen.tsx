import type { DraftContent } from "@tarang/domain/test-builder";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Footer,
  Header,
  IconButton,
  ProgressBar,
  Row,
  Screen,
  ScrollContent,
  Text,
} from "../../../components/ui";
import { useAppNavigation, type ScreenProps } from "../../../lib/navigation";
import { AnswerInput, MarksPills, QuestionCard, SolutionView } from "../../online-tests";
import { EditedTestGate } from "../components/EditedTestGate";

function TestPreview({ content: { title, questions, negativeMark } }: { content: DraftContent }) {
  const { t } = useTranslation(["testBuilder", "common"]);
  const navigation = useAppNavigation();
  const [index, setIndex] = useState(0);
  const [answers, setAnswers] = useState<Record<string, string>>({});
  const [isKeyShown, setIsKeyShown] = useState(false);
  const question = questions[index];
  if (!question) return null;
  const value = answers[question.id] ?? "";
  const position = t("preview.position", { number: index + 1, total: questions.length });
  const isLast = index === questions.length - 1;

  return (
    <Screen
      header={<Header title={title || t("untitled")} subtitle={t("preview.subtitle")} />}
      toolbar={
        <ProgressBar label={position} fraction={(index + 1) / questions.length} height={4} />
      }
    >
      <ScrollContent key={question.id}>
        <Row>
          <Text isFlexible variant="subtitle">
            {position}
          </Text>
          <MarksPills question={question} negativeMark={negativeMark} />
        </Row>
        <QuestionCard question={question} />
        {isKeyShown ? (
          <SolutionView question={question} value={value} />
        ) : (
          <AnswerInput
            question={question}
            value={value}
            onChange={(answer) => setAnswers({ ...answers, [question.id]: answer })}
          />
        )}
      </ScrollContent>
      <Footer>
        <Row>
          <IconButton
            icon="chevron-back"
            label={t("preview.previous")}
            isDisabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <Button
            isFlexible
            variant="secondary"
            label={t(isKeyShown ? "preview.hideKey" : "preview.showKey")}
            onPress={() => setIsKeyShown(!isKeyShown)}
          />
          <Button
            isFlexible
            label={t(isLast ? "common:done" : "next")}
            onPress={() => (isLast ? navigation.goBack() : setIndex(index + 1))}
          />
        </Row>
      </Footer>
    </Screen>
  );
}

export function TestPreviewScreen({ route }: ScreenProps<"TestPreview">) {
  return (
    <EditedTestGate testId={route.params.testId}>
      {({ content }) => <TestPreview content={content} />}
    </EditedTestGate>
  );
}
