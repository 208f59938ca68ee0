import { hide } from "expo-splash-screen";
import { useEffect } from "react";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { EmptyState, Screen } from "../components/ui";

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  useEffect(() => hide(), []);
  return (
    <Screen isBannerHidden>
      <EmptyState
        illustration="magnet"
        title={t("state.crashTitle")}
        message={t("state.crashMessage")}
        action={{ label: t("retry"), onPress: () => resetErrorBoundary() }}
      />
    </Screen>
  );
}
