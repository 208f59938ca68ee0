import { formatMarks, type OnlineTest, type TestPhase } from "@tarang/domain/online-tests";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  HeroCard,
  ListCard,
  ListRow,
  Pill,
  Row,
  ScrollContent,
  StatRow,
  Text,
} from "../../../components/ui";
import { useConfirm } from "../../../lib/confirm";
import { formatDateTime } from "../../../lib/format";
import { useAppNavigation } from "../../../lib/navigation";
import { useAttemptCount, useCancelTest } from "../hooks/publishedTests";
import { ExtendSheet } from "./ExtendSheet";

function RunningTestActions({ test }: { test: OnlineTest }) {
  const { t } = useTranslation("testBuilder");
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const cancelTest = useCancelTest();
  const [isExtending, setIsExtending] = useState(false);

  async function confirmCancelling() {
    const isConfirmed = await confirm({
      title: t("cancel.title"),
      message: t("cancel.message"),
      confirmLabel: t("cancel.confirm"),
      cancelLabel: t("cancel.keep"),
      isDestructive: true,
    });
    if (isConfirmed) cancelTest.mutate({ testId: test.id });
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon="create-outline"
          title={t("editor.edit")}
          onPress={() => navigation.navigate("TestEditor", { testId: test.id })}
        />
        <ListRow
          icon="eye-outline"
          title={t("preview.action")}
          onPress={() => navigation.navigate("TestPreview", { testId: test.id })}
        />
        <ListRow
          icon="time-outline"
          title={t("extend.title")}
          onPress={() => setIsExtending(true)}
        />
        <ListRow
          icon="close-circle-outline"
          tone="danger"
          title={t("cancel.action")}
          onPress={confirmCancelling}
        />
      </ListCard>
      <ExtendSheet test={test} isOpen={isExtending} onClose={() => setIsExtending(false)} />
    </>
  );
}

/** A published test that has no report yet. */
export function PublishedOverview({
  test,
  phase,
}: {
  test: OnlineTest;
  phase: Exclude<TestPhase, "ranked">;
}) {
  const { t } = useTranslation("testBuilder");
  const attemptCount = useAttemptCount(test);
  return (
    <ScrollContent onRefresh={attemptCount.refetch}>
      <HeroCard>
        <Row>
          <Pill tone="hero" label={t(`phases.${phase}`)} />
        </Row>
        <Text color="onHeroMuted">{t(`overview.${phase}`)}</Text>
        <StatRow
          isOnHero
          stats={[
            { label: t("stats.questions"), value: test.questionCount },
            { label: t("stats.marks"), value: formatMarks(test.maxScore) },
            { label: t("stats.minutes"), value: test.durationMin },
          ]}
        />
      </HeroCard>
      <ListCard>
        <ListRow
          icon="play-outline"
          tone="success"
          title={formatDateTime(test.opensAt)}
          subtitle={t(phase === "upcoming" ? "details.opens" : "overview.opened")}
        />
        <ListRow
          icon="flag-outline"
          tone="warning"
          title={formatDateTime(test.closesAt)}
          subtitle={t("details.closes")}
        />
        {phase === "open" && attemptCount.data !== undefined && (
          <ListRow
            icon="people-outline"
            title={t("overview.started", { count: attemptCount.data })}
          />
        )}
      </ListCard>
      {(phase === "upcoming" || phase === "open") && <RunningTestActions test={test} />}
    </ScrollContent>
  );
}
