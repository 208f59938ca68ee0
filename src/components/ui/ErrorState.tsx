import { getErrorCode } from "@tarang/domain/common";
import { useTranslation } from "react-i18next";
import { describeError } from "../../i18n";
import { useAppNavigation } from "../../lib/navigation";
import { EmptyState } from "./EmptyState";

/** For something that was removed, or that this account may not see. */
export function UnavailableState() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const goBack = { label: t("state.goBack"), onPress: () => navigation.goBack() };
  return (
    <EmptyState
      illustration="orbit"
      title={t("state.goneTitle")}
      message={t("state.goneMessage")}
      action={navigation.canGoBack() ? goBack : undefined}
    />
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const isOffline = getErrorCode(error) === "offline";
  return (
    <EmptyState
      illustration="magnet"
      title={t(isOffline ? "state.offlineTitle" : "state.errorTitle")}
      message={isOffline ? t("state.offlineMessage") : describeError(error)}
      action={{ label: t("retry"), icon: "refresh", variant: "secondary", onPress: onRetry }}
    />
  );
}
