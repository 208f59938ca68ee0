import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Button, Column, IconTile, Text } from "../../../components/ui";
import { describeError } from "../../../i18n";
import { useStore } from "../../../lib/store";
import { spacing, useColors } from "../../../theme";
import { useAccount } from "../../auth";
import type { Playback } from "../Playback";

/** The picture, or what takes its place. It fills its parent. */
export function PlaybackStage({ playback }: { playback: Playback }) {
  const { t } = useTranslation(["recordings", "common"]);
  const colors = useColors();
  const { role } = useAccount();
  const { phase, error, isAudioOnly, isBuffering, Picture } = useStore(playback.state);
  const isWaiting = phase === "loading" || (phase === "ready" && isBuffering);
  const failureMessage = t(role === "teacher" ? "failedForTeacher" : "failed");
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.stage }]}>
      {Picture && <Picture />}
      <Column align="center" justify="center" gap="md" style={styles.overlay}>
        {isWaiting && (
          <ActivityIndicator aria-label={t("common:loading")} size="large" color={colors.onHero} />
        )}
        {phase === "ready" && isAudioOnly && !isWaiting && (
          <>
            <IconTile name="headset-outline" size={64} />
            <Text align="center">{t("listening")}</Text>
          </>
        )}
        {phase === "failed" && (
          <>
            <Text role="alert" align="center">
              {error ? describeError(error) : failureMessage}
            </Text>
            <Button
              label={t("common:retry")}
              icon="refresh"
              variant="secondary"
              size="medium"
              onPress={() => playback.load()}
            />
          </>
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", inset: 0, padding: spacing.lg, pointerEvents: "box-none" },
});
