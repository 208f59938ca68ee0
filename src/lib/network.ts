import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

/** Feeds the phone's connection and foreground state to TanStack Query, their one holder. */
export function startDeviceStateTracking(): void {
  // The reachability probe would contact a third-party host, and its result is not used.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener("change", (state) =>
      setFocused(state === "active"),
    );
    return () => subscription.remove();
  });
}

export function subscribeToReconnect(listener: () => void): () => void {
  return onlineManager.subscribe((isOnline) => isOnline && listener());
}

export function subscribeToForeground(listener: () => void): () => void {
  return focusManager.subscribe((isFocused) => isFocused && listener());
}

const subscribeToOnlineState = (listener: () => void) => onlineManager.subscribe(listener);

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}

const subscribeToFocusState = (listener: () => void) => focusManager.subscribe(listener);

export function useIsInForeground(): boolean {
  return useSyncExternalStore(subscribeToFocusState, () => focusManager.isFocused());
}
