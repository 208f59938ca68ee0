import type { ChatContact } from "@tarang/domain/chat";
import { ActivityIndicator } from "react-native";
import { Avatar, ListRow } from "../../../components/ui";
import { useColors } from "../../../theme";
import { useOpenThread } from "../hooks/threads";

interface ContactRowProps {
  contact: ChatContact;
  /** The ward whom the chat is about. */
  studentId: string;
  title?: string;
  subtitle?: string;
  onOpened: (params: { threadId: string }) => void;
}

/** Opens the thread with `contact`, and creates it first if need be. */
export function ContactRow({ contact, studentId, title, subtitle, onOpened }: ContactRowProps) {
  const colors = useColors();
  const openThread = useOpenThread();

  function openChat() {
    if (openThread.isPending) return;
    openThread.mutate(
      { studentId, contactId: contact.id },
      { onSuccess: (threadId) => onOpened({ threadId }) },
    );
  }

  return (
    <ListRow
      leading={<Avatar name={contact.name} />}
      title={title ?? contact.name}
      subtitle={subtitle}
      trailing={openThread.isPending ? <ActivityIndicator color={colors.primary} /> : undefined}
      onPress={openChat}
    />
  );
}
