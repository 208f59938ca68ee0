import { assignments, submissions } from "@tarang/domain/assignments";
import { addDuration, joinIds } from "@tarang/domain/common";
import { attendanceSummaries } from "@tarang/domain/sessions";
import { attentionFlags } from "@tarang/domain/student-performance";
import { buildAssignment, buildSubmission } from "../../support/assignments/factories";
import { setUpBackend } from "../../support/backend";
import { BATCH, STUDENT } from "../../support/factories";
import { buildAttendanceSummary } from "../../support/sessions/factories";

const backend = setUpBackend();

async function saveAndRefresh(collection, document) {
  const before = await backend.get(collection, document.id);
  await backend.runTriggers(collection, before, await backend.save(collection, document));
  await backend.runJob("refreshPerformance");
  return document;
}

async function getReasons() {
  return (await backend.get(attentionFlags, joinIds(BATCH.id, STUDENT.id)))?.reasons ?? [];
}

function saveAssignment(id, dueInDays) {
  const dueAt = addDuration(backend.now, { days: dueInDays });
  return saveAndRefresh(assignments, buildAssignment({ id, dueAt }));
}

test("low attendance flags the student", async () => {
  const summary = buildAttendanceSummary({ sessionCount: 9, presentCount: 5 });

  await saveAndRefresh(attendanceSummaries, summary);

  expect(await getReasons()).toEqual([{ kind: "missedClasses", missedCount: 4, totalCount: 9 }]);
});

test("work counts as missing when its due time passes, with no further write", async () => {
  await saveAssignment("assignment1", -1);
  const { dueAt } = await saveAssignment("assignment2", 1);
  expect(await getReasons()).toEqual([]);

  backend.now = dueAt;
  await backend.runJob("refreshPerformance");

  expect(await getReasons()).toEqual([
    { kind: "missingAssignments", missedCount: 2, totalCount: 2 },
  ]);
});

test("a late submission clears the flag", async () => {
  await saveAssignment("assignment1", -2);
  const assignment = await saveAssignment("assignment2", -1);

  await saveAndRefresh(submissions, buildSubmission({ late: true }, assignment));

  expect(await getReasons()).toEqual([]);
});
