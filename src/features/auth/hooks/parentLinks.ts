import { parentLinks } from "@tarang/domain/auth";
import { useLiveList } from "../../../lib/query";
import { useAccount } from "./account";

/** The signed-in parent's wards, in the order of linking. */
export function useWardLinks() {
  const { userId } = useAccount();
  return useLiveList({
    collection: parentLinks,
    where: [["parentId", "==", userId]],
    orderBy: [["createdAt", "asc"]],
  });
}
