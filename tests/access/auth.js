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
  postingSuspensions,
} from "@tarang/domain/auth";
import { defineCollection } from "@tarang/domain/common";
import { contactRecords, getContactId } from "../../functions/src/auth/contacts";
import { ACTOR_NAMES, SIGNED_IN } from "../support/actors";
import { buildParentLink, STUDENT } from "../support/factories";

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
      update: { name: "Ananya S" },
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
      collection: postingSuspensions,
      document: { id: `doubts_${STUDENT.id}`, userId: STUDENT.id, expiresAt: new Date() },
      listBy: ["userId"],
      update: { expiresAt: new Date(0) },
      allowed: { get: ["student"] },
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
