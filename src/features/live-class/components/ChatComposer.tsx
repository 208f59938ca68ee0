import { addDuration } from "@tarang/domain/common";
import { MAX_CLASS_MESSAGE_LENGTH } from "@tarang/domain/live-class";
import type { Session } from "@tarang/domain/sessions";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner, IconButton, InputBox, ScreenMargin, Text } from "../../../components/ui";
import { formatClock } from "../../../lib/format";
import { useServerNow } from "../../../lib/serverClock";
import { useOwnChatState, useSendClassMessage } from "../hooks/chat";

export function ChatComposer({ session, waitSec = 0 }: { session: Session; waitSec?: number }) {
  const { t } = useTranslation("liveClass");
  const [text, setText] = useState("");
  const send = useSendClassMessage(session);
  const canSend = text.trim() !== "" && waitSec <= 0 && !send.isPending;

  function sendMessage() {
    if (!canSend) return;
    // Text typed while the message was on its way stays.
    const clearSentText = () => setText((current) => (current === text ? "" : current));
    send.mutate(text.trim(), { onSuccess: clearSentText });
  }

  return (
    <ScreenMargin>
      {waitSec > 0 && (
        <Text variant="caption" color="muted">
          {t("chat.cooldown", { time: formatClock(Math.ceil(waitSec)) })}
        </Text>
      )}
      <InputBox
        label={t("chat.placeholder")}
        placeholder={t("chat.placeholder")}
        value={text}
        onChangeText={setText}
        maxLength={MAX_CLASS_MESSAGE_LENGTH}
        returnKeyType="send"
        onSubmitEditing={sendMessage}
        trailing={
          <IconButton
            variant="plain"
            icon="send"
            color="primary"
            label={t("chat.send")}
            isDisabled={!canSend}
            onPress={sendMessage}
          />
        }
      />
    </ScreenMargin>
  );
}

/** A student's composer, which follows the rate limit and the teacher's moderation. */
export function StudentComposer({
  session,
  intervalSec,
}: {
  session: Session;
  intervalSec: number;
}) {
  const { t } = useTranslation("liveClass");
  const chatState = useOwnChatState(session.id);
  const now = useServerNow(1000);
  if (!session.isChatOpen || chatState?.isSilenced) {
    const message = t(session.isChatOpen ? "chat.silenced" : "chat.closed");
    return (
      <ScreenMargin>
        <Banner icon="chatbubble-outline" message={message} />
      </ScreenMargin>
    );
  }
  const lastMessageAt = chatState?.lastMessageAt;
  const nextAt = lastMessageAt ? addDuration(lastMessageAt, { seconds: intervalSec }) : now;
  const waitSec = Math.min(intervalSec, (nextAt.getTime() - now.getTime()) / 1000);
  return <ChatComposer session={session} waitSec={waitSec} />;
}
