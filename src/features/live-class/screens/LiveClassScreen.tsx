import {
  getSessionPhase,
  isJoinable,
  type Session,
  type SessionPhase,
} from "@tarang/domain/sessions";
import { useKeepAwake } from "expo-keep-awake";
import { DarkScope, Header, ListSkeleton, QueryView, Screen } from "../../../components/ui";
import type { ScreenProps } from "../../../lib/navigation";
import { isRefusal } from "../../../lib/reportError";
import { useServerNow } from "../../../lib/serverClock";
import { useServices } from "../../../services";
import type { CallService } from "../../../services/live-class/CallService";
import { useAccount } from "../../auth";
import { useSession } from "../../sessions";
import { ClassClosed } from "../components/ClassClosed";
import { StudentClass } from "../components/StudentClass";
import { StudentLobby } from "../components/StudentLobby";
import { TeacherClass } from "../components/TeacherClass";
import { TeacherLobby } from "../components/TeacherLobby";
import { useHostDevices } from "../hooks/devices";
import { useHasEnrollmentEnded } from "../hooks/enrollment";
import { useOwnPresence } from "../hooks/presence";

const PHASE_CHECK_INTERVAL_MS = 5000;

interface FlowProps {
  session: Session;
  phase: SessionPhase;
  callService: CallService;
}

function StudentFlow({ session, phase, callService }: FlowProps) {
  useOwnPresence(session.id, isJoinable(phase));
  if (phase === "live") return <StudentClass session={session} callService={callService} />;
  return <StudentLobby session={session} phase={phase} />;
}

function TeacherFlow({ phase, shouldStart, ...props }: FlowProps & { shouldStart: boolean }) {
  const devices = useHostDevices();
  if (phase === "live") return <TeacherClass {...props} devices={devices} />;
  return <TeacherLobby {...props} phase={phase} devices={devices} shouldStart={shouldStart} />;
}

function OpenClass({ shouldStart, ...flow }: FlowProps & { shouldStart: boolean }) {
  const isTeacher = useAccount().role === "teacher";
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  if (isTeacher) return <TeacherFlow {...flow} shouldStart={shouldStart} />;
  return <StudentFlow {...flow} />;
}

function ClassFlow({ session, shouldStart }: { session: Session; shouldStart: boolean }) {
  const { callService } = useServices();
  const phase = getSessionPhase(session, useServerNow(PHASE_CHECK_INTERVAL_MS));

  if (phase === "over") {
    const wasHeld = session.endedAt !== null && session.status !== "cancelled";
    return <ClassClosed session={session} reason={wasHeld ? "ended" : "cancelled"} />;
  }
  if (!callService || session.mode === "link") {
    return <ClassClosed session={session} reason="unavailable" />;
  }
  return (
    <OpenClass
      session={session}
      phase={phase}
      callService={callService}
      shouldStart={shouldStart}
    />
  );
}

function ClassContent({ sessionId, shouldStart }: { sessionId: string; shouldStart: boolean }) {
  const query = useSession(sessionId);
  const session = query.data;
  const hasEnrollmentEnded = useHasEnrollmentEnded(session?.batchId);

  if (session && hasEnrollmentEnded) return <ClassClosed session={session} reason="removed" />;
  if (!session || isRefusal(query.error)) {
    return (
      <Screen header={<Header title="" />}>
        <QueryView query={query} skeleton={<ListSkeleton hasHero rowCount={1} />}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  return <ClassFlow session={session} shouldStart={shouldStart} />;
}

export function LiveClassScreen({ route }: ScreenProps<"LiveClass">) {
  const { sessionId, shouldStart = false } = route.params;
  return (
    <DarkScope>
      <ClassContent sessionId={sessionId} shouldStart={shouldStart} />
    </DarkScope>
  );
}
