import { AppError } from "@tarang/domain/common";
import { enrollments } from "@tarang/domain/courses";
import { doubtReplies, doubts } from "@tarang/domain/doubts";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { fillField, pressButton } from "../../../../tests/support/app/actions";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { buildDoubt } from "../../../../tests/support/doubts/factories";
import { buildEnrollment, STUDENT } from "../../../../tests/support/factories";
import { DoubtSync } from "../components/DoubtSync";
import { DoubtScreen } from "./DoubtScreen";

function ScreenWithSender(props) {
  return (
    <>
      <DoubtScreen {...props} />
      <DoubtSync />
    </>
  );
}

function renderThread({ doubt = buildDoubt(), enrollment = buildEnrollment(), callables } = {}) {
  return renderScreen(ScreenWithSender, {
    params: { doubtId: doubt.id },
    documents: [
      [doubts, doubt],
      [enrollments, enrollment],
    ],
    callables,
  });
}

async function sendReply(text) {
  await fillField("Reply", text);
  fireEvent.press(screen.getByRole("button", { name: "Send" }));
}

const listReplies = (database) => database.readList({ collection: doubtReplies });

test("a refused reply stays in the thread, and Retry sends it", async () => {
  const { database } = await renderThread();
  jest.spyOn(database, "commit").mockRejectedValueOnce(new AppError("forbidden"));
  await sendReply("And if it slips?");

  await pressButton("Retry");

  await waitFor(() => expect(listReplies(database)).toMatchObject([{ text: "And if it slips?" }]));
});

test("a refused reply can be deleted", async () => {
  const { database } = await renderThread();
  jest.spyOn(database, "commit").mockRejectedValueOnce(new AppError("forbidden"));
  await sendReply("And if it slips?");

  await pressButton("Delete");

  await waitFor(() => expect(screen.queryByText("And if it slips?")).not.toBeOnTheScreen());
});

test("a resend that is denied because the reply already exists counts as sent", async () => {
  const { database, outbox } = await renderThread();
  const { commit } = database;
  jest.spyOn(database, "commit").mockImplementationOnce(async (...writes) => {
    await commit(...writes);
    throw new AppError("forbidden");
  });

  await sendReply("And if it slips?");

  await waitFor(() => expect(listReplies(database)).toHaveLength(1));
  await waitFor(() => expect(outbox.entries.get()).toEqual([]));
});

test.each([
  ["answered", "Mark as resolved", true],
  ["resolved", "Reopen", false],
])("a doubt that is %s offers %s", async (status, name, isResolved) => {
  const setDoubtResolved = jest.fn();
  await renderThread({ doubt: buildDoubt({ status }), callables: { setDoubtResolved } });

  fireEvent.press(await screen.findByRole("button", { name }));

  await waitFor(() =>
    expect(setDoubtResolved).toHaveBeenCalledWith({ doubtId: "doubt1", isResolved }),
  );
});

test("a student who has left the batch is told why there is no composer", async () => {
  await renderThread({ enrollment: buildEnrollment(STUDENT, { status: "expired" }) });

  expect(await screen.findByText(/no longer in this batch/)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Reply")).toBeNull();
});
