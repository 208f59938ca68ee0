import { doubtReplies, type Doubt } from "@tarang/domain/doubts";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { DrawingEditor } from "../../../components/drawing";
import { Conversation, useMessageDrafts, type Message } from "../../../components/messages";
import { Banner, Button, type ButtonProps } from "../../../components/ui";
import { useAccount } from "../../auth";
import { useActiveEnrollments } from "../../courses";
import { useSetDoubtResolved } from "../hooks/doubts";
import { REPLY_OUTBOX_KIND, useDoubtReplies } from "../hooks/replies";
import { QuotedQuestionCard } from "./QuotedQuestionCard";

function toFirstMessage({ id, studentId, studentName, text, imageKeys, createdAt }: Doubt) {
  if (text === null && imageKeys.length === 0) return undefined;
  return { id, authorId: studentId, authorName: studentName, text, imageKeys, createdAt };
}

/** The student's next step: waiting, resolving or reopening. */
function StudentAction({ doubt }: { doubt: Doubt }) {
  const { t } = useTranslation("doubts");
  const setResolved = useSetDoubtResolved();
  if (doubt.status === "open") return <Banner icon="time-outline" message={t("thread.waiting")} />;
  const isResolved = doubt.status === "resolved";
  return (
    <Button
      variant="secondary"
      size="medium"
      icon={isResolved ? "refresh" : "checkmark-circle-outline"}
      label={t(isResolved ? "thread.reopen" : "thread.resolve")}
      isLoading={setResolved.isPending}
      onPress={() => setResolved.mutate({ doubtId: doubt.id, isResolved: !isResolved })}
    />
  );
}

export function DoubtThread({ doubt }: { doubt: Doubt }) {
  const { t } = useTranslation("doubts");
  const { userId, role } = useAccount();
  const isTeacher = role === "teacher";
  const replies = useDoubtReplies(doubt.id);
  const drafts = useMessageDrafts("doubt");
  const [drawingKey, setDrawingKey] = useState<string | null>(null);
  const enrollments = useActiveEnrollments(isTeacher ? null : userId).data;
  const isClosed = enrollments?.every(({ batchId }) => batchId !== doubt.batchId) ?? false;

  function getDrawAction(fileKey: string, message: Message): ButtonProps | null {
    const hasRoom = drafts.attachments.length < drafts.maxCount;
    if (!isTeacher || !hasRoom || message.authorId === userId) return null;
    return {
      icon: "brush-outline",
      label: t("thread.drawOnPhoto"),
      spokenLabel: t("thread.drawOnNumberedPhoto", {
        number: message.imageKeys.indexOf(fileKey) + 1,
      }),
      onPress: () => setDrawingKey(fileKey),
    };
  }

  return (
    <>
      <Conversation
        collection={doubtReplies}
        history={replies}
        outboxKind={REPLY_OUTBOX_KIND}
        threadId={doubt.id}
        userId={userId}
        drafts={drafts}
        composerLabel={t("thread.reply")}
        closedReason={isClosed ? t("thread.closed") : undefined}
        firstMessage={toFirstMessage(doubt)}
        header={doubt.question ? <QuotedQuestionCard question={doubt.question} /> : undefined}
        accessory={!isTeacher && !isClosed && <StudentAction doubt={doubt} />}
        getImageAction={getDrawAction}
      />
      {drawingKey && (
        <DrawingEditor
          fileKey={drawingKey}
          onSave={drafts.addImage}
          onClose={() => setDrawingKey(null)}
        />
      )}
    </>
  );
}
