import {
  doubts,
  setDoubtResolvedContract,
  type DoubtStatus,
  type QuotedQuestion,
} from "@tarang/domain/doubts";
import type { Attachment } from "@tarang/domain/files";
import { serverTimestamp } from "firebase/firestore";
import { useCreateOnce } from "../../../lib/createOnce";
import { useNewId } from "../../../lib/newId";
import {
  useAction,
  useCallableAction,
  useLiveDocument,
  useLivePagedList,
} from "../../../lib/query";
import { deleteDocument, useServices } from "../../../services";
import { useAccount, useAuthorName } from "../../auth";
import type { BatchSummary } from "../../courses";

export function useDoubt(doubtId: string) {
  return useLiveDocument(doubts, doubtId);
}

/** The signed-in student's doubts, most recently active first. A null `status` lists all. */
export function useOwnDoubts(status: DoubtStatus | null) {
  const { userId } = useAccount();
  return useLivePagedList({
    collection: doubts,
    where: status
      ? [
          ["studentId", "==", userId],
          ["status", "==", status],
        ]
      : [["studentId", "==", userId]],
    orderBy: [["updatedAt", "desc"]],
  });
}

interface NewDoubt {
  batch: BatchSummary;
  chapter: string;
  text: string;
  question: QuotedQuestion | null;
}

/** A retry uses the same id, and changes nothing if the doubt has been posted already. */
export function useAskDoubt(uploadImages: () => Promise<Attachment[]>) {
  const { userId } = useAccount();
  const getAuthorName = useAuthorName();
  const createOnce = useCreateOnce("doubt");
  const doubtId = useNewId();
  return useAction(
    async ({ batch, chapter, text, question }: NewDoubt) => {
      const images = await uploadImages();
      const isRepetition = await createOnce(doubts, doubtId, {
        batchId: batch.id,
        teacherId: batch.teacherId,
        studentId: userId,
        studentName: getAuthorName(),
        chapter,
        text: text || null,
        imageKeys: images.map(({ fileKey }) => fileKey),
        question,
        status: "open",
        isFollowUp: false,
        waitingSince: serverTimestamp(),
        updatedAt: serverTimestamp(),
        createdAt: serverTimestamp(),
      });
      return { doubtId, isRepetition };
    },
    { isErrorShownInline: true },
  );
}

export function useSetDoubtResolved() {
  return useCallableAction(setDoubtResolvedContract);
}

export function useDeleteDoubt(onSuccess: () => void) {
  const { database } = useServices();
  return useAction((doubtId: string) => database.commit(deleteDocument(doubts, doubtId)), {
    onSuccess,
  });
}
