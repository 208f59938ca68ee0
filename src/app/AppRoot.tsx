import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ConfirmProvider, ToastHost } from "../components/ui";
import { preferencesStore } from "../lib/preferences";
import { reportError } from "../lib/reportError";
import { useStore } from "../lib/store";
import { ServicesContext, type Services } from "../services";
import { ThemeProvider, type ColorScheme } from "../theme";
import { AccountGate } from "./AccountGate";
import { CrashScreen } from "./CrashScreen";
import { useBoot } from "./useBoot";

function usePreferredScheme(): ColorScheme {
  const { theme } = useStore(preferencesStore);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  return theme === "system" ? systemScheme : theme;
}

export function AppRoot({ services, overlay }: { services: Services; overlay?: ReactNode }) {
  const scheme = usePreferredScheme();
  const isBooted = useBoot(services);
  if (!isBooted) return null;
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider scheme={scheme}>
              <StatusBar style={scheme === "dark" ? "light" : "dark"} />
              <ErrorBoundary FallbackComponent={CrashScreen} onError={reportError}>
                <ConfirmProvider>
                  <AccountGate />
                  {overlay}
                </ConfirmProvider>
              </ErrorBoundary>
              <ToastHost />
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
