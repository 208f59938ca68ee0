import { addDuration, MAX_TITLE_LENGTH } from "@tarang/domain/common";
import {
  MAX_DURATION_MIN,
  MAX_INSTRUCTIONS_LENGTH,
  testSettingsSchema,
} from "@tarang/domain/online-tests";
import { findSettingsProblems } from "@tarang/domain/test-builder";
import { pick } from "es-toolkit/object/pick";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  DateTimeField,
  Footer,
  ListCard,
  ScrollContent,
  Section,
  SwitchRow,
  TextField,
} from "../../../components/ui";
import { describeFieldError } from "../../../i18n";
import { getServerNow } from "../../../lib/serverClock";
import type { EditedTest } from "../api/drafts";
import { useAutoSavedState } from "../hooks/autoSavedState";
import { useTestEditing } from "../hooks/editedTest";
import { InvalidFieldCountContext } from "../hooks/invalidFields";
import { MarkingField } from "./MarkingField";
import { NumberField } from "./NumberField";

interface TestDetailsFormProps {
  edited: EditedTest;
  areProblemsShown: boolean;
  onContinue: () => void;
}

export function TestDetailsForm({
  edited: { content, mode },
  onContinue,
  ...props
}: TestDetailsFormProps) {
  const { t } = useTranslation("testBuilder");
  const { changeContent } = useTestEditing(content.id);
  const {
    value: settings,
    change,
    flush,
  } = useAutoSavedState(pick(content, testSettingsSchema.keyof().options), (saved) =>
    changeContent((current) => ({ ...current, ...saved })),
  );
  const [areProblemsShown, setAreProblemsShown] = useState(props.areProblemsShown);
  const [invalidFieldCount, setInvalidFieldCount] = useState(0);
  const problems = findSettingsProblems(settings, mode === "draft" ? getServerNow() : null);

  /** The window keeps its length. */
  function changeOpening(opensAt: Date) {
    change({
      opensAt,
      closesAt: addDuration(settings.closesAt, opensAt.getTime() - settings.opensAt.getTime()),
    });
  }

  function continueToQuestions() {
    flush();
    setAreProblemsShown(true);
    if (Object.keys(problems).length === 0 && invalidFieldCount === 0) onContinue();
  }

  return (
    <InvalidFieldCountContext value={setInvalidFieldCount}>
      <ScrollContent>
        <TextField
          label={t("details.title")}
          placeholder={t("details.titlePlaceholder")}
          maxLength={MAX_TITLE_LENGTH}
          value={settings.title}
          error={areProblemsShown ? describeFieldError(problems.title) : undefined}
          onChangeText={(title) => change({ title })}
        />
        {mode === "locked" ? (
          <Banner icon="lock-closed-outline" message={t("editor.locked")} />
        ) : (
          <>
            <Section
              title={t("details.schedule")}
              action={{ label: t("details.openNow"), onPress: () => changeOpening(getServerNow()) }}
            />
            <DateTimeField
              label={t("details.opens")}
              value={settings.opensAt}
              onChange={changeOpening}
            />
            <DateTimeField
              label={t("details.closes")}
              value={settings.closesAt}
              error={describeFieldError(problems.closesAt)}
              onChange={(closesAt) => change({ closesAt })}
            />
            <NumberField
              label={t("details.duration")}
              invalidMessage={t("details.durationInvalid", { limit: MAX_DURATION_MIN })}
              schema={testSettingsSchema.shape.durationMin}
              value={settings.durationMin}
              onChange={(durationMin) => change({ durationMin })}
            />
            <Section title={t("marking.title")}>
              <MarkingField content={content} />
              {content.markingPreset === null && (
                <NumberField
                  hasNotation
                  label={t("marking.negativeMark")}
                  hint={t("marking.negativeMarkHint")}
                  invalidMessage={t("marking.negativeMarkInvalid")}
                  schema={testSettingsSchema.shape.negativeMark}
                  value={settings.negativeMark}
                  onChange={(negativeMark) => change({ negativeMark })}
                />
              )}
              <ListCard>
                <SwitchRow
                  title={t("details.releaseOnSubmit")}
                  subtitle={t("details.releaseHint")}
                  value={settings.keyRelease === "onSubmit"}
                  onChange={(isOn) => change({ keyRelease: isOn ? "onSubmit" : "onClose" })}
                />
              </ListCard>
            </Section>
          </>
        )}
        <TextField
          multiline
          label={t("details.instructions")}
          maxLength={MAX_INSTRUCTIONS_LENGTH}
          value={settings.instructions}
          onChangeText={(instructions) => change({ instructions })}
        />
      </ScrollContent>
      <Footer>
        <Button label={t("details.continue")} onPress={continueToQuestions} />
      </Footer>
    </InvalidFieldCountContext>
  );
}
