import { defineCollection } from "../common";

export type EnrollmentStatus = "pending_payment" | "active" | "expired";

/** Written only by the server. The id is `{batchId}_{studentId}`. */
export interface Enrollment {
  id: string;
  batchId: string;
  batchName: string;
  courseId: string;
  courseTitle: string;
  teacherId: string;
  teacherName: string;
  studentId: string;
  studentName: string;
  status: EnrollmentStatus;
  joinedAt: Date;
  /** When it first became active. Attendance counts from here. */
  activatedAt: Date | null;
  /** Present while the payment or waiver that activated it is undone. `activatedAt` stays. */
  isActivationUndone?: true;
  /** Set while the teacher has removed the student; `status` is then `expired`. */
  removedAt: Date | null;
}

export const enrollments = defineCollection<Enrollment>("enrollments");

/** Whether the student had joined in time for something that ended at `instant`. */
export function wasActivatedBefore({ activatedAt }: Enrollment, instant: Date): boolean {
  return activatedAt !== null && activatedAt < instant;
}
