import { signUp } from "../../dev/seed/accounts";
import { createCourseInApp } from "../support/courses/createCourse";
import {
  createBatch,
  expect,
  expectText,
  findButton,
  findField,
  tapButton,
  tapTab,
  test,
} from "../support/e2e";

test("acceptance 2: a student sees the teacher's new ₹2,000 course with an Enroll button", async ({
  backend,
  openApp,
}) => {
  const title = `Optics ${backend.createId()}`;
  const teacher = await openApp(await signUp(backend, { role: "teacher", name: "Meera Iyer" }));
  const student = await openApp(await signUp(backend, { role: "student", name: "Ananya Sharma" }));
  await tapTab(student, "Courses");

  await createCourseInApp(teacher, { title, fee: "2000", batchName: "Weekend batch" });
  await tapButton(student, `Enroll in ${title}`);

  await expectText(student, "₹2,000");
  await expect(student.getByRole("radio", { name: "Weekend batch" })).toBeChecked();
  await expect(findButton(student, "Enroll")).toBeEnabled();
});

test("leaving an edited course asks first and can keep the text", async ({ backend, openApp }) => {
  const { teacher, course } = await createBatch(backend);
  const page = await openApp(teacher, { name: "Course", params: { courseId: course.id } });
  await tapButton(page, "More options");
  await tapButton(page, "Edit course");
  await findField(page, "Course name").fill("Mechanics II");

  await tapButton(page, "Back");
  await tapButton(page, "Keep editing");

  await expect(findField(page, "Course name")).toHaveValue("Mechanics II");
});
