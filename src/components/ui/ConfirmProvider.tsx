import { useCallback, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmContext, type ConfirmRequest } from "../../lib/confirm";
import { Store, useStore } from "../../lib/store";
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
  const [store] = useState(() => new Store<PendingConfirmation | null>(null));
  const pending = useStore(store);
  const confirm = useCallback(
    (request: ConfirmRequest) =>
      new Promise<boolean>((resolve) => {
        const replaced = store.get();
        replaced?.resolve(replaced.answer === true);
        store.set({ ...request, resolve });
      }),
    [store],
  );
  const setAnswer = (answer: boolean) => store.set(pending && { answer, ...pending });
  return (
    <ConfirmContext value={confirm}>
      {children}
      {pending && (
        <Sheet
          isOpen={pending.answer === undefined}
          title={pending.title}
          onClose={() => setAnswer(false)}
          onClosed={() => {
            store.set(null);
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
