import { users } from "@tarang/domain/auth";
import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  where,
  writeBatch,
} from "firebase/firestore";
import { ACTOR_NAMES, ACTORS } from "../actors";
import { createCountedBatch } from "./countedWrites";
import { isAllowed } from "./setUpRules";
import { listCreateTamperings, listUpdateTamperings } from "./tampering";

function createBatch(firestore, actor, count) {
  return count ? createCountedBatch(firestore, actor, ...count) : writeBatch(firestore);
}

const OPERATIONS = {
  get: (firestore, row) => getDocFromServer(doc(firestore, row.collection.name, row.document.id)),
  list: (firestore, row) =>
    getDocsFromServer(
      query(
        collection(firestore, row.collection.name),
        ...(row.listBy ?? []).map((field) => where(field, "==", row.document[field])),
      ),
    ),
  create(firestore, row, actor, patch) {
    const created = row.create?.(actor) ?? { ...row.document, id: "created" };
    const { id, ...fields } = { ...created, ...patch };
    return createBatch(firestore, actor, row.counts?.create?.(id, actor))
      .set(doc(firestore, row.collection.name, id), fields)
      .commit();
  },
  update(firestore, row, actor, patch) {
    const { id, ...fields } = row.document;
    return createBatch(firestore, actor, row.counts?.update?.(id, actor))
      .update(doc(firestore, row.collection.name, id), { ...(row.update ?? fields), ...patch })
      .commit();
  },
  delete: (firestore, row) => deleteDoc(doc(firestore, row.collection.name, row.document.id)),
};

const TAMPERINGS = {
  create: (row, actor) => listCreateTamperings(row.create(actor), actor),
  update: listUpdateTamperings,
};

/** Tries every operation as every actor, and compares who succeeds with each row's `allowed`. */
export function describeCollectionAccess({ backend, connectAs }, { collections }) {
  async function arrangeRow(row, operation) {
    await row.arrange?.(backend);
    await backend.save(row.collection, row.document);
    // A document with a deterministic id has to be absent before it can be created.
    if (operation === "create" && row.create?.(ACTORS.student).id === row.document.id) {
      await backend.context.firestore.doc(`${row.collection.name}/${row.document.id}`).delete();
    }
  }

  function tryOperation(row, operation, actorName, patch = {}) {
    const actor = ACTORS[actorName];
    return isAllowed(OPERATIONS[operation](connectAs(actor), row, actor ?? ACTORS.student, patch));
  }

  async function listAllowedActors(row, operation) {
    const allowedActors = [];
    await arrangeRow(row, operation);
    for (const actorName of ACTOR_NAMES) {
      if (!(await tryOperation(row, operation, actorName))) continue;
      allowedActors.push(actorName);
      if (operation === "get" || operation === "list") continue;
      await backend.reset();
      await arrangeRow(row, operation);
    }
    return allowedActors;
  }

  async function listAcceptedTamperings(row, operation, actorName) {
    const accepted = [];
    await arrangeRow(row, operation);
    const patches = TAMPERINGS[operation](row, ACTORS[actorName]);
    for (const [description, patch] of Object.entries(patches)) {
      if (!(await tryOperation(row, operation, actorName, patch))) continue;
      accepted.push(description);
      await backend.reset();
      await arrangeRow(row, operation);
    }
    return accepted;
  }

  for (const row of collections) {
    describe(`${row.collection.name} ${row.title ?? ""}`, () => {
      for (const operation of Object.keys(OPERATIONS)) {
        const expected = row.allowed[operation] ?? [];

        test(`${operation} is allowed for ${expected.join(", ") || "no one"}`, async () => {
          expect((await listAllowedActors(row, operation)).sort()).toEqual([...expected].sort());
        });

        if (expected.length === 0) continue;
        test(`${operation} ends when the account is deleted`, async () => {
          await arrangeRow(row, operation);
          await backend.saveAll(
            users,
            expected.map((name) => ({ ...ACTORS[name], status: "deleted" })),
          );

          const results = await Promise.all(
            expected.map((name) => tryOperation(row, operation, name)),
          );

          expect(results).not.toContain(true);
        });

        if (!(operation in TAMPERINGS)) continue;
        test(`${operation} is denied with any one field tampered with`, async () => {
          expect(await listAcceptedTamperings(row, operation, expected[0])).toEqual([]);
        });

        const describeCount = row.counts?.[operation];
        if (!describeCount) continue;
        test.each([
          ["no count", undefined],
          ["another subject's count", (...inputs) => [describeCount(...inputs)[0], "other"]],
        ])(`${operation} is denied with %s`, async (_description, describeWrongCount) => {
          await arrangeRow(row, operation);
          const miscountedRow = { ...row, counts: { [operation]: describeWrongCount } };

          expect(await tryOperation(miscountedRow, operation, expected[0])).toBe(false);
        });
      }
    });
  }
}
