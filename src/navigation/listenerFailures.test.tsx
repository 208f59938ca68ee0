import { AppError } from "@tarang/domain/common";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { cloneDeepWith, without } from "es-toolkit";
import { renderScreen, renderWithProviders } from "../../tests/support/app/renderScreen";
import * as sample from "../../tests/support/app/sampleClass";
import { BATCH, COURSE, PARENT, STUDENT, TEACHER } from "../../tests/support/factories";
import { UPI_ACCOUNT } from "../../tests/support/fees/factories";
import { FORCE_QUESTION } from "../../tests/support/online-tests/factories";
import { pendingTargetStore } from "../lib/pendingTarget";
import { RoleNavigator } from "./RoleNavigator";
import { screens } from "./screens";
import { TABS_BY_ROLE } from "./tabs";

const BANNER = "Couldn't refresh. Showing what's saved.";
/** An attempt has a status line in place of the banner. */
const ATTEMPT_STATUS = { working: "All answers saved", failed: "Reconnecting · answers saved" };
const NEW_TEXT = "Edited";
const RETRY_DELAY_MS = 1000;
const USERS = { student: STUDENT, parent: PARENT, teacher: TEACHER };

const DEFAULT_PARAMS = {
  announcementId: sample.ANNOUNCEMENT.id,
  assignmentId: sample.ASSIGNMENT.id,
  batchId: BATCH.id,
  courseId: COURSE.id,
  doubtId: sample.DOUBT.id,
  feeDueId: sample.DUE.id,
  materialId: sample.MATERIAL.id,
  receiptId: sample.RECEIPT.id,
  sessionId: sample.SCHEDULED_SESSION.id,
  studentId: STUDENT.id,
  submissionId: sample.SUBMISSION.id,
  threadId: sample.THREAD.id,
};

const live = { sessionId: sample.LIVE_SESSION.id };
const recorded = { sessionId: sample.RECORDED_SESSION.id };
const ranked = { testId: sample.RANKED_TEST.id };
const draft = { testId: sample.DRAFT.id, questionId: FORCE_QUESTION.id };

/**
 * Each view with a listener. `liveText` is a stored text that it keeps current; a form has none.
 * `press` is the control that leads to the view, and any other field is a route parameter.
 */
