import { useTranslation } from "react-i18next";
import { Button, EmptyState, Footer, Header, QueryList, Screen } from "../../../components/ui";
import { useAppNavigation } from "../../../lib/navigation";
import { useAccount } from "../../auth";
import { AnnouncementRow } from "../components/AnnouncementRow";
import { useAnnouncements } from "../hooks/announcements";

export function AnnouncementsScreen() {
  const { t } = useTranslation("announcements");
  const navigation = useAppNavigation();
  const isTeacher = useAccount().role === "teacher";
  return (
    <Screen header={<Header title={t("list.title")} />}>
      <QueryList
        query={useAnnouncements()}
        renderItem={(announcement) => <AnnouncementRow announcement={announcement} />}
        empty={
          <EmptyState
            illustration="prism"
            title={t("list.emptyTitle")}
            message={t(isTeacher ? "list.emptyForTeacher" : "list.emptyForStudent")}
          />
        }
      />
      {isTeacher && (
        <Footer>
          <Button
            icon="add"
            label={t("new")}
            onPress={() => navigation.navigate("NewAnnouncement", {})}
          />
        </Footer>
      )}
    </Screen>
  );
}
