import { users } from "@tarang/domain/auth";
import { omit } from "es-toolkit";
import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
} from "firebase/firestore";
import { ACTOR_NAMES, ACTORS } from "../actors";
import { isAllowed } from "./setUpRules";

const OPERATIONS = {
  get: (firestore, row) => getDocFromServer(doc(firestore, row.collection.name, row.document.id)),
  list: (firestore, row) =>
    getDocsFromServer(
      query(
        collection(firestore, row.collection.name),
        ...(row.listBy ?? []).map((field) => where(field, "==", row.document[field])),
      ),
    ),
  create(firestore, row, actor) {
    const created = row.create?.(actor ?? ACTORS.student) ?? { ...row.document, id: "created" };
    return setDoc(doc(firestore, row.collection.name, created.id), omit(created, ["id"]));
  },
  update: (firestore, row) =>
    updateDoc(
      doc(firestore, row.collection.name, row.document.id),
      row.update ?? omit(row.document, ["id"]),
    ),
  delete: (firestore, row) => deleteDoc(doc(firestore, row.collection.name, row.document.id)),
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

  function tryOperation(row, operation, actorName) {
    const actor = ACTORS[actorName];
    return isAllowed(OPERATIONS[operation](connectAs(actor), row, actor));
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
      }
    });
  }
}
