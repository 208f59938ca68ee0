import type { DeviceServices, DocumentStore } from "../../../src/services";
import { PreviewDatePicker } from "./PreviewDatePicker";

const DOCUMENT_CACHE = "documents";

const documentStore: DocumentStore = {
  async read(name) {
    const response = await (await caches.open(DOCUMENT_CACHE)).match(`/${name}`);
    return response ? response.text() : null;
  },
  async write(name, text) {
    await (await caches.open(DOCUMENT_CACHE)).put(`/${name}`, new Response(text));
  },
  async remove(name) {
    await (await caches.open(DOCUMENT_CACHE)).delete(`/${name}`);
  },
  async clear() {
    await caches.delete(DOCUMENT_CACHE);
  },
};

function downloadText(fileName: string, mime: string, text: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: mime }));
  Object.assign(document.createElement("a"), { href, download: fileName }).click();
  return Promise.resolve();
}

/** What a phone would hand to another app is logged as `{action}: {value}`. */
function logHandoff(action: string, value = ""): Promise<void> {
  console.info(`${action}: ${value}`);
  return Promise.resolve();
}

export function createPreviewDeviceServices(initialLink: string | null): DeviceServices {
  return {
    DatePicker: PreviewDatePicker,
    documentStore,
    links: {
      getInitialUrl: () => Promise.resolve(initialLink),
      subscribe: () => () => undefined,
      openUrl: (url) => logHandoff("openUrl", url),
      openSettings: () => logHandoff("openSettings"),
    },
    sharing: {
      shareText: (message) => logHandoff("shareText", message),
      shareTextFile: ({ fileName, mime, text }) => downloadText(fileName, mime, text),
      sharePdf: ({ fileName, html }) => downloadText(`${fileName}.html`, "text/html", html),
    },
    lockOrientation: (orientation) => logHandoff("lockOrientation", orientation),
  };
}
