import { getAttendancePercent, hasEndedEarly, type Session } from "@tarang/domain/sessions";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Avatar,
  Banner,
  Button,
  Card,
  Footer,
  ListRow,
  QueryList,
  Section,
  StatRow,
  Text,
} from "../../../components/ui";
import { showToast } from "../../../lib/toast";
import { formatAttendedTime } from "../formatSession";
import {
  useConfirmAttendance,
  useSessionAttendance,
  useSessionAttendanceCounts,
} from "../hooks/attendance";
import { useCancelSession } from "../hooks/sessionActions";
import { AttendanceToggle } from "./AttendanceToggle";

function AttendanceTotals({ session }: { session: Session }) {
  const { t } = useTranslation("sessions");
  const counts = useSessionAttendanceCounts(session.id).data;
  if (!counts || counts.sessionCount === 0) return null;
  return (
    <Card>
      <StatRow
        stats={[
          { label: t("attendance.present"), value: counts.presentCount },
          { label: t("attendance.absent"), value: counts.sessionCount - counts.presentCount },
          { label: t("attendance.title"), value: `${getAttendancePercent(counts)}%` },
        ]}
      />
      <Text variant="caption" color="muted" align="center">
        {t("attendance.tapToCorrect")}
      </Text>
    </Card>
  );
}

/** The teacher's view of a held class: who attended, with corrections and confirmation. */
export function AttendanceRegister({ session, header }: { session: Session; header: ReactNode }) {
  const { t } = useTranslation("sessions");
  const records = useSessionAttendance(session.id);
  const cancelSession = useCancelSession(session);
  const confirmAttendance = useConfirmAttendance();
  const { isAttendancePending, isAttendanceConfirmed } = session;
  const needsConfirmation = !isAttendanceConfirmed && !isAttendancePending;
  return (
    <>
      <QueryList
        query={records}
        header={
          <>
            {header}
            {hasEndedEarly(session) && (
              <>
                <Banner tone="warning" icon="time-outline" message={t("details.endedEarly")} />
                <Button
                  variant="danger"
                  size="medium"
                  label={t("cancel.one")}
                  onPress={() => cancelSession("one")}
                />
              </>
            )}
            <Section title={t("attendance.title")} />
            {needsConfirmation && (
              <Banner icon="information-circle-outline" message={t("attendance.unconfirmed")} />
            )}
            {!isAttendancePending && <AttendanceTotals session={session} />}
          </>
        }
        empty={
          <Banner
            icon={isAttendancePending ? "hourglass-outline" : "people-outline"}
            message={t(isAttendancePending ? "attendance.counting" : "attendance.noStudents")}
          />
        }
        renderItem={(record) => (
          <ListRow
            leading={<Avatar name={record.studentName} />}
            title={record.studentName}
            subtitle={formatAttendedTime(record)}
            action={<AttendanceToggle key={record.id} record={record} />}
          />
        )}
      />
      {needsConfirmation && (
        <Footer>
          <Button
            label={t("attendance.confirm")}
            isLoading={confirmAttendance.isPending}
            onPress={() =>
              confirmAttendance.mutate(
                { sessionId: session.id },
                { onSuccess: () => showToast(t("attendance.confirmed")) },
              )
            }
          />
        </Footer>
      )}
    </>
  );
}
