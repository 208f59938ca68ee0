import type { Announcement } from "@tarang/domain/announcements";
import { useTranslation } from "react-i18next";
import {
  ActionMenu,
  Card,
  Column,
  Header,
  ListCard,
  ListRow,
  ListSkeleton,
  Pill,
  QueryView,
  Row,
  Screen,
  ScrollContent,
  Text,
} from "../../../components/ui";
import { useConfirm } from "../../../lib/confirm";
import { formatDateTime, joinDetails } from "../../../lib/format";
import {
  useAppNavigation,
  useLeaveWithToast,
  useOpenTarget,
  type ScreenProps,
} from "../../../lib/navigation";
import { useAccount } from "../../auth";
import { useMarkTargetRead } from "../../notifications";
import { KIND_ICONS, LINK_ICONS } from "../components/announcementIcons";
import { useAnnouncement } from "../hooks/announcements";
import { useAudienceLabel } from "../hooks/audience";
import { useDeletePost } from "../hooks/posts";

function AnnouncementDetails({ announcement }: { announcement: Announcement }) {
  const { t } = useTranslation("announcements");
  const openTarget = useOpenTarget();
  const audienceLabel = useAudienceLabel(announcement);
  const { id, kind, title, body, link, createdAt } = announcement;
  useMarkTargetRead({ name: "Announcement", params: { announcementId: id } });
  return (
    <ScrollContent>
      <Card>
        <Row>
          <Pill {...KIND_ICONS[kind]} label={t(`kinds.${kind}`)} />
        </Row>
        <Column gap="xs">
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="caption" color="muted">
            {joinDetails(audienceLabel, formatDateTime(createdAt))}
          </Text>
        </Column>
        <Text selectable variant="bodyLarge">
          {body}
        </Text>
      </Card>
      {link && (
        <ListCard>
          <ListRow
            icon={LINK_ICONS[link.target.name]}
            title={link.title}
            subtitle={t(`link.open.${link.target.name}`)}
            onPress={() => openTarget(link.target)}
          />
        </ListCard>
      )}
    </ScrollContent>
  );
}

export function AnnouncementScreen({ route }: ScreenProps<"Announcement">) {
  const { t } = useTranslation(["announcements", "common"]);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { userId } = useAccount();
  const query = useAnnouncement(route.params.announcementId);
  const leaveWithToast = useLeaveWithToast();
  const deletePost = useDeletePost(() => leaveWithToast(t("deletion.done")));
  const ownAnnouncement = query.data?.teacherId === userId ? query.data : null;

  async function confirmDeletion(announcement: Announcement) {
    const isConfirmed = await confirm({
      title: t("deletion.title"),
      message: t("deletion.message"),
      confirmLabel: t("common:delete"),
      isDestructive: true,
    });
    if (isConfirmed) deletePost.mutate(announcement);
  }

  const menu = ownAnnouncement && (
    <ActionMenu
      title={ownAnnouncement.title}
      actions={[
        {
          label: t("common:edit"),
          icon: "create-outline",
          onPress: () => navigation.navigate("EditAnnouncement", route.params),
        },
        {
          label: t("common:delete"),
          icon: "trash-outline",
          isDestructive: true,
          onPress: () => confirmDeletion(ownAnnouncement),
        },
      ]}
    />
  );
  return (
    <Screen header={<Header title={t("title")} action={menu} />}>
      {deletePost.isPending || deletePost.isSuccess ? (
        <ListSkeleton rowCount={2} />
      ) : (
        <QueryView query={query}>
          {(announcement) => <AnnouncementDetails announcement={announcement} />}
        </QueryView>
      )}
    </Screen>
  );
}
