import { MAX_CHAPTER_LENGTH, SYLLABUS_CHAPTERS } from "@tarang/domain/common";
import { compact } from "es-toolkit/array/compact";
import { uniq } from "es-toolkit/array/uniq";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { playHaptic } from "../../lib/haptics";
import { spacing } from "../../theme";
import { Field, FieldButton, type FieldProps } from "./Field";
import { Icon } from "./Icon";
import { Column } from "./Layout";
import type { Option } from "./SegmentedControl";
import { Sheet } from "./Sheet";
import { Text } from "./Text";
import { SearchField } from "./TextField";
import { Touchable } from "./Touchable";

const MIN_SEARCHABLE_OPTION_COUNT = 9;

interface SelectProps<Value extends string> {
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Offers the typed search text as an option. */
  createOption?: (text: string) => Option<Value>;
}

interface SelectSheetProps<Value extends string> extends SelectProps<Value> {
  title: string;
  isOpen: boolean;
  onClose: () => void;
}

export function SelectSheet<Value extends string>(props: SelectSheetProps<Value>) {
  const { options, value, onChange, createOption, ...sheet } = props;
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const searchText = search.trim();
  const lowerCaseText = searchText.toLowerCase();
  const matches = options.filter(({ label }) => label.toLowerCase().includes(lowerCaseText));
  const isNew =
    searchText !== "" && !matches.some(({ label }) => label.toLowerCase() === lowerCaseText);
  const visibleOptions = createOption && isNew ? [...matches, createOption(searchText)] : matches;
  return (
    <Sheet {...sheet} onClosed={() => setSearch("")}>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchField label={t("search")} value={search} onChangeText={setSearch} />
      )}
      <Column role="radiogroup" aria-label={sheet.title}>
        {visibleOptions.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={option.value === value}
            style={styles.option}
            onPress={() => {
              playHaptic("selection");
              onChange(option.value);
              sheet.onClose();
            }}
          >
            <Text
              isFlexible
              variant="bodyLarge"
              weight={option.value === value ? "semibold" : "regular"}
            >
              {option.label}
            </Text>
            {option.value === value && <Icon name="checkmark-circle" size={22} color="accent" />}
          </Touchable>
        ))}
      </Column>
      {visibleOptions.length === 0 && <Text color="muted">{t("noMatches")}</Text>}
    </Sheet>
  );
}

export function SelectField<Value extends string>(props: FieldProps & SelectProps<Value>) {
  const { label, hint, error, ...select } = props;
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selected = select.options.find((option) => option.value === select.value);
  return (
    <Field label={label} hint={hint} error={error}>
      <FieldButton
        label={label}
        text={selected?.label ?? t("select")}
        icon="chevron-down"
        isPlaceholder={!selected}
        hasError={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet {...select} title={label} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </Field>
  );
}

interface ChapterFieldProps extends Omit<FieldProps, "label"> {
  value: string | null;
  onChange: (chapter: string) => void;
  /** The teacher's own chapters that are already in use. They are listed first. */
  extraChapters?: string[];
}

/** Picks a syllabus chapter, or takes a typed one. */
export function ChapterField({ extraChapters = [], ...props }: ChapterFieldProps) {
  const { t } = useTranslation();
  const chapters = uniq(compact([...extraChapters, ...SYLLABUS_CHAPTERS, props.value]));
  return (
    <SelectField
      {...props}
      label={t("chapter")}
      options={chapters.map((chapter) => ({ value: chapter, label: chapter }))}
      createOption={(typedText) => {
        const text = typedText.slice(0, MAX_CHAPTER_LENGTH);
        return { value: text, label: t("useOwnText", { text }) };
      }}
    />
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: "row", alignItems: "center", gap: spacing.md, minHeight: 48 },
});
