import { JOIN_LEAD_MIN, type Session, type SessionPhase } from "@tarang/domain/sessions";
import { useTranslation } from "react-i18next";
import {
  Avatar,
  Button,
  Column,
  Footer,
  Header,
  HeroCard,
  Illustration,
  ListCard,
  ListRow,
  Screen,
  ScrollContent,
  Text,
} from "../../../components/ui";
import { formatClock, joinDetails } from "../../../lib/format";
import { useAppNavigation } from "../../../lib/navigation";
import { useServerNow } from "../../../lib/serverClock";
import { spacing } from "../../../theme";
import { formatTimeRange } from "../../sessions";

interface StudentLobbyProps {
  session: Session;
  phase: SessionPhase;
}

function Countdown({ session, phase }: StudentLobbyProps) {
  const { t } = useTranslation("liveClass");
  const remainingSec = (session.startsAt.getTime() - useServerNow(1000).getTime()) / 1000;
  if (remainingSec <= 0) {
    return (
      <Text aria-live="polite" variant="titleLarge" color="onHero" align="center">
        {t(phase === "teacherLate" ? "stage.waitingForTeacher" : "lobby.startingSoon")}
      </Text>
    );
  }
  return (
    <Column align="center">
      <Text color="onHeroMuted">{t("lobby.startsIn")}</Text>
      <Text role="timer" variant="display" color="onHero" style={{ fontVariant: ["tabular-nums"] }}>
        {formatClock(remainingSec)}
      </Text>
    </Column>
  );
}

export function StudentLobby({ session, phase }: StudentLobbyProps) {
  const { t } = useTranslation("liveClass");
  const navigation = useAppNavigation();
  return (
    <Screen header={<Header title={t("lobby.title")} />}>
      <ScrollContent>
        <HeroCard style={{ paddingVertical: spacing.xl }}>
          <Countdown session={session} phase={phase} />
        </HeroCard>
        <ListCard>
          <ListRow
            leading={<Avatar name={session.teacherName} />}
            title={session.title}
            subtitle={joinDetails(session.teacherName, formatTimeRange(session))}
          />
        </ListCard>
        <Column align="center" justify="center" gap="lg" style={{ flexGrow: 1 }}>
          <Illustration name="pendulum" />
          <Text color="muted" align="center">
            {phase === "upcoming"
              ? t("lobby.opensLater", { count: JOIN_LEAD_MIN })
              : t("lobby.stay", { name: session.teacherName })}
          </Text>
        </Column>
      </ScrollContent>
      <Footer isPlain>
        <Button variant="secondary" label={t("lobby.leave")} onPress={() => navigation.goBack()} />
      </Footer>
    </Screen>
  );
}
