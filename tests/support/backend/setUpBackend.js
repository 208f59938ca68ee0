import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { AppError, COMMON_ERROR_CODES } from "@tarang/domain/common";
import { BackendDriver } from "../../../dev/BackendDriver";
import { createFakeServices } from "../../../dev/fakeServices";
import { EMULATOR_ENVIRONMENT } from "../../../dev/settings";
import { saveActors } from "../actors";
import { assertQueriesAreIndexed } from "../indexUsage";
import { createProjectId, FAKE_URLS } from "../testProject";

/** Also fails a test whose handler throws a code that its contract does not list. */
class TestDriver extends BackendDriver {
  async call(contract, caller, input) {
    try {
      return await super.call(contract, caller, input);
    } catch (error) {
      const declaredCodes = [...COMMON_ERROR_CODES, ...contract.errors];
      if (error instanceof AppError && !declaredCodes.includes(error.code)) {
        throw new Error(`${contract.name} threw ${error.code}, which its contract does not list`);
      }
      throw error;
    }
  }

  /** Empties the project, and saves the actors again. */
  async reset() {
    const { FIRESTORE_EMULATOR_HOST, FIREBASE_AUTH_EMULATOR_HOST } = EMULATOR_ENVIRONMENT;
    const path = `emulator/v1/projects/${this.projectId}`;
    const options = { method: "DELETE", headers: { Authorization: "Bearer owner" } };
    await fetch(`http://${FIRESTORE_EMULATOR_HOST}/${path}/databases/(default)/documents`, options);
    await fetch(`http://${FIREBASE_AUTH_EMULATOR_HOST}/${path}/accounts`, options);
    await saveActors(this);
  }
}

/**
 * Returns the driver of this test file's own emulator project. Each test starts with the actors,
 * their course and batch, new fakes in `services`, and a clock stopped at the real time.
 *
 * @returns {TestDriver & BackendDriver<import("../../../dev/fakeServices").FakeServices>}
 */
export function setUpBackend({ areIndexesChecked = true } = {}) {
  const dataDirectory = mkdtempSync(join(tmpdir(), "tarang-test-"));
  const driver = new TestDriver(createProjectId(), {});

  beforeEach(async () => {
    Object.assign(
      driver.services,
      createFakeServices({
        dataDirectory: mkdtempSync(join(dataDirectory, "fakes-")),
        ...FAKE_URLS,
      }),
    );
    driver.now = new Date();
    await driver.reset();
  });

  afterAll(async () => {
    rmSync(dataDirectory, { recursive: true });
    await driver.context.firestore.terminate();
    if (areIndexesChecked) await assertQueriesAreIndexed(driver.projectId);
  });

  return driver;
}

/** Resolves to the code of the `AppError` that `promise` rejects with, or to null on success. */
export function getRejectionCode(promise) {
  return promise.then(
    () => null,
    (error) => {
      if (error instanceof AppError) return error.code;
      throw error;
    },
  );
}
