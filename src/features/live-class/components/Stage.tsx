import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Avatar, Column, Pill, Row, Text } from "../../../components/ui";
import { describeError } from "../../../i18n";
import { createStyles, radii, spacing, useColors } from "../../../theme";
import type { CallConnection } from "../hooks/call";

/** Stands in for the video: the teacher's avatar, or progress when `name` is left out. */
export function StagePlaceholder({ name, message }: { name?: string; message: string }) {
  const colors = useColors();
  return (
    <Column isFlexible align="center" justify="center" gap="sm" style={{ padding: spacing.lg }}>
      {name === undefined ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Avatar name={name} size={64} />
      )}
      <Text aria-live="polite" weight="medium" align="center">
        {message}
      </Text>
    </Column>
  );
}

interface StageContentProps {
  connection: CallConnection;
  teacherName: string;
  isAudioOnly?: boolean;
}

function StageContent({ connection, teacherName, isAudioOnly }: StageContentProps) {
  const { t } = useTranslation("liveClass");
  const styles = useStyles();
  const { call, state, error } = connection;
  if (error) return <StagePlaceholder name={teacherName} message={describeError(error)} />;
  if (!state) return <StagePlaceholder message={t("stage.connecting")} />;
  if (!call || state.connection !== "connected") {
    return <StagePlaceholder message={t("stage.reconnecting")} />;
  }
  const media = state.hostMedia;
  if (!media) return <StagePlaceholder name={teacherName} message={t("stage.waitingForTeacher")} />;
  if (isAudioOnly) return <StagePlaceholder name={teacherName} message={t("stage.audioOnly")} />;
  if (!media.isScreenShared && !media.camera) {
    return <StagePlaceholder name={teacherName} message={t("stage.cameraOff")} />;
  }
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <call.VideoView source={media.isScreenShared ? "screen" : "camera"} />
      {media.isScreenShared && media.camera && (
        <View style={styles.inset}>
          <call.VideoView source="camera" />
        </View>
      )}
    </View>
  );
}

interface StageProps extends StageContentProps {
  isFullScreen?: boolean;
  /** A short status in the top corner. */
  status?: string | false | null;
  /** Controls in the bottom corner. */
  children?: ReactNode;
}

/** The teacher's shared screen with the camera inset, or the camera alone. */
export function Stage({ isFullScreen = false, status, children, ...content }: StageProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeArea = { left: insets.left, right: insets.right, bottom: insets.bottom };
  return (
    <View style={[styles.stage, isFullScreen ? styles.fullScreen : styles.inline]}>
      <StageContent {...content} />
      <View style={[StyleSheet.absoluteFill, styles.overlay, isFullScreen && safeArea]}>
        <Row>{status ? <Pill label={status} /> : null}</Row>
        <Row justify="flex-end">{children}</Row>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  stage: { overflow: "hidden", backgroundColor: colors.card },
  inline: { width: "100%", aspectRatio: 16 / 9, maxHeight: "36%" },
  fullScreen: { flex: 1 },
  overlay: { justifyContent: "space-between", padding: spacing.sm, pointerEvents: "box-none" },
  inset: {
    position: "absolute",
    top: spacing.sm,
    right: spacing.sm,
    width: 84,
    height: 104,
    borderRadius: radii.md,
    overflow: "hidden",
  },
}));
