import {
  ANNOUNCEMENT_KINDS,
  MAX_ANNOUNCEMENT_LENGTH,
  type AnnouncementContent,
} from "@tarang/domain/announcements";
import { MAX_TITLE_LENGTH } from "@tarang/domain/common";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Chip, Field, FormTextField, Row } from "../../../components/ui";
import { KIND_ICONS } from "./announcementIcons";

export function ContentFields({ control }: { control: Control<AnnouncementContent> }) {
  const { t } = useTranslation("announcements");
  const { field: kindField } = useController({ control, name: "kind" });
  return (
    <>
      <Field label={t("form.kind")}>
        <Row isWrapping>
          {ANNOUNCEMENT_KINDS.map((kind) => (
            <Chip
              key={kind}
              icon={KIND_ICONS[kind].icon}
              label={t(`kinds.${kind}`)}
              isSelected={kindField.value === kind}
              onPress={() => kindField.onChange(kind)}
            />
          ))}
        </Row>
      </Field>
      <FormTextField
        control={control}
        name="title"
        label={t("form.title")}
        maxLength={MAX_TITLE_LENGTH}
      />
      <FormTextField
        multiline
        control={control}
        name="body"
        label={t("form.body")}
        maxLength={MAX_ANNOUNCEMENT_LENGTH}
      />
    </>
  );
}
