import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { ThemeProvider } from "../../theme";
import { ConfirmProvider } from "./ConfirmProvider";

/** Keeps a screen dark in either theme, with its status bar and its confirmation sheets. */
export function DarkScope({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return (
    <ThemeProvider scheme="dark">
      {isFocused && <StatusBar style="light" />}
      <ConfirmProvider>{children}</ConfirmProvider>
    </ThemeProvider>
  );
}
