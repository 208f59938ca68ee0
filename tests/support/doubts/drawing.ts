import { expect, type Page } from "@playwright/test";
import { findButton } from "../e2e/actions";

/** Draws a tick in the open drawing editor, which leaves Undo enabled. */
export async function drawTick(page: Page): Promise<void> {
  const canvas = page.getByRole("img", { name: "Photo to draw on" });
  await expect(canvas.locator("svg")).toBeAttached();
  const box = await canvas.boundingBox();
  if (box === null) throw new Error("The drawing canvas has no bounding box");
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  await page.mouse.move(x, y - 20);
  await page.mouse.down();
  await page.mouse.move(x + 20, y, { steps: 4 });
  await page.mouse.move(x + 70, y - 60, { steps: 4 });
  await page.mouse.up();
  await expect(findButton(page, "Undo")).toBeEnabled();
}
