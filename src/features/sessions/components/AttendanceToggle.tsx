import type { AttendanceRecord } from "@tarang/domain/sessions";
import { useTranslation } from "react-i18next";
import { Touchable } from "../../../components/ui";
import { playHaptic } from "../../../lib/haptics";
import { MIN_TOUCH_SIZE } from "../../../theme";
import { useCorrectAttendance } from "../hooks/attendance";
import { AttendancePill } from "./AttendancePill";

/** The teacher's control for one record. It shows the new status while that is being saved. */
export function AttendanceToggle({ record }: { record: AttendanceRecord }) {
  const { t } = useTranslation("sessions");
  const correct = useCorrectAttendance();
  const { sessionId, studentId, studentName: name } = record;
  const isPresent = correct.isPending ? correct.variables.isPresent : record.isPresent;
  return (
    <Touchable
      label={t(isPresent ? "attendance.markAbsent" : "attendance.markPresent", { name })}
      disabled={correct.isPending}
      style={{ minHeight: MIN_TOUCH_SIZE, justifyContent: "center" }}
      onPress={() => {
        playHaptic("selection");
        correct.mutate({ sessionId, studentId, isPresent: !isPresent });
      }}
    >
      <AttendancePill isPresent={isPresent} />
    </Touchable>
  );
}
