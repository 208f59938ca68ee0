import { receipts } from "@tarang/domain/fees";
import { useLiveDocument, useLivePagedList } from "../../../lib/query";

export function useReceipt(receiptId: string) {
  return useLiveDocument(receipts, receiptId);
}

export function useReceipts(studentId: string) {
  return useLivePagedList({
    collection: receipts,
    where: [["studentId", "==", studentId]],
    orderBy: [["paidAt", "desc"]],
  });
}
