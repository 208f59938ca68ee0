import { AppError } from "@tarang/domain/common";
import { enrollments } from "@tarang/domain/courses";
import { doubts } from "@tarang/domain/doubts";
import { screen, waitFor } from "@testing-library/react-native";
import { fillField, pressButton } from "../../../../tests/support/app/actions";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { buildEnrollment } from "../../../../tests/support/factories";
import { NewDoubtScreen } from "./NewDoubtScreen";

function renderForm(params = {}) {
  return renderScreen(NewDoubtScreen, {
    params: { chapter: "Waves", ...params },
    documents: [[enrollments, buildEnrollment()]],
  });
}

const listDoubts = (database) => database.readList({ collection: doubts });

test("a short text without a photo is refused at the field", async () => {
  await renderForm();
  await fillField("Your question", "Why?");

  await pressButton("Send to teacher");

  expect(await screen.findByText(/at least 10 characters/)).toBeOnTheScreen();
});

test("a test question is carried into the doubt", async () => {
  const question = { text: "Find the beat frequency.", imageKey: null };
  const { database } = await renderForm({ question });

  await pressButton("Send to teacher");

  await waitFor(() => expect(listDoubts(database)).toMatchObject([{ question, chapter: "Waves" }]));
});

test("a failed upload keeps the photo, and Retry posts the doubt", async () => {
  const { services, database } = await renderForm();
  services.mediaStore.upload.mockRejectedValueOnce(new AppError("unreachable"));
  await pressButton("Camera");
  await screen.findByRole("button", { name: "Remove Photo 1" });
  await pressButton("Send to teacher");

  await pressButton("Retry");

  await waitFor(() =>
    expect(listDoubts(database)).toMatchObject([{ imageKeys: [expect.any(String)] }]),
  );
});

test("a retry after a lost response says that the first try was posted", async () => {
  const { database } = await renderForm();
  database.dropNextCommitResponse();
  await fillField("Your question", "Why do beats occur?");
  await pressButton("Send to teacher");

  await pressButton("Retry");

  expect(await screen.findByText(/Your earlier try had gone through/)).toBeOnTheScreen();
});

test("a student without a batch is led to the courses", async () => {
  await renderScreen(NewDoubtScreen, { params: {} });

  expect(await screen.findByRole("button", { name: "Browse courses" })).toBeOnTheScreen();
});
