import {
  cancelBatchInvitationContract,
  inviteStudentsContract,
  MAX_CONTACT_LIST_LENGTH,
  MAX_CONTACTS_PER_LIST,
  parseContactList,
  type BatchInvitation,
} from "@tarang/domain/fees";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  Footer,
  Header,
  ListCard,
  Screen,
  ScrollContent,
  Section,
  SwitchRow,
  TextField,
} from "../../../components/ui";
import {
  useAppNavigation,
  useUnsavedChangesGuard,
  type ScreenProps,
} from "../../../lib/navigation";
import { useCallableAction } from "../../../lib/query";
import { InvitedContactRow, useCapabilities } from "../../auth";
import { useBatch } from "../../courses";
import { useBatchInvitations } from "../hooks/batchInvitations";
import { useFeeAction } from "../hooks/totals";

const QUOTED_LINE_COUNT = 3;
const QUOTED_LINE_LENGTH = 30;

function InvitationRow({ invitation }: { invitation: BatchInvitation }) {
  const { t } = useTranslation("fees");
  const cancel = useCallableAction(cancelBatchInvitationContract);
  return (
    <InvitedContactRow
      contact={invitation.contact}
      subtitle={t(invitation.isPaid ? "method.prepaid" : "invite.paysLater")}
      isCancelling={cancel.isPending}
      onCancel={() => cancel.mutate({ invitationId: invitation.id })}
    />
  );
}

export function AddStudentsScreen({ route }: ScreenProps<"AddStudents">) {
  const { t } = useTranslation("fees");
  const navigation = useAppNavigation();
  const { batchId } = route.params;
  const batch = useBatch(batchId).data;
  const invitations = useBatchInvitations(batchId).data ?? [];
  const hasSms = useCapabilities().data?.hasSms ?? true;
  const [text, setText] = useState("");
  const [isPaid, setIsPaid] = useState(false);
  const [error, setError] = useState<string>();
  const { contacts, unparsedLines } = useMemo(() => parseContactList(text), [text]);
  const { allowLeaving } = useUnsavedChangesGuard(text.trim() !== "");
  const invite = useFeeAction(inviteStudentsContract, () =>
    t("invite.added", { count: contacts.length }),
  );

  function submit() {
    if (contacts.length === 0) return setError(t("invite.none"));
    if (contacts.length > MAX_CONTACTS_PER_LIST)
      return setError(t("invite.tooMany", { limit: MAX_CONTACTS_PER_LIST }));
    invite.mutate(
      { batchId, contacts, isPaid },
      {
        onSuccess() {
          // Lines without a contact stay in the field, to be corrected.
          if (unparsedLines.length > 0) return setText(unparsedLines.join("\n"));
          allowLeaving();
          navigation.goBack();
        },
      },
    );
  }

  const quotedLines = unparsedLines
    .slice(0, QUOTED_LINE_COUNT)
    .map((line) => `“${line.slice(0, QUOTED_LINE_LENGTH)}”`);
  return (
    <Screen header={<Header title={t("roster.add")} subtitle={batch?.name} />}>
      <ScrollContent>
        {!hasSms && <Banner icon="mail-outline" message={t("invite.emailOnly")} />}
        <TextField
          multiline
          label={t("invite.contacts")}
          hint={t("invite.contactsHint")}
          error={error}
          value={text}
          onChangeText={(nextText) => {
            setText(nextText);
            setError(undefined);
          }}
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={MAX_CONTACT_LIST_LENGTH}
        />
        {unparsedLines.length > 0 && (
          <Banner
            tone="warning"
            icon="alert-circle-outline"
            message={t("invite.unread", {
              count: unparsedLines.length,
              lines: quotedLines.join(", "),
            })}
          />
        )}
        <ListCard>
          <SwitchRow
            icon="cash-outline"
            tone="success"
            title={t("invite.isPaid")}
            subtitle={t("invite.isPaidHint")}
            value={isPaid}
            onChange={setIsPaid}
          />
        </ListCard>
        {invitations.length > 0 && (
          <Section title={t("invite.waiting")}>
            <ListCard>
              {invitations.map((invitation) => (
                <InvitationRow key={invitation.id} invitation={invitation} />
              ))}
            </ListCard>
          </Section>
        )}
      </ScrollContent>
      <Footer>
        <Button
          label={
            contacts.length > 0 ? t("invite.submit", { count: contacts.length }) : t("roster.add")
          }
          isLoading={invite.isPending}
          onPress={submit}
        />
      </Footer>
    </Screen>
  );
}
