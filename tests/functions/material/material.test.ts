import { addDuration } from "@tarang/domain/common";
import { batches } from "@tarang/domain/courses";
import { copyBatchMaterialContract, materials, MAX_MATERIAL_COUNT } from "@tarang/domain/material";
import { inboxItems } from "@tarang/domain/notifications";
import { range } from "es-toolkit";
import { ACTORS } from "../../support/actors";
import { getRejectionCode, setUpBackend } from "../../support/backend";
import { BATCH, buildBatch, CLASSMATE, STUDENT, TEACHER } from "../../support/factories";
import { buildMaterial } from "../../support/material/factories";

const backend = setUpBackend();

describe("notices", () => {
  async function writeMaterial(after, before = null) {
    await backend.save(materials, after);
    await backend.runTriggers(materials, before, after);
  }

  async function listTitles() {
    const items = await backend.list(inboxItems, { userId: STUDENT.id });
    return items.map(({ text }) => text.en.title);
  }

  test("new material reaches the active students only", async () => {
    await writeMaterial(buildMaterial());

    const recipientIds = (await backend.list(inboxItems)).map(({ userId }) => userId);
    expect(recipientIds.sort()).toEqual([STUDENT.id, CLASSMATE.id]);
  });

  test("files uploaded together give one notice, however their triggers run", async () => {
    const uploaded = ["a", "b", "c"].map((fileKey) => buildMaterial({ fileKey }));
    await backend.saveAll(materials, uploaded);

    for (const index of [2, 0, 1, 0]) await backend.runTriggers(materials, null, uploaded[index]);

    expect(await listTitles()).toEqual(["3 new files to study"]);
  });

  test("a replaced file is announced as updated", async () => {
    const before = buildMaterial();

    await writeMaterial({ ...before, fileKey: "file2", uploadId: "upload2" }, before);

    expect(await listTitles()).toEqual(["Updated material: Rolling notes"]);
  });

  test("renaming sends no notice", async () => {
    await writeMaterial(buildMaterial({ title: "Rolling" }), buildMaterial());

    expect(await listTitles()).toEqual([]);
  });

  test("material from long ago sends no notice", async () => {
    await writeMaterial(buildMaterial({ updatedAt: addDuration(backend.now, { days: -2 }) }));

    expect(await listTitles()).toEqual([]);
  });

  test("material that was removed before its trigger ran sends no notice", async () => {
    await backend.runTriggers(materials, null, buildMaterial());

    expect(await listTitles()).toEqual([]);
  });
});

describe("copying to another batch", () => {
  const target = buildBatch({ id: "batch2" });
  const copyMaterial = () =>
    backend.call(copyBatchMaterialContract, TEACHER, {
      fromBatchId: BATCH.id,
      toBatchId: target.id,
    });

  beforeEach(async () => {
    await backend.save(batches, target);
    await backend.save(materials, buildMaterial());
  });

  test("the copy shares the file, and is marked to send no notice", async () => {
    expect(await copyMaterial()).toEqual({ copiedCount: 1 });

    expect(await backend.list(materials, { batchId: target.id })).toMatchObject([
      { title: "Rolling notes", fileKey: "file1", uploadId: null },
    ]);
  });

  test("a second call copies nothing", async () => {
    await copyMaterial();

    expect(await copyMaterial()).toEqual({ copiedCount: 0 });
  });

  test("another teacher's batch is refused as the target", async () => {
    await backend.save(batches, { ...target, teacherId: ACTORS.otherTeacher.id });

    expect(await getRejectionCode(copyMaterial())).toBe("forbidden");
  });

  test("a full batch is refused", async () => {
    const items = range(MAX_MATERIAL_COUNT).map((index) =>
      buildMaterial({ fileKey: `key${index}` }, target),
    );
    await backend.saveAll(materials, items);

    expect(await getRejectionCode(copyMaterial())).toBe("materialLimitReached");
  });
});
