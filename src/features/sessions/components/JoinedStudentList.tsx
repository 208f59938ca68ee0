import type { Session } from "@tarang/domain/sessions";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Avatar,
  Banner,
  Button,
  Footer,
  ListRow,
  QueryList,
  Section,
} from "../../../components/ui";
import { formatTime } from "../../../lib/format";
import { useJoinedStudents } from "../hooks/attendance";
import { useEndSession } from "../hooks/sessionActions";

/** The teacher's view of a class that is running at a meeting link. */
export function JoinedStudentList({ session, header }: { session: Session; header: ReactNode }) {
  const { t } = useTranslation("sessions");
  const { confirmEnd, isEnding } = useEndSession(session);
  return (
    <>
      <QueryList
        query={useJoinedStudents(session.id)}
        header={
          <>
            {header}
            <Section title={t("details.joined")} />
          </>
        }
        empty={<Banner icon="people-outline" message={t("details.noOneJoined")} />}
        renderItem={({ studentName, joinedAt }) => (
          <ListRow
            leading={<Avatar name={studentName} />}
            title={studentName}
            subtitle={t("details.joinedAt", { time: formatTime(joinedAt) })}
          />
        )}
      />
      <Footer>
        <Button
          variant="danger"
          label={t("end.action")}
          isLoading={isEnding}
          onPress={confirmEnd}
        />
      </Footer>
    </>
  );
}
