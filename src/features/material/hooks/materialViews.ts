import { joinIds } from "@tarang/domain/common";
import { materialViews, MAX_VIEWED_FILE_COUNT, type Material } from "@tarang/domain/material";
import { takeRight } from "es-toolkit/array/takeRight";
import { useEffect, useEffectEvent } from "react";
import { useIsOnline } from "../../../lib/network";
import { useLiveDocument } from "../../../lib/query";
import { reportError } from "../../../lib/reportError";
import { setDocument, useServices } from "../../../services";
import { useAccount } from "../../auth";

/** The files of the batch that the student has opened. Undefined until known, and for a teacher. */
export function useViewedFileKeys(batchId: string): string[] | undefined {
  const { userId, role } = useAccount();
  const { data } = useLiveDocument(
    materialViews,
    role === "student" ? joinIds(batchId, userId) : null,
  );
  return data === null ? [] : data?.fileKeys;
}

/** Clears the material's "new" badge on all of the student's phones, once there is a connection. */
export function useMarkViewed({ batchId, fileKey }: Material): void {
  const { database } = useServices();
  const { userId } = useAccount();
  const viewedFileKeys = useViewedFileKeys(batchId);
  const shouldMark = useIsOnline() && viewedFileKeys?.includes(fileKey) === false;
  const markViewed = useEffectEvent((viewedFileKey: string) => {
    const fileKeys = takeRight([...(viewedFileKeys ?? []), viewedFileKey], MAX_VIEWED_FILE_COUNT);
    const fields = { batchId, studentId: userId, fileKeys };
    database
      .commit(setDocument(materialViews, joinIds(batchId, userId), fields))
      .catch(reportError);
  });
  useEffect(() => {
    if (shouldMark) markViewed(fileKey);
  }, [shouldMark, fileKey]);
}
