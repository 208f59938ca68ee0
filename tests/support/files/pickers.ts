import type { Page } from "@playwright/test";
import type { SeedFile } from "../../../dev/seed/files";
import { tapButton } from "../e2e/actions";

/** Taps the button that opens a system picker, such as "Gallery" or "PDF", and picks `files`. */
export async function pickFiles(page: Page, buttonName: string, files: SeedFile[]): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    tapButton(page, buttonName),
  ]);
  await chooser.setFiles(
    files.map(({ name, mime, bytes }) => ({ name, mimeType: mime, buffer: bytes })),
  );
}
