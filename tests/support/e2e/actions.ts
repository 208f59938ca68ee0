import { expect, type Locator, type Page } from "@playwright/test";
import type { SentMessage } from "../../../dev/panel/SentMessage";
import { getProvidersUrl, PREVIEW_URL } from "../../../dev/settings";

type Name = string | RegExp;

// Screens further down the stack stay in the page, so only what is visible is matched.

export function findText(page: Page, text: Name): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}

export function findButton(page: Page, name: Name): Locator {
  return page.getByRole("button", { name, exact: true }).last();
}

export function findField(page: Page, label: string): Locator {
  return page.getByRole("textbox", { name: label, exact: true }).last();
}

export function tapButton(page: Page, name: Name): Promise<void> {
  return findButton(page, name).click();
}

/** A row's name is its title followed by its details. */
export function tapRow(page: Page, title: string): Promise<void> {
  return page.getByRole("button", { name: title }).first().click();
}

export function tapTab(page: Page, name: string): Promise<void> {
  return page.getByRole("tab", { name, exact: true }).first().click();
}

export function expectText(page: Page, text: Name): Promise<void> {
  return expect(findText(page, text)).toBeVisible();
}

/** Airplane mode. Unlike `context.setOffline`, it lets `page.reload()` restart the app. */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  const context = page.context();
  if (isOffline) {
    // Chromium treats a page fulfilled by a route as public, and would keep it from the emulators.
    await context.grantPermissions(["local-network-access"]);
    await context.route(
      (url) => url.origin !== PREVIEW_URL,
      (route) => route.abort("internetdisconnected"),
    );
    // The app's own files are on the phone, so they are fetched outside the browser.
    await context.route(`${PREVIEW_URL}/**`, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
    await context.setOffline(true);
  } else {
    await context.unrouteAll({ behavior: "ignoreErrors" });
    await context.setOffline(false);
  }
}

export async function listSentMessages(to: string): Promise<SentMessage[]> {
  const response = await fetch(`${getProvidersUrl()}/panel/messages?to=${encodeURIComponent(to)}`);
  return (await response.json()) as SentMessage[];
}

/** Types the last code that was sent to `contact` into the open code screen. */
export async function enterCode(page: Page, contact: string): Promise<void> {
  await expectText(page, "Enter your code");
  const [message] = await listSentMessages(contact);
  await findField(page, "Six-digit code").fill(message?.text.slice(0, 6) ?? "");
}

/** Signs in through the screens, with an e-mail address or an E.164 number. */
export async function signInWithCode(page: Page, contact: string): Promise<void> {
  const label = contact.includes("@") ? "E-mail address" : "Mobile number";
  await findField(page, label).fill(contact.replace("+91", ""));
  await tapButton(page, "Get code");
  await enterCode(page, contact);
}
