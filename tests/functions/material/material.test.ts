import { addDuration } from "@tarang/domain/common";
import { batches } from "@tarang/domain/courses";
import { fileRecords } from "@tarang/domain/files";
import {
  addMaterialsContract,
  copyBatchMaterialContract,
  materials,
  MAX_MATERIAL_COUNT,
} from "@tarang/domain/material";
import { inboxItems } from "@tarang/domain/notifications";
import { range } from "es-toolkit";
import { buildMaterialFile } from "../../access/material";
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

describe("adding", () => {
  function addFiles(...fileKeys) {
    return backend.call(addMaterialsContract, TEACHER, {
      batchId: BATCH.id,
      uploadId: "upload1",
      chapter: "Rotational motion",
      files: fileKeys.map((fileKey) => ({ fileKey, title: "Rolling notes" })),
    });
  }

  function fillBatch(count) {
    const items = range(count).map((index) => buildMaterial({ fileKey: `key${index}` }));
    return backend.saveAll(materials, items);
  }

  beforeEach(() => backend.saveAll(fileRecords, ["file1", "file2"].map(buildMaterialFile)));

  test("the material takes its type and size from the file's record", async () => {
    await addFiles("file1");

    expect(await backend.list(materials)).toEqual([buildMaterial({ updatedAt: backend.now })]);
  });

  test.each([
    ["another teacher's file", { ownerId: ACTORS.otherTeacher.id }],
    ["a file of another kind", { kind: "question" }],
  ])("%s is refused", async (_description, fields) => {
    await backend.save(fileRecords, { ...buildMaterialFile("file1"), ...fields });

    expect(await getRejectionCode(addFiles("file1"))).toBe("forbidden");
  });

  test("an upload that does not fit adds none of its files", async () => {
    await fillBatch(MAX_MATERIAL_COUNT - 1);

    expect(await getRejectionCode(addFiles("file1", "file2"))).toBe("materialLimitReached");
    expect(await backend.list(materials)).toHaveLength(MAX_MATERIAL_COUNT - 1);
  });

  test("the upload that filled the batch can be retried", async () => {
    await fillBatch(MAX_MATERIAL_COUNT - 1);
    await addFiles("file1");

    expect(await getRejectionCode(addFiles("file1"))).toBeNull();
  });

  test("simultaneous uploads do not exceed the limit", async () => {
    await fillBatch(MAX_MATERIAL_COUNT - 1);

    await Promise.allSettled([addFiles("file1"), addFiles("file2")]);

    expect(await backend.list(materials)).toHaveLength(MAX_MATERIAL_COUNT);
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
