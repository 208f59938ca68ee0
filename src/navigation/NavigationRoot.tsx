import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { hide } from "expo-splash-screen";
import { useState, type ReactNode } from "react";
import { useColors, useIsDark } from "../theme";

interface NavigationRootProps {
  children: ReactNode;
  /** Mounted once the navigator can take actions. */
  afterReady?: ReactNode;
}

export function NavigationRoot({ children, afterReady }: NavigationRootProps) {
  const { primary, background, card, text, border, alert } = useColors();
  const baseTheme = useIsDark() ? DarkTheme : DefaultTheme;
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      theme={{
        ...baseTheme,
        colors: { primary, background, card, text, border, notification: alert },
      }}
      onReady={() => {
        hide();
        setIsReady(true);
      }}
    >
      {children}
      {isReady && afterReady}
    </NavigationContainer>
  );
}
