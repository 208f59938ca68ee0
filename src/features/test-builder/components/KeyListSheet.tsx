import type { Question } from "@tarang/domain/online-tests";
import { applyKeyList, MAX_KEY_LIST_LENGTH } from "@tarang/domain/test-builder";
import { attempt } from "es-toolkit/util/attempt";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, ListCard, Pill, Row, Sheet, SwitchRow, TextField } from "../../../components/ui";
import { describeError } from "../../../i18n";
import { formatKey } from "./formatKey";

/** A key with a lone digit from 1 to 4 in it, which may be an option or a number. */
const AMBIGUOUS_DIGIT_PATTERN = /^[1-4\s,]+$|[-–:=.)(,]\s?[1-4](?![\d.])(?!\s?[-–:=])/;

interface KeyListSheetProps {
  questions: Question[];
  isOpen: boolean;
  onClose: () => void;
  onApply: (questions: Question[]) => void;
}

/** Takes a pasted answer key, and shows how it was read before it is applied. */
export function KeyListSheet({ questions, onApply, ...sheet }: KeyListSheetProps) {
  const { t } = useTranslation("testBuilder");
  const [text, setText] = useState("");
  const [areDigitsOptions, setAreDigitsOptions] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [error, keyed] = sheet.isOpen
    ? attempt(() => applyKeyList(questions, text, areDigitsOptions))
    : [null, null];

  function applyKey() {
    setIsSubmitted(keyed === null);
    if (keyed === null) return;
    onApply(keyed);
    setText("");
    sheet.onClose();
  }

  return (
    <Sheet
      {...sheet}
      title={t("keyList.title")}
      footer={<Button label={t("keyList.apply")} onPress={applyKey} />}
    >
      <TextField
        multiline
        label={t("keyList.label")}
        hint={t("keyList.hint")}
        placeholder="1-B 2-C 3-AD 4-9.8"
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_KEY_LIST_LENGTH}
        value={text}
        error={isSubmitted && error ? describeError(error) : undefined}
        onChangeText={(value) => {
          setIsSubmitted(false);
          setText(value);
        }}
      />
      {AMBIGUOUS_DIGIT_PATTERN.test(text) && (
        <ListCard>
          <SwitchRow
            title={t("keyList.digitsAreOptions")}
            subtitle={t("keyList.digitsHint")}
            value={areDigitsOptions}
            onChange={setAreDigitsOptions}
          />
        </ListCard>
      )}
      <Row isWrapping>
        {keyed?.map(
          (question, index) =>
            question !== questions[index] && (
              <Pill
                key={question.id}
                tone="success"
                label={`${index + 1}: ${formatKey(question)}`}
              />
            ),
        )}
      </Row>
    </Sheet>
  );
}
