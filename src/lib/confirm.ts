import { createRequiredContext } from "./createRequiredContext";

export interface ConfirmRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/**
 * `await confirm(request)` shows a sheet, and resolves once the sheet has gone. A later request
 * replaces an unanswered one, which resolves to false.
 */
export const [ConfirmContext, useConfirm] =
  createRequiredContext<(request: ConfirmRequest) => Promise<boolean>>("ConfirmContext");
