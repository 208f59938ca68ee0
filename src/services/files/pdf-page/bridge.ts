import type { AppMessage, PageMessage } from "../pdfMessages";

interface HostWindow {
  /** The WebView defines it before the page's script runs. */
  ReactNativeWebView?: { postMessage(text: string): void };
}

export function sendToApp(message: PageMessage): void {
  const text = JSON.stringify(message);
  const webView = (window as HostWindow).ReactNativeWebView;
  if (webView) webView.postMessage(text);
  else window.parent.postMessage(text, "*");
}

export function subscribeToApp(listener: (message: AppMessage) => void): void {
  // Android dispatches on the document and iOS on the window; the capture phase sees both.
  window.addEventListener(
    "message",
    ({ data }) => typeof data === "string" && listener(JSON.parse(data) as AppMessage),
    { capture: true },
  );
}

export function decodeBase64(base64: string): Uint8Array {
  const text = atob(base64);
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index += 1) bytes[index] = text.charCodeAt(index);
  return bytes;
}
