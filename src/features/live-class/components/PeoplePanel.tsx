import { isConnectedAt, type Presence } from "@tarang/domain/sessions";
import { useTranslation } from "react-i18next";
import { Avatar, Button, ListRow, QueryList } from "../../../components/ui";
import { formatTime, joinDetails } from "../../../lib/format";
import { useServerNow } from "../../../lib/serverClock";
import { useSilencing } from "../hooks/chat";
import { usePresentStudents } from "../hooks/presence";
import { PanelHint } from "./PanelHint";

export function PeoplePanel({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation("liveClass");
  const students = usePresentStudents(sessionId);
  const silencing = useSilencing(sessionId);
  const now = useServerNow();

  function renderStudent(presence: Presence) {
    const { studentId, studentName: name } = presence;
    const isSilenced = silencing.isSilenced(studentId);
    const connection = isConnectedAt(presence, now)
      ? t("people.joinedAt", { time: formatTime(presence.joinedAt) })
      : t("people.disconnected");
    return (
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={joinDetails(connection, isSilenced && t("people.silenced"))}
        action={
          <Button
            size="small"
            variant="secondary"
            label={t(isSilenced ? "people.unsilence" : "people.silence")}
            spokenLabel={t(isSilenced ? "chat.unsilence" : "chat.silence", { name })}
            onPress={() => silencing.toggleSilence(studentId)}
          />
        }
      />
    );
  }

  return (
    <QueryList
      query={students}
      renderItem={renderStudent}
      empty={<PanelHint icon="people-outline" message={t("people.empty")} />}
    />
  );
}
