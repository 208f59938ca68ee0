import { expect, type Page } from "@playwright/test";
import type { Target } from "@tarang/domain/common";
import type { BackendDriver } from "../../../dev/BackendDriver";
import { createBatch, createEnrolledStudent, expectText, tapButton } from "../e2e";
import { saveTest } from "./factories";

/** A new batch with one student and an open test. */
export async function createOpenTest(
  backend: BackendDriver,
  fields?: Parameters<typeof saveTest>[1],
) {
  const { teacher, batch } = await createBatch(backend);
  const student = await createEnrolledStudent(backend, batch);
  const onlineTest = await saveTest(backend, { id: backend.createId(), ...fields }, batch);
  const target: Target = { name: "Test", params: { testId: onlineTest.id } };
  return { teacher, batch, student, onlineTest, target };
}

export async function startTest(page: Page): Promise<void> {
  await tapButton(page, "Start test");
  await expectText(page, /^Question 1 of/);
}

export function findOption(page: Page, letter: string) {
  const name = new RegExp(`^Option ${letter}`);
  return page.getByRole("radio", { name }).or(page.getByRole("checkbox", { name }));
}

export async function chooseOption(page: Page, letter: string): Promise<void> {
  await findOption(page, letter).click();
  await expect(findOption(page, letter)).toBeChecked();
}

/** Submits from the last question. */
export async function finishTest(page: Page): Promise<void> {
  await tapButton(page, "Finish");
  await tapButton(page, "Submit");
}

export function expectScore(page: Page, score: string): Promise<void> {
  return expect(page.getByRole("img", { name: `Score ${score}` })).toBeVisible({ timeout: 45_000 });
}
