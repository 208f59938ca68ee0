import type { Batch } from "@tarang/domain/courses";
import { getTestPhase, type OnlineTest, type TestPhase } from "@tarang/domain/online-tests";
import type { TestDraft } from "@tarang/domain/test-builder";
import { sortBy } from "es-toolkit/array/sortBy";
import { useTranslation } from "react-i18next";
import {
  Button,
  EmptyState,
  Footer,
  ListRow,
  Pill,
  QueryList,
  type IconName,
} from "../../../components/ui";
import { formatDate, formatDateTime, formatTimeAgo, joinDetails } from "../../../lib/format";
import { useAppNavigation } from "../../../lib/navigation";
import { combineQueries, mapQuery } from "../../../lib/query";
import { useServerNow } from "../../../lib/serverClock";
import type { Tone } from "../../../theme";
import { useBatchDrafts } from "../hooks/drafts";
import { useBatchTests } from "../hooks/publishedTests";

const SECTIONS = ["scheduled", "drafts", "finished"] as const;

const PHASE_APPEARANCES: Record<TestPhase, { icon: IconName; tone: Tone }> = {
  upcoming: { icon: "calendar-outline", tone: "primary" },
  open: { icon: "timer-outline", tone: "success" },
  closing: { icon: "hourglass-outline", tone: "warning" },
  ranked: { icon: "bar-chart-outline", tone: "review" },
  cancelled: { icon: "close-circle-outline", tone: "danger" },
};

function getSection(item: TestDraft | OnlineTest): (typeof SECTIONS)[number] {
  if (!("status" in item)) return "drafts";
  return item.status === "published" ? "scheduled" : "finished";
}

function DraftRow({ draft }: { draft: TestDraft }) {
  const { t } = useTranslation("testBuilder");
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="create-outline"
      tone="warning"
      title={draft.title || t("untitled")}
      subtitle={joinDetails(
        t("questionCount", { count: draft.questionCount }),
        formatTimeAgo(draft.updatedAt),
      )}
      onPress={() => navigation.navigate("TestEditor", { testId: draft.id })}
    />
  );
}

function PublishedRow({ test }: { test: OnlineTest }) {
  const { t } = useTranslation("testBuilder");
  const navigation = useAppNavigation();
  const phase = getTestPhase(test, useServerNow());
  const status = t(`phases.${phase}`);

  function describeTest(): string {
    if (phase === "upcoming") return t("list.opens", { time: formatDateTime(test.opensAt) });
    if (phase === "open") return t("list.closes", { time: formatDateTime(test.closesAt) });
    const { attemptCount = 0, averageScore = 0 } = test.summary ?? {};
    return joinDetails(
      formatDate(test.closesAt),
      test.summary && t("list.attempts", { count: attemptCount }),
      attemptCount > 0 &&
        t("list.average", { percent: Math.round((100 * averageScore) / test.maxScore) }),
    );
  }

  return (
    <ListRow
      {...PHASE_APPEARANCES[phase]}
      title={test.title}
      subtitle={describeTest()}
      trailing={
        phase === "ranked" || phase === "upcoming" ? undefined : (
          <Pill label={status} tone={PHASE_APPEARANCES[phase].tone} />
        )
      }
      spokenStatus={status}
      onPress={() => navigation.navigate("TestReport", { testId: test.id })}
    />
  );
}

export function BatchTestsTab({ batch }: { batch: Batch }) {
  const { t } = useTranslation("testBuilder");
  const navigation = useAppNavigation();
  const published = useBatchTests(batch.id);
  const items = mapQuery(
    combineQueries({ drafts: useBatchDrafts(batch.id), tests: published }),
    ({ drafts, tests }) => {
      // A draft outlives its publication if the app is killed in between.
      const unpublished = drafts.filter((draft) => !tests.some(({ id }) => id === draft.id));
      return sortBy(
        [...tests, ...unpublished],
        [
          (item) => SECTIONS.indexOf(getSection(item)),
          (item) => (getSection(item) === "scheduled" ? item.opensAt.getTime() : 0),
        ],
      );
    },
  );
  const newTest = {
    label: t("newTest"),
    icon: "add",
    onPress: () => navigation.navigate("TestEditor", { batchId: batch.id }),
  } as const;
  return (
    <>
      <QueryList
        query={{ ...published, ...items }}
        getSectionTitle={(item) => t(`list.${getSection(item)}`)}
        renderItem={(item) =>
          "status" in item ? <PublishedRow test={item} /> : <DraftRow draft={item} />
        }
        empty={
          <EmptyState
            illustration="pendulum"
            title={t("list.emptyTitle")}
            message={t("list.emptyMessage")}
            action={newTest}
          />
        }
      />
      {Boolean(items.data?.length) && (
        <Footer>
          <Button {...newTest} />
        </Footer>
      )}
    </>
  );
}
