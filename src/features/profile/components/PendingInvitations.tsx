import type { Invitation } from "@tarang/domain/auth";
import { useTranslation } from "react-i18next";
import { ListCard, QueryView, Section } from "../../../components/ui";
import { formatDate } from "../../../lib/format";
import { InvitedContactRow } from "../../auth";
import { useCancelInvitation, usePendingInvitations } from "../hooks/invitations";

function InvitationRow({ invitation }: { invitation: Invitation }) {
  const { t } = useTranslation("profile");
  const cancel = useCancelInvitation();
  return (
    <InvitedContactRow
      contact={invitation.contact ?? ""}
      subtitle={t("invite.expires", { date: formatDate(invitation.expiresAt) })}
      isCancelling={cancel.isPending}
      onCancel={() => cancel.mutate({ invitationId: invitation.id })}
    />
  );
}

export function PendingInvitations() {
  const { t } = useTranslation("profile");
  return (
    <QueryView query={usePendingInvitations()} skeleton={null}>
      {(pending) =>
        pending.length > 0 && (
          <Section title={t("invite.pending")}>
            <ListCard>
              {pending.map((invitation) => (
                <InvitationRow key={invitation.id} invitation={invitation} />
              ))}
            </ListCard>
          </Section>
        )
      }
    </QueryView>
  );
}
