import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon, Row, Text, Touchable, type IconName } from "../../../components/ui";
import { playHaptic } from "../../../lib/haptics";
import { MIN_TOUCH_SIZE, radii, spacing, useColors, type ColorName } from "../../../theme";
import type { useCallAudio } from "../hooks/call";
import type { HostDevices } from "../hooks/devices";

const VARIANTS = {
  neutral: { background: "paperContainer", content: "onPaper" },
  active: { background: "heroStart", content: "onHero" },
  highlight: { background: "highlight", content: "onHighlight" },
  alert: { background: "alert", content: "onAlert" },
  overlay: { background: "scrim", content: "onHero" },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

interface ControlButtonProps {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  /** Shows `label`, which is otherwise only spoken. */
  isLabelShown?: boolean;
  isFlexible?: boolean;
  isDisabled?: boolean;
  onPress: () => unknown;
}

export function ControlButton(props: ControlButtonProps) {
  const { label, icon, variant = "neutral", isLabelShown, isFlexible, isDisabled, onPress } = props;
  const colors = useColors();
  const { background, content } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={() => {
        playHaptic("selection");
        return onPress();
      }}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        isLabelShown && styles.labelled,
        isFlexible && styles.flexible,
        isDisabled && styles.disabled,
      ]}
    >
      {icon && <Icon name={icon} size={22} color={content} />}
      {isLabelShown && (
        <Text
          variant="subtitle"
          color={content}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.1}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

/** The white pill that holds a class's controls. */
export function ControlBar({ children }: { children: ReactNode }) {
  const colors = useColors();
  return (
    <Row role="toolbar" style={[styles.bar, { backgroundColor: colors.paper }]}>
      {children}
    </Row>
  );
}

export function LoudspeakerButton({ audio }: { audio: ReturnType<typeof useCallAudio> }) {
  const { t } = useTranslation("liveClass");
  return (
    <ControlButton
      icon={audio.isLoudspeakerOn ? "volume-high-outline" : "ear-outline"}
      label={t(audio.isLoudspeakerOn ? "controls.useEarpiece" : "controls.useLoudspeaker")}
      onPress={audio.toggleLoudspeaker}
    />
  );
}

/** The teacher's microphone, camera and camera direction. */
export function DeviceButtons({ devices }: { devices: HostDevices }) {
  const { t } = useTranslation("liveClass");
  const isMicrophoneOn = devices.statuses.microphone === "on";
  const isCameraOn = devices.statuses.camera === "on";
  return (
    <>
      <ControlButton
        icon={isMicrophoneOn ? "mic" : "mic-off-outline"}
        variant={isMicrophoneOn ? "active" : "neutral"}
        label={t(isMicrophoneOn ? "controls.mute" : "controls.unmute")}
        onPress={() => devices.toggleDevice("microphone")}
      />
      <ControlButton
        icon={isCameraOn ? "videocam" : "videocam-off-outline"}
        variant={isCameraOn ? "active" : "neutral"}
        label={t(isCameraOn ? "controls.cameraOff" : "controls.cameraOn")}
        onPress={() => devices.toggleDevice("camera")}
      />
      <ControlButton
        icon="camera-reverse-outline"
        label={t(devices.facing === "front" ? "controls.useRearCamera" : "controls.useFrontCamera")}
        onPress={devices.flipCamera}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 6, padding: spacing.sm, borderRadius: radii.pill },
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radii.pill,
  },
  labelled: { paddingHorizontal: spacing.md },
  flexible: { flex: 1, paddingHorizontal: spacing.xs },
  disabled: { opacity: 0.5 },
});
