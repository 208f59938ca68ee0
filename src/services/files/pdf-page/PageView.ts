import {
  RenderingCancelledException,
  type PDFDocumentProxy,
  type PDFPageProxy,
  type RenderTask,
} from "pdfjs-dist/legacy/build/pdf.mjs";

/** 48 MB a canvas: an A4 page at 350 dpi, within the limit of iOS. */
const MAX_CANVAS_PIXEL_COUNT = 12_000_000;

/** One page's element in the document. It holds a canvas only between `render` and `release`. */
export class PageView {
  readonly element = document.createElement("section");
  private page?: PDFPageProxy;
  private task?: RenderTask;
  /** The width in pixels of the latest `render`, or 0 when released. */
  private requestedWidth = 0;

  constructor(
    private readonly pdf: PDFDocumentProxy,
    private readonly pageNumber: number,
    estimatedAspectRatio: number,
  ) {
    this.element.style.aspectRatio = String(estimatedAspectRatio);
  }

  /** The previous canvas stays on screen until the new one is complete. */
  async render(pixelsPerCssPixel: number): Promise<void> {
    const requestedWidth = Math.round(this.element.clientWidth * pixelsPerCssPixel);
    if (requestedWidth === this.requestedWidth) return;
    this.requestedWidth = requestedWidth;
    this.task?.cancel();
    this.page = await this.pdf.getPage(this.pageNumber);
    if (requestedWidth !== this.requestedWidth) return;

    const { width, height } = this.page.getViewport({ scale: 1 });
    this.element.style.aspectRatio = String(width / height);
    const maxScale = Math.sqrt(MAX_CANVAS_PIXEL_COUNT / (width * height));
    const viewport = this.page.getViewport({ scale: Math.min(requestedWidth / width, maxScale) });
    const canvas = document.createElement("canvas");
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    this.task = this.page.render({ canvas, viewport });
    try {
      await this.task.promise;
      this.removeCanvas();
      this.element.append(canvas);
    } catch (error) {
      if (!(error instanceof RenderingCancelledException)) throw error;
    }
  }

  release(): void {
    if (this.requestedWidth === 0) return;
    this.requestedWidth = 0;
    this.task?.cancel();
    this.removeCanvas();
    this.page?.cleanup();
  }

  private removeCanvas(): void {
    const canvas = this.element.querySelector("canvas");
    if (!canvas) return;
    // WebKit frees a canvas's memory promptly only when it is resized.
    canvas.width = 0;
    canvas.remove();
  }
}
