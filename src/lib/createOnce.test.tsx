import { MAX_WRITES_PER_WINDOW, writeCounters } from "@tarang/domain/auth";
import { AppError, defineCollection } from "@tarang/domain/common";
import { renderScreen } from "../../tests/support/app/renderScreen";
import { buildWriteCounter, STUDENT } from "../../tests/support/factories";
import { useCreateOnce } from "./createOnce";

const notes = defineCollection("notes");
const fullCounter = buildWriteCounter(STUDENT, "doubt", { count: MAX_WRITES_PER_WINDOW.doubt });

async function renderCreateOnce(documents) {
  const onRender = jest.fn();
  function Probe() {
    onRender(useCreateOnce("doubt"));
    return null;
  }
  const { database } = await renderScreen(Probe, { documents });
  const [createOnce] = onRender.mock.lastCall;
  return { createOnce, database };
}

/** Tries to create a note that the rules deny, with `documents` in the database. */
async function createDeniedNote(documents) {
  const { createOnce, database } = await renderCreateOnce(documents);
  database.commit = jest.fn().mockRejectedValue(new AppError("forbidden"));
  return createOnce(notes, "note1", {});
}

test("a denied repetition of a stored document succeeds", async () => {
  await expect(createDeniedNote([[notes, { id: "note1" }]])).resolves.toBe(true);
});

test("a new document past the hourly limit is refused with that reason", async () => {
  await expect(createDeniedNote([[writeCounters, fullCounter]])).rejects.toMatchObject({
    code: "hourlyLimitReached",
  });
});

test("a repetition of the document that reached the hourly limit succeeds", async () => {
  const documents = [
    [notes, { id: "note1" }],
    [writeCounters, fullCounter],
  ];

  await expect(createDeniedNote(documents)).resolves.toBe(true);
});

test("any other denial stays forbidden", async () => {
  await expect(createDeniedNote([])).rejects.toMatchObject({ code: "forbidden" });
});

test("a repetition saves what was edited before the retry", async () => {
  const { createOnce, database } = await renderCreateOnce([[notes, { id: "note1", title: "Old" }]]);
  jest.spyOn(database, "commit").mockRejectedValueOnce(new AppError("forbidden"));

  await createOnce(notes, "note1", { title: "New" }, { title: "New" });

  expect(database.readDocument(notes, "note1").title).toBe("New");
});
