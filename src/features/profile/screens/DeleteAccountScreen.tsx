import { getContactKind } from "@tarang/domain/auth";
import { useTranslation } from "react-i18next";
import { Header, QueryView, Screen } from "../../../components/ui";
import { showErrorToast } from "../../../lib/toast";
import { CodeEntry, useRequestCode, useUser } from "../../auth";
import { DeletionSummary } from "../components/DeletionSummary";
import { useRequestDeletion } from "../hooks/accountActions";

function DeletionSteps({ contact }: { contact: string }) {
  const { t } = useTranslation("profile");
  const requestCode = useRequestCode();
  const requestDeletion = useRequestDeletion(getContactKind(contact));
  if (!requestCode.isSuccess) {
    return (
      <DeletionSummary
        isPending={requestCode.isPending}
        onContinue={() => requestCode.mutate(contact, { onError: showErrorToast })}
      />
    );
  }
  return (
    <CodeEntry
      isDestructive
      contact={contact}
      submitLabel={t("deletion.confirm")}
      isPending={requestDeletion.isPending}
      error={requestDeletion.error}
      onSubmit={requestDeletion.mutate}
    />
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation("profile");
  return (
    <Screen header={<Header title={t("deletion.title")} />}>
      <QueryView query={useUser()}>
        {({ email, phone }) => <DeletionSteps contact={email ?? phone ?? ""} />}
      </QueryView>
    </Screen>
  );
}
