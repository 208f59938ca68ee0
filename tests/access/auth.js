import {
  changeContactContract,
  completeSignUpContract,
  getCapabilitiesContract,
  getServerTimeContract,
  getSignUpStatusContract,
  invitations,
  inviteTeacherContract,
  parentLinks,
  requestCodeContract,
  users,
  verifyCodeContract,
  cancelInvitationContract,
  writeCounters,
} from "@tarang/domain/auth";
import { defineCollection } from "@tarang/domain/common";
import { increment, serverTimestamp } from "firebase/firestore";
import { contactRecords, getContactId } from "../../functions/src/auth/contacts";
import { ACTOR_NAMES, SIGNED_IN } from "../support/actors";
import { buildFirstCount } from "../support/backend/countedWrites";
import { buildParentLink, buildWriteCounter, STUDENT, TEACHER } from "../support/factories";

const USER_FIELDS = ["name", "language", "pushTokens", "mutedCategories"];
const contactRecord = {
  id: getContactId(STUDENT.email),
  contact: STUDENT.email,
  userId: STUDENT.id,
};
const invitation = {
  id: "sent",
  inviterId: TEACHER.id,
  contact: "colleague@example.com",
  expiresAt: new Date(),
};
const codeInput = { contact: "new@example.com", code: "123456" };

function defineServerOnlyRow(name) {
  return {
    collection: defineCollection(name),
    document: { id: "hash", expiresAt: new Date() },
    allowed: {},
  };
}

/** @type {import("../support/FeatureAccess").FeatureAccess} */
export const access = {
  collections: [
    {
      collection: users,
      document: STUDENT,
      title: "settings",
      update: { language: "hi" },
      editableFields: USER_FIELDS,
      allowed: { get: ["student"], update: ["student"] },
    },
    {
      collection: users,
      document: STUDENT,
      title: "name",
      update: { name: "Ananya S" },
      editableFields: USER_FIELDS,
      counts: { update: (id) => ["rename", id] },
      allowed: { get: ["student"], update: ["student"] },
    },
    {
      collection: parentLinks,
      title: "by parent",
      document: buildParentLink(),
      listBy: ["parentId"],
      allowed: { get: ["student", "parent"], list: ["parent"] },
    },
    {
      collection: parentLinks,
      title: "by student",
      document: buildParentLink(),
      listBy: ["studentId"],
      allowed: { get: ["student", "parent"], list: ["student"] },
    },
    { collection: contactRecords, document: contactRecord, listBy: ["userId"], allowed: {} },
    {
      collection: writeCounters,
      document: buildWriteCounter(STUDENT, "doubt"),
      listBy: ["userId"],
      create: (actor) => buildFirstCount(actor, "rename", "subject1"),
      update: { count: increment(1), countedAt: serverTimestamp() },
      editableFields: ["count", "countedAt", "subjectId"],
      allowed: { get: ["student"], create: SIGNED_IN, update: ["student"] },
    },
    defineServerOnlyRow("signInCodes"),
    { ...defineServerOnlyRow("invitations"), title: "from the operator" },
    {
      collection: invitations,
      title: "from a teacher",
      document: invitation,
      listBy: ["inviterId"],
      allowed: { get: ["teacher"], list: ["teacher"] },
    },
    defineServerOnlyRow("rateLimitCounters"),
  ],
  callables: [
    { contract: getCapabilitiesContract, arrange: () => ({}), allowed: ACTOR_NAMES },
    { contract: getServerTimeContract, arrange: () => ({}), allowed: ACTOR_NAMES },
    { contract: requestCodeContract, arrange: () => codeInput, allowed: ACTOR_NAMES },
    { contract: verifyCodeContract, arrange: () => codeInput, allowed: ACTOR_NAMES },
    {
      contract: getSignUpStatusContract,
      arrange: (driver) => driver.save(contactRecords, contactRecord),
      allowed: ["student"],
    },
    {
      contract: completeSignUpContract,
      async arrange(driver) {
        await driver.save(contactRecords, contactRecord);
        await driver.context.auth.createUser({ uid: STUDENT.id });
        return { role: "student", name: STUDENT.name, language: "en" };
      },
      allowed: ["student"],
    },
    { contract: changeContactContract, arrange: () => codeInput, allowed: SIGNED_IN },
    {
      contract: inviteTeacherContract,
      arrange: () => codeInput,
      allowed: ["teacher", "otherTeacher"],
    },
    {
      contract: cancelInvitationContract,
      arrange: async (driver) => ({
        invitationId: (await driver.save(invitations, invitation)).id,
      }),
      allowed: ["teacher"],
    },
  ],
};
