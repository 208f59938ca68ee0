import { useQueryClient } from "@tanstack/react-query";
import { parentLinks, type ParentLink } from "@tarang/domain/auth";
import {
  getLinkCodeContract,
  linkWardContract,
  regenerateLinkCodeContract,
  unlinkParentContract,
} from "@tarang/domain/parents";
import { sortBy } from "es-toolkit/array/sortBy";
import { useTranslation } from "react-i18next";
import { useConfirm } from "../../../lib/confirm";
import {
  mapQuery,
  useAction,
  useCallableAction,
  useCallableQuery,
  useLiveList,
} from "../../../lib/query";
import { showToast } from "../../../lib/toast";
import { useServices } from "../../../services";
import { useAccount } from "../../auth";

export function useLinkCode() {
  return useCallableQuery(getLinkCodeContract, {});
}

export function useRegenerateLinkCode() {
  const { callFunction } = useServices();
  const queryClient = useQueryClient();
  return useAction(async () => {
    const linkCode = await callFunction(regenerateLinkCodeContract, {});
    // Written at once, so that the old code cannot be shared during a refetch.
    queryClient.setQueriesData({ queryKey: [getLinkCodeContract.name] }, linkCode);
  });
}

/** The signed-in student's parents, in the order of linking. */
export function useLinkedParents() {
  const { userId } = useAccount();
  const links = useLiveList({ collection: parentLinks, where: [["studentId", "==", userId]] });
  return mapQuery(links, (all) => sortBy(all, ["createdAt"]));
}

export function useLinkWard() {
  return useCallableAction(linkWardContract, { isErrorShownInline: true });
}

/** Asks the student or the parent for confirmation, and then removes the link. */
export function useUnlink() {
  const { t } = useTranslation("parents");
  const { callFunction } = useServices();
  const confirm = useConfirm();
  const isParent = useAccount().role === "parent";
  return useAction(async ({ parentId, parentName, studentId, studentName }: ParentLink) => {
    const name = isParent ? studentName : parentName;
    const isConfirmed = await confirm({
      title: t("unlink.title", { name }),
      message: t(isParent ? "unlink.messageForParent" : "unlink.messageForStudent"),
      confirmLabel: t("unlink.action"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await callFunction(unlinkParentContract, { parentId, studentId });
    showToast(t("unlink.done", { name }));
  });
}
