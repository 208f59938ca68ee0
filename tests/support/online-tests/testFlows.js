import { addDuration } from "@tarang/domain/common";
import {
  answerSheets,
  attempts,
  getAttemptId,
  onlineTests,
  startAttemptContract,
  submitAttemptContract,
} from "@tarang/domain/online-tests";
import { STUDENT } from "../factories";
import { listInboxTitles } from "../notifications/inbox";
import { buildEntries } from "./factories";

/** The steps of the test that `saveTest` stores, through the real handlers. */
export function createTestFlows(backend, testId = "test1") {
  const flows = {
    testId,
    advanceClock(duration) {
      backend.now = addDuration(backend.now, duration);
    },
    getTest: () => backend.get(onlineTests, testId),
    getAttempt: (student = STUDENT) => backend.get(attempts, getAttemptId(testId, student.id)),
    start: (student = STUDENT) => backend.call(startAttemptContract, student, { testId }),
    async submit(values, { student = STUDENT, revision = 1, isTimeUp = false } = {}) {
      const input = { testId, entries: buildEntries(values, revision), isTimeUp };
      return (await backend.call(submitAttemptContract, student, input)).attempt;
    },
    async takeTest(student, values) {
      await flows.start(student);
      return flows.submit(values, { student });
    },
    /** Updates the student's sheet, as the app does. */
    async saveAnswers(values, revision = 1) {
      const sheet = await backend.get(answerSheets, getAttemptId(testId, STUDENT.id));
      const entriesJson = JSON.stringify(buildEntries(values, revision));
      await backend.save(answerSheets, { ...sheet, entriesJson });
    },
    async closeTest() {
      backend.now = addDuration((await flows.getTest()).closesAt, { seconds: 6 });
      await backend.runJob("scoreDueTests");
    },
    listNoticeTitles: (user) => listInboxTitles(backend, user),
  };
  return flows;
}
