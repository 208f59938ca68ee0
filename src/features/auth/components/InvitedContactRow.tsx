import { formatContact, getContactKind } from "@tarang/domain/auth";
import { useTranslation } from "react-i18next";
import { IconButton, ListRow } from "../../../components/ui";

interface InvitedContactRowProps {
  contact: string;
  subtitle: string;
  isCancelling: boolean;
  onCancel: () => void;
}

/** An invited student or teacher who has yet to sign in. */
export function InvitedContactRow({
  contact,
  subtitle,
  isCancelling,
  onCancel,
}: InvitedContactRowProps) {
  const { t } = useTranslation("auth");
  const title = formatContact(contact);
  return (
    <ListRow
      icon={getContactKind(contact) === "email" ? "mail-outline" : "call-outline"}
      title={title}
      subtitle={subtitle}
      action={
        <IconButton
          variant="plain"
          icon="close"
          color="muted"
          label={t("removeContact", { contact: title })}
          isDisabled={isCancelling}
          onPress={onCancel}
        />
      }
    />
  );
}
