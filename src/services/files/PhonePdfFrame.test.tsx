import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useAssets } from "expo-asset";
import { createRef } from "react";
import { PAGE_START_TIMEOUT_MS, PhonePdfFrame } from "./PhonePdfFrame";

const PAGE_URI = "file:///cache/pdfViewer.html";
const mockPostMessage = jest.fn();

jest.mock("../../../assets/generated/pdfViewer.html", () => 1);
jest.mock("expo-asset", () => ({ useAssets: jest.fn() }));
jest.mock("react-native-webview", () => {
  const { createElement, useImperativeHandle } = jest.requireActual("react");
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
    return createElement("WebView", props);
  }
  return { WebView };
});

function renderFrame() {
  const props = { ref: createRef(), onMessage: jest.fn(), onFailure: jest.fn() };
  render(<PhonePdfFrame label="Notes" {...props} />);
  return props;
}

const getWebView = () => screen.getByLabelText("Notes");
const sendFromPage = (data) => fireEvent(getWebView(), "message", { nativeEvent: { data } });
const passStartTimeout = () => act(() => jest.advanceTimersByTime(PAGE_START_TIMEOUT_MS));

beforeEach(() => {
  jest.useFakeTimers();
  useAssets.mockReturnValue([[{ localUri: PAGE_URI }], undefined]);
});

afterEach(() => jest.useRealTimers());

test("the WebView may read the page's local copy", () => {
  renderFrame();

  expect(getWebView().props).toMatchObject({
    source: { uri: PAGE_URI },
    allowFileAccess: true,
    allowingReadAccessToURL: PAGE_URI,
  });
});

test.each([
  [PAGE_URI, true],
  ["https://example.test/", false],
])("navigation to %s is allowed: %s", (url, isAllowed) => {
  renderFrame();

  expect(getWebView().props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});

test("the page's message reaches the app", () => {
  const { onMessage } = renderFrame();

  sendFromPage("ready");

  expect(onMessage).toHaveBeenCalledWith("ready");
});

test("the app's message reaches the page", () => {
  const { ref } = renderFrame();

  ref.current.postMessage("open");

  expect(mockPostMessage).toHaveBeenCalledWith("open");
});

test.each(["error", "renderProcessGone", "contentProcessDidTerminate"])(
  "the WebView's event %s is a failure",
  (eventName) => {
    const { onFailure } = renderFrame();

    fireEvent(getWebView(), eventName);

    expect(onFailure).toHaveBeenCalledTimes(1);
  },
);

test("a page that cannot be copied from the app is a failure", () => {
  useAssets.mockReturnValue([undefined, new Error("No space left")]);

  expect(renderFrame().onFailure).toHaveBeenCalledTimes(1);
});

test("a page that never sends a message is a failure", () => {
  const { onFailure } = renderFrame();

  passStartTimeout();

  expect(onFailure).toHaveBeenCalledTimes(1);
});

test("a page that has started does not time out", () => {
  const { onFailure } = renderFrame();
  sendFromPage("ready");

  passStartTimeout();

  expect(onFailure).not.toHaveBeenCalled();
});
