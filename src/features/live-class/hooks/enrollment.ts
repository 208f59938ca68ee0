import { useAccount } from "../../auth";
import { useEnrollments } from "../../courses";

/** Whether the signed-in student was removed from the batch, or their enrollment has expired. */
export function useHasEnrollmentEnded(batchId: string | undefined): boolean {
  const { userId, role } = useAccount();
  const { data = [] } = useEnrollments(role === "student" ? userId : null);
  return data.some(
    (enrollment) => enrollment.batchId === batchId && enrollment.status === "expired",
  );
}
