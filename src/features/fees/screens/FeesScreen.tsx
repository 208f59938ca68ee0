import { useTranslation } from "react-i18next";
import { Header, Screen } from "../../../components/ui";
import type { ScreenProps } from "../../../lib/navigation";
import { useAccount } from "../../auth";
import { StudentFeeList } from "../components/StudentFeeList";
import { useOpenDues } from "../hooks/dues";

export function FeesScreen({ route }: ScreenProps<"Fees">) {
  const { t } = useTranslation("fees");
  const { studentId } = route.params;
  const { role } = useAccount();
  const wardName = useOpenDues(role === "parent" ? studentId : null).data?.[0]?.studentName;
  return (
    <Screen header={<Header title={t("title")} subtitle={wardName} />}>
      <StudentFeeList studentId={studentId} />
    </Screen>
  );
}
