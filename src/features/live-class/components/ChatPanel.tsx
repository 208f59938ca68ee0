import {
  deleteClassMessageContract,
  setClassChatOpenContract,
  type ClassMessage,
} from "@tarang/domain/live-class";
import type { Session } from "@tarang/domain/sessions";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useKeyboardState } from "react-native-keyboard-controller";
import { ActionSheet, ListCard, ScreenMargin, SwitchRow } from "../../../components/ui";
import { useCallableAction } from "../../../lib/query";
import { useSilencing } from "../hooks/chat";
import { ChatStrip } from "./ChatStrip";

/** The teacher's view of the chat. Tapping a message offers to delete it or to silence its author. */
export function ChatPanel({ session }: { session: Session }) {
  const { t } = useTranslation("liveClass");
  const sessionId = session.id;
  const setChatOpen = useCallableAction(setClassChatOpenContract);
  const deleteMessage = useCallableAction(deleteClassMessageContract);
  const { isSilenced, toggleSilence } = useSilencing(sessionId);
  const isTyping = useKeyboardState((state) => state.isVisible);
  const [selected, setSelected] = useState<ClassMessage | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {!isTyping && (
        <ScreenMargin>
          <ListCard>
            <SwitchRow
              title={t("chat.allow")}
              value={setChatOpen.isPending ? setChatOpen.variables.isOpen : session.isChatOpen}
              onChange={(isOpen) => setChatOpen.mutate({ sessionId, isOpen })}
            />
          </ListCard>
        </ScreenMargin>
      )}
      <ChatStrip
        session={session}
        onSelect={(message) => {
          setSelected(message);
          setIsSheetOpen(true);
        }}
      />
      {selected && (
        <ActionSheet
          title={selected.authorName}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          actions={[
            {
              label: t("chat.delete"),
              description: selected.text,
              icon: "trash-outline",
              isDestructive: true,
              onPress: () => deleteMessage.mutate({ sessionId, messageId: selected.id }),
            },
            selected.authorId !== session.teacherId && {
              label: t(isSilenced(selected.authorId) ? "chat.unsilence" : "chat.silence", {
                name: selected.authorName,
              }),
              icon: "ban-outline",
              onPress: () => toggleSilence(selected.authorId),
            },
          ]}
        />
      )}
    </>
  );
}