const VIEWS = [
  ["student", "HomeTab", { liveText: sample.ANNOUNCEMENT.title }],
  ["student", "CoursesTab", { liveText: BATCH.name }],
  ["student", "TestsTab", { liveText: sample.OPEN_TEST.title }],
  ["student", "TestsTab", { liveText: sample.RANKED_TEST.title, press: "Finished" }],
  ["student", "TestsTab", { liveText: sample.MISSED_TEST.title, press: "Missed" }],
  ["student", "DoubtsTab", { liveText: sample.DOUBT.text }],
  ["student", "ProfileTab", { liveText: STUDENT.name }],
  ["student", "Announcement", { liveText: sample.ANNOUNCEMENT.body }],
  ["student", "Announcements", { liveText: sample.ANNOUNCEMENT.title }],
  ["student", "Assignment", { liveText: sample.SUBMISSION.comment }],
  ["student", "Batch", { liveText: sample.SCHEDULED_SESSION.title }],
  ["student", "Batch", { liveText: sample.RECORDED_SESSION.title, press: "Recorded" }],
  ["student", "Batch", { liveText: sample.MATERIAL.title, tab: "material" }],
  ["student", "Batch", { liveText: sample.ASSIGNMENT.title, tab: "assignments" }],
  ["student", "Course", {}],
  ["student", "DeleteAccount", {}],
  ["student", "Doubt", { liveText: sample.DOUBT_REPLY.text }],
  ["student", "Enroll", {}],
  ["student", "Fees", { liveText: BATCH.name }],
  ["student", "Inbox", { liveText: sample.INBOX_ITEM.text.en.title }],
  ["student", "Leaderboard", { liveText: sample.SUMMARY.results[0].title }],
  ["student", "LinkedParents", { liveText: PARENT.name }],
  ["student", "LiveClass", { liveText: sample.SCHEDULED_SESSION.title }],
  ["student", "LiveClass", { liveText: sample.CLASS_MESSAGE.text, ...live }],
  ["student", "Material", { liveText: sample.MATERIAL.title }],
  ["student", "MistakePractice", {}],
  ["student", "NewDoubt", {}],
  ["student", "NotificationSettings", {}],
  ["student", "PayByUpi", { liveText: UPI_ACCOUNT.upiId }],
  ["student", "PayDue", { liveText: COURSE.title }],
  ["student", "Player", { liveText: sample.RECORDED_SESSION.title, ...recorded }],
  ["student", "Session", { liveText: sample.RECORDED_SESSION.title, ...recorded }],
  ["student", "Test", { liveText: sample.OPEN_TEST.title, testId: sample.OPEN_TEST.id }],
  [
    "student",
    "Test",
    { liveText: sample.RUNNING_TEST.title, testId: sample.RUNNING_TEST.id, status: ATTEMPT_STATUS },
  ],
  ["student", "TestResult", { liveText: sample.RANKED_TEST.title, ...ranked }],
  ["student", "TestSolutions", { liveText: sample.RANKED_TEST.title, ...ranked }],

  ["parent", "HomeTab", { liveText: TEACHER.name }],
  ["parent", "ChatTab", { liveText: sample.CHAT_MESSAGE.text }],
  ["parent", "FeesTab", { liveText: BATCH.name }],
  ["parent", "Attendance", { liveText: sample.RECORDED_SESSION.title }],
  ["parent", "ChatRoom", { liveText: sample.CHAT_MESSAGE.text }],
  ["parent", "LinkWard", { liveText: STUDENT.name }],
  ["parent", "NewChat", { liveText: STUDENT.name, studentId: undefined }],
  ["parent", "Performance", { liveText: sample.SUMMARY.results[0].title }],
  ["parent", "Receipt", { liveText: COURSE.title }],
  ["parent", "StudentAssignments", { liveText: STUDENT.name }],

  ["teacher", "HomeTab", { liveText: sample.LIVE_SESSION.title }],
  ["teacher", "BatchesTab", { liveText: BATCH.name }],
  ["teacher", "ReviewTab", { liveText: sample.DOUBT.text }],
  ["teacher", "ReviewTab", { liveText: sample.ASSIGNMENT.title, section: "grading" }],
  ["teacher", "AddStudents", { liveText: sample.INVITATION.contact }],
  ["teacher", "Assignment", { liveText: STUDENT.name }],
  ["teacher", "AssignmentEditor", {}],
  ["teacher", "Batch", { liveText: STUDENT.name, tab: "students" }],
  ["teacher", "Batch", { liveText: sample.DRAFT.title, tab: "tests" }],
  ["teacher", "Batch", { liveText: sample.ASSIGNMENT.title, tab: "assignments" }],
  ["teacher", "Batch", { liveText: sample.PEER_GROUP.name, tab: "leaderboard" }],
  ["teacher", "BatchFees", { liveText: STUDENT.name }],
  ["teacher", "BatchInsights", { liveText: STUDENT.name }],
  ["teacher", "CopyBatch", { liveText: sample.OTHER_BATCH.name }],
  ["teacher", "Course", { liveText: BATCH.name }],
  ["teacher", "EditAnnouncement", {}],
  ["teacher", "EditMaterial", {}],
  ["teacher", "EditSession", {}],
  ["teacher", "FeesOverview", { liveText: UPI_ACCOUNT.upiId }],
  ["teacher", "Grading", { liveText: sample.SUBMISSION.comment }],
  ["teacher", "LiveClass", { liveText: sample.SCHEDULED_SESSION.title }],
  ["teacher", "LiveClass", { liveText: STUDENT.name, ...live }],
  ["teacher", "LiveClass", { liveText: sample.CLASS_MESSAGE.text, ...live, press: "Chat" }],
  ["teacher", "LiveClass", { liveText: STUDENT.name, ...live, press: "People" }],
  ["teacher", "LiveClass", { liveText: sample.POLL.question, ...live, press: "Poll" }],
  ["teacher", "NeedsAttention", { liveText: STUDENT.name }],
  [
    "teacher",
    "NewAnnouncement",
    { liveText: sample.OPEN_TEST.title, press: "Test, class, material or course" },
  ],
  ["teacher", "NewChat", { liveText: sample.OTHER_BATCH.name, studentId: undefined }],
  ["teacher", "PeerGroupEditor", {}],
  ["teacher", "PeerGroups", { liveText: sample.PEER_GROUP.name }],
  ["teacher", "ReplaceMaterial", { liveText: sample.MATERIAL.title }],
  ["teacher", "ScheduleSession", { liveText: BATCH.name }],
  ["teacher", "Session", { liveText: STUDENT.name, ...recorded }],
  ["teacher", "Session", { liveText: STUDENT.name, sessionId: sample.LINK_SESSION.id }],
  ["teacher", "StudentFees", { liveText: STUDENT.name }],
  ["teacher", "StudentOverview", { liveText: sample.SUMMARY.results[0].title }],
  ["teacher", "TestEditor", { liveText: BATCH.name, batchId: undefined }],
  ["teacher", "TestReport", { liveText: STUDENT.name, ...ranked }],
  ["teacher", "TestReport", { liveText: FORCE_QUESTION.text, ...ranked, press: "Questions" }],
  ["teacher", "UploadMaterial", { liveText: BATCH.name }],
].map(([role, route, { liveText, press, status = { failed: BANNER }, ...params }]) => ({
  title: [
    `the ${role}'s ${route}`,
    params.tab,
    params.section,
    params.sessionId,
    params.testId,
    press,
  ]
    .filter(Boolean)
    .join(", "),
  role,
  route,
  liveText,
  press,
  status,
  params,
}));

