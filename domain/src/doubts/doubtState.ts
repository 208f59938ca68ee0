import type { DoubtState } from "./doubt";

/** The time of each side's newest reply, or null if that side has not replied. */
interface ReplyTimes {
  studentRepliedAt: Date | null;
  teacherRepliedAt: Date | null;
}

function isAfter(instant: Date | null, other: Date | null): instant is Date {
  return instant !== null && (other === null || instant > other);
}

/**
 * The state after the replies, or null if `state` already reflects them. It depends only on the
 * newest replies, so the order in which replies are processed does not matter.
 */
export function applyReplies(state: DoubtState, times: ReplyTimes): DoubtState | null {
  const { studentRepliedAt, teacherRepliedAt } = times;
  if (isAfter(studentRepliedAt, teacherRepliedAt)) {
    if (!isAfter(studentRepliedAt, state.updatedAt)) return null;
    const isStillWaiting = state.status === "open" && isAfter(state.waitingSince, teacherRepliedAt);
    return {
      status: "open",
      isFollowUp: teacherRepliedAt !== null,
      waitingSince: isStillWaiting ? state.waitingSince : studentRepliedAt,
      updatedAt: studentRepliedAt,
    };
  }
  if (!isAfter(teacherRepliedAt, state.updatedAt)) return null;
  return {
    status: "answered",
    isFollowUp: false,
    waitingSince: state.waitingSince,
    updatedAt: teacherRepliedAt,
  };
}
