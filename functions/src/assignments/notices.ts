import type { Assignment, Submission } from "@tarang/domain/assignments";
import { DEFAULT_TIME_ZONE, formatInLanguages, joinIds } from "@tarang/domain/common";
import { hashText } from "../core";
import type { Notice } from "../notifications";

const TITLES = {
  assignmentCreated: { en: "New assignment", hi: "नया असाइनमेंट" },
  assignmentMoved: { en: "Due date changed", hi: "जमा करने की तारीख बदली" },
  assignmentDue: { en: "Assignment due soon", hi: "असाइनमेंट जल्द जमा करना है" },
};

function describeTarget(assignmentId: string): Pick<Notice, "category" | "target"> {
  return { category: "assignments", target: { name: "Assignment", params: { assignmentId } } };
}

/** Except for `assignmentCreated`, the id holds the due time, so it follows a rescheduling. */
export function buildAssignmentNotice(kind: keyof typeof TITLES, assignment: Assignment): Notice {
  const { id, title, dueAt } = assignment;
  const dueTime = formatInLanguages(dueAt, DEFAULT_TIME_ZONE);
  return {
    ...describeTarget(id),
    id: kind === "assignmentCreated" ? joinIds(kind, id) : joinIds(kind, id, `${dueAt.getTime()}`),
    text: {
      en: { title: `${TITLES[kind].en}: ${title}`, body: `Due ${dueTime.en}` },
      hi: {
        title: `${TITLES[kind].hi}: ${title}`,
        body: `${dueTime.hi} तक जमा करें`,
      },
    },
  };
}

export function buildGradeNotice(submission: Submission, gradedAt: Date): Notice {
  const { assignmentId, assignmentTitle, marks, maxMarks } = submission;
  return {
    ...describeTarget(assignmentId),
    // The submission's id holds the student's id, which must not outlive the account.
    id: joinIds("assignmentGraded", hashText(submission.id), String(gradedAt.getTime())),
    text: {
      en: { title: `Graded: ${assignmentTitle}`, body: `You got ${marks} out of ${maxMarks}.` },
      hi: {
        title: `जाँच हो गई: ${assignmentTitle}`,
        body: `आपको ${maxMarks} में से ${marks} अंक मिले।`,
      },
    },
  };
}
