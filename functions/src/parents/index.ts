import { parentLinks, users } from "@tarang/domain/auth";
import {
  getLinkCodeContract,
  linkWardContract,
  regenerateLinkCodeContract,
  unlinkParentContract,
} from "@tarang/domain/parents";
import { defineCallable, defineTrigger, defineUserData, type Feature } from "../core";
import { getLinkCode, linkCodes, regenerateLinkCode } from "./linkCodes";
import { linkWard, notifyStudentOfLink, removeLinksOfDeletedUser, unlinkParent } from "./links";

export const parentsFeature: Feature = {
  callables: [
    defineCallable(getLinkCodeContract, getLinkCode),
    defineCallable(regenerateLinkCodeContract, regenerateLinkCode),
    defineCallable(linkWardContract, linkWard),
    defineCallable(unlinkParentContract, unlinkParent),
  ],
  triggers: [
    defineTrigger(parentLinks, notifyStudentOfLink),
    defineTrigger(users, removeLinksOfDeletedUser),
  ],
  userData: [
    defineUserData({
      collection: parentLinks,
      idField: "parentId",
      nameField: "parentName",
      isExported: true,
      onPurge: "delete",
    }),
    defineUserData({
      collection: parentLinks,
      idField: "studentId",
      nameField: "studentName",
      isExported: true,
      onPurge: "delete",
    }),
    defineUserData({
      collection: linkCodes,
      idField: "studentId",
      isExported: false,
      onPurge: "delete",
    }),
  ],
};
