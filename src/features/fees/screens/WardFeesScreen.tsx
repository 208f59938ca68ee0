import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Chip,
  ChipRow,
  EmptyState,
  QueryView,
  Screen,
  ScrollContent,
  TabHeader,
} from "../../../components/ui";
import { useAppNavigation } from "../../../lib/navigation";
import { useWardLinks } from "../../auth";
import { StudentFeeList } from "../components/StudentFeeList";

export function WardFeesScreen() {
  const { t } = useTranslation("fees");
  const navigation = useAppNavigation();
  const linksQuery = useWardLinks();
  const [chosenId, setChosenId] = useState<string>();
  const links = linksQuery.data ?? [];
  const ward = links.find(({ studentId }) => studentId === chosenId) ?? links[0];
  return (
    <Screen
      header={<TabHeader title={t("title")} />}
      toolbar={
        ward && (
          <ChipRow>
            {links.map(({ studentId, studentName }) => (
              <Chip
                key={studentId}
                label={studentName}
                isSelected={studentId === ward.studentId}
                onPress={() => setChosenId(studentId)}
              />
            ))}
          </ChipRow>
        )
      }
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
