import type { Page } from "@playwright/test";
import { expectText, findField, tapButton, tapTab } from "../e2e";

/** As the teacher, creates a published course with one batch, and ends on the batch's page. */
export async function createCourseInApp(
  page: Page,
  course: { title: string; fee: string; batchName: string },
): Promise<void> {
  await tapTab(page, "Batches");
  await tapButton(page, "New course");
  await findField(page, "Course name").fill(course.title);
  await findField(page, "Fee").fill(course.fee);
  await tapButton(page, "Save course");
  await expectText(page, "Add a batch so that students can enroll.");
  await tapButton(page, "Add a batch");
  await findField(page, "Batch name").fill(course.batchName);
  await tapButton(page, "Save batch");
  await expectText(page, "No students yet");
}
