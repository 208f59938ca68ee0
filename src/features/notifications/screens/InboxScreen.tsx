import type { InboxItem } from "@tarang/domain/notifications";
import { useTranslation } from "react-i18next";
import {
  Button,
  EmptyState,
  Footer,
  Header,
  IconButton,
  QueryList,
  Screen,
} from "../../../components/ui";
import { formatDay } from "../../../lib/format";
import { useAppNavigation, useOpenTarget } from "../../../lib/navigation";
import { useAccount } from "../../auth";
import { InboxRow } from "../components/InboxRow";
import { NotificationPermissionBanner } from "../components/NotificationPermissionBanner";
import { useInboxItems, useMarkInboxRead, useMarkItemsRead, useUnreadCount } from "../hooks/inbox";

export function InboxScreen() {
  const { t } = useTranslation("notifications");
  const navigation = useAppNavigation();
  const openTarget = useOpenTarget();
  const { role } = useAccount();
  const items = useInboxItems();
  const hasUnreadItems = useUnreadCount() > 0;
  const markItemsRead = useMarkItemsRead();
  const markInboxRead = useMarkInboxRead();

  function openItem({ id, isRead, target }: InboxItem) {
    if (!isRead) markItemsRead([id]);
    if (target.name !== "Inbox") openTarget(target);
  }

  const settingsButton = (
    <IconButton
      icon="options-outline"
      label={t("settings.title")}
      onPress={() => navigation.navigate("NotificationSettings")}
    />
  );
  return (
    <Screen header={<Header title={t("inbox.title")} action={settingsButton} />}>
      <QueryList
        query={items}
        header={<NotificationPermissionBanner />}
        getSectionTitle={(item) => formatDay(item.createdAt)}
        renderItem={(item) => <InboxRow item={item} onPress={() => openItem(item)} />}
        empty={
          <EmptyState
            illustration="pendulum"
            title={t("inbox.emptyTitle")}
            message={t(`inbox.emptyMessage.${role}`)}
          />
        }
      />
      {hasUnreadItems && (
        <Footer>
          <Button
            variant="secondary"
            size="medium"
            icon="checkmark-done"
            label={t("inbox.markAllRead")}
            isLoading={markInboxRead.isPending}
            onPress={() => markInboxRead.mutate({})}
          />
        </Footer>
      )}
    </Screen>
  );
}
