import type { Page } from "@playwright/test";
import { expectText, findField, tapButton } from "../e2e";

const CHECKOUT_BUTTONS = { paid: "Pay", pending: "Leave pending for a minute", failed: "Decline" };

export function findCheckoutButton(page: Page, outcome: keyof typeof CHECKOUT_BUTTONS) {
  return page
    .frameLocator('iframe[title="Checkout"]')
    .getByRole("button", { name: CHECKOUT_BUTTONS[outcome], exact: true });
}

/** Starts on the Pay fee screen, and ends with the gateway's page on show. */
export async function openCheckout(page: Page): Promise<void> {
  await expectText(page, "How would you like to pay?");
  await tapButton(page, /^Pay ₹/);
  await findCheckoutButton(page, "paid").waitFor();
}

/** Starts on the Pay fee screen. */
export async function payThroughCheckout(
  page: Page,
  outcome: keyof typeof CHECKOUT_BUTTONS = "paid",
): Promise<void> {
  await openCheckout(page);
  await findCheckoutButton(page, outcome).click();
}

/** Starts on the Pay fee screen, and ends with the reference in the teacher's queue. */
export async function payByUpi(page: Page, reference: string): Promise<void> {
  await page.getByRole("radio", { name: "UPI to your teacher" }).click();
  await tapButton(page, "Continue");
  await findField(page, "UPI reference (UTR)").fill(reference);
  await tapButton(page, "Send for confirmation");
  await expectText(page, "Sent to your teacher");
}
