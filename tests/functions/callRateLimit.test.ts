import { addDuration } from "@tarang/domain/common";
import { doubts, setDoubtResolvedContract } from "@tarang/domain/doubts";
import { getRejectionCode, setUpBackend } from "../support/backend";
import { buildDoubt } from "../support/doubts/factories";
import { STUDENT, TEACHER } from "../support/factories";

const backend = setUpBackend();
const doubt = buildDoubt();

function reopenDoubt(caller) {
  const input = { doubtId: doubt.id, isResolved: false };
  return getRejectionCode(backend.call(setDoubtResolvedContract, caller, input));
}

describe("once a caller has made a contract's maxCallsPerHour", () => {
  beforeEach(async () => {
    await backend.save(doubts, doubt);
    for (let count = 0; count < setDoubtResolvedContract.maxCallsPerHour; count += 1) {
      expect(await reopenDoubt(STUDENT)).toBeNull();
    }
  });

  test("only that caller is refused", async () => {
    expect([await reopenDoubt(STUDENT), await reopenDoubt(TEACHER)]).toEqual(["rateLimited", null]);
  });

  test("they can call again an hour later", async () => {
    backend.now = addDuration(backend.now, { hours: 1 });

    expect(await reopenDoubt(STUDENT)).toBeNull();
  });
});
