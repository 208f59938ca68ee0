import type { AnnouncementLink } from "@tarang/domain/announcements";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Field,
  FieldButton,
  IconButton,
  ListCard,
  ListRow,
  ListSkeleton,
  QueryView,
  SegmentedControl,
  Sheet,
  Text,
} from "../../../components/ui";
import { useLinkOptions, type LinkType } from "../hooks/linkOptions";
import { LINK_ICONS } from "./announcementIcons";

const LINK_TYPES: LinkType[] = ["Test", "Session", "Material", "Course"];

interface LinkPickerProps {
  /** Null for all batches, which have only the courses in common. */
  batchId: string | null;
  onPick: (link: AnnouncementLink) => void;
}

function LinkPicker({ batchId, onPick }: LinkPickerProps) {
  const { t } = useTranslation("announcements");
  const [type, setType] = useState<LinkType>(batchId === null ? "Course" : "Test");
  const options = useLinkOptions(type, batchId);
  return (
    <>
      {batchId === null ? (
        <Text color="muted">{t("link.coursesOnly")}</Text>
      ) : (
        <SegmentedControl
          options={LINK_TYPES.map((value) => ({ value, label: t(`link.types.${value}`) }))}
          value={type}
          onChange={setType}
        />
      )}
      <QueryView query={options} skeleton={<ListSkeleton isInline rowCount={2} />}>
        {(items) =>
          items.length === 0 ? (
            <ListCard>
              <ListRow icon={LINK_ICONS[type]} title={t(`link.empty.${type}`)} />
            </ListCard>
          ) : (
            <ListCard>
              {items.map(({ id, title, details, target }) => (
                <ListRow
                  key={id}
                  icon={LINK_ICONS[type]}
                  title={title}
                  subtitle={details}
                  onPress={() => onPick({ title, target })}
                />
              ))}
            </ListCard>
          )
        }
      </QueryView>
    </>
  );
}

interface LinkFieldProps extends Pick<LinkPickerProps, "batchId"> {
  value: AnnouncementLink | null;
  onChange: (link: AnnouncementLink | null) => void;
}

export function LinkField({ batchId, value, onChange }: LinkFieldProps) {
  const { t } = useTranslation("announcements");
  const [isOpen, setIsOpen] = useState(false);

  function pickLink(link: AnnouncementLink) {
    onChange(link);
    setIsOpen(false);
  }

  return (
    <Field label={t("link.label")} hint={t("link.hint")}>
      {value ? (
        <ListCard>
          <ListRow
            icon={LINK_ICONS[value.target.name]}
            title={value.title}
            subtitle={t(`link.types.${value.target.name}`)}
            onPress={() => setIsOpen(true)}
            action={
              <IconButton
                variant="plain"
                icon="close"
                label={t("link.remove")}
                onPress={() => onChange(null)}
              />
            }
          />
        </ListCard>
      ) : (
        <FieldButton
          isPlaceholder
          label={t("link.label")}
          text={t("link.placeholder")}
          icon="link-outline"
          onPress={() => setIsOpen(true)}
        />
      )}
      <Sheet isOpen={isOpen} title={t("link.sheetTitle")} onClose={() => setIsOpen(false)}>
        <LinkPicker key={batchId} batchId={batchId} onPick={pickLink} />
      </Sheet>
    </Field>
  );
}
