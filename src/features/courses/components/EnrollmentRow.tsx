import type { Enrollment } from "@tarang/domain/courses";
import { useTranslation } from "react-i18next";
import { Illustration, ListRow, Pill } from "../../../components/ui";
import { joinDetails } from "../../../lib/format";
import { useAppNavigation } from "../../../lib/navigation";
import { chooseIllustration } from "../chooseIllustration";

export function EnrollmentRow({ enrollment }: { enrollment: Enrollment }) {
  const { t } = useTranslation("courses");
  const navigation = useAppNavigation();
  const { batchId, studentId, status } = enrollment;
  const statusLabel = t(`status.${status}`);

  function openEnrollment() {
    if (status === "active") navigation.navigate("Batch", { batchId });
    else if (status === "pending_payment") navigation.navigate("Enroll", { batchId });
    else navigation.navigate("Performance", { studentId, batchId });
  }

  return (
    <ListRow
      leading={<Illustration name={chooseIllustration(enrollment.courseTitle)} size={48} />}
      title={enrollment.batchName}
      subtitle={joinDetails(enrollment.courseTitle, enrollment.teacherName)}
      trailing={
        status === "active" ? undefined : (
          <Pill label={statusLabel} tone={status === "expired" ? "primary" : "warning"} />
        )
      }
      spokenStatus={statusLabel}
      onPress={openEnrollment}
    />
  );
}
