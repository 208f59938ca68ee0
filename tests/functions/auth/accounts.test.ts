import {
  changeContactContract,
  completeSignUpContract,
  invitations,
  inviteTeacherContract,
  requestCodeContract,
  users,
  cancelInvitationContract,
} from "@tarang/domain/auth";
import { signUp } from "../../../dev/seed/accounts";
import {
  contactRecords,
  findUserIdByContact,
  reserveUserId,
} from "../../../functions/src/auth/contacts";
import { getRejectionCode, setUpBackend } from "../../support/backend";
import { TEACHER } from "../../support/factories";

const backend = setUpBackend();
const EMAIL = "diya@example.com";

async function verifyContact(contact) {
  const id = await reserveUserId(backend.context, contact);
  await backend.context.auth.createUser({ uid: id });
  return { id };
}

function completeSignUp(caller, role) {
  return backend.call(completeSignUpContract, caller, { role, name: "Diya Patel", language: "en" });
}

async function getRoleClaim({ id }) {
  return (await backend.context.auth.getUser(id)).customClaims.role;
}

async function changeEmail(user, contact) {
  await backend.call(requestCodeContract, null, { contact });
  const code = backend.services.emailSender.sent.at(-1).text.slice(0, 6);
  return backend.call(changeContactContract, user, { contact, code });
}

test("a role is picked once", async () => {
  const caller = await verifyContact(EMAIL);
  await completeSignUp(caller, "student");

  await completeSignUp(caller, "parent");

  expect(await getRoleClaim(caller)).toBe("student");
});

test("a contact expires only until its sign-up is complete", async () => {
  const caller = await verifyContact(EMAIL);
  const [reserved] = await backend.list(contactRecords);

  await completeSignUp(caller, "student");

  const [completed] = await backend.list(contactRecords);
  expect([reserved.expiresAt > backend.now, completed.expiresAt]).toEqual([true, null]);
});

test("the teacher role is refused without an invitation", async () => {
  const caller = await verifyContact(EMAIL);

  expect(await getRejectionCode(completeSignUp(caller, "teacher"))).toBe("notInvited");
});

test("an invited contact signs up as a teacher", async () => {
  await backend.call(inviteTeacherContract, TEACHER, { contact: "Diya@example.com" });
  const caller = await verifyContact(EMAIL);

  await completeSignUp(caller, "teacher");

  expect(await getRoleClaim(caller)).toBe("teacher");
});

test("a cancelled invitation no longer grants the teacher role", async () => {
  await backend.call(inviteTeacherContract, TEACHER, { contact: EMAIL });
  const [{ id }] = await backend.list(invitations, { inviterId: TEACHER.id });

  await backend.call(cancelInvitationContract, TEACHER, { invitationId: id });

  const signUpAttempt = completeSignUp(await verifyContact(EMAIL), "teacher");
  expect(await getRejectionCode(signUpAttempt)).toBe("notInvited");
});

test("cancelling an invitation twice succeeds", async () => {
  await backend.call(inviteTeacherContract, TEACHER, { contact: EMAIL });
  const [{ id }] = await backend.list(invitations, { inviterId: TEACHER.id });
  await backend.call(cancelInvitationContract, TEACHER, { invitationId: id });

  const repetition = backend.call(cancelInvitationContract, TEACHER, { invitationId: id });

  expect(await getRejectionCode(repetition)).toBeNull();
});

test("inviting an existing student is refused", async () => {
  await signUp(backend, { role: "student", name: "Diya Patel", contact: EMAIL });

  const invitation = backend.call(inviteTeacherContract, TEACHER, { contact: EMAIL });

  expect(await getRejectionCode(invitation)).toBe("contactInUse");
});

test("an added e-mail address keeps the phone number", async () => {
  const user = await signUp(backend, { role: "student", name: "Diya Patel" });

  await changeEmail(user, EMAIL);

  expect(await backend.get(users, user.id)).toMatchObject({ phone: user.phone, email: EMAIL });
});

test("a replaced address no longer reaches the account", async () => {
  const user = await signUp(backend, { role: "student", name: "Diya Patel", contact: EMAIL });

  await changeEmail(user, "new@example.com");

  expect(await findUserIdByContact(backend.context, EMAIL)).toBeNull();
});

test("another account's address cannot be taken", async () => {
  await signUp(backend, { role: "parent", name: "Suresh Patel", contact: EMAIL });
  const user = await signUp(backend, { role: "student", name: "Diya Patel" });

  expect(await getRejectionCode(changeEmail(user, EMAIL))).toBe("contactInUse");
});
