import {
  changeContactContract,
  completeSignUpContract,
  getCapabilitiesContract,
  getServerTimeContract,
  getSignUpStatusContract,
  invitations,
  inviteTeacherContract,
  requestCodeContract,
  verifyCodeContract,
  cancelInvitationContract,
  writeCounters,
} from "@tarang/domain/auth";
import { defineCallable, definePublicCallable, defineUserData, type Feature } from "../core";
import { getCapabilities } from "./capabilities";
import { changeContact, contactRecords } from "./contacts";
import { inviteTeacher, cancelInvitation } from "./invitations";
import { completeSignUp, getSignUpStatus, verifyCode } from "./signIn";
import { requestCode } from "./signInCodes";

export { findUserIdByContact, getContactId, releaseContacts } from "./contacts";
export { createInvitation } from "./invitations";
export { canActForStudent, listParentIds } from "./parentAccess";
export { consumeCode } from "./signInCodes";

export const authFeature: Feature = {
  callables: [
    definePublicCallable(getCapabilitiesContract, getCapabilities),
    definePublicCallable(getServerTimeContract, ({ getNow }) => Promise.resolve({ now: getNow() })),
    definePublicCallable(requestCodeContract, requestCode),
    definePublicCallable(verifyCodeContract, verifyCode),
    definePublicCallable(getSignUpStatusContract, getSignUpStatus),
    definePublicCallable(completeSignUpContract, completeSignUp),
    defineCallable(changeContactContract, changeContact),
    defineCallable(inviteTeacherContract, inviteTeacher),
    defineCallable(cancelInvitationContract, cancelInvitation),
  ],
  userData: [
    defineUserData({
      collection: invitations,
      idField: "inviterId",
      isExported: false,
      onPurge: "delete",
    }),
    defineUserData({
      collection: contactRecords,
      idField: "userId",
      isExported: false,
      onPurge: "delete",
    }),
    defineUserData({
      collection: writeCounters,
      idField: "userId",
      isExported: false,
      onPurge: "delete",
    }),
  ],
};
