import type { PeerGroup } from "@tarang/domain/student-performance";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  ActionMenu,
  Banner,
  Button,
  EmptyState,
  Footer,
  Header,
  ListRow,
  QueryList,
  Row,
  Screen,
} from "../../../components/ui";
import { useConfirm } from "../../../lib/confirm";
import { joinDetails } from "../../../lib/format";
import { getFirstName } from "../../../lib/names";
import { useAppNavigation, type ScreenProps } from "../../../lib/navigation";
import { mapQuery } from "../../../lib/query";
import { useBatch } from "../../courses";
import { MIN_SPLIT_COUNT, SplitBatchSheet } from "../components/SplitBatchSheet";
import { useDeletePeerGroup, useGroupedRoster, type GroupedStudent } from "../hooks/peerGroups";

const PREVIEW_NAME_COUNT = 3;

export function PeerGroupsScreen({ route }: ScreenProps<"PeerGroups">) {
  const { batchId } = route.params;
  const { t } = useTranslation("studentPerformance");
  const navigation = useAppNavigation();
  const batch = useBatch(batchId).data;
  const query = useGroupedRoster(batchId);
  const [isSplitOpen, setIsSplitOpen] = useState(false);
  const { groups = [], students = [] } = query.data ?? {};
  const listMembers = (groupId: string | null) =>
    students.filter((student) => student.groupId === groupId);
  const ungroupedCount = groups.length > 0 ? listMembers(null).length : 0;

  return (
    <Screen header={<Header title={t("groups.title")} subtitle={batch?.name} />}>
      <QueryList
        query={mapQuery(query, () => groups)}
        renderItem={(group) => <GroupRow group={group} members={listMembers(group.id)} />}
        header={
          ungroupedCount > 0 && (
            <Banner
              icon="person-add-outline"
              message={t("groups.ungrouped", { count: ungroupedCount })}
            />
          )
        }
        empty={
          <EmptyState
            illustration="magnet"
            title={t("groups.emptyTitle")}
            message={t(students.length > 0 ? "groups.emptyMessage" : "groups.noStudents")}
          />
        }
      />
      {students.length > 0 && (
        <Footer>
          <Row>
            {students.length >= MIN_SPLIT_COUNT && (
              <Button
                isFlexible
                variant="secondary"
                label={t("groups.split")}
                onPress={() => setIsSplitOpen(true)}
              />
            )}
            <Button
              isFlexible
              label={t("groups.create")}
              onPress={() => navigation.navigate("PeerGroupEditor", { batchId })}
            />
          </Row>
        </Footer>
      )}
      <SplitBatchSheet
        batchId={batchId}
        studentCount={students.length}
        hasGroups={groups.length > 0}
        isOpen={isSplitOpen}
        onClose={() => setIsSplitOpen(false)}
      />
    </Screen>
  );
}

function GroupRow({ group, members }: { group: PeerGroup; members: GroupedStudent[] }) {
  const { t } = useTranslation("studentPerformance");
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const deletePeerGroup = useDeletePeerGroup();
  const ids = { batchId: group.batchId, groupId: group.id };
  const openEditor = () => navigation.navigate("PeerGroupEditor", ids);
  const names = members.slice(0, PREVIEW_NAME_COUNT).map(({ name }) => getFirstName(name));
  const ellipsis = members.length > PREVIEW_NAME_COUNT ? "…" : "";

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t("groups.deleteTitle", { name: group.name }),
      message: t("groups.deleteMessage"),
      confirmLabel: t("groups.delete"),
      isDestructive: true,
    });
    if (isConfirmed) deletePeerGroup.mutate(ids);
  }

  return (
    <ListRow
      icon="people-outline"
      tone="review"
      title={group.name}
      subtitle={joinDetails(
        t("groups.studentCount", { count: members.length }),
        names.join(", ") + ellipsis,
      )}
      onPress={openEditor}
      action={
        <ActionMenu
          isInRow
          title={group.name}
          actions={[
            { label: t("groups.edit"), icon: "create-outline", onPress: openEditor },
            {
              label: t("groups.delete"),
              icon: "trash-outline",
              isDestructive: true,
              onPress: confirmDeletion,
            },
          ]}
        />
      }
    />
  );
}
