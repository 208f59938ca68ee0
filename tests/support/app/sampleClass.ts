import { announcements } from "@tarang/domain/announcements";
import { assignments, submissions } from "@tarang/domain/assignments";
import { parentLinks } from "@tarang/domain/auth";
import { chatMessages, chatThreads } from "@tarang/domain/chat";
import { addDuration } from "@tarang/domain/common";
import { batches, courses, enrollments } from "@tarang/domain/courses";
import { doubtReplies, doubts } from "@tarang/domain/doubts";
import { batchInvitations, feeDues, payments, receipts, upiAccounts } from "@tarang/domain/fees";
import { classMessages, classPolls, classRooms, handRaises } from "@tarang/domain/live-class";
import { materials } from "@tarang/domain/material";
import { inboxItems } from "@tarang/domain/notifications";
import {
  attempts,
  createAttempt,
  onlineTests,
  testPapers,
  testReports,
  toQuestionPrompt,
} from "@tarang/domain/online-tests";
import {
  attendanceRecords,
  attendanceSummaries,
  presences,
  sessions,
} from "@tarang/domain/sessions";
import {
  attentionFlags,
  batchInsights,
  leaderboardEntries,
  peerGroups,
  performanceSummaries,
} from "@tarang/domain/student-performance";
import { testDraftPapers, testDrafts } from "@tarang/domain/test-builder";
import { buildAnnouncement } from "../announcements/factories";
import { buildAssignment, buildSubmission } from "../assignments/factories";
import { buildChatMessage, buildThread } from "../chat/factories";
import { buildDoubt, buildDoubtReply } from "../doubts/factories";
import {
  BATCH,
  buildBatch,
  buildEnrollment,
  buildParentLink,
  COURSE,
  STUDENT,
  TEACHER,
} from "../factories";
import { buildDue, buildPayment, buildReceipt, UPI_ACCOUNT } from "../fees/factories";
import { buildClassMessage, buildHand, buildPoll, buildRoom } from "../live-class/factories";
import { buildMaterial } from "../material/factories";
import { buildInboxItem } from "../notifications/factories";
import { buildRankedAttempt, buildTest, buildTestWithPaper } from "../online-tests/factories";
import { buildRecordedSession } from "../recordings/factories";
import {
  buildAttendanceRecord,
  buildAttendanceSummary,
  buildLiveSession,
  buildPresence,
  buildSession,
} from "../sessions/factories";
import {
  buildAttentionFlag,
  buildLeaderboardEntry,
  buildSummary,
} from "../student-performance/factories";
import { buildDraftDocuments } from "../test-builder/factories";

// One batch in mid-term, with something to show on every screen of its three roles.

const now = new Date();

export const OTHER_BATCH = buildBatch({ id: "batch2", name: "NEET Morning" });
export const ANNOUNCEMENT = buildAnnouncement();
export const ASSIGNMENT = buildAssignment();
export const SUBMISSION = buildSubmission({ comment: "Page 2 has the diagram." });
export const CHAT_MESSAGE = buildChatMessage();
export const THREAD = buildThread({
  lastMessage: { text: CHAT_MESSAGE.text, authorRole: "parent" },
  lastMessageAt: CHAT_MESSAGE.createdAt,
});
export const DOUBT = buildDoubt();
export const DOUBT_REPLY = buildDoubtReply();
export const DUE = buildDue();
export const RECEIPT = buildReceipt();
export const INVITATION = {
  id: "invitation1",
  batchId: BATCH.id,
  teacherId: TEACHER.id,
  contact: "zoya@example.com",
  isPaid: false,
};
export const MATERIAL = buildMaterial();
export const INBOX_ITEM = buildInboxItem({ isRead: true });
export const PEER_GROUP = { id: "group1", batchId: BATCH.id, name: "Team Newton", position: 0 };
export const SUMMARY = buildSummary();

export const SCHEDULED_SESSION = buildSession();
export const LIVE_SESSION = buildLiveSession({ id: "live1", title: "Angular momentum" });
export const LINK_SESSION = buildLiveSession({
  id: "link1",
  title: "Revision",
  mode: "link",
  startsAt: now,
});
export const RECORDED_SESSION = buildRecordedSession({
  id: "recorded1",
  title: "Moment of inertia",
});
export const CLASS_MESSAGE = buildClassMessage(LIVE_SESSION);
export const POLL = buildPoll(LIVE_SESSION);

