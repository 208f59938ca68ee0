import type { Page } from "@playwright/test";
import { attempts, onlineTests } from "@tarang/domain/online-tests";
import { attendanceSummaries } from "@tarang/domain/sessions";
import { signUp } from "../../dev/seed/accounts";
import {
  createBatch,
  createEnrolledStudent,
  expect,
  expectText,
  findField,
  tapButton,
  test,
} from "../support/e2e";
import { buildRankedAttempt, buildTest } from "../support/online-tests/factories";
import { createLinkedParent } from "../support/parents/family";
import { buildAttendanceSummary } from "../support/sessions/factories";

const LINKED_PARENTS = { name: "LinkedParents", params: {} } as const;

async function readLinkCode(page: Page): Promise<string> {
  return (await page.getByRole("img", { name: "Your link code" }).textContent()) ?? "";
}

async function enterLinkCode(page: Page, code: string) {
  await tapButton(page, "Link a child");
  await findField(page, "Link code").fill(code);
  await tapButton(page, "Link child");
}

test("acceptance 10: a link code shows the ward's scores and attendance until it is regenerated", async ({
  backend,
  openApp,
}) => {
  const { batch } = await createBatch(backend);
  const student = await createEnrolledStudent(backend, batch);
  const rankedTest = buildTest(
    {
      id: backend.createId(),
      status: "ranked",
      rankingCount: 1,
      scoringDueAt: null,
      noticeDueAt: null,
      summary: { attemptCount: 1, averageScore: 8, topScore: 8 },
    },
    batch,
  );
  await backend.save(attempts, buildRankedAttempt({ q1: "B" }, { test: rankedTest, student }));
  await backend.save(onlineTests, rankedTest);
  await backend.save(
    attendanceSummaries,
    buildAttendanceSummary({ sessionCount: 4, presentCount: 3 }, student, batch),
  );
  const studentPage = await openApp(student, LINKED_PARENTS);
  const code = await readLinkCode(studentPage);

  const motherPage = await openApp(await signUp(backend, { role: "parent", name: "Rekha Sharma" }));
  await enterLinkCode(motherPage, code.toLowerCase());
  await expectText(motherPage, "Recent scores");
  await expectText(motherPage, /^50%$/);
  await expectText(motherPage, /^75%$/);

  await tapButton(studentPage, "Get a new code");
  await tapButton(studentPage, "Replace code");
  await expect.poll(() => readLinkCode(studentPage)).not.toBe(code);
  const fatherPage = await openApp(await signUp(backend, { role: "parent", name: "Anil Sharma" }));
  await enterLinkCode(fatherPage, code);
  await expectText(fatherPage, "That code isn't right");
});

test("a parent loses the ward when the student unlinks", async ({ backend, openApp }) => {
  const student = await createEnrolledStudent(backend, (await createBatch(backend)).batch);
  const parentPage = await openApp(await createLinkedParent(backend, student));
  await expectText(parentPage, "Message Meera Iyer");
  const studentPage = await openApp(student, LINKED_PARENTS);

  await tapButton(studentPage, "Unlink: Rekha Sharma");
  await tapButton(studentPage, "Unlink");

  await expectText(parentPage, "Follow your child's progress");
});
