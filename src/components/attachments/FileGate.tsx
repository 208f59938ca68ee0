import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { isRefusal } from "../../lib/reportError";
import { spacing } from "../../theme";
import { Column, EmptyState, ErrorState, IconTile, ProgressBar, Text } from "../ui";
import { useDownloadProgress, useLocalFile } from "./localFiles";

export function FileProgress({ fraction }: { fraction: number | null }) {
  const { t } = useTranslation("files");
  const label =
    fraction === null ? t("opening") : t("downloading", { percent: Math.round(fraction * 100) });
  return (
    <Column isFlexible align="center" justify="center" gap="lg">
      <IconTile name="document-text-outline" size={64} />
      <Column gap="sm" style={styles.progress}>
        <ProgressBar label={label} fraction={fraction ?? 1} height={6} />
        <Text color="muted" align="center">
          {label}
        </Text>
      </Column>
    </Column>
  );
}

interface FileGateProps {
  fileKey: string;
  children: (uri: string) => ReactNode;
}

/** Fills its parent with the download's progress or failure, until the file is on the phone. */
export function FileGate({ fileKey, children }: FileGateProps) {
  const { t } = useTranslation();
  const { uri, error, retry } = useLocalFile(fileKey);
  const fraction = useDownloadProgress(fileKey);
  if (uri) return children(uri);
  if (isRefusal(error)) {
    const text = { title: t("state.goneTitle"), message: t("state.goneMessage") };
    return <EmptyState illustration="orbit" {...text} />;
  }
  return error ? (
    <ErrorState error={error} onRetry={retry} />
  ) : (
    <FileProgress fraction={fraction} />
  );
}

const styles = StyleSheet.create({ progress: { width: 240, marginBottom: spacing.xxxl } });
