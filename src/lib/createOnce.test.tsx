import { postingSuspensions } from "@tarang/domain/auth";
import { AppError, defineCollection } from "@tarang/domain/common";
import { renderScreen } from "../../tests/support/app/renderScreen";
import { STUDENT } from "../../tests/support/factories";
import { useCreateOnce } from "./createOnce";

const notes = defineCollection("notes");

/** Tries to create a note that the rules deny, with `documents` in the database. */
async function createDeniedNote(documents) {
  const onRender = jest.fn();
  function Probe() {
    onRender(useCreateOnce());
    return null;
  }
  const { database } = await renderScreen(Probe, { documents });
  database.commit = jest.fn().mockRejectedValue(new AppError("forbidden"));
  const [createOnce] = onRender.mock.lastCall;
  return createOnce(notes, "note1", {});
}

test("a denied repetition of a stored document succeeds", async () => {
  await expect(createDeniedNote([[notes, { id: "note1" }]])).resolves.toBeUndefined();
});

test("a denial during a posting suspension is reported as a rate limit", async () => {
  const suspension = { id: `notes_${STUDENT.id}`, expiresAt: new Date(Date.now() + 60_000) };

  await expect(createDeniedNote([[postingSuspensions, suspension]])).rejects.toMatchObject({
    code: "rateLimited",
  });
});

test("any other denial stays forbidden", async () => {
  await expect(createDeniedNote([])).rejects.toMatchObject({ code: "forbidden" });
});
