import { useTranslation } from "react-i18next";
import { Header, Screen } from "../../../components/ui";
import type { ScreenProps } from "../../../lib/navigation";
import { useWardName } from "../../auth";
import { StudentFeeList } from "../components/StudentFeeList";

export function FeesScreen({ route }: ScreenProps<"Fees">) {
  const { t } = useTranslation("fees");
  const { studentId } = route.params;
  const wardName = useWardName(studentId);
  return (
    <Screen header={<Header title={t("title")} subtitle={wardName} />}>
      <StudentFeeList studentId={studentId} />
    </Screen>
  );
}
