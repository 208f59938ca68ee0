import { wasActivatedBefore } from "@tarang/domain/courses";
import {
  attempts,
  getTestPhase,
  onlineTests,
  type Attempt,
  type OnlineTest,
} from "@tarang/domain/online-tests";
import { sortBy } from "es-toolkit/array/sortBy";
import {
  combineQueries,
  mapQuery,
  PAGE_SIZE,
  useLiveDocument,
  useLiveList,
  type QueryState,
} from "../../../lib/query";
import { MAX_BATCHES_PER_QUERY } from "../../../lib/queryLimits";
import { useServerNow } from "../../../lib/serverClock";
import { useAccount } from "../../auth";
import { useActiveEnrollments } from "../../courses";

export type PendingTestState = "inProgress" | "open" | "upcoming";
const PENDING_ORDER: PendingTestState[] = ["inProgress", "open", "upcoming"];

export interface PendingTest extends OnlineTest {
  state: PendingTestState;
}

export function useTest(testId: string) {
  return useLiveDocument(onlineTests, testId);
}

/** One page of the tests with `status` in the student's active batches, nearest closing first. */
function useEnrolledTests(status: "published" | "ranked"): QueryState<OnlineTest[]> {
  const enrollments = useActiveEnrollments(useAccount().userId);
  const batchIds = (enrollments.data ?? [])
    .slice(0, MAX_BATCHES_PER_QUERY)
    .map(({ batchId }) => batchId);
  const tests = useLiveList(
    batchIds.length === 0
      ? null
      : {
          collection: onlineTests,
          where: [
            ["batchId", "in", batchIds],
            ["status", "==", status],
          ],
          orderBy: [["closesAt", status === "published" ? "asc" : "desc"]],
          limit: PAGE_SIZE,
        },
  );
  return batchIds.length === 0 ? mapQuery(enrollments, () => []) : tests;
}

function getPendingState(test: OnlineTest, attempt: Attempt | undefined, now: Date) {
  if (attempt) return attempt.status === "in_progress" ? "inProgress" : null;
  const phase = getTestPhase(test, now);
  return phase === "open" || phase === "upcoming" ? phase : null;
}

/** The tests that the signed-in student still has to finish: in progress, open, then upcoming. */
export function usePendingTests(): QueryState<PendingTest[]> {
  const { userId } = useAccount();
  const now = useServerNow();
  const tests = useEnrolledTests("published");
  const unrankedAttempts = useLiveList({
    collection: attempts,
    where: [
      ["studentId", "==", userId],
      ["rank", "==", null],
    ],
  });
  return mapQuery(combineQueries({ tests, unrankedAttempts }), (data) => {
    const pendingTests = data.tests.flatMap((test): PendingTest[] => {
      const attempt = data.unrankedAttempts.find(({ testId }) => testId === test.id);
      const state = getPendingState(test, attempt, now);
      return state === null ? [] : [{ ...test, state }];
    });
    return sortBy(pendingTests, [
      ({ state }) => PENDING_ORDER.indexOf(state),
      ({ state, opensAt, closesAt }) => (state === "upcoming" ? opensAt : closesAt),
    ]);
  });
}

/** Of the latest closed tests, those that the student was enrolled for and did not attempt. */
export function useMissedTests(): QueryState<OnlineTest[]> {
  const { userId } = useAccount();
  const enrollments = useActiveEnrollments(userId);
  const tests = useEnrolledTests("ranked");
  const testIds = (tests.data ?? []).map(({ id }) => id);
  const ownAttempts = useLiveList(
    testIds.length === 0
      ? null
      : {
          collection: attempts,
          where: [
            ["studentId", "==", userId],
            ["testId", "in", testIds],
          ],
        },
  );
  if (testIds.length === 0) return tests;
  return mapQuery(combineQueries({ enrollments, tests, ownAttempts }), (data) =>
    data.tests.filter(
      (test) =>
        !data.ownAttempts.some(({ testId }) => testId === test.id) &&
        data.enrollments.some(
          (enrollment) =>
            enrollment.batchId === test.batchId && wasActivatedBefore(enrollment, test.closesAt),
        ),
    ),
  );
}
