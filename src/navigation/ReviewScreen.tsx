import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { Screen, SegmentedControl, TabHeader } from "../components/ui";
import { GradingQueueTab } from "../features/assignments/screens/GradingQueueTab";
import { DoubtInboxTab } from "../features/doubts/screens/DoubtInboxTab";
import type { TabParamList } from "./tabs";

const SECTIONS = ["doubts", "grading"] as const;

export function ReviewScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, "ReviewTab">) {
  const { t } = useTranslation();
  const section = route.params?.section ?? "doubts";
  return (
    <Screen
      header={<TabHeader title={t("tabs.review")} />}
      toolbar={
        <SegmentedControl
          options={SECTIONS.map((value) => ({ value, label: t(`reviewTabs.${value}`) }))}
          value={section}
          onChange={(value) => navigation.setParams({ section: value })}
        />
      }
    >
      {section === "doubts" ? <DoubtInboxTab /> : <GradingQueueTab />}
    </Screen>
  );
}
