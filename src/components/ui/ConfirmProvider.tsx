import { useCallback, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmContext, type ConfirmRequest } from "../../lib/confirm";
import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

interface PendingConfirmation extends ConfirmRequest {
  resolve: (isConfirmed: boolean) => void;
  /** Undefined while the sheet is open. */
  answer?: boolean;
}

/** Backs `useConfirm`. Ask from a screen, not from inside an open sheet, which iOS cannot cover. */
export function ConfirmProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [pending, setPending] = useState<PendingConfirmation | null>(null);
  const confirm = useCallback(
    (request: ConfirmRequest) =>
      new Promise<boolean>((resolve) => setPending({ ...request, resolve })),
    [],
  );
  const setAnswer = (answer: boolean) => setPending(pending && { answer, ...pending });
  return (
    <ConfirmContext value={confirm}>
      {children}
      {pending && (
        <Sheet
          isOpen={pending.answer === undefined}
          title={pending.title}
          onClose={() => setAnswer(false)}
          onClosed={() => {
            setPending(null);
            pending.resolve(pending.answer === true);
          }}
          footer={
            <>
              <Button
                label={pending.confirmLabel}
                variant={pending.isDestructive ? "danger" : "primary"}
                onPress={() => setAnswer(true)}
              />
              <Button
                label={pending.cancelLabel ?? t("cancel")}
                variant="ghost"
                onPress={() => setAnswer(false)}
              />
            </>
          }
        >
          <Text color="muted">{pending.message}</Text>
        </Sheet>
      )}
    </ConfirmContext>
  );
}
