import { execFileSync } from "node:child_process";
import { batches } from "@tarang/domain/courses";
import { saveUpiIdContract } from "@tarang/domain/fees";
import { MAX_PDF_BYTES } from "@tarang/domain/files";
import { DateTime } from "luxon";
import { PDFDocument } from "pdf-lib";
import { createNotebookPhoto } from "../../dev/seed/files";
import { PROJECT_ID } from "../../dev/settings";
import { createCourseInApp } from "../support/courses/createCourse";
import {
  expect,
  expectText,
  findField,
  signInWithCode,
  tapButton,
  tapRow,
  tapTab,
  test,
} from "../support/e2e";
import { payByUpi } from "../support/fees/checkout";
import { expectPdfPage } from "../support/files/pdfReader";
import { pickFiles } from "../support/files/pickers";
import { createScannedPdf } from "../support/files/sampleFiles";

const RUN_ID = Date.now();
const TEACHER_EMAIL = `meera${RUN_ID}@example.com`;
const COURSE_TITLE = `Gravitation ${RUN_ID}`;
const MEETING_URL = "https://meet.example.com/physics";
const TRANSFER_TIMEOUT_MS = 90_000;

async function signUpByEmail(page, email, name) {
  await signInWithCode(page, email);
  await findField(page, "Your full name").fill(name);
  await tapButton(page, "Continue");
}

async function uploadPdf(page, pdf) {
  await tapButton(page, "Upload");
  await tapButton(page, "Chapter, Select");
  await page.getByRole("radio", { name: "Gravitation" }).click();
  await pickFiles(page, "PDF", [{ ...pdf, name: "Scanned notes.pdf" }]);
  await tapButton(page, "Upload 1 file");
  await expect(page.getByText("1 file shared")).toBeVisible({ timeout: TRANSFER_TIMEOUT_MS });
}

async function pickDateTime(page, dateTime) {
  for (const [mode, format] of [
    ["date", "yyyy-MM-dd"],
    ["time", "HH:mm"],
  ]) {
    await tapButton(page, new RegExp(`: ${mode},`));
    await page.getByLabel(`Pick ${mode}`).fill(dateTime.toFormat(format));
    await tapButton(page, "Done");
  }
}

async function scheduleClassByLink(page) {
  await tapButton(page, "Schedule");
  await findField(page, "Topic").fill("Kepler's laws");
  await pickDateTime(page, DateTime.now().setZone("Asia/Kolkata").plus({ minutes: 6 }));
  await findField(page, "Meeting link").fill(MEETING_URL);
  await tapButton(page, "Schedule class");
}

test("production services: a class runs with SMTP and no other provider", async ({
  backend,
  openApp,
}) => {
  test.setTimeout(400_000);
  execFileSync("npm", ["run", "invite-teacher", "--", "--project", PROJECT_ID, TEACHER_EMAIL]);
  const pdf = await createScannedPdf(MAX_PDF_BYTES);
  const teacher = await openApp();
  const student = await openApp();

  await test.step("an invited teacher uploads a 25 MB PDF and schedules a class by link", async () => {
    await signUpByEmail(teacher, TEACHER_EMAIL, "Meera Iyer");
    await createCourseInApp(teacher, { title: COURSE_TITLE, fee: "2000", batchName: "Evening" });
    await teacher.reload();
    await uploadPdf(teacher, pdf);
    await teacher.reload();
    await scheduleClassByLink(teacher);
    const [{ teacherId }] = await backend.list(batches, { courseTitle: COURSE_TITLE });
    await backend.call(saveUpiIdContract, { id: teacherId }, { upiId: "meera@examplebank" });
  });

  await test.step("a student signs in by e-mail and has a UPI payment confirmed", async () => {
    await signUpByEmail(student, `ananya${RUN_ID}@example.com`, "Ananya Sharma");
    await tapButton(student, "Browse courses");
    await tapButton(student, `Enroll in ${COURSE_TITLE}`);
    await tapButton(student, "Enroll");
    await tapButton(student, "Enroll and pay ₹2,000");
    await payByUpi(student, "701048291736");
    await teacher.reload();
    await tapRow(teacher, "collected");
    await tapButton(teacher, "Received");
    await tapButton(student, "Go to batch");
  });

  await test.step("the student opens the PDF", async () => {
    await tapTab(student, "Material");
    await tapRow(student, "Scanned notes");
    await expectPdfPage(student, 1, (await PDFDocument.load(pdf.bytes)).getPageCount());
  });

  await test.step("the student joins the class", async () => {
    await Promise.all([teacher.reload(), student.reload()]);
    await tapButton(teacher, "Start class");
    await expectText(student, "Live now");
    const linkOpened = student.waitForEvent("console", (line) => line.text().includes(MEETING_URL));
    await tapButton(student, "Join class");
    await linkOpened;
    await expectText(teacher, "Ananya Sharma");
  });

  await test.step("the student posts a photo doubt, which the teacher sees", async () => {
    await Promise.all([teacher.reload(), student.reload()]);
    await tapTab(student, "Doubts");
    await tapButton(student, "Ask a doubt");
    await pickFiles(student, "Camera", [await createNotebookPhoto(["T² ∝ a³ ?"])]);
    await tapRow(student, "Chapter");
    await student.getByRole("radio", { name: "Gravitation" }).click();
    await tapButton(student, "Send to teacher");
    await tapTab(teacher, "Review");
    await tapRow(teacher, "Ananya Sharma");
    await expect(teacher.getByRole("img", { name: "Photo 1" })).toBeVisible();
  });
});
