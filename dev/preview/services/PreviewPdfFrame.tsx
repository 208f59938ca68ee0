import { Asset } from "expo-asset";
import { useEffect, useImperativeHandle, useRef } from "react";
import pdfViewerAsset from "../../../assets/generated/pdfViewer.html";
import type { PdfFrameProps } from "../../../src/services/files/FileServices";

/** Shows the same page as the phone's WebView. */
export function PreviewPdfFrame({ label, ref, onMessage }: PdfFrameProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({
    postMessage: (text) => frame.current?.contentWindow?.postMessage(text, location.origin),
  }));
  useEffect(() => {
    function relayMessage({ source, data }: MessageEvent<string>) {
      if (source === frame.current?.contentWindow) onMessage(data);
    }
    addEventListener("message", relayMessage);
    return () => removeEventListener("message", relayMessage);
  }, [onMessage]);
  const { uri } = Asset.fromModule(pdfViewerAsset);
  return <iframe ref={frame} title={label} src={uri} style={{ flex: 1, border: 0 }} />;
}
