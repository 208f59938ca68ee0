import { useTranslation } from "react-i18next";
import { ListCard, ListRow, Section } from "../../../components/ui";
import { useAppNavigation } from "../../../lib/navigation";
import { useExportData } from "../hooks/accountActions";

export function PrivacySection() {
  const { t } = useTranslation("profile");
  const navigation = useAppNavigation();
  const exportData = useExportData();
  return (
    <Section title={t("sections.privacy")}>
      <ListCard>
        <ListRow
          icon="shield-checkmark-outline"
          title={t("privacy.title")}
          onPress={() => navigation.navigate("Privacy")}
        />
        <ListRow
          icon="cloud-download-outline"
          title={t("export.label")}
          subtitle={exportData.isPending ? t("export.preparing") : undefined}
          onPress={exportData.isPending ? undefined : () => exportData.mutate()}
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t("deletion.label")}
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </ListCard>
    </Section>
  );
}
