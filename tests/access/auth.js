import {
  changeContactContract,
  completeSignUpContract,
  getCapabilitiesContract,
  getServerTimeContract,
  getSignUpStatusContract,
  inviteTeacherContract,
  parentLinks,
  requestCodeContract,
  users,
  verifyCodeContract,
  writeCounters,
} from "@tarang/domain/auth";
import { defineCollection } from "@tarang/domain/common";
import { increment, serverTimestamp } from "firebase/firestore";
import { contactRecords, getContactId } from "../../functions/src/auth/contacts";
import { ACTOR_NAMES, SIGNED_IN } from "../support/actors";
import { buildFirstCount } from "../support/backend/countedWrites";
import { buildParentLink, buildWriteCounter, STUDENT } from "../support/factories";

const USER_FIELDS = ["name", "language", "pushTokens", "mutedCategories"];
const contactRecord = {
  id: getContactId(STUDENT.email),
  contact: STUDENT.email,
  userId: STUDENT.id,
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
    defineServerOnlyRow("invitations"),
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
  ],
};
