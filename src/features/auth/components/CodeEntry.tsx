import { CODE_LENGTH, formatContact, RESEND_DELAY_SEC } from "@tarang/domain/auth";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, FieldError, Footer, ScrollContent, Text } from "../../../components/ui";
import { describeError } from "../../../i18n";
import { formatClock } from "../../../lib/format";
import { isConnectionError } from "../../../lib/reportError";
import { getServerNow, useServerNow } from "../../../lib/serverClock";
import { showErrorToast, showToast } from "../../../lib/toast";
import { useRequestCode } from "../hooks/signIn";
import { CodeInput } from "./CodeInput";

function ResendButton({ contact, onSent }: { contact: string; onSent: () => void }) {
  const { t } = useTranslation("auth");
  const requestCode = useRequestCode();
  const [sentAt, setSentAt] = useState(getServerNow);
  const elapsedSec = Math.max(0, useServerNow(1000).getTime() - sentAt.getTime()) / 1000;
  const remainingSec = Math.ceil(RESEND_DELAY_SEC - elapsedSec);

  function resend() {
    requestCode.mutate(contact, {
      onError: showErrorToast,
      onSuccess() {
        setSentAt(getServerNow());
        showToast(t("code.resent"));
        onSent();
      },
    });
  }

  if (remainingSec > 0) {
    return (
      <Text color="muted" align="center">
        {t("code.resendIn", { time: formatClock(remainingSec) })}
      </Text>
    );
  }
  return (
    <Button
      variant="ghost"
      size="medium"
      label={t("code.resend")}
      isLoading={requestCode.isPending}
      onPress={resend}
    />
  );
}

interface CodeEntryProps {
  /** A code has just been sent to it. */
  contact: string;
  submitLabel: string;
  /** A destructive action waits for the button, and is not submitted by the sixth digit. */
  isDestructive?: boolean;
  isPending: boolean;
  error: Error | null;
  onSubmit: (code: string) => void;
}

/** The body and footer of a screen that asks for a one-time code. */
export function CodeEntry(props: CodeEntryProps) {
  const { contact, submitLabel, isDestructive = false, isPending, error, onSubmit } = props;
  const { t } = useTranslation(["auth", "common"]);
  const [code, setCode] = useState("");
  const isComplete = code.length === CODE_LENGTH;
  const visibleError = isComplete ? error : null;

  function changeCode(nextCode: string) {
    if (nextCode === code || isPending) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH && !isDestructive) onSubmit(nextCode);
  }

  return (
    <>
      <ScrollContent>
        <Text role="heading" variant="titleLarge">
          {t("code.title")}
        </Text>
        <Text variant="bodyLarge" color="muted">
          {t("code.sentTo", { contact: formatContact(contact) })}
        </Text>
        <CodeInput value={code} hasError={visibleError !== null} onChange={changeCode} />
        {visibleError && <FieldError message={describeError(visibleError)} />}
        <ResendButton contact={contact} onSent={() => setCode("")} />
      </ScrollContent>
      <Footer isPlain>
        <Button
          label={isConnectionError(visibleError) ? t("common:retry") : submitLabel}
          variant={isDestructive ? "danger" : "primary"}
          isDisabled={!isComplete}
          isLoading={isPending}
          onPress={() => onSubmit(code)}
        />
      </Footer>
    </>
  );
}
