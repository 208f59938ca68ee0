import {
  getQuestionKind,
  MAX_QUESTION_LENGTH,
  MAX_SOLUTION_LENGTH,
  QUESTION_KINDS,
  type QuestionKind,
} from "@tarang/domain/online-tests";
import { applyDraftMarking, changeQuestionKind } from "@tarang/domain/test-builder";
import { compact } from "es-toolkit/array/compact";
import { omit } from "es-toolkit/object/omit";
import { useTranslation } from "react-i18next";
import { FormulaField } from "../../../components/formula";
import {
  Card,
  ChapterField,
  ScrollContent,
  Section,
  SegmentedControl,
} from "../../../components/ui";
import { describeFieldError } from "../../../i18n";
import { showToast } from "../../../lib/toast";
import type { EditedTest } from "../api/drafts";
import { FigureField } from "./FigureField";
import { KeyFields, type QuestionFieldsProps } from "./KeyFields";
import { MarkingFields } from "./MarkingFields";
import { OptionFields } from "./OptionFields";

interface QuestionFormProps extends QuestionFieldsProps {
  edited: EditedTest;
  onFigurePendingChange: (isPending: boolean) => void;
}

export function QuestionForm({
  edited: { content, mode },
  onFigurePendingChange,
  ...fields
}: QuestionFormProps) {
  const { question, problems, onChange } = fields;
  const { t } = useTranslation("testBuilder");
  const isLocked = mode === "locked";
  const currentKind = getQuestionKind(question);

  function changeKind(kind: QuestionKind) {
    if (kind === currentKind) return;
    const changed = applyDraftMarking(changeQuestionKind(question, kind), content.markingPreset);
    onChange(changed);
    const areOptionsCleared = changed.options === null && question.options?.some(Boolean);
    if (!areOptionsCleared && changed.answer === question.answer) return;
    showToast(t("question.kindChanged"), {
      onUndo: () => onChange(omit(question, ["text", "imageKey", "chapter", "solution"])),
    });
  }

  return (
    <ScrollContent>
      {!isLocked && (
        <SegmentedControl
          options={QUESTION_KINDS.map((kind) => ({ value: kind, label: t(`kinds.${kind}`) }))}
          value={currentKind}
          onChange={changeKind}
        />
      )}
      <FormulaField
        label={t("question.text")}
        placeholder={t("question.textPlaceholder")}
        maxLength={MAX_QUESTION_LENGTH}
        value={question.text}
        error={describeFieldError(problems.text)}
        onChangeText={(text) => onChange({ text })}
      />
      <FigureField
        imageKey={question.imageKey}
        onChange={(imageKey) => onChange({ imageKey })}
        onPendingChange={onFigurePendingChange}
      />
      <OptionFields {...fields} isLocked={isLocked} />
      <Card>
        <KeyFields {...fields} />
      </Card>
      {!isLocked && (
        <MarkingFields
          question={question}
          negativeMark={content.negativeMark}
          onChange={onChange}
        />
      )}
      <Section title={t("question.optional")}>
        <ChapterField
          value={question.chapter}
          extraChapters={compact(content.questions.map(({ chapter }) => chapter))}
          onChange={(chapter) => onChange({ chapter })}
        />
        <FormulaField
          label={t("question.solution")}
          maxLength={MAX_SOLUTION_LENGTH}
          value={question.solution}
          onChangeText={(solution) => onChange({ solution })}
        />
      </Section>
    </ScrollContent>
  );
}
