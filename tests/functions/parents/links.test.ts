import { parentLinks, users } from "@tarang/domain/auth";
import { addDuration } from "@tarang/domain/common";
import { inboxItems } from "@tarang/domain/notifications";
import {
  getLinkCodeContract,
  linkWardContract,
  MAX_WARD_COUNT,
  regenerateLinkCodeContract,
  unlinkParentContract,
} from "@tarang/domain/parents";
import { range } from "es-toolkit";
import { ACTORS } from "../../support/actors";
import { getRejectionCode, setUpBackend } from "../../support/backend";
import { buildParentLink, buildUser, CLASSMATE, PARENT, STUDENT } from "../../support/factories";

const backend = setUpBackend();
const NEW_PARENT = ACTORS.unlinkedParent;

const getCode = async (student = STUDENT) =>
  (await backend.call(getLinkCodeContract, student, {})).code;
const regenerateCode = async () =>
  (await backend.call(regenerateLinkCodeContract, STUDENT, {})).code;
const linkWard = (code, parent = NEW_PARENT) => backend.call(linkWardContract, parent, { code });
const listLinks = () => backend.list(parentLinks, { studentId: STUDENT.id });

function buildUsers(role, count) {
  return range(count).map((index) =>
    buildUser({ id: `extra${index}`, role, name: `User ${index}` }),
  );
}

async function deleteAccount(user) {
  await backend.runTriggers(users, user, await backend.save(users, { ...user, status: "deleted" }));
}

test("a code has six characters without look-alikes", async () => {
  expect(await getCode()).toMatch(/^[^0O1IL2Z5S8Ba-z]{6}$/);
});

test("concurrent first requests agree on one code", async () => {
  const [first, second] = await Promise.all([getCode(), getCode()]);

  expect(second).toBe(first);
});

test("a code links the parent whatever its case and spaces", async () => {
  const code = await getCode();

  await linkWard(` ${code.slice(0, 3).toLowerCase()} ${code.slice(3)}`);

  expect(await backend.list(parentLinks, { parentId: NEW_PARENT.id })).toMatchObject([
    { studentId: STUDENT.id, studentName: STUDENT.name, parentName: NEW_PARENT.name },
  ]);
});

test("linking again returns the existing link", async () => {
  expect(await linkWard(await getCode(), PARENT)).toEqual(buildParentLink());
});

test("a regenerated code replaces the old one", async () => {
  const oldCode = await getCode();

  const newCode = await regenerateCode();

  expect(await getRejectionCode(linkWard(oldCode))).toBe("wrongLinkCode");
  expect(await getRejectionCode(linkWard(newCode))).toBeNull();
});

test("regenerating keeps the existing links", async () => {
  await regenerateCode();

  expect(await listLinks()).toHaveLength(1);
});

test("a fifth parent is refused even when two link at once", async () => {
  const parents = buildUsers("parent", 4);
  await backend.saveAll(users, parents);
  await backend.saveAll(
    parentLinks,
    parents.slice(2).map((parent) => buildParentLink(parent)),
  );
  const code = await getCode();

  const results = await Promise.all(
    parents.slice(0, 2).map((parent) => getRejectionCode(linkWard(code, parent))),
  );

  expect(results).toEqual(expect.arrayContaining([null, "tooManyParents"]));
  expect(await listLinks()).toHaveLength(4);
});

test("a ward past the limit is refused", async () => {
  const wards = buildUsers("student", MAX_WARD_COUNT);
  await backend.saveAll(
    parentLinks,
    wards.map((ward) => buildParentLink(NEW_PARENT, ward)),
  );

  expect(await getRejectionCode(linkWard(await getCode()))).toBe("tooManyWards");
});

test("after ten guesses even the right code has to wait", async () => {
  await Promise.all(range(10).map(() => getRejectionCode(linkWard("000000"))));

  expect(await getRejectionCode(linkWard(await getCode()))).toBe("rateLimited");
});

test("a deleted student's code links no one", async () => {
  const code = await getCode();
  await backend.save(users, { ...STUDENT, status: "deleted" });

  expect(await getRejectionCode(linkWard(code))).toBe("wrongLinkCode");
});

test.each([STUDENT, PARENT])("the $role can unlink", async (caller) => {
  await backend.call(unlinkParentContract, caller, { parentId: PARENT.id, studentId: STUDENT.id });

  expect(await listLinks()).toEqual([]);
});

test("the student is told of a new link once", async () => {
  const link = await linkWard(await getCode());

  await backend.runTriggers(parentLinks, null, link);
  await backend.runTriggers(parentLinks, null, link);

  expect(await backend.list(inboxItems)).toMatchObject([
    { userId: STUDENT.id, subjectUserId: NEW_PARENT.id, target: { name: "LinkedParents" } },
  ]);
});

test("the student is told again when an unlinked parent returns", async () => {
  const code = await getCode();
  const link = await linkWard(code);
  await backend.runTriggers(parentLinks, null, link);
  await backend.call(unlinkParentContract, STUDENT, link);
  backend.now = addDuration(backend.now, { minutes: 1 });

  await backend.runTriggers(parentLinks, null, await linkWard(code));

  expect(await backend.list(inboxItems)).toHaveLength(2);
});

test.each([STUDENT, PARENT])("a deleted $role's links go at once, and no others", async (user) => {
  const otherLink = await backend.save(parentLinks, buildParentLink(NEW_PARENT, CLASSMATE));

  await deleteAccount(user);

  expect(await backend.list(parentLinks)).toEqual([otherLink]);
});
