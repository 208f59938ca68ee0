import { hasBatchEnded, type Batch, type Enrollment } from "@tarang/domain/courses";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Avatar,
  Banner,
  Button,
  EmptyState,
  Footer,
  IconTile,
  ListRow,
  QueryList,
  SearchField,
  Toolbar,
} from "../../../components/ui";
import { formatDate } from "../../../lib/format";
import { useAppNavigation } from "../../../lib/navigation";
import { getServerNow } from "../../../lib/serverClock";
import {
  useCurrentBatches,
  useRoster,
  useShareBatchAction,
  type BatchSummary,
} from "../../courses";
import { RosterMenu } from "../components/RosterMenu";
import { useBatchInvitations } from "../hooks/batchInvitations";

const STATUS_ICONS = {
  pending_payment: { name: "wallet-outline", tone: "warning" },
  expired: { name: "flag-outline", tone: "primary" },
  removed: { name: "person-remove-outline", tone: "danger" },
} as const;

function RosterRow({
  enrollment,
  otherBatches,
}: {
  enrollment: Enrollment;
  otherBatches: BatchSummary[];
}) {
  const { t } = useTranslation("fees");
  const navigation = useAppNavigation();
  const { batchId, studentId, studentName } = enrollment;
  const status = enrollment.removedAt ? "removed" : enrollment.status;
  return (
    <ListRow
      leading={<Avatar name={studentName} />}
      title={studentName}
      subtitle={
        status === "active"
          ? t("roster.joined", { date: formatDate(enrollment.joinedAt) })
          : t(`roster.status.${status}`)
      }
      trailing={status !== "active" && <IconTile {...STATUS_ICONS[status]} size={28} />}
      action={
        <RosterMenu key={enrollment.id} enrollment={enrollment} otherBatches={otherBatches} />
      }
      onPress={() =>
        navigation.navigate(enrollment.activatedAt ? "StudentOverview" : "StudentFees", {
          batchId,
          studentId,
        })
      }
    />
  );
}

export function RosterTab({ batch }: { batch: Batch }) {
  const { t } = useTranslation(["fees", "common"]);
  const shareAction = useShareBatchAction(batch);
  const navigation = useAppNavigation();
  const [search, setSearch] = useState("");
  const query = useRoster(batch.id, search);
  const invitationCount = useBatchInvitations(batch.id).data?.length ?? 0;
  const otherBatches = (useCurrentBatches().data ?? []).filter(({ id }) => id !== batch.id);
  const openAddStudents = () => navigation.navigate("AddStudents", { batchId: batch.id });
  return (
    <>
      {(search !== "" || Boolean(query.data?.length)) && (
        <Toolbar>
          <SearchField label={t("roster.search")} value={search} onChangeText={setSearch} />
        </Toolbar>
      )}
      <QueryList
        query={query}
        header={
          invitationCount > 0 &&
          !search && (
            <Banner
              icon="time-outline"
              message={t("invite.waitingCount", { count: invitationCount })}
              action={{ label: t("due.view"), onPress: openAddStudents }}
            />
          )
        }
        renderItem={(enrollment) => (
          <RosterRow enrollment={enrollment} otherBatches={otherBatches} />
        )}
        empty={
          search ? (
            <EmptyState
              illustration="prism"
              title={t("roster.noMatchTitle")}
              message={t("common:noMatches")}
            />
          ) : (
            <EmptyState
              illustration="orbit"
              title={t("roster.emptyTitle")}
              message={t("roster.emptyMessage")}
              action={{ ...shareAction, variant: "secondary" }}
            />
          )
        }
      />
      {!search && !hasBatchEnded(batch, getServerNow()) && (
        <Footer>
          <Button icon="person-add-outline" label={t("roster.add")} onPress={openAddStudents} />
        </Footer>
      )}
    </>
  );
}
