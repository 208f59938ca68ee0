import { formatContact, type User } from "@tarang/domain/auth";
import { useTranslation } from "react-i18next";
import { ListCard, ListRow, Section } from "../../../components/ui";
import { useAppNavigation } from "../../../lib/navigation";
import { useCapabilities } from "../../auth";

export function ContactSection({ user }: { user: User }) {
  const { t } = useTranslation("profile");
  const navigation = useAppNavigation();
  const hasSms = useCapabilities().data?.hasSms === true;
  return (
    <Section title={t("sections.account")}>
      <ListCard>
        {(hasSms || user.phone !== null) && (
          <ListRow
            icon="call-outline"
            title={t("contact.phone")}
            subtitle={user.phone ? formatContact(user.phone) : t("notAdded")}
            onPress={
              hasSms ? () => navigation.navigate("ChangeContact", { kind: "phone" }) : undefined
            }
          />
        )}
        <ListRow
          icon="mail-outline"
          title={t("contact.email")}
          subtitle={user.email ?? t("notAdded")}
          onPress={() => navigation.navigate("ChangeContact", { kind: "email" })}
        />
      </ListCard>
    </Section>
  );
}
