import { useTranslation } from "react-i18next";
import { EmptyState, QueryView, Screen, ScrollContent, TabHeader } from "../../../components/ui";
import { useAppNavigation } from "../../../lib/navigation";
import { useSelectedWard, useWardLinks, WardSwitcher } from "../../auth";
import { StudentFeeList } from "../components/StudentFeeList";

export function WardFeesScreen() {
  const { t } = useTranslation("fees");
  const navigation = useAppNavigation();
  const linksQuery = useWardLinks();
  const links = linksQuery.data ?? [];
  const ward = useSelectedWard(links);
  return (
    <Screen
      header={<TabHeader title={t("title")} />}
      toolbar={ward && <WardSwitcher links={links} />}
    >
      <QueryView query={linksQuery}>
        {() =>
          ward ? (
            <StudentFeeList key={ward.studentId} studentId={ward.studentId} />
          ) : (
            <ScrollContent>
              <EmptyState
                illustration="orbit"
                title={t("list.noWardTitle")}
                message={t("list.noWardMessage")}
                action={{
                  label: t("list.linkWard"),
                  icon: "add",
                  onPress: () => navigation.navigate("LinkWard"),
                }}
              />
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  );
}
