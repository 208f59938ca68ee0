import { parentLinks, users } from "@tarang/domain/auth";
import { chatThreads, listChatContactsContract, openChatThreadContract } from "@tarang/domain/chat";
import { unlinkParentContract } from "@tarang/domain/parents";
import { setUpBackend } from "../../support/backend";
import { buildThread, THREAD_ID } from "../../support/chat/factories";
import { buildParentLink, CLASSMATE, PARENT, STUDENT, TEACHER } from "../../support/factories";

const backend = setUpBackend();

const listContacts = (caller) =>
  backend.call(listChatContactsContract, caller, { studentId: STUDENT.id });
const getThread = () => backend.get(chatThreads, THREAD_ID);

function openThread(caller, contact, student = STUDENT) {
  return backend.call(openChatThreadContract, caller, {
    studentId: student.id,
    contactId: contact.id,
  });
}

async function unlinkStudent() {
  await backend.call(unlinkParentContract, STUDENT, buildParentLink());
  await backend.runTriggers(parentLinks, buildParentLink(), null);
}

test("a parent's contacts are the ward's teachers, by name only", async () => {
  expect(await listContacts(PARENT)).toEqual([{ id: TEACHER.id, name: TEACHER.name }]);
});

test("a teacher's contacts are the student's parents, by name only", async () => {
  expect(await listContacts(TEACHER)).toEqual([{ id: PARENT.id, name: PARENT.name }]);
});

test("a deleted account is not a contact", async () => {
  await backend.save(users, { ...TEACHER, status: "deleted" });

  expect(await listContacts(PARENT)).toEqual([]);
});

test("both sides opening at once give one thread", async () => {
  await Promise.all([openThread(PARENT, TEACHER), openThread(TEACHER, PARENT)]);

  expect(await backend.list(chatThreads)).toEqual([buildThread()]);
});

test("a second ward shares the pair's thread and its unread count", async () => {
  await backend.save(chatThreads, buildThread({ teacherUnreadCount: 2 }));
  await backend.save(parentLinks, buildParentLink(PARENT, CLASSMATE));

  await openThread(PARENT, TEACHER, CLASSMATE);

  expect(await backend.list(chatThreads)).toMatchObject([{ teacherUnreadCount: 2 }]);
});

test("unlinking the only ward leaves the thread without one", async () => {
  await openThread(PARENT, TEACHER);

  await unlinkStudent();

  expect(await getThread()).toMatchObject({ studentId: null, studentName: null });
});

test("unlinking one of two wards moves the thread to the other", async () => {
  await openThread(PARENT, TEACHER);
  await backend.save(parentLinks, buildParentLink(PARENT, CLASSMATE));

  await unlinkStudent();

  expect(await getThread()).toMatchObject({ studentId: CLASSMATE.id, studentName: CLASSMATE.name });
});

test("an unlink that is handled after a new link keeps the thread open", async () => {
  await openThread(PARENT, TEACHER);

  await backend.runTriggers(parentLinks, buildParentLink(), null);

  expect((await getThread()).studentId).toBe(STUDENT.id);
});

test.each([PARENT, TEACHER])("a deleted $role's thread goes at once", async (user) => {
  await openThread(PARENT, TEACHER);

  await backend.runTriggers(users, user, await backend.save(users, { ...user, status: "deleted" }));

  expect(await getThread()).toBeNull();
});
