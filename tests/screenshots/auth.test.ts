import { createRandomPhone } from "../../dev/seed/accounts";
import { captureScreen, enterCode, expectText, findField, tapButton, test } from "../support/e2e";

test("sign-in and sign-up", async ({ openApp }) => {
  const page = await openApp();
  const phone = createRandomPhone();
  await findField(page, "Mobile number").fill("98765");
  await tapButton(page, "Get code");
  await expectText(page, "10-digit");
  await captureScreen(page, "auth/sign-in-invalid");

  await findField(page, "Mobile number").fill(phone.slice(3));
  await captureScreen(page, "auth/sign-in");

  await tapButton(page, "Get code");
  await findField(page, "Six-digit code").fill("000000");
  await expectText(page, "That code isn't right");
  await captureScreen(page, "auth/code-wrong");

  await enterCode(page, phone);
  await findField(page, "Your full name").fill("Ananya Sharma");
  await captureScreen(page, "auth/sign-up");

  await tapButton(page, "Continue");
  await expectText(page, "Join your first batch");
  await captureScreen(page, "home/student-empty");
});
