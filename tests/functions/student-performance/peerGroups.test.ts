import { joinIds } from "@tarang/domain/common";
import {
  deletePeerGroupContract,
  leaderboardEntries,
  peerGroupMembers,
  peerGroups,
  performanceSummaries,
  savePeerGroupContract,
  splitBatchContract,
} from "@tarang/domain/student-performance";
import { ACTORS } from "../../support/actors";
import { getRejectionCode, setUpBackend } from "../../support/backend";
import { BATCH, CLASSMATE, STUDENT, TEACHER } from "../../support/factories";
import { saveClosedTest } from "../../support/student-performance/closedTests";

const backend = setUpBackend();
const batchId = BATCH.id;

function saveGroup(groupId, students) {
  const studentIds = students.map(({ id }) => id);
  const input = { batchId, groupId, name: "Team Raman", studentIds };
  return backend.call(savePeerGroupContract, TEACHER, input);
}

const splitBatch = (names) => backend.call(splitBatchContract, TEACHER, { batchId, names });

async function listMemberships() {
  return (await backend.list(peerGroupMembers)).map(({ studentId, groupId }) => [
    studentId,
    groupId,
  ]);
}

test("a student is ranked within their group", async () => {
  const sheets = [
    [STUDENT, "BA"],
    [CLASSMATE, "BC"],
  ];
  await saveClosedTest(backend, { id: "test1", sheets });
  await backend.runJob("scoreDueTests");

  await saveGroup("group1", [STUDENT]);
  await backend.runJob("refreshPerformance");

  expect(await backend.list(leaderboardEntries, { groupId: "group1" })).toMatchObject([
    { studentId: STUDENT.id, rank: 2, groupRank: 1 },
  ]);
});

test("joining a group leaves the previous one", async () => {
  await saveGroup("group1", [STUDENT, CLASSMATE]);

  await saveGroup("group2", [STUDENT]);

  expect(await listMemberships()).toEqual([
    [STUDENT.id, "group2"],
    [CLASSMATE.id, "group1"],
  ]);
});

test("only active students are added to a group", async () => {
  await saveGroup("group1", [STUDENT, ACTORS.unpaid, ACTORS.unenrolled]);

  expect(await listMemberships()).toEqual([[STUDENT.id, "group1"]]);
});

test("another batch's group cannot be overwritten", async () => {
  await backend.save(peerGroups, { id: "group1", batchId: "batch2", name: "Other", position: 0 });

  expect(await getRejectionCode(saveGroup("group1", [STUDENT]))).toBe("forbidden");
});

test("a deleted group leaves its students' summaries", async () => {
  await saveGroup("group1", [STUDENT]);
  await backend.runJob("refreshPerformance");

  await backend.call(deletePeerGroupContract, TEACHER, { batchId, groupId: "group1" });
  await backend.runJob("refreshPerformance");

  expect((await backend.get(performanceSummaries, joinIds(batchId, STUDENT.id))).group).toBeNull();
});

test("a split replaces the existing groups, also when it is repeated", async () => {
  await saveGroup("group1", [STUDENT, CLASSMATE]);

  await splitBatch(["A", "B"]);
  await splitBatch(["A", "B"]);

  expect((await backend.list(peerGroups)).map(({ name }) => name)).toEqual(["A", "B"]);
  expect(await listMemberships()).toHaveLength(2);
});

test("a split into more groups than students is refused", async () => {
  expect(await getRejectionCode(splitBatch(["A", "B", "C"]))).toBe("tooFewStudents");
});
