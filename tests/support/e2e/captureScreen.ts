import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

const OUTPUT_DIRECTORY = "screenshots";
const SMALL_VIEWPORT = { width: 360, height: 640 };
const LARGE_TEXT_SCALE = 1.35;

const ACCESSIBILITY_RULES = [
  "color-contrast",
  "button-name",
  "label",
  "image-alt",
  "role-img-alt",
  "aria-command-name",
  "aria-input-field-name",
  "aria-toggle-field-name",
  "aria-progressbar-name",
];

/**
 * The browser has no system text size, so each text element is scaled in place. A toolbar is left
 * out, because on a phone its labels shrink to fit.
 */
function scaleText(page: Page, scale: number): Promise<void> {
  return page.evaluate((factor) => {
    document.getElementById("text-scale")?.remove();
    if (factor === 1) return;
    const rules = [
      ...document.querySelectorAll<HTMLElement>("[dir=auto], [dir=auto] span, input, textarea"),
    ].map((element, index) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.textIndex = String(index);
      if (!fontFamily.includes("Poppins") || element.closest("[role=toolbar]")) return "";
      return `[data-text-index="${index}"]{font-size:calc(${fontSize}*${factor})!important;line-height:calc(${lineHeight}*${factor})!important}`;
    });
    document.head.insertAdjacentHTML(
      "beforeend",
      `<style id="text-scale">${rules.join("")}</style>`,
    );
  }, scale);
}

/** Saves the first screenshot that equals the one before it, so that animations have ended. */
async function saveStableScreenshot(page: Page, path: string): Promise<void> {
  const maxAttemptCount = 3;
  let previous = await page.screenshot({ path });
  for (let attempt = 0; attempt < maxAttemptCount; attempt += 1) {
    const current = await page.screenshot({ path });
    if (current.equals(previous)) return;
    previous = current;
  }
}

async function checkAccessibility(page: Page, name: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, runOnly: ACCESSIBILITY_RULES })
    .analyze();
  const problems = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary ?? ""} ${node.html.slice(-120)}`),
  );
  expect.soft(problems, `accessibility of ${name}`).toEqual([]);
}

/**
 * Writes `{name}.light.png`, `{name}.dark.png` and, at 360×640 with large text, `{name}.small.png`.
 * It also checks labels and contrast in both themes. `name` is `{feature}/{screen}-{state}`.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const viewport = page.viewportSize() ?? SMALL_VIEWPORT;
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await saveStableScreenshot(page, `${OUTPUT_DIRECTORY}/${name}.${colorScheme}.png`);
    await checkAccessibility(page, `${name} (${colorScheme})`);
  }
  await page.setViewportSize(SMALL_VIEWPORT);
  await scaleText(page, LARGE_TEXT_SCALE);
  await saveStableScreenshot(page, `${OUTPUT_DIRECTORY}/${name}.small.png`);
  await scaleText(page, 1);
  await page.setViewportSize(viewport);
}
