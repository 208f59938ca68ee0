import type { ContactKind } from "@tarang/domain/auth";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Footer, Header, Screen, ScrollContent, Text } from "../../../components/ui";
import { describeError } from "../../../i18n";
import { useAppNavigation, type ScreenProps } from "../../../lib/navigation";
import { showToast } from "../../../lib/toast";
import { CodeEntry, ContactField, useContactForm, useRequestCode } from "../../auth";
import { useChangeContact } from "../hooks/accountActions";

function ContactStep({
  kind,
  onCodeSent,
}: {
  kind: ContactKind;
  onCodeSent: (contact: string) => void;
}) {
  const { t } = useTranslation("profile");
  const form = useContactForm(kind);
  const requestCode = useRequestCode();
  const submit = form.handleSubmit(({ contact }) =>
    requestCode.mutate(contact, { onSuccess: () => onCodeSent(contact) }),
  );
  return (
    <>
      <ScrollContent>
        <Text color="muted">{t("contact.intro")}</Text>
        <ContactField
          kind={kind}
          control={form.control}
          error={requestCode.error ? describeError(requestCode.error) : undefined}
          onSubmitEditing={submit}
        />
      </ScrollContent>
      <Footer isPlain>
        <Button label={t("contact.getCode")} isLoading={requestCode.isPending} onPress={submit} />
      </Footer>
    </>
  );
}

export function ChangeContactScreen({ route }: ScreenProps<"ChangeContact">) {
  const { t } = useTranslation("profile");
  const navigation = useAppNavigation();
  const { kind } = route.params;
  const [contact, setContact] = useState<string | null>(null);
  const changeContact = useChangeContact();

  function finish() {
    showToast(t("contact.changed"));
    navigation.goBack();
  }

  return (
    <Screen header={<Header title={t(`contact.${kind}`)} />}>
      {contact === null ? (
        <ContactStep kind={kind} onCodeSent={setContact} />
      ) : (
        <CodeEntry
          contact={contact}
          submitLabel={t("contact.confirm")}
          isPending={changeContact.isPending}
          error={changeContact.error}
          onSubmit={(code) => changeContact.mutate({ contact, code }, { onSuccess: finish })}
        />
      )}
    </Screen>
  );
}
