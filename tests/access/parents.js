import {
  getLinkCodeContract,
  linkWardContract,
  regenerateLinkCodeContract,
  unlinkParentContract,
} from "@tarang/domain/parents";
import { linkCodes } from "../../functions/src/parents/linkCodes";
import { ACTORS, SIGNED_IN } from "../support/actors";
import { PARENT, STUDENT } from "../support/factories";

const STUDENTS = SIGNED_IN.filter((name) => ACTORS[name].role === "student");

/** @type {import("../support/FeatureAccess").FeatureAccess} */
export const access = {
  collections: [
    {
      collection: linkCodes,
      document: { id: STUDENT.id, studentId: STUDENT.id, code: "K7M3QX", updatedAt: new Date() },
      listBy: ["code"],
      allowed: {},
    },
  ],
  callables: [
    { contract: getLinkCodeContract, arrange: () => ({}), allowed: STUDENTS },
    { contract: regenerateLinkCodeContract, arrange: () => ({}), allowed: STUDENTS },
    {
      contract: linkWardContract,
      arrange: (driver) => driver.call(getLinkCodeContract, STUDENT, {}),
      allowed: ["parent", "unlinkedParent"],
    },
    {
      contract: unlinkParentContract,
      arrange: () => ({ parentId: PARENT.id, studentId: STUDENT.id }),
      allowed: ["student", "parent"],
    },
  ],
};
