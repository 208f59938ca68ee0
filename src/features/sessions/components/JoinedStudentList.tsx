import type { Session } from "@tarang/domain/sessions";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Avatar,
  Banner,
  Button,
  Footer,
  ListCard,
  ListRow,
  QueryList,
  Section,
} from "../../../components/ui";
import { formatTime } from "../../../lib/format";
import { useJoinedStudents } from "../hooks/attendance";
import { useEndSession } from "../hooks/sessionActions";
import { MeetingLinkSheet } from "./MeetingLinkSheet";

/** The teacher's view of a class that is running at a meeting link. */
export function JoinedStudentList({ session, header }: { session: Session; header: ReactNode }) {
  const { t } = useTranslation("sessions");
  const { confirmEnd, isEnding } = useEndSession(session);
  const [isChangingLink, setIsChangingLink] = useState(false);
  return (
    <>
      <QueryList
        query={useJoinedStudents(session.id)}
        header={
          <>
            {header}
            <ListCard>
              <ListRow
                icon="link-outline"
                title={t("liveLink.change")}
                onPress={() => setIsChangingLink(true)}
              />
            </ListCard>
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
      <MeetingLinkSheet
        sessionId={session.id}
        isOpen={isChangingLink}
        onClose={() => setIsChangingLink(false)}
      />
    </>
  );
}
