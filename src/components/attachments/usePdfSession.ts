import type { Attachment } from "@tarang/domain/files";
import { range } from "es-toolkit/math/range";
import { useRef, useState } from "react";
import { useAccountStorage } from "../../lib/accountStorage";
import { reportError } from "../../lib/reportError";
import { useServices } from "../../services";
import type { AppMessage, PageMessage, PdfFailure } from "../../services/files/pdfMessages";

/** Stays below the engine's limit on the arguments of one call. */
const MAX_ARGUMENT_COUNT = 8192;

export interface PdfPosition {
  pageNumber: number;
  pageCount: number;
}

function encodeBase64(bytes: Uint8Array): string {
  const pieces = range(0, bytes.length, MAX_ARGUMENT_COUNT).map((offset) =>
    String.fromCharCode(...bytes.subarray(offset, offset + MAX_ARGUMENT_COUNT)),
  );
  return btoa(pieces.join(""));
}

/** The app's side of the PDF page: it supplies the file in parts, and remembers the last page. */
export function usePdfSession({ fileKey, sizeBytes }: Attachment, onFailure: () => void) {
  const { fileCache, mediaStore } = useServices();
  const storage = useAccountStorage();
  const frameRef = useRef<{ postMessage(text: string): void }>(null);
  const [position, setPosition] = useState<PdfPosition | null>(null);
  const [isRendered, setIsRendered] = useState(false);
  const [failure, setFailure] = useState<PdfFailure | null>(null);
  const lastPageKey = `pdf-page:${fileKey}`;

  function sendToPage(message: AppMessage): void {
    frameRef.current?.postMessage(JSON.stringify(message));
  }

  async function handleMessage(message: PageMessage): Promise<void> {
    switch (message.type) {
      case "ready": {
        const pageNumber = (await storage.readValue<number>(lastPageKey)) ?? 1;
        return sendToPage({ type: "open", sizeBytes, pageNumber });
      }
      case "readPart": {
        const { requestId, offset, length } = message;
        // The file may have been removed from the phone since it was opened.
        await mediaStore.load(fileKey);
        const bytes = await fileCache.readBytes(fileKey, offset, length);
        return sendToPage({ type: "part", requestId, base64: encodeBase64(bytes) });
      }
      case "position":
        setPosition(message);
        return storage.writeValue(lastPageKey, message.pageNumber).catch(reportError);
      case "rendered":
        return setIsRendered(true);
      case "failed":
        return setFailure(message.reason);
    }
  }

  return {
    frameRef,
    position: isRendered ? position : null,
    failure,
    goToPage: (pageNumber: number) => sendToPage({ type: "goToPage", pageNumber }),
    onMessage: (text: string) => {
      handleMessage(JSON.parse(text) as PageMessage).catch((error: unknown) => {
        reportError(error);
        onFailure();
      });
    },
  };
}
