import { requestCodeContract, users } from "@tarang/domain/auth";
import { addDuration } from "@tarang/domain/common";
import { payments } from "@tarang/domain/fees";
import { fileRecords } from "@tarang/domain/files";
import { PURGE_DELAY_DAYS, requestDeletionContract } from "@tarang/domain/profile";
import { performanceSummaries } from "@tarang/domain/student-performance";
import { seedDemoClass } from "../../../dev/seed/demoClass";
import { createNotebookPhoto, uploadSeedFile } from "../../../dev/seed/files";
import { ALL_SEED_STEPS } from "../../../dev/seed/steps";
import { runScheduledJobs } from "../../../functions/src/features";
import { setUpBackend } from "../../support/backend";
import { accessMatrix } from "../../support/backend/accessMatrix";
import { readAllDocuments, runWithTriggers } from "../../support/backend/firestoreSnapshot";
import { PARENT, STUDENT, TEACHER } from "../../support/factories";

const backend = setUpBackend();

/** One document of every row of the access matrix, and one stored file of every kind. */
async function fillEveryCollection() {
  for (const row of accessMatrix.collections) {
    await row.arrange?.(backend);
    await backend.save(row.collection, row.document);
  }
  for (const { kind, owner, arrange } of accessMatrix.files) {
    const { fileKey } = await uploadSeedFile(
      backend,
      owner,
      kind,
      await createNotebookPhoto(["F = ma"]),
    );
    await arrange(backend, fileKey);
  }
}

async function deleteAndPurge(user) {
  const contactKind = user.email ? "email" : "phone";
  await backend.call(requestCodeContract, null, { contact: user[contactKind] });
  const sender = user.email ? backend.services.emailSender : backend.services.smsSender;
  const code = sender.sent.at(-1).text.slice(0, 6);
  backend.now = backend.context.getNow();
  await runWithTriggers(backend, () =>
    backend.call(requestDeletionContract, user, { contactKind, code }),
  );
  backend.now = addDuration(backend.now, { days: PURGE_DELAY_DAYS });
  await runWithTriggers(backend, () => runScheduledJobs(backend.context));
}

/** The paths of the documents, Auth records and stored files that still identify `user`. */
async function listTraces(user, ownedFiles) {
  const identifiers = [user.id, user.name, user.email ?? user.phone];
  const isTrace = (value) => identifiers.some((text) => JSON.stringify(value).includes(text));
  const documents = Object.entries(await readAllDocuments(backend)).filter(isTrace);
  const authUsers = (await backend.context.auth.listUsers()).users.filter(isTrace);
  const storedFiles = await Promise.all(
    ownedFiles.map(({ id }) => backend.services.fileStorage.readMetadata(id)),
  );
  return [
    ...documents.map(([path]) => path),
    ...authUsers.map(({ uid }) => `auth/${uid}`),
    ...ownedFiles
      .filter((_file, index) => storedFiles[index] !== null)
      .map(({ id }) => `storage/${id}`),
  ];
}

async function purgeAndListTraces(user) {
  const ownedFiles = await backend.list(fileRecords, { ownerId: user.id });
  await deleteAndPurge(user);
  return listTraces(user, ownedFiles);
}

test.each([STUDENT, PARENT, TEACHER])(
  "a purged $role leaves no trace in any collection or file",
  async (user) => {
    await backend.context.auth.createUser({ uid: user.id });
    await fillEveryCollection();

    expect(await purgeAndListTraces(user)).toEqual([]);
  },
);

test("the accounts of a term's real activity leave no trace", async () => {
  // The actors share their names with the demo accounts.
  for (const collection of await backend.context.firestore.listCollections()) {
    await backend.context.firestore.recursiveDelete(collection);
  }
  let demo;
  await runWithTriggers(backend, async () => (demo = await seedDemoClass(backend, ALL_SEED_STEPS)));

  const traces = [];
  for (const user of [demo.student, demo.parent, demo.teacher])
    traces.push(...(await purgeAndListTraces(user)));

  expect(traces).toEqual([]);
}, 300_000);

test("a purged student's payment keeps its amount", async () => {
  await fillEveryCollection();
  const [{ amountMinor }] = await backend.list(payments, { studentId: STUDENT.id });

  await deleteAndPurge(await backend.get(users, STUDENT.id));

  expect(await backend.list(payments)).toContainEqual(
    expect.objectContaining({ amountMinor, studentId: "" }),
  );
});

test("a purged teacher's student keeps their performance", async () => {
  await fillEveryCollection();

  await deleteAndPurge(await backend.get(users, TEACHER.id));

  expect(await backend.list(performanceSummaries, { studentId: STUDENT.id })).toMatchObject([
    { teacherId: "" },
  ]);
});
