import { DEFAULT_TIME_ZONE } from "@tarang/domain/common";
import {
  batches,
  deleteBatchContract,
  type BatchDetails,
  type Course,
} from "@tarang/domain/courses";
import { serverTimestamp } from "firebase/firestore";
import { useCreateOnce } from "../../../lib/createOnce";
import { useNewId } from "../../../lib/newId";
import { useAction, useCallableAction } from "../../../lib/query";
import { updateDocument, useServices } from "../../../services";

export function useCreateBatch({ id: courseId, title, teacherId, teacherName }: Course) {
  const createOnce = useCreateOnce();
  const id = useNewId();
  return useAction(
    (details: BatchDetails) =>
      createOnce(batches, id, {
        ...details,
        courseId,
        courseTitle: title,
        teacherId,
        teacherName,
        timeZone: DEFAULT_TIME_ZONE,
        createdAt: serverTimestamp(),
      }),
    { invalidates: [batches] },
  );
}

export function useUpdateBatch(batchId: string) {
  const { database } = useServices();
  return useAction(
    (details: BatchDetails) => database.commit(updateDocument(batches, batchId, details)),
    { invalidates: [batches] },
  );
}

export function useDeleteBatch() {
  return useCallableAction(deleteBatchContract, { invalidates: [batches] });
}
