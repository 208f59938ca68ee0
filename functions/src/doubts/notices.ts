import { joinIds } from "@tarang/domain/common";
import type { Doubt, DoubtReply } from "@tarang/domain/doubts";
import type { Notice } from "../notifications";

function describeTarget(doubt: Doubt): Pick<Notice, "category" | "target"> {
  return { category: "doubts", target: { name: "Doubt", params: { doubtId: doubt.id } } };
}

export function buildAnswerNotice(doubt: Doubt, reply: DoubtReply): Notice {
  return {
    ...describeTarget(doubt),
    id: joinIds("doubtAnswer", reply.id),
    subjectUserId: reply.authorId,
    text: {
      en: { title: `${reply.authorName} replied to your doubt`, body: doubt.chapter },
      hi: { title: `${reply.authorName} ने आपके डाउट का जवाब दिया`, body: doubt.chapter },
    },
  };
}

/** The id holds `waitingSince`, so several messages in a row give the teacher one notice. */
export function buildWaitingNotice(doubt: Doubt): Notice {
  const { studentName, chapter, isFollowUp } = doubt;
  return {
    ...describeTarget(doubt),
    id: joinIds("doubtWaiting", doubt.id, String(doubt.waitingSince.getTime())),
    subjectUserId: doubt.studentId,
    text: {
      en: {
        title: isFollowUp ? `${studentName} followed up` : `${studentName} asked a doubt`,
        body: chapter,
      },
      hi: {
        title: isFollowUp ? `${studentName} ने आगे सवाल पूछा` : `${studentName} ने डाउट पूछा`,
        body: chapter,
      },
    },
  };
}
