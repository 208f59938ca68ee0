import { MARKING_PRESET_NAMES } from "@tarang/domain/online-tests";
import { applyDraftMarking, type DraftContent } from "@tarang/domain/test-builder";
import { useTranslation } from "react-i18next";
import { SelectField } from "../../../components/ui";
import { showToast } from "../../../lib/toast";
import { useTestEditing } from "../hooks/editedTest";

/** The marking preset. Choosing one remarks every question. */
export function MarkingField({ content }: { content: DraftContent }) {
  const { t } = useTranslation("testBuilder");
  const { changeContent } = useTestEditing(content.id);
  const value = content.markingPreset ?? "custom";

  function changePreset(choice: typeof value) {
    const markingPreset = choice === "custom" ? null : choice;
    const previous = { markingPreset: content.markingPreset, questions: content.questions };
    changeContent((current) => ({
      ...current,
      markingPreset,
      // Without a preset, the test's negative marking applies again.
      questions: current.questions.map((question) =>
        applyDraftMarking({ ...question, penaltyMarks: null }, markingPreset),
      ),
    }));
    if (content.questions.length === 0) return;
    showToast(t("marking.applied"), {
      onUndo: () => changeContent((current) => ({ ...current, ...previous })),
    });
  }

  return (
    <SelectField
      label={t("marking.label")}
      hint={t(`marking.hints.${value}`)}
      options={[...MARKING_PRESET_NAMES, "custom" as const].map((name) => ({
        value: name,
        label: t(`marking.names.${name}`),
      }))}
      value={value}
      onChange={(choice) => choice !== value && changePreset(choice)}
    />
  );
}
