import { useAssets } from "expo-asset";
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import { WebView } from "react-native-webview";
import pdfViewerAsset from "../../../assets/generated/pdfViewer.html";
import { useColors } from "../../theme";
import type { PdfFrameProps } from "./FileServices";

/** A WebView that is too old for pdf.js loads the page without an error, and sends no message. */
export const PAGE_START_TIMEOUT_MS = 20_000;

export function PhonePdfFrame({ label, ref, onMessage, onFailure }: PdfFrameProps) {
  const colors = useColors();
  const webView = useRef<WebView>(null);
  const [assets, error] = useAssets(pdfViewerAsset);
  const pageUri = assets?.[0]?.localUri;
  const [hasStarted, setHasStarted] = useState(false);

  useImperativeHandle(ref, () => ({ postMessage: (text) => webView.current?.postMessage(text) }));

  const reportFailure = useEffectEvent(onFailure);
  useEffect(() => {
    if (error) reportFailure();
  }, [error]);
  useEffect(() => {
    if (hasStarted) return;
    const timer = setTimeout(() => reportFailure(), PAGE_START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasStarted]);

  if (!pageUri) return null;
  return (
    <WebView
      ref={webView}
      aria-label={label}
      source={{ uri: pageUri }}
      // The WebView would open a URL outside this list in the browser, so the next prop filters.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={({ url }) => url.startsWith("file://")}
      allowFileAccess
      allowingReadAccessToURL={pageUri}
      allowsLinkPreview={false}
      contentInsetAdjustmentBehavior="never"
      onMessage={({ nativeEvent }) => {
        setHasStarted(true);
        onMessage(nativeEvent.data);
      }}
      onError={onFailure}
      onRenderProcessGone={onFailure}
      onContentProcessDidTerminate={onFailure}
      style={{ backgroundColor: colors.transparent }}
    />
  );
}
