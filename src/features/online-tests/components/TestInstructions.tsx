import {
  formatMarks,
  getDeadline,
  type MarkingGroup,
  type OnlineTest,
} from "@tarang/domain/online-tests";
import { useTranslation } from "react-i18next";
import { useFormulaPreload } from "../../../components/formula";
import {
  Banner,
  Card,
  Header,
  HeroCard,
  Icon,
  ListCard,
  ListRow,
  Pill,
  Row,
  Screen,
  ScrollContent,
  Section,
  StatRow,
  Text,
  type IconName,
} from "../../../components/ui";
import {
  formatDate,
  formatDateTime,
  formatTime,
  formatTimeSpan,
  joinDetails,
} from "../../../lib/format";
import { useServerNow } from "../../../lib/serverClock";
import { useHasPassed } from "../hooks/clock";
import { InstructionsFooter } from "./InstructionsFooter";
import { MarksPills } from "./QuestionCard";

const PHASE_ICONS = {
  upcoming: "calendar-outline",
  open: "time-outline",
  missed: "lock-closed-outline",
} as const;

function MarkingRow({ group }: { group: MarkingGroup }) {
  const { t } = useTranslation("onlineTests");
  const { kind, questionCount, partialMarks } = group;
  return (
    <ListRow
      title={t(`kinds.${kind}`)}
      subtitle={joinDetails(
        t("questionCount", { count: questionCount }),
        partialMarks !== null && t("instructions.partial", { marks: formatMarks(partialMarks) }),
      )}
      trailing={<MarksPills question={group} negativeMark={0} />}
    />
  );
}

function Rule({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap="md" align="flex-start">
      <Icon name={icon} color="accent" />
      <Text isFlexible>{text}</Text>
    </Row>
  );
}

function usePhase({ opensAt, closesAt }: OnlineTest) {
  const hasOpened = useHasPassed(opensAt);
  if (useHasPassed(closesAt)) return "missed";
  return hasOpened ? "open" : "upcoming";
}

/** What a student sees of a test that they have not attempted. */
export function TestInstructions({ test }: { test: OnlineTest }) {
  const { t } = useTranslation("onlineTests");
  const now = useServerNow();
  const phase = usePhase(test);
  useFormulaPreload();
  const availableMs = getDeadline(test, now).getTime() - now.getTime();
  const isOneDay = formatDate(test.opensAt) === formatDate(test.closesAt);
  const isTimeShort = phase === "open" && availableMs < test.durationMin * 60_000;
  return (
    <Screen header={<Header title={test.title} subtitle={test.batchName} />}>
      <ScrollContent>
        <HeroCard>
          <Row>
            <Pill tone="hero" icon={PHASE_ICONS[phase]} label={t(`states.${phase}`)} />
          </Row>
          <StatRow
            isOnHero
            stats={[
              { label: t("instructions.questions"), value: test.questionCount },
              { label: t("instructions.marks"), value: formatMarks(test.maxScore) },
              { label: t("instructions.minutes"), value: test.durationMin },
            ]}
          />
          <Text variant="caption" color="onHeroMuted" align="center">
            {t("instructions.window", {
              opens: formatDateTime(test.opensAt),
              closes: (isOneDay ? formatTime : formatDateTime)(test.closesAt),
            })}
          </Text>
        </HeroCard>
        {isTimeShort && (
          <Banner
            tone="warning"
            icon="alarm-outline"
            message={t("instructions.shortTime", { span: formatTimeSpan(availableMs) })}
          />
        )}
        {phase === "missed" && (
          <Banner
            icon="information-circle-outline"
            message={t(test.status === "ranked" ? "missed.released" : "missed.ranking")}
          />
        )}
        {test.instructions !== "" && (
          <Section title={t("instructions.fromTeacher")}>
            <Card>
              <Text>{test.instructions}</Text>
            </Card>
          </Section>
        )}
        <Section title={t("instructions.marking")}>
          <ListCard>
            {test.markingGroups.map((group, index) => (
              <MarkingRow key={index} group={group} />
            ))}
          </ListCard>
        </Section>
        {phase !== "missed" && (
          <Section title={t("instructions.rules")}>
            <Card>
              <Rule icon="timer-outline" text={t("instructions.timerRule")} />
              <Rule icon="flag-outline" text={t("instructions.blankRule")} />
              <Rule icon="cloud-offline-outline" text={t("instructions.offlineRule")} />
              <Rule icon="key-outline" text={t(`instructions.release.${test.keyRelease}`)} />
            </Card>
          </Section>
        )}
      </ScrollContent>
      <InstructionsFooter test={test} phase={phase} />
    </Screen>
  );
}
