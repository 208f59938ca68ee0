import type { Announcement } from "@tarang/domain/announcements";
import { useTranslation } from "react-i18next";
import { ListRow } from "../../../components/ui";
import { formatTimeAgo, joinDetails } from "../../../lib/format";
import { useAppNavigation } from "../../../lib/navigation";
import { KIND_ICONS } from "./announcementIcons";

export function AnnouncementRow({ announcement }: { announcement: Announcement }) {
  const { t } = useTranslation("announcements");
  const navigation = useAppNavigation();
  const { id, kind, title, createdAt } = announcement;
  return (
    <ListRow
      {...KIND_ICONS[kind]}
      title={title}
      subtitle={joinDetails(t(`kinds.${kind}`), formatTimeAgo(createdAt))}
      onPress={() => navigation.navigate("Announcement", { announcementId: id })}
    />
  );
}
