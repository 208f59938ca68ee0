// The script of the page that the PDF WebView shows. scripts/buildPdfViewer.ts bundles it.
import { difference } from "es-toolkit/array/difference";
import { maxBy } from "es-toolkit/array/maxBy";
import { debounce } from "es-toolkit/function/debounce";
import { clamp } from "es-toolkit/math/clamp";
import { range } from "es-toolkit/math/range";
import type { PDFDocumentProxy } from "pdfjs-dist/legacy/build/pdf.mjs";
import { sendToApp, subscribeToApp } from "./bridge";
import { openDocument, startWorker } from "./openDocument";
import { PageView } from "./PageView";

const SETTLE_DELAY_MS = 80;

class DocumentView {
  private readonly pages: PageView[];
  private pageNumber = 1;
  private latestUpdateId = 0;

  constructor(pdf: PDFDocumentProxy, aspectRatio: number) {
    this.pages = range(1, pdf.numPages + 1).map((number) => new PageView(pdf, number, aspectRatio));
    document.body.append(...this.pages.map((page) => page.element));
  }

  goToPage(pageNumber: number): void {
    this.pageNumber = clamp(pageNumber, 1, this.pages.length);
    this.pages[this.pageNumber - 1]?.element.scrollIntoView();
  }

  /** Renders the visible pages at the pinch scale, then their neighbours, and releases the rest. */
  async update(): Promise<void> {
    const visiblePages = this.pages.filter((page) => getVisibleFraction(page) > 0);
    const firstIndex = this.pages.findIndex((page) => page === visiblePages[0]);
    const nearbyPages = this.pages.slice(
      Math.max(0, firstIndex - 1),
      firstIndex + visiblePages.length + 1,
    );
    const updateId = ++this.latestUpdateId;
    this.reportPosition(visiblePages);
    difference(this.pages, nearbyPages).forEach((page) => page.release());

    const pinchScale = window.visualViewport?.scale ?? 1;
    await Promise.all(visiblePages.map((page) => page.render(devicePixelRatio * pinchScale)));
    sendToApp({ type: "rendered" });
    if (updateId !== this.latestUpdateId) return;
    for (const page of difference(nearbyPages, visiblePages)) {
      page.render(devicePixelRatio).catch(console.warn);
    }
  }

  /** The current page is the most visible one. Among equals, it stays what it was. */
  private reportPosition(visiblePages: PageView[]): void {
    const candidates = [...this.pages.slice(this.pageNumber - 1, this.pageNumber), ...visiblePages];
    const currentPage = maxBy(candidates, getVisibleFraction);
    if (currentPage) this.pageNumber = this.pages.indexOf(currentPage) + 1;
    sendToApp({ type: "position", pageNumber: this.pageNumber, pageCount: this.pages.length });
  }
}

function getVisibleFraction({ element }: PageView): number {
  const viewportTop = window.visualViewport?.pageTop ?? scrollY;
  const viewportBottom = viewportTop + (window.visualViewport?.height ?? innerHeight);
  const top = Math.max(element.offsetTop, viewportTop);
  const bottom = Math.min(element.offsetTop + element.offsetHeight, viewportBottom);
  return Math.max(0, bottom - top) / element.offsetHeight;
}

function reportFailure(error: unknown): void {
  const isLocked = error instanceof Error && error.name === "PasswordException";
  sendToApp({ type: "failed", reason: isLocked ? "password" : "damaged" });
}

async function showDocument(sizeBytes: number, pageNumber: number): Promise<void> {
  const pdf = await openDocument(sizeBytes);
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  const view = new DocumentView(pdf, width / height);
  // After the first pages, one that fails stays blank, and the others remain readable.
  const scheduleUpdate = debounce(() => void view.update().catch(console.warn), SETTLE_DELAY_MS);
  for (const type of ["scroll", "resize"]) {
    window.addEventListener(type, scheduleUpdate);
    window.visualViewport?.addEventListener(type, scheduleUpdate);
  }
  subscribeToApp((message) => {
    if (message.type !== "goToPage") return;
    view.goToPage(message.pageNumber);
    scheduleUpdate();
  });
  view.goToPage(pageNumber);
  await view.update();
}

subscribeToApp((message) => {
  if (message.type === "open") {
    showDocument(message.sizeBytes, message.pageNumber).catch(reportFailure);
  }
});
void startWorker().then(() => sendToApp({ type: "ready" }));