const ranked = { status: "ranked", closesAt: addDuration(now, { minutes: -1 }) };
const { test: rankedTest, paper } = buildTestWithPaper({ ...ranked, title: "Optics test" });
const { draft, paper: draftPaper } = buildDraftDocuments({ title: "Waves draft" });
export const RANKED_TEST = rankedTest;
export const MISSED_TEST = buildTest({ ...ranked, id: "missed1", title: "Heat test" });
export const OPEN_TEST = buildTest({ id: "open1", title: "Gravitation test" });
export const RUNNING_TEST = buildTest({ id: "running1", title: "Fluids test" });
export const DRAFT = draft;
const runningAttempt = createAttempt(RUNNING_TEST, STUDENT, now);

export const DOCUMENTS = [
  [announcements, ANNOUNCEMENT],
  [assignments, ASSIGNMENT],
  [attempts, buildRankedAttempt({ q1: "B" }, { test: RANKED_TEST }), runningAttempt],
  [attendanceRecords, buildAttendanceRecord(RECORDED_SESSION)],
  [attendanceSummaries, buildAttendanceSummary()],
  [attentionFlags, buildAttentionFlag()],
  [
    batchInsights,
    {
      id: BATCH.id,
      refreshedAt: now,
      studentCount: 1,
      averagePercent: 63,
      tests: [],
      chapters: [],
    },
  ],
  [batchInvitations, INVITATION],
  [batches, BATCH, OTHER_BATCH],
  [chatMessages, CHAT_MESSAGE],
  [chatThreads, THREAD],
  [classMessages, CLASS_MESSAGE],
  [classPolls, POLL],
  [classRooms, buildRoom(LIVE_SESSION)],
  [courses, COURSE],
  [doubtReplies, DOUBT_REPLY],
  [doubts, DOUBT],
  [enrollments, buildEnrollment()],
  [feeDues, DUE],
  [handRaises, buildHand(LIVE_SESSION)],
  [inboxItems, INBOX_ITEM],
  [leaderboardEntries, buildLeaderboardEntry()],
  [materials, MATERIAL],
  [onlineTests, RANKED_TEST, MISSED_TEST, OPEN_TEST, RUNNING_TEST],
  [parentLinks, buildParentLink()],
  [payments, buildPayment()],
  [peerGroups, PEER_GROUP],
  [performanceSummaries, SUMMARY],
  [presences, buildPresence(LIVE_SESSION), buildPresence(LINK_SESSION)],
  [receipts, RECEIPT],
  [sessions, SCHEDULED_SESSION, LIVE_SESSION, LINK_SESSION, RECORDED_SESSION],
  [submissions, SUBMISSION],
  [testDraftPapers, draftPaper],
  [testDrafts, DRAFT],
  [testPapers, paper],
  [testReports, { id: RANKED_TEST.id, attemptCount: 0, histogram: [], questions: [] }],
  [upiAccounts, UPI_ACCOUNT],
];

export const CALLABLES = {
  getAssignmentProgress: () => ({ submittedCount: 1, totalCount: 1 }),
  getCallCredentials: () => ({ serverUrl: "https://calls.test", token: "token" }),
  getFeeTotals: () => ({ collectedMinor: 0, openMinor: 0, overdueMinor: 0, openCount: 0 }),
  getLinkCode: () => ({ code: "K7M3QX" }),
  getMistakeCounts: () => ({ totalCount: 0, chapters: [] }),
  getPlaybackUrl: () => ({ url: "https://videos.test/class.mp4" }),
  getPracticeSet: () => ({ items: [], totalCount: 0 }),
  getSolutions: () => ({ questions: paper.questions, paperVersion: 1 }),
  joinSession: () => ({ meetingUrl: null }),
  listChatContacts: () => [],
  listMissingStudents: () => [],
  listStudentAssignments: () => [],
  startAttempt: () => ({
    attempt: runningAttempt,
    questions: paper.questions.map(toQuestionPrompt),
    negativeMark: 0.25,
    entries: [],
    serverNow: new Date(),
  }),
};
