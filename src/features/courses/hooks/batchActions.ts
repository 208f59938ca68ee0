import { DEFAULT_TIME_ZONE } from "@tarang/domain/common";
import {
  batches,
  deleteBatchContract,
  type BatchDetails,
  type Course,
} from "@tarang/domain/courses";
import { serverTimestamp } from "firebase/firestore";
import { useCountedCommit } from "../../../lib/countedCommit";
import { useCreateOnce } from "../../../lib/createOnce";
import { useNewId } from "../../../lib/newId";
import { useAction, useCallableAction } from "../../../lib/query";
import { updateDocument } from "../../../services";

export function useCreateBatch({ id: courseId, title, teacherId, teacherName }: Course) {
  const createOnce = useCreateOnce("batch");
  const id = useNewId();
  return useAction(
    async (details: BatchDetails) => {
      await createOnce(
        batches,
        id,
        {
          ...details,
          courseId,
          courseTitle: title,
          teacherId,
          teacherName,
          timeZone: DEFAULT_TIME_ZONE,
          createdAt: serverTimestamp(),
        },
        details,
      );
      return id;
    },
    { invalidates: [batches] },
  );
}

export function useUpdateBatch(batchId: string) {
  const commitCounted = useCountedCommit("batch");
  return useAction(
    (details: BatchDetails) => commitCounted(batchId, updateDocument(batches, batchId, details)),
    { invalidates: [batches] },
  );
}

export function useDeleteBatch(onSuccess: () => void) {
  return useCallableAction(deleteBatchContract, { invalidates: [batches], onSuccess });
}
