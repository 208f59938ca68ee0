import { getOtherChatRole } from "@tarang/domain/chat";
import { useTranslation } from "react-i18next";
import { ListCard, ListRow, ListSkeleton, QueryView } from "../../../components/ui";
import { useAppNavigation } from "../../../lib/navigation";
import { useChatContacts, useChatRole } from "../hooks/threads";
import { ContactRow } from "./ContactRow";

/** A student's parents or teachers. The chosen one's thread replaces the current screen. */
export function ContactList({ studentId }: { studentId: string }) {
  const { t } = useTranslation(["chat", "common"]);
  const navigation = useAppNavigation();
  const contactRole = getOtherChatRole(useChatRole());
  return (
    <QueryView query={useChatContacts(studentId)} skeleton={<ListSkeleton isInline rowCount={1} />}>
      {(contacts) => (
        <ListCard>
          {contacts.map((contact) => (
            <ContactRow
              key={contact.id}
              contact={contact}
              studentId={studentId}
              subtitle={t(`common:role.${contactRole}`)}
              onOpened={(params) => navigation.replace("ChatRoom", params)}
            />
          ))}
          {contacts.length === 0 && (
            <ListRow
              icon="people-outline"
              title={t(`noContacts.${contactRole}.title`)}
              subtitle={t(`noContacts.${contactRole}.message`)}
            />
          )}
        </ListCard>
      )}
    </QueryView>
  );
}
