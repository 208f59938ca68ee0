import { createRandomPhone, signUp } from "../../dev/seed/accounts";
import { seedDemoClass } from "../../dev/seed/demoClass";
import { ALL_SEED_STEPS } from "../../dev/seed/steps";
import {
  captureScreen,
  expectText,
  findField,
  setOffline,
  tapButton,
  tapRow,
  tapTab,
  test,
} from "../support/e2e";

let demo;

test.beforeAll(async ({ backend }) => {
  demo = await seedDemoClass(backend, ALL_SEED_STEPS);
});

test("a student's Home and courses", async ({ openApp }) => {
  const page = await openApp(demo.student);
  await expectText(page, "Assignment");
  await captureScreen(page, "home/student");

  await tapTab(page, "Courses");
  await expectText(page, "Explore courses");
  await captureScreen(page, "courses/catalogue");

  await tapRow(page, "NEET Optics crash course");
  await expectText(page, "Weekend batch");
  await captureScreen(page, "courses/course");

  await tapButton(page, "Back");
  await tapTab(page, "Home");
  await setOffline(page, true);
  await expectText(page, "You're offline");
  await captureScreen(page, "home/student-offline");
});

test("a teacher's Today and batches", async ({ openApp }) => {
  const page = await openApp(demo.teacher);
  await expectText(page, "collected");
  await captureScreen(page, "home/today");

  await tapTab(page, "Batches");
  await expectText(page, "Running");
  await captureScreen(page, "courses/batches");

  await tapRow(page, "JEE Mechanics");
  await expectText(page, "About this course");
  await captureScreen(page, "courses/course-teacher");

  await tapButton(page, "Add a batch");
  await captureScreen(page, "courses/new-batch");

  await tapButton(page, "Back");
  await tapRow(page, "JEE 2027 Evening");
  await tapButton(page, "More options");
  await captureScreen(page, "courses/batch-menu");

  await tapButton(page, "Copy material and tests");
  await expectText(page, "Copy to");
  await captureScreen(page, "courses/copy-batch");
});

test("a new teacher's first screens", async ({ backend, openApp }) => {
  const page = await openApp(
    await signUp(backend, { role: "teacher", name: "Venkatanarasimha Rajuvaripeta Subramanian" }),
  );
  await expectText(page, "Set up your first batch");
  await captureScreen(page, "home/today-empty");

  await tapButton(page, "Create a course");
  await tapButton(page, "Save course");
  await expectText(page, "Please fill this in.");
  await captureScreen(page, "courses/new-course-invalid");

  await tapButton(page, "Back");
  await tapTab(page, "Profile");
  await captureScreen(page, "profile/teacher");

  await tapRow(page, "Invite a teacher");
  await findField(page, "Mobile number or e-mail address").fill(createRandomPhone());
  await tapButton(page, "Send invitation");
  await expectText(page, "Yet to sign in");
  await captureScreen(page, "profile/invite-teacher");
});

test("a student's Profile, and Home in Hindi", async ({ openApp }) => {
  const page = await openApp(demo.student);
  await tapTab(page, "Profile");
  await expectText(page, "My studies");
  await captureScreen(page, "profile/student");

  for (const [row, name] of [
    ["E-mail address", "change-contact"],
    ["Privacy", "privacy"],
    ["Request data deletion", "delete-account"],
  ]) {
    await tapRow(page, row);
    await captureScreen(page, `profile/${name}`);
    await tapButton(page, "Back");
  }

  await tapRow(page, "Language");
  await page.getByRole("radio", { name: "हिन्दी" }).click();
  await tapTab(page, "होम");
  await captureScreen(page, "home/student-hindi");
});
