import { useTranslation } from "react-i18next";
import { Icon, Row, Text } from "../../../components/ui";
import { useIsOnline } from "../../../lib/network";
import type { EditedTest } from "../api/drafts";
import { useDraftSaveState } from "../hooks/editedTest";

const APPEARANCES = {
  draft: { icon: "create-outline", color: "muted" },
  saved: { icon: "cloud-done-outline", color: "success" },
  saving: { icon: "cloud-upload-outline", color: "muted" },
  savedOnPhone: { icon: "phone-portrait-outline", color: "warning" },
  published: { icon: "people-outline", color: "muted" },
  unsaved: { icon: "ellipse", color: "warning" },
} as const;

export function SaveStatus({ edited: { content, mode, hasChanges } }: { edited: EditedTest }) {
  const { t } = useTranslation("testBuilder");
  const { isUnsent, errorCode } = useDraftSaveState(content.id);
  const isOnline = useIsOnline();

  function getStatus(): keyof typeof APPEARANCES {
    if (mode !== "draft") return hasChanges ? "unsaved" : "published";
    if (isUnsent) return isOnline && errorCode === null ? "saving" : "savedOnPhone";
    return hasChanges ? "saved" : "draft";
  }

  const status = getStatus();
  const { icon, color } = APPEARANCES[status];
  return (
    <Row gap="xs">
      <Icon name={icon} size={14} color={color} />
      <Text variant="caption" color={color} numberOfLines={1}>
        {t(`saveStatus.${status}`)}
      </Text>
    </Row>
  );
}