function getComponent(role, route) {
  return (screens[route] ?? TABS_BY_ROLE[role].find(({ name }) => name === route)).getComponent();
}

function getRenderOptions(role) {
  return { user: USERS[role], documents: sample.DOCUMENTS, callables: sample.CALLABLES };
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** A read that depends on another starts a render later, so this repeats until none is left. */
async function waitForReads(database) {
  let listenerCount;
  do {
    listenerCount = database.listeners.size;
    await advanceTime(1);
    await advanceTime(1);
  } while (database.listeners.size !== listenerCount);
}

async function openView({ role, route, params = {}, press }) {
  const { database } = await renderScreen(getComponent(role, route), {
    ...getRenderOptions(role),
    params: { ...DEFAULT_PARAMS, ...params },
  });
  await waitForReads(database);
  if (press) {
    fireEvent.press(screen.getByText(press));
    await waitForReads(database);
  }
  return database;
}

function listTexts() {
  return screen.root
    .findAllByType("Text")
    .flatMap(({ children }) => children.filter((child) => typeof child === "string"));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each(VIEWS)(
  "$title keeps its content under a banner until a listener is back",
  async (view) => {
    const database = await openView(view);
    expect(database.listeners.size).toBeGreaterThan(0);

    for (const listener of [...database.listeners]) {
      const content = without(listTexts(), view.status.working);

      act(() => listener.fail(new AppError("unreachable")));
      expect(listTexts()).toEqual(expect.arrayContaining([...content, view.status.failed]));

      await advanceTime(RETRY_DELAY_MS);
      expect(listTexts()).not.toContain(view.status.failed);
    }
  },
);

test.each(VIEWS.filter(({ liveText }) => liveText))(
  "$title shows a change made during an outage, with no tap",
  async (view) => {
    const database = await openView(view);
    act(() => database.setError(new AppError("unreachable")));
    database.collections = cloneDeepWith(database.collections, (value) =>
      value === view.liveText ? NEW_TEXT : undefined,
    );
    expect(listTexts().join()).toContain(view.liveText);

    database.setError(null);
    await advanceTime(RETRY_DELAY_MS);
    await waitForReads(database);

    expect(listTexts().join()).toContain(NEW_TEXT);
  },
);

const UNLISTED_ROUTES = Object.entries(TABS_BY_ROLE)
  .flatMap(([role, tabs]) => tabs.map(({ name }) => [name, role]))
  .concat(Object.entries(screens).map(([name, { roles }]) => [name, roles[0]]))
  .filter(([name]) => !VIEWS.some(({ route }) => route === name));

test.each(UNLISTED_ROUTES)("%s, which VIEWS leaves out, has no listener", async (route, role) => {
  const database = await openView({ role, route, params: { ...draft, kind: "email" } });

  expect([...database.listeners].map(({ collectionName }) => collectionName)).toEqual([]);
});

describe("in the navigator", () => {
  async function failChatBadge() {
    const { database } = await renderWithProviders(
      <RoleNavigator role="parent" />,
      getRenderOptions("parent"),
    );
    await waitForReads(database);
    const badgeListener = [...database.listeners].find(
      ({ collectionName }) => collectionName === "chatThreads",
    );
    act(() => badgeListener.fail(new AppError("unreachable")));
  }

  test("a failed badge shows the banner on the open tab", async () => {
    await failChatBadge();

    expect(screen.getByText(BANNER)).toBeOnTheScreen();
  });

  test("a failure in the tabs shows no banner on a screen above them", async () => {
    await failChatBadge();

    act(() => pendingTargetStore.set({ name: "Receipt", params: DEFAULT_PARAMS }));
    await advanceTime(1);

    expect(screen.getByText(sample.RECEIPT.id)).toBeOnTheScreen();
    expect(screen.queryByText(BANNER)).toBeNull();
  });
});
