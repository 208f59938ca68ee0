import { createQuestion } from "@tarang/domain/online-tests";
import { seedDemoClass } from "../../dev/seed/demoClass";
import { seedEnrollments } from "../../dev/seed/fees";
import { createNotebookPhoto } from "../../dev/seed/files";
import { seedTests } from "../../dev/seed/onlineTests";
import {
  captureScreen,
  createBatch,
  expectText,
  findButton,
  findField,
  tapButton,
  tapRow,
  tapTab,
  test,
} from "../support/e2e";
import { pickFiles } from "../support/files/pickers";
import { enterQuestion, startDraft } from "../support/test-builder/actions";
import { saveDraft } from "../support/test-builder/factories";

const PASTED_PAPER = String.raw`Unit test: work and energy

1. A spring of constant $k$ is stretched by $x$. Its energy is
(A) $kx$ (B) $\frac{1}{2}kx^2$ (C) $kx^2$ (D) $2kx^2$

2. A 2 kg ball falls 5 m. Find its speed in m/s.
Answer: 9.9 ± 0.1

Section B

3. The unit of power is
(A) watt
Answer: A`;

const FORMULA_QUESTION = createQuestion({
  id: "q1",
  text: String.raw`\textbf{Table 1} gives the speed $v_n$ of a cart along $\overrightarrow{PQR}$.
\begin{tabular}{|c|c|c|}\hline $t$ (s) & 1 & 2 \\ \hline $v\,(\mathrm{m\,s^{-1}})$ & 2.5 & 5.0 \\ \hline\end{tabular}
With $\lambda = 5890\,\AA$ and $T = 2\pi\sqrt{\frac{l}{g}}$, which holds?
\[ x = x_0 + v_0 t + \tfrac{1}{2} a t^2 + \tfrac{1}{6} j t^3 + \tfrac{1}{24} s t^4 + \int_0^t f(\tau)\,d\tau \]`,
  options: [
    String.raw`$\frac{5}{7} g \sin\theta$`,
    String.raw`$\text{वेग} = \boxed{at}$`,
    "It costs $5 and $6",
    String.raw`$\frac{1}{$`,
  ],
  answer: "A",
});

const getTestsTab = (batchId: string) =>
  ({ name: "Batch", params: { batchId, tab: "tests" } }) as const;

test("building a test", async ({ backend, openApp }) => {
  const { teacher, batch } = await createBatch(backend);
  const page = await openApp(teacher, getTestsTab(batch.id));
  await expectText(page, "No tests yet");
  await captureScreen(page, "test-builder/list-empty");

  await startDraft(page, "Weekly test 7");
  await captureScreen(page, "test-builder/questions-empty");

  await tapRow(page, "Type a question");
  await enterQuestion(page, {
    text: "A disc of inertia $\\frac{1}{2}mR^2$ rolls at 2 m/s. Find $\\frac{K}{m}$.",
    answer: "3",
  });
  await findField(page, "Question").focus();
  await captureScreen(page, "test-builder/question-numeric");

  await tapTab(page, "Single correct");
  await tapButton(page, "Done");
  await captureScreen(page, "test-builder/question-invalid");

  await tapButton(page, "Back");
  await expectText(page, "1 question needs a key");
  await captureScreen(page, "test-builder/questions");

  await tapTab(page, "Details");
  await captureScreen(page, "test-builder/details");
});

test("importing a paper and pictures", async ({ backend, openApp }) => {
  const { teacher, batch } = await createBatch(backend);
  const page = await openApp(teacher, getTestsTab(batch.id));
  await startDraft(page, "Weekly test 7");
  await tapRow(page, "Import a paper");
  await captureScreen(page, "test-builder/import");

  await findField(page, "Or paste your questions").fill(PASTED_PAPER);
  await tapButton(page, "Review questions");
  await captureScreen(page, "test-builder/import-review");

  await tapButton(page, "Add 2 questions");
  await tapButton(page, "Add questions");
  await tapRow(page, "Use pictures");
  await expectText(page, "One picture, one question");
  await captureScreen(page, "test-builder/pictures-empty");

  await pickFiles(page, "Gallery", [await createNotebookPhoto(["Find the tension T."])]);
  await findButton(page, "Add 1 question").waitFor();
  await captureScreen(page, "test-builder/pictures");

  await tapButton(page, "Add 1 question");
  await tapButton(page, "Paste key");
  await findField(page, "Answer key").fill("1-B 3-2");
  await captureScreen(page, "test-builder/key-list");
});

test("preview and report", async ({ backend, openApp }) => {
  const { teacher, batch } = await seedDemoClass(backend, [seedEnrollments, seedTests]);
  await saveDraft(
    backend,
    { id: backend.createId(), title: "Kinematics drill", questions: [FORMULA_QUESTION] },
    batch,
  );
  const page = await openApp(teacher, getTestsTab(batch.id));
  await expectText(page, "Drafts");
  await captureScreen(page, "test-builder/list");

  await tapRow(page, "Kinematics drill");
  await expectText(page, "Question 1");
  await tapButton(page, "More options");
  await tapButton(page, "Preview as a student");
  await expectText(page, "Question 1 of 1");
  await captureScreen(page, "test-builder/preview");

  await tapButton(page, "Done");
  await tapButton(page, "Back");
  await tapRow(page, "Class test 7");
  await expectText(page, "Keep it open longer");
  await captureScreen(page, "test-builder/published");

  await tapButton(page, "Back");
  await tapRow(page, "Class test 6");
  await expectText(page, "How scores are spread");
  await captureScreen(page, "test-builder/report-results");

  await tapTab(page, "Absent");
  await expectText(page, /missed it|No one was absent/);
  await captureScreen(page, "test-builder/report-absent");

  await tapTab(page, "Questions");
  await expectText(page, "got it right");
  await captureScreen(page, "test-builder/report-questions");

  await tapButton(page, "Correct the key of question 1");
  await captureScreen(page, "test-builder/key-correction");
});
