import { useTranslation } from "react-i18next";
import { ListCard, ListRow, Section } from "../../../components/ui";
import { useAppNavigation } from "../../../lib/navigation";
import { useAccount } from "../../auth";

/** The links that only one role has. */
export function RoleSection() {
  const { t } = useTranslation("profile");
  const navigation = useAppNavigation();
  const { userId: studentId, role } = useAccount();

  if (role === "parent") {
    return (
      <ListCard>
        <ListRow
          icon="person-add-outline"
          tone="review"
          title={t("linkWard")}
          onPress={() => navigation.navigate("LinkWard")}
        />
      </ListCard>
    );
  }
  if (role === "teacher") {
    return (
      <Section title={t("sections.teaching")}>
        <ListCard>
          <ListRow
            icon="wallet-outline"
            tone="success"
            title={t("feesOverview")}
            onPress={() => navigation.navigate("FeesOverview")}
          />
          <ListRow
            icon="person-add-outline"
            tone="review"
            title={t("invite.title")}
            onPress={() => navigation.navigate("InviteTeacher")}
          />
        </ListCard>
      </Section>
    );
  }
  return (
    <Section title={t("sections.study")}>
      <ListCard>
        <ListRow
          icon="trending-up-outline"
          tone="success"
          title={t("performance")}
          onPress={() => navigation.navigate("Performance", { studentId })}
        />
        <ListRow
          icon="create-outline"
          tone="accent"
          title={t("assignments")}
          onPress={() => navigation.navigate("StudentAssignments", { studentId })}
        />
        <ListRow
          icon="wallet-outline"
          tone="warning"
          title={t("fees")}
          onPress={() => navigation.navigate("Fees", { studentId })}
        />
        <ListRow
          icon="people-outline"
          tone="review"
          title={t("linkCode")}
          subtitle={t("linkCodeHint")}
          onPress={() => navigation.navigate("LinkedParents", {})}
        />
        <ListRow
          icon="download-outline"
          title={t("savedMaterial")}
          onPress={() => navigation.navigate("SavedMaterial")}
        />
      </ListCard>
    </Section>
  );
}
