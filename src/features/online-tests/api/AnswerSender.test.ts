import { AppError } from "@tarang/domain/common";
import {
  answerSheets,
  createAnswerSheet,
  createAttempt,
  parseSheetEntries,
} from "@tarang/domain/online-tests";
import { MemoryDatabase } from "../../../../tests/support/app/MemoryDatabase";
import { STUDENT } from "../../../../tests/support/factories";
import {
  buildEntries,
  buildSubmittedAttempt,
  buildTest,
} from "../../../../tests/support/online-tests/factories";
import { AnswerSender } from "./AnswerSender";

const ATTEMPT = createAttempt(buildTest(), STUDENT, new Date());
const SHEET = createAnswerSheet(ATTEMPT);

function createSender(serverAttempt = buildSubmittedAttempt({})) {
  const database = new MemoryDatabase();
  database.save(answerSheets, SHEET);
  const callFunction = jest.fn(async () => ({ attempt: serverAttempt, serverNow: new Date() }));
  const sender = new AnswerSender({ database, callFunction }, STUDENT.id, jest.fn());
  return {
    database,
    callFunction,
    save: (values, revision = 1) =>
      sender.saveAnswers({ testId: ATTEMPT.testId, entries: buildEntries(values, revision) }),
    refuseNextSave: () =>
      jest.spyOn(database, "commit").mockRejectedValueOnce(new AppError("forbidden")),
    readAnswers: () =>
      parseSheetEntries(database.readDocument(answerSheets, SHEET.id)).map(({ value }) => value),
  };
}

test("only the first save reads the sheet", async () => {
  const { database, save } = createSender();
  const getDocument = jest.spyOn(database, "getDocument");

  await save({ q1: "A" });
  await save({ q1: "B" }, 2);

  expect(getDocument).toHaveBeenCalledTimes(1);
});

test("a save that another phone overtook keeps that phone's later answer", async () => {
  const { database, save, refuseNextSave, readAnswers } = createSender();
  await save({ q1: "A" });
  database.save(answerSheets, {
    ...SHEET,
    version: 2,
    entriesJson: JSON.stringify(buildEntries({ q1: "B" }, 9)),
  });
  refuseNextSave();

  await save({ q1: "A", q2: "C" });

  expect(readAnswers()).toEqual(["B", "C"]);
});

test("answers that a closed sheet refuses are sent as a timed-out submission", async () => {
  const { callFunction, save, refuseNextSave } = createSender();
  refuseNextSave();

  await save({ q1: "A" });

  expect(callFunction).toHaveBeenCalledWith(
    expect.anything(),
    expect.objectContaining({ isTimeUp: true }),
  );
});

test("a refused save is left for a retry while the attempt is still running", async () => {
  const { save, refuseNextSave } = createSender(ATTEMPT);
  refuseNextSave();

  await expect(save({ q1: "A" })).rejects.toMatchObject({ code: "unreachable" });
});
