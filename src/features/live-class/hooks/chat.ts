import { AppError, getErrorCode, joinIds } from "@tarang/domain/common";
import { classChatStates, classMessages, silenceStudentContract } from "@tarang/domain/live-class";
import type { Session } from "@tarang/domain/sessions";
import { serverTimestamp } from "firebase/firestore";
import { confirmCreation, useCreateOnce } from "../../../lib/createOnce";
import { useCreateWithStableId } from "../../../lib/newId";
import { useAction, useCallableAction, useLiveList } from "../../../lib/query";
import { setDocument, useServices } from "../../../services";
import { useAccount, useAuthorName } from "../../auth";

const VISIBLE_MESSAGE_COUNT = 30;
const MAX_SILENCED_COUNT = 200;

/** The latest messages, newest first. */
export function useClassMessages({ id, batchId }: Session) {
  return useLiveList(
    {
      collection: classMessages,
      where: [
        ["batchId", "==", batchId],
        ["sessionId", "==", id],
      ],
      orderBy: [["createdAt", "desc"]],
      limit: VISIBLE_MESSAGE_COUNT,
    },
    { isTransient: true },
  );
}

export function useOwnChatState(sessionId: string) {
  const { userId } = useAccount();
  const { data } = useLiveList(
    {
      collection: classChatStates,
      where: [
        ["sessionId", "==", sessionId],
        ["studentId", "==", userId],
      ],
    },
    { isTransient: true },
  );
  return data?.[0] ?? null;
}

export function useSendClassMessage({ id: sessionId, batchId }: Session) {
  const { database } = useServices();
  const { userId, role } = useAccount();
  const getAuthorName = useAuthorName();
  const createAsTeacher = useCreateOnce("teacherClassMessage");
  const sendMessage = useCreateWithStableId(async (messageId, text: string) => {
    const createdAt = serverTimestamp();
    const authorName = getAuthorName();
    const message = { sessionId, batchId, authorId: userId, authorName, text, createdAt };
    if (role === "teacher") return createAsTeacher(classMessages, messageId, message);
    const chatState = setDocument(classChatStates, joinIds(sessionId, userId), {
      sessionId,
      studentId: userId,
      lastMessageId: messageId,
      lastMessageAt: createdAt,
      isSilenced: false,
    });
    try {
      const commit = database.commit(setDocument(classMessages, messageId, message), chatState);
      await confirmCreation(database, classMessages, messageId, commit);
    } catch (error) {
      // The composer is hidden in the other cases that the rules refuse.
      throw getErrorCode(error) === "forbidden" ? new AppError("rateLimited") : error;
    }
  });
  return useAction(sendMessage);
}

/** For the teacher. */
export function useSilencing(sessionId: string) {
  const silence = useCallableAction(silenceStudentContract);
  const { data = [] } = useLiveList(
    {
      collection: classChatStates,
      where: [
        ["sessionId", "==", sessionId],
        ["isSilenced", "==", true],
      ],
      limit: MAX_SILENCED_COUNT,
    },
    { isTransient: true },
  );
  const isSilenced = (studentId: string) => data.some((state) => state.studentId === studentId);
  return {
    isSilenced,
    toggleSilence: (studentId: string) =>
      silence.mutate({ sessionId, studentId, isSilenced: !isSilenced(studentId) }),
  };
}
