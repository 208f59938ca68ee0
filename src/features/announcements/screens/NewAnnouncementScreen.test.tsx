import { announcements } from "@tarang/domain/announcements";
import { AppError } from "@tarang/domain/common";
import { batches } from "@tarang/domain/courses";
import { fireEvent, screen } from "@testing-library/react-native";
import { fillField, pressButton, pressRole } from "../../../../tests/support/app/actions";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { BATCH, buildBatch, TEACHER } from "../../../../tests/support/factories";
import { NewAnnouncementScreen } from "./NewAnnouncementScreen";

const ENDED_BATCH = buildBatch({ id: "batch3", startDate: "2020-01-01", endDate: "2020-06-01" });

function renderComposer(teacherBatches = [BATCH, buildBatch({ id: "batch2" }), ENDED_BATCH]) {
  return renderScreen(NewAnnouncementScreen, {
    user: TEACHER,
    params: {},
    documents: [[batches, ...teacherBatches]],
  });
}

async function fillContent() {
  await fillField("Title", "Holiday");
  fireEvent.changeText(screen.getByLabelText("Message"), "No class on Monday.");
}

test("a post to all batches reaches each running batch", async () => {
  const { database } = await renderComposer();
  await fillContent();
  await pressButton(/Send to/);
  await pressRole("radio", "All my batches");

  await pressButton("Post announcement");

  await screen.findByText("Announcement posted");
  expect(database.readList({ collection: announcements }).map(({ batchId }) => batchId)).toEqual([
    "batch1",
    "batch2",
  ]);
});

test("an empty title and message show their errors", async () => {
  await renderComposer();

  await pressButton("Post announcement");

  expect(await screen.findAllByText("Please fill this in.")).toHaveLength(2);
});

test("a failed post keeps the draft", async () => {
  const { database } = await renderComposer();
  await fillContent();
  database.commit = jest.fn().mockRejectedValue(new AppError("unreachable"));

  await pressButton("Post announcement");

  await screen.findByText(/Couldn't reach Tarang/);
  expect(screen.getByDisplayValue("No class on Monday.")).toBeOnTheScreen();
});

test("a retry after a lost response keeps what was corrected in between", async () => {
  const { database } = await renderComposer([BATCH]);
  database.dropNextCommitResponse();
  await fillContent();
  await pressButton("Post announcement");
  await screen.findByText(/Couldn't reach Tarang/);
  await fillField("Message", "No class on Tuesday.");

  await pressButton("Post announcement");

  await screen.findByText(/earlier try had been posted/);
  expect(database.readList({ collection: announcements })).toMatchObject([
    { body: "No class on Tuesday." },
  ]);
});

test("a teacher without a running batch is led to Batches", async () => {
  await renderComposer([ENDED_BATCH]);

  expect(await screen.findByRole("button", { name: "Go to Batches" })).toBeOnTheScreen();
});
