import { enrollments } from "@tarang/domain/courses";
import {
  deletePeerGroupContract,
  peerGroupMembers,
  peerGroups,
  savePeerGroupContract,
  splitBatchContract,
} from "@tarang/domain/student-performance";
import { sortBy } from "es-toolkit/array/sortBy";
import {
  combineQueries,
  mapQuery,
  useCallableAction,
  useList,
  useLiveList,
} from "../../../lib/query";
import { useAccount } from "../../auth";

export interface GroupedStudent {
  id: string;
  name: string;
  groupId: string | null;
}

/** For the teacher. A null `batchId` reads nothing. */
export function usePeerGroups(batchId: string | null) {
  const query = useLiveList(
    batchId === null ? null : { collection: peerGroups, where: [["batchId", "==", batchId]] },
  );
  return mapQuery(query, (groups) => sortBy(groups, ["position"]));
}

/** The batch's groups, and its active students by name with the group of each. */
export function useGroupedRoster(batchId: string) {
  const { userId } = useAccount();
  const query = combineQueries({
    groups: usePeerGroups(batchId),
    members: useLiveList({ collection: peerGroupMembers, where: [["batchId", "==", batchId]] }),
    roster: useList({
      collection: enrollments,
      where: [
        ["teacherId", "==", userId],
        ["batchId", "==", batchId],
        ["status", "==", "active"],
      ],
    }),
  });
  return mapQuery(query, ({ groups, members, roster }) => {
    const groupIds = new Map(members.map(({ studentId, groupId }) => [studentId, groupId]));
    const students = roster.map(({ studentId, studentName }): GroupedStudent => ({
      id: studentId,
      name: studentName,
      groupId: groupIds.get(studentId) ?? null,
    }));
    return { groups, students: sortBy(students, [({ name }) => name.toLowerCase()]) };
  });
}

export function useSavePeerGroup() {
  return useCallableAction(savePeerGroupContract);
}

export function useDeletePeerGroup() {
  return useCallableAction(deletePeerGroupContract);
}

export function useSplitBatch() {
  return useCallableAction(splitBatchContract);
}
