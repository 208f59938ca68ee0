import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components/ui";
import { useAppNavigation } from "../../../lib/navigation";

/** Replaces a teacher's form while no batch is running. */
export function CreateBatchPrompt() {
  const { t } = useTranslation("courses");
  const navigation = useAppNavigation();
  return (
    <EmptyState
      illustration="pendulum"
      title={t("noBatch.title")}
      message={t("noBatch.message")}
      action={{
        label: t("noBatch.action"),
        onPress: () => navigation.popTo("Tabs", { screen: "BatchesTab" }),
      }}
    />
  );
}
