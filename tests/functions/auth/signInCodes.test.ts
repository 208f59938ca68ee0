import { requestCodeContract, verifyCodeContract } from "@tarang/domain/auth";
import { addDuration } from "@tarang/domain/common";
import { countBy, range } from "es-toolkit";
import { findUserIdByContact } from "../../../functions/src/auth";
import { getRejectionCode, setUpBackend } from "../../support/backend";

const backend = setUpBackend();
const PHONE = "+919876543210";

async function requestCode(contact = PHONE) {
  await backend.call(requestCodeContract, null, { contact });
  return backend.services.smsSender.sent.at(-1).text.slice(0, 6);
}

function tryCode(code, contact = PHONE) {
  return getRejectionCode(backend.call(verifyCodeContract, null, { contact, code }));
}

function getWrongCode(code) {
  return code === "000000" ? "000001" : "000000";
}

test("the sent code signs in, also when pasted with spaces", async () => {
  const code = await requestCode();

  expect(await tryCode(` ${code.slice(0, 3)} ${code.slice(3)}`)).toBeNull();
});

test("an e-mail code is sent in the requested language", async () => {
  await backend.call(requestCodeContract, null, { contact: " Diya@Example.com", language: "hi" });

  expect(backend.services.emailSender.sent).toMatchObject([
    { to: "diya@example.com", subject: expect.stringContaining("कोड") },
  ]);
});

test("the code is stored only as a hash", async () => {
  const code = await requestCode();

  const { docs } = await backend.context.firestore.collection("signInCodes").get();

  expect(JSON.stringify(docs[0].data())).not.toContain(`"${code}"`);
});

test("a code works once", async () => {
  const code = await requestCode();
  await tryCode(code);

  expect(await tryCode(code)).toBe("codeExpired");
});

test("a code expires after ten minutes", async () => {
  const code = await requestCode();
  backend.now = addDuration(backend.now, { minutes: 10 });

  expect(await tryCode(code)).toBe("codeExpired");
});

test("a new code replaces the old one", async () => {
  const oldCode = await requestCode();
  await requestCode();

  expect(await tryCode(oldCode)).toBe("wrongCode");
});

test("parallel guesses count against the five attempts", async () => {
  const wrongCode = getWrongCode(await requestCode());

  const results = await Promise.all(range(7).map(() => tryCode(wrongCode)));

  expect(countBy(results, String)).toEqual({ wrongCode: 5, tooManyGuesses: 2 });
});

test("failed guesses are capped per day across codes", async () => {
  for (const _codeIndex of range(4)) {
    const wrongCode = getWrongCode(await requestCode());
    for (const _guessIndex of range(5)) await tryCode(wrongCode);
  }

  expect(await tryCode(await requestCode())).toBe("rateLimited");
});

test("a ninth request for one contact within the hour is refused", async () => {
  for (const _index of range(8)) await requestCode();

  expect(await getRejectionCode(requestCode())).toBe("rateLimited");
});

test("a classroom on one address can request codes together", async () => {
  await Promise.all(
    range(60).map((index) => requestCode(`98765000${String(index).padStart(2, "0")}`)),
  );

  expect(backend.services.smsSender.sent).toHaveLength(60);
});

test("two spellings of a number reach one account", async () => {
  await tryCode(await requestCode("98765 43210"), "09876543210");
  const expected = await findUserIdByContact(backend.context, PHONE);

  await tryCode(await requestCode("+91 98765-43210"), "919876543210");

  expect([expected, await findUserIdByContact(backend.context, PHONE)]).toEqual([
    expect.any(String),
    expected,
  ]);
});

test("a phone number is refused when no SMS sender is configured", async () => {
  delete backend.services.smsSender;

  expect(await getRejectionCode(requestCode())).toBe("smsUnavailable");
});

test("a provider failure is reported without logging the contact", async () => {
  jest.spyOn(backend.services.smsSender, "send").mockRejectedValue(new Error(`${PHONE} rejected`));
  const logError = jest.spyOn(console, "error").mockImplementation();

  expect(await getRejectionCode(requestCode())).toBe("codeNotSent");
  expect(logError.mock.calls.join()).not.toContain(PHONE);
});
