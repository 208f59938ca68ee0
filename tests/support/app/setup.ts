import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";
import "react-native-gesture-handler/jestSetup";
import "../../../src/i18n";
import { toastStore } from "../../../src/lib/toast";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock("@expo/vector-icons/Ionicons", () => Object.assign(() => null, { font: {} }));

// The preset's Modal never calls onDismiss, which iOS does once a modal has gone.
jest.mock("react-native/Libraries/Modal/Modal", () => {
  const { createElement, useEffect, useEffectEvent } = jest.requireActual("react");
  function Modal({ visible = true, onDismiss, ...props }) {
    const reportDismissal = useEffectEvent(() => onDismiss?.());
    useEffect(() => (visible ? () => reportDismissal() : undefined), [visible]);
    return visible ? createElement("Modal", props) : null;
  }
  return { __esModule: true, default: Modal };
});

// FlashList's own setup file does not load, so its measurements are given here.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 2000 });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
  };
});

configure({ asyncUtilTimeout: 10_000 });

// FlashList and React Navigation update their own state from timers, outside any test's `act`.
const logError = console.error;
console.error = (...details) => {
  if (!String(details[0]).includes("not wrapped in act")) logError(...details);
};

beforeEach(async () => {
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
  toastStore.set(null);
});
