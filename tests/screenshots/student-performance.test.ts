import { performanceSummaries } from "@tarang/domain/student-performance";
import { range } from "es-toolkit";
import { signUp } from "../../dev/seed/accounts";
import { seedAssignments } from "../../dev/seed/assignments";
import { seedDemoClass, type DemoClass } from "../../dev/seed/demoClass";
import { seedEnrollments } from "../../dev/seed/fees";
import { seedTests } from "../../dev/seed/onlineTests";
import { seedParentLinks } from "../../dev/seed/parents";
import { seedSessions } from "../../dev/seed/sessions";
import { seedPeerGroups } from "../../dev/seed/studentPerformance";
import { captureScreen, expectText, findText, tapButton, tapRow, test } from "../support/e2e";
import { buildSummary, buildTestResults } from "../support/student-performance/factories";

test.describe("a seeded term", () => {
  let demo: DemoClass;
  const getLeaderboardTarget = () =>
    ({ name: "Batch", params: { batchId: demo.batch.id, tab: "leaderboard" } }) as const;

  test.beforeAll(async ({ backend }) => {
    demo = await seedDemoClass(backend, [
      seedEnrollments,
      seedParentLinks,
      seedSessions,
      seedTests,
      seedAssignments,
      seedPeerGroups,
    ]);
  });

  test("performance and mistake practice", async ({ openApp }) => {
    const { student } = demo;
    const page = await openApp(student, { name: "Performance", params: { studentId: student.id } });
    await expectText(page, "Score trend");
    await captureScreen(page, "student-performance/performance");
    await findText(page, "Practise your mistakes").scrollIntoViewIfNeeded();
    await captureScreen(page, "student-performance/performance-chapters");

    await tapRow(page, "Practise your mistakes");
    await expectText(page, "to fix");
    await captureScreen(page, "student-performance/practice");
    await tapButton(page, "Start practice");
    await expectText(page, "Question 1 of");
    await captureScreen(page, "student-performance/practice-question");
    await tapButton(page, "Show solution");
    await captureScreen(page, "student-performance/practice-solution");
  });

  test("the student's leaderboards", async ({ openApp }) => {
    const page = await openApp(demo.student, getLeaderboardTarget());
    await expectText(page, "Total marks from");
    await captureScreen(page, "student-performance/leaderboard");
    await page.getByRole("checkbox").nth(2).click();
    await expectText(page, "With equal marks");
    await captureScreen(page, "student-performance/leaderboard-test");
  });

  test("the parent's view", async ({ openApp }) => {
    const page = await openApp(demo.parent);
    await expectText(page, "Recent scores");
    await captureScreen(page, "student-performance/ward-progress");
  });

  test("the teacher's insights", async ({ openApp }) => {
    const page = await openApp(demo.teacher, getLeaderboardTarget());
    await expectText(page, "Total marks from");
    await captureScreen(page, "student-performance/leaderboard-teacher");
    await tapButton(page, "Insights");
    await expectText(page, "Weakest chapters");
    await captureScreen(page, "student-performance/insights");
    await tapButton(page, /Missed|fell|assignments missing/);
    await expectText(page, "Attended");
    await captureScreen(page, "student-performance/student-overview");
  });

  test("students who need attention", async ({ openApp }) => {
    const page = await openApp(demo.teacher);
    await tapButton(page, /needs? attention/);
    await expectText(page, "Needs attention");
    await captureScreen(page, "student-performance/needs-attention");
  });

  test("peer groups", async ({ openApp }) => {
    const page = await openApp(demo.teacher, getLeaderboardTarget());
    await tapButton(page, "Peer groups");
    await expectText(page, "6 students");
    await captureScreen(page, "student-performance/groups");
    await tapRow(page, "Team Raman · ");
    await expectText(page, "Now in Team Bose");
    await captureScreen(page, "student-performance/group-editor");
    await tapButton(page, "Back");
    await tapButton(page, "Split evenly");
    await captureScreen(page, "student-performance/groups-split");
  });
});

test("performance with no test, one test and sixty", async ({ backend, openApp }) => {
  const student = await signUp(backend, { role: "student", name: "Ananya Sharma" });
  const saveScores = (scores: number[]) =>
    backend.save(
      performanceSummaries,
      buildSummary({ id: student.id, studentId: student.id, results: buildTestResults(scores) }),
    );
  const page = await openApp(student, { name: "Performance", params: { studentId: student.id } });
  await expectText(page, "No scores yet");
  await captureScreen(page, "student-performance/performance-empty");

  await saveScores([63]);
  await expectText(page, "after the second test");
  await captureScreen(page, "student-performance/performance-one-test");

  await saveScores(range(60).map((index) => Math.round(40 + index / 2 + 12 * Math.sin(index))));
  await expectText(page, "Weekly test 60");
  await captureScreen(page, "student-performance/performance-sixty-tests");
});
