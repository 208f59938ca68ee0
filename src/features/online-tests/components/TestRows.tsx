import { formatMarks, type Attempt, type OnlineTest } from "@tarang/domain/online-tests";
import { useTranslation } from "react-i18next";
import { Column, ListRow, Pill, Text } from "../../../components/ui";
import { formatDate, formatDateTime, formatTimeSpan, joinDetails } from "../../../lib/format";
import { useAppNavigation } from "../../../lib/navigation";
import { useServerNow } from "../../../lib/serverClock";
import type { PendingTest } from "../hooks/tests";

const PENDING_STYLES = {
  inProgress: { icon: "play-outline", tone: "accent" },
  open: { icon: "timer-outline", tone: "warning" },
  upcoming: { icon: "calendar-outline", tone: "primary" },
} as const;

export function PendingTestRow({ test }: { test: PendingTest }) {
  const { t } = useTranslation("onlineTests");
  const navigation = useAppNavigation();
  const now = useServerNow();
  const formatWait = (instant: Date) => formatTimeSpan(instant.getTime() - now.getTime());
  const { status, detail } = {
    inProgress: { status: t("resume"), detail: t("questionCount", { count: test.questionCount }) },
    open: { status: t("start"), detail: t("closesIn", { span: formatWait(test.closesAt) }) },
    upcoming: {
      status: t("startsIn", { span: formatWait(test.opensAt) }),
      detail: formatDateTime(test.opensAt),
    },
  }[test.state];
  const { icon, tone } = PENDING_STYLES[test.state];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={test.title}
      subtitle={joinDetails(detail, t("duration", { minutes: test.durationMin }))}
      trailing={<Pill tone={tone} label={status} />}
      spokenStatus={status}
      onPress={() => navigation.navigate("Test", { testId: test.id })}
    />
  );
}

export function ResultRow({ attempt }: { attempt: Attempt }) {
  const { t } = useTranslation("onlineTests");
  const navigation = useAppNavigation();
  const { rank, attemptCount, submittedAt } = attempt;
  const marks = { score: formatMarks(attempt.score ?? 0), total: formatMarks(attempt.maxScore) };
  return (
    <ListRow
      icon={rank === null ? "hourglass-outline" : "ribbon-outline"}
      tone={rank === null ? "primary" : "success"}
      title={attempt.testTitle}
      subtitle={joinDetails(
        submittedAt && formatDate(submittedAt),
        rank === null ? t("list.rankPending") : t("list.rank", { rank, total: attemptCount }),
      )}
      trailing={
        <Column align="flex-end">
          <Text variant="titleSmall">{marks.score}</Text>
          <Text variant="caption" color="muted">
            {t("result.outOf", marks)}
          </Text>
        </Column>
      }
      spokenStatus={t("result.scoreLabel", marks)}
      onPress={() => navigation.navigate("Test", { testId: attempt.testId })}
    />
  );
}

export function MissedTestRow({ test }: { test: OnlineTest }) {
  const { t } = useTranslation("onlineTests");
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="close-circle-outline"
      tone="danger"
      title={test.title}
      subtitle={joinDetails(formatDate(test.closesAt), test.batchName)}
      trailing={<Pill tone="danger" label={t("states.missed")} />}
      spokenStatus={t("states.missed")}
      onPress={() => navigation.navigate("Test", { testId: test.id })}
    />
  );
}
