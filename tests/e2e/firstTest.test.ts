import { createRandomPhone, signUp } from "../../dev/seed/accounts";
import { createCourseInApp } from "../support/courses/createCourse";
import { findField, signInWithCode, tapButton, tapRow, tapTab, test } from "../support/e2e";
import { payThroughCheckout } from "../support/fees/checkout";
import {
  chooseOption,
  expectScore,
  finishTest,
  startTest,
} from "../support/online-tests/takingTests";
import { enterQuestions, publishNow, startDraft } from "../support/test-builder/actions";

const QUESTIONS = [
  {
    text: "A body falls from rest for a time $t$. How far does it fall?",
    options: ["$gt$", "$\\frac{1}{2}gt^2$", "$gt^2$", "$2gt^2$"],
    answer: "B",
  },
  {
    text: "A force of $6\\,\\mathrm{N}$ acts on $4\\,\\mathrm{kg}$. Find the acceleration in SI units.",
    answer: "1.5",
  },
];

test("a new student pays ₹2,000 and takes the test that the teacher typed", async ({
  backend,
  openApp,
}) => {
  const title = `Mechanics ${backend.createId()}`;
  const teacher = await openApp(await signUp(backend, { role: "teacher", name: "Meera Iyer" }));
  await createCourseInApp(teacher, { title, fee: "2000", batchName: "Evening" });
  await tapTab(teacher, "Tests");
  await startDraft(teacher, "Kinematics check");
  await enterQuestions(teacher, QUESTIONS);
  await publishNow(teacher);

  const student = await openApp();
  await signInWithCode(student, createRandomPhone());
  await findField(student, "Your full name").fill("Zoya Siddiqui");
  await tapButton(student, "Continue");
  await tapButton(student, "Browse courses");
  await tapButton(student, `Enroll in ${title}`);
  await tapButton(student, "Enroll");
  await tapButton(student, "Enroll and pay ₹2,000");
  await payThroughCheckout(student);
  await tapButton(student, "Go to batch");
  await student.reload();
  await tapRow(student, "Kinematics check");
  await startTest(student);
  await chooseOption(student, "B");
  await tapButton(student, "Next");
  for (const key of ["1", "Decimal point", "5"]) await tapButton(student, key);
  await finishTest(student);

  await expectScore(student, "8 of 8");
});
