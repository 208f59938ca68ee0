import { MAX_WRITES_PER_WINDOW, writeCounters } from "@tarang/domain/auth";
import { addDuration, joinIds } from "@tarang/domain/common";
import { doubts } from "@tarang/domain/doubts";
import { omit, range } from "es-toolkit";
import { deleteDoc, doc, serverTimestamp, setDoc } from "firebase/firestore";
import { commitCounted } from "../../src/lib/countedCommit";
import { setDocument } from "../../src/services";
import { createFirestoreDatabase } from "../../src/services/backend/firestoreDatabase";
import {
  buildFirstCount,
  createCountedBatch,
  getRejectionCode,
  isAllowed,
  setUpRules,
} from "../support/backend";
import { buildDoubt } from "../support/doubts/factories";
import { buildWriteCounter, CLASSMATE, STUDENT } from "../support/factories";

jest.mock("@react-native-async-storage/async-storage", () => ({}));

const { backend, connectAs } = setUpRules();
const MAX_DOUBT_COUNT = MAX_WRITES_PER_WINDOW.doubt;
const buildDoubtFields = () => omit(buildDoubt({ createdAt: serverTimestamp() }), ["id"]);

function saveCounter({ kind = "doubt", count, ageMin = 0 }) {
  const windowStartedAt = addDuration(new Date(), { minutes: -ageMin });
  return backend.save(writeCounters, buildWriteCounter(STUDENT, kind, { count, windowStartedAt }));
}

describe("a counter", () => {
  function canWrite({ id, ...fields }) {
    return isAllowed(setDoc(doc(connectAs(STUDENT), writeCounters.name, id), fields));
  }
  const canAdvance = (counter, fields) =>
    canWrite({ ...counter, count: counter.count + 1, countedAt: serverTimestamp(), ...fields });
  const canStart = (fields) => canWrite({ ...buildFirstCount(STUDENT, "doubt", "id"), ...fields });

  test.each(Object.entries(MAX_WRITES_PER_WINDOW))("of %s stops at %i", async (kind, maxCount) => {
    const counter = await saveCounter({ kind, count: maxCount - 1 });

    expect(await canAdvance(counter)).toBe(true);
    expect(await canAdvance({ ...counter, count: maxCount })).toBe(false);
  });

  test.each([
    [59, false],
    [61, true],
  ])("can start again after %i minutes: %s", async (ageMin, expected) => {
    await saveCounter({ count: MAX_DOUBT_COUNT, ageMin });

    expect(await canStart()).toBe(expected);
  });

  test.each([
    ["keep its count", { count: 5 }],
    ["go back", { count: 4 }],
    ["backdate its window", { windowStartedAt: new Date(0) }],
    ["forge the time of the count", { countedAt: new Date("2099-01-01") }],
  ])("cannot %s", async (_description, fields) => {
    expect(await canAdvance(await saveCounter({ count: 5 }), fields)).toBe(false);
  });

  test.each([
    ["a backdated window", { windowStartedAt: new Date(0) }],
    ["the limit of another kind", { kind: "chatMessage" }],
    ["an unknown kind", { id: joinIds("other", STUDENT.id), kind: "other" }],
    ["another owner", { id: joinIds("doubt", CLASSMATE.id), userId: CLASSMATE.id }],
    ["an extra field", { isExempt: true }],
  ])("cannot start with %s", async (_description, fields) => {
    expect(await canStart(fields)).toBe(false);
  });
});

describe("a count", () => {
  test("admits one doubt only", async () => {
    const firestore = connectAs(STUDENT);
    const batch = createCountedBatch(firestore, STUDENT, "doubt", "first");

    for (const id of ["first", "second"])
      batch.set(doc(firestore, "doubts", id), buildDoubtFields());

    expect(await isAllowed(batch.commit())).toBe(false);
  });

  test("admits nothing in a later commit", async () => {
    await backend.save(writeCounters, buildWriteCounter(STUDENT, "doubt", { subjectId: "first" }));

    const write = setDoc(doc(connectAs(STUDENT), "doubts", "first"), buildDoubtFields());

    expect(await isAllowed(write)).toBe(false);
  });
});

describe("the app's counted commit", () => {
  /** `connectAs` gives a connection per user object, so a copy stands for another phone. */
  const phones = [STUDENT, { ...STUDENT }];

  function askDoubt(id, phone = STUDENT) {
    const database = createFirestoreDatabase(connectAs(phone));
    const count = { kind: "doubt", userId: STUDENT.id, subjectId: id };
    const write = setDocument(doubts, id, buildDoubtFields());
    return getRejectionCode(commitCounted(database, count, [write]));
  }

  test("accepts simultaneous first posts from two phones", async () => {
    const codes = await Promise.all(phones.map((phone, index) => askDoubt(`id${index}`, phone)));

    expect(codes).toEqual([null, null]);
  });

  test("accepts simultaneous posts from one phone across the start of a window", async () => {
    await saveCounter({ count: MAX_DOUBT_COUNT - 1, ageMin: 61 });

    const codes = await Promise.all(range(5).map((index) => askDoubt(`id${index}`)));

    expect(codes).toEqual([null, null, null, null, null]);
  });

  test("stops a burst from two phones at the limit", async () => {
    await saveCounter({ count: MAX_DOUBT_COUNT - 3 });

    await Promise.all(range(8).map((index) => askDoubt(`id${index}`, phones[index % 2])));

    expect(await backend.list(doubts)).toHaveLength(3);
  });

  test("still counts a doubt that was deleted", async () => {
    await saveCounter({ count: MAX_DOUBT_COUNT - 1 });
    await askDoubt("first");
    await deleteDoc(doc(connectAs(STUDENT), "doubts", "first"));

    expect(await askDoubt("second")).toBe("hourlyLimitReached");
  });
});
