import { users } from "@tarang/domain/auth";
import { batches } from "@tarang/domain/courses";
import {
  cancelTestContract,
  correctKeyContract,
  extendTestContract,
  getSolutionsContract,
  onlineTests,
  startAttemptContract,
  submitAttemptContract,
  updateTestContract,
} from "@tarang/domain/online-tests";
import { defineCallable, defineTrigger, type Feature } from "../core";
import { copyBatchName, removeDeletedStudent, userData } from "./copiedData";
import { cancelTest, correctKey, extendTest, updateTest } from "./editing";
import { questionFilePolicy } from "./figures";
import { announceSchedule, sendDueTestNotices } from "./notifying";
import { scoreDueTests } from "./scoring";
import { getSolutions } from "./solutions";
import { startAttempt } from "./startAttempt";
import { submitAttempt, submitOverdueAttempts } from "./submission";

export { publishTest } from "./publishing";
export { requireOwnedTest } from "./testStore";

export const onlineTestsFeature: Feature = {
  callables: [
    defineCallable(startAttemptContract, startAttempt),
    defineCallable(submitAttemptContract, submitAttempt),
    defineCallable(getSolutionsContract, getSolutions),
    defineCallable(updateTestContract, updateTest),
    defineCallable(correctKeyContract, correctKey),
    defineCallable(extendTestContract, extendTest),
    defineCallable(cancelTestContract, cancelTest),
  ],
  triggers: [
    defineTrigger(onlineTests, announceSchedule),
    defineTrigger(users, removeDeletedStudent),
    defineTrigger(batches, copyBatchName),
  ],
  jobs: { submitOverdueAttempts, scoreDueTests, sendDueTestNotices },
  userData,
  filePolicies: { question: questionFilePolicy },
};
