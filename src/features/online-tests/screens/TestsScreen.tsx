import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  EmptyState,
  IconButton,
  ListCard,
  ListRow,
  QueryList,
  Screen,
  SegmentedControl,
  TabHeader,
} from "../../../components/ui";
import { useAppNavigation } from "../../../lib/navigation";
import { useAccount } from "../../auth";
import { MissedTestRow, PendingTestRow, ResultRow } from "../components/TestRows";
import { useSubmittedAttempts } from "../hooks/attempts";
import { useMissedTests, usePendingTests } from "../hooks/tests";

function PendingList() {
  const { t } = useTranslation("onlineTests");
  return (
    <QueryList
      query={usePendingTests()}
      getSectionTitle={({ state }) => t(`states.${state}`)}
      renderItem={(test) => <PendingTestRow test={test} />}
      empty={
        <EmptyState
          illustration="pendulum"
          title={t("list.empty.pending.title")}
          message={t("list.empty.pending.message")}
        />
      }
    />
  );
}

function FinishedList() {
  const { t } = useTranslation("onlineTests");
  const navigation = useAppNavigation();
  const query = useSubmittedAttempts();
  const hasReleasedResult = query.data?.some(({ results }) => results !== null);
  return (
    <QueryList
      query={query}
      header={
        hasReleasedResult && (
          <ListCard>
            <ListRow
              icon="refresh-outline"
              tone="review"
              title={t("list.practise")}
              subtitle={t("result.practiseDetail")}
              onPress={() => navigation.navigate("MistakePractice", {})}
            />
          </ListCard>
        )
      }
      renderItem={(attempt) => <ResultRow attempt={attempt} />}
      empty={
        <EmptyState
          illustration="prism"
          title={t("list.empty.finished.title")}
          message={t("list.empty.finished.message")}
        />
      }
    />
  );
}

function MissedList() {
  const { t } = useTranslation("onlineTests");
  return (
    <QueryList
      query={useMissedTests()}
      renderItem={(test) => <MissedTestRow test={test} />}
      empty={
        <EmptyState
          illustration="orbit"
          title={t("list.empty.missed.title")}
          message={t("list.empty.missed.message")}
        />
      }
    />
  );
}

const LISTS = { pending: PendingList, finished: FinishedList, missed: MissedList };
type ListName = keyof typeof LISTS;
const LIST_NAMES = Object.keys(LISTS) as ListName[];

export function TestsScreen() {
  const { t } = useTranslation("onlineTests");
  const navigation = useAppNavigation();
  const { userId } = useAccount();
  const [listName, setListName] = useState<ListName>("pending");
  const List = LISTS[listName];
  return (
    <Screen
      header={
        <TabHeader
          title={t("list.title")}
          action={
            <IconButton
              icon="trending-up-outline"
              label={t("performance.title")}
              onPress={() => navigation.navigate("Performance", { studentId: userId })}
            />
          }
        />
      }
      toolbar={
        <SegmentedControl
          options={LIST_NAMES.map((value) => ({ value, label: t(`list.tabs.${value}`) }))}
          value={listName}
          onChange={setListName}
        />
      }
    >
      <List />
    </Screen>
  );
}
