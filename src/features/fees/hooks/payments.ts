import { payments, upiAccounts, type Payment } from "@tarang/domain/fees";
import { combineQueries, PAGE_SIZE, useLiveDocument, useLiveList } from "../../../lib/query";
import type { ListQuery } from "../../../services";
import { useAccount } from "../../auth";

/** Live, so that no one pays a UPI id that the teacher has replaced. */
export function useUpiAccount(teacherId: string | null) {
  return useLiveDocument(upiAccounts, teacherId);
}

/** The oldest payments that wait for the teacher. The next ones appear as these are handled. */
export function usePaymentQueue({
  batchId,
  studentId,
}: { batchId?: string; studentId?: string } = {}) {
  const { userId } = useAccount();
  const scope: ListQuery<Payment>["where"] = [["teacherId", "==", userId]];
  if (batchId) scope.push(["batchId", "==", batchId]);
  if (studentId) scope.push(["studentId", "==", studentId]);
  const query: ListQuery<Payment> = {
    collection: payments,
    orderBy: [["createdAt", "asc"]],
    limit: PAGE_SIZE,
  };
  return combineQueries({
    claims: useLiveList({ ...query, where: [...scope, ["status", "==", "claimed"]] }),
    refunds: useLiveList({ ...query, where: [...scope, ["refundStatus", "==", "needed"]] }),
  });
}
