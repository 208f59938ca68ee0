import { useTranslation } from "react-i18next";
import { Pill } from "../../../components/ui";

export function AttendancePill({ isPresent }: { isPresent: boolean }) {
  const { t } = useTranslation("sessions");
  return isPresent ? (
    <Pill tone="success" icon="checkmark" label={t("attendance.present")} />
  ) : (
    <Pill tone="danger" icon="close" label={t("attendance.absent")} />
  );
}
