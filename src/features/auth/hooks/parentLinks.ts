import { parentLinks } from "@tarang/domain/auth";
import { useLiveList } from "../../../lib/query";
import { useAccount } from "./account";

/** The signed-in parent's wards, in the order of linking. It reads nothing for another role. */
export function useWardLinks() {
  const { userId, role } = useAccount();
  return useLiveList(
    role === "parent"
      ? {
          collection: parentLinks,
          where: [["parentId", "==", userId]],
          orderBy: [["createdAt", "asc"]],
        }
      : null,
  );
}

/** Undefined unless `studentId` is a ward of the signed-in parent. */
export function useWardName(studentId: string): string | undefined {
  return useWardLinks().data?.find((link) => link.studentId === studentId)?.studentName;
}
