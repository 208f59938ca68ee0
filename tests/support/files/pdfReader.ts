import { expect, type Locator, type Page } from "@playwright/test";

/** The pages that the open PDF reader has drawn. */
export function findRenderedPages(page: Page): Locator {
  return page.frameLocator("iframe").last().locator("canvas");
}

export async function expectPdfPage(page: Page, pageNumber: number, pageCount: number) {
  await expect(page.getByText(`Page ${pageNumber} of ${pageCount}`)).toBeVisible();
  const section = page
    .frameLocator("iframe")
    .last()
    .locator("section")
    .nth(pageNumber - 1);
  await expect(section.locator("canvas")).toBeAttached();
}
