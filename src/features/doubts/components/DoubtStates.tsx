import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components/ui";
import { useAppNavigation } from "../../../lib/navigation";

export function NoBatchState() {
  const { t } = useTranslation("doubts");
  const navigation = useAppNavigation();
  return (
    <EmptyState
      illustration="pendulum"
      title={t("list.noBatchTitle")}
      message={t("list.noBatchMessage")}
      action={{
        label: t("list.browseCourses"),
        onPress: () => navigation.popTo("Tabs", { screen: "CoursesTab" }),
      }}
    />
  );
}

export function NoMatchState({ onClearFilter }: { onClearFilter: () => void }) {
  const { t } = useTranslation("doubts");
  return (
    <EmptyState
      illustration="prism"
      title={t("list.noMatchTitle")}
      message={t("list.noMatchMessage")}
      action={{ label: t("list.showAll"), variant: "secondary", onPress: onClearFilter }}
    />
  );
}
