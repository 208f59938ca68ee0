import { useAssets } from "expo-asset";
import { useEffect, useImperativeHandle, useRef } from "react";
import { WebView } from "react-native-webview";
import pdfViewerAsset from "../../../assets/generated/pdfViewer.html";
import { useColors } from "../../theme";
import type { PdfFrameProps } from "./FileServices";

export function PhonePdfFrame({ label, ref, onMessage, onFailure }: PdfFrameProps) {
  const colors = useColors();
  const webView = useRef<WebView>(null);
  const [assets, error] = useAssets(pdfViewerAsset);
  const pageUri = assets?.[0]?.localUri;

  useImperativeHandle(ref, () => ({ postMessage: (text) => webView.current?.postMessage(text) }));
  useEffect(() => {
    if (error) onFailure();
  }, [error, onFailure]);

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
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={onFailure}
      onRenderProcessGone={onFailure}
      onContentProcessDidTerminate={onFailure}
      style={{ backgroundColor: colors.transparent }}
    />
  );
}
