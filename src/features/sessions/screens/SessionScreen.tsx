import { HELD_STATUSES, type Session } from "@tarang/domain/sessions";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  Header,
  ListSkeleton,
  QueryView,
  Screen,
  ScrollContent,
} from "../../../components/ui";
import { useAppNavigation, type ScreenProps } from "../../../lib/navigation";
import { useAccount } from "../../auth";
import { useBatch } from "../../courses";
import { AttendanceRegister } from "../components/AttendanceRegister";
import { JoinedStudentList } from "../components/JoinedStudentList";
import { OwnAttendanceCard, RecordingCard, SessionDetails } from "../components/SessionDetails";
import { SessionHero } from "../components/SessionHero";
import { SessionMenu } from "../components/SessionMenu";
import { useSession } from "../hooks/sessions";

function SessionContent({ session }: { session: Session }) {
  const { t } = useTranslation("sessions");
  const navigation = useAppNavigation();
  const isTeacher = useAccount().role === "teacher";
  const isHeld = HELD_STATUSES.includes(session.status);
  const header = (
    <>
      <SessionHero session={session} />
      {isHeld && <RecordingCard session={session} />}
    </>
  );

  if (isTeacher && isHeld) return <AttendanceRegister session={session} header={header} />;
  if (isTeacher && session.status === "live" && session.mode === "link") {
    return <JoinedStudentList session={session} header={header} />;
  }
  return (
    <ScrollContent>
      {header}
      {session.status === "cancelled" && (
        <Banner tone="warning" icon="close-circle-outline" message={t("details.cancelled")} />
      )}
      {isHeld && <OwnAttendanceCard session={session} />}
      <SessionDetails session={session} />
      <Button
        variant="ghost"
        label={t("details.allClasses")}
        onPress={() => navigation.popTo("Batch", { batchId: session.batchId, tab: "sessions" })}
      />
    </ScrollContent>
  );
}

export function SessionScreen({ route }: ScreenProps<"Session">) {
  const { t } = useTranslation("sessions");
  const isTeacher = useAccount().role === "teacher";
  const query = useSession(route.params.sessionId);
  const session = query.data;
  const batch = useBatch(session?.batchId ?? null).data;
  return (
    <Screen
      header={
        <Header
          title={t("title")}
          subtitle={batch?.name}
          action={isTeacher && session?.status === "scheduled" && <SessionMenu session={session} />}
        />
      }
    >
      <QueryView query={query} skeleton={<ListSkeleton hasHero rowCount={3} />}>
        {(loadedSession) => <SessionContent session={loadedSession} />}
      </QueryView>
    </Screen>
  );
}
