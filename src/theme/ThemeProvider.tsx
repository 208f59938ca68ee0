import { memoize } from "es-toolkit/function/memoize";
import { createContext, use, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { darkColors, lightColors, type Colors } from "./colors";

export type ColorScheme = "light" | "dark";

const ColorSchemeContext = createContext<ColorScheme>("light");

/** Nest it with `scheme="dark"` around a screen that is always dark. */
export function ThemeProvider({ scheme, children }: { scheme: ColorScheme; children: ReactNode }) {
  return <ColorSchemeContext value={scheme}>{children}</ColorSchemeContext>;
}

export function useIsDark(): boolean {
  return use(ColorSchemeContext) === "dark";
}

export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors;
}

/** Returns a hook that gives the style sheet for the current theme. */
export function createStyles<T extends StyleSheet.NamedStyles<T>>(
  defineStyles: (colors: Colors) => T & StyleSheet.NamedStyles<T>,
): () => T {
  const getStyles = memoize((colors: Colors) => StyleSheet.create(defineStyles(colors)));
  return function useStyles() {
    return getStyles(useColors());
  };
}
