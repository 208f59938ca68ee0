import { addDuration } from "@tarang/domain/common";
import type { Attempt } from "@tarang/domain/online-tests";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { Banner, Column, Icon, IconButton, Row, Text, type IconName } from "../../../components/ui";
import { formatClock } from "../../../lib/format";
import { playHaptic } from "../../../lib/haptics";
import { useIsOnline } from "../../../lib/network";
import { useHasReadFailure } from "../../../lib/query";
import {
  MIN_TOUCH_SIZE,
  radii,
  SCREEN_MARGIN,
  spacing,
  useColors,
  type ColorName,
} from "../../../theme";
import { useUnsentAnswers } from "../hooks/answerOutbox";
import { useHasPassed, useRemainingSec } from "../hooks/clock";

const LOW_TIME_MIN = 5;
const LAST_WARNING_MIN = 1;

const SAVE_STATES = {
  saved: { icon: "cloud-done-outline", color: "success" },
  saving: { icon: "cloud-upload-outline", color: "muted" },
  onPhone: { icon: "cloud-offline-outline", color: "warning" },
  offline: { icon: "cloud-offline-outline", color: "muted" },
  reconnecting: { icon: "cloud-offline-outline", color: "muted" },
} satisfies Record<string, { icon: IconName; color: ColorName }>;

/** It stands in for the connection banner, which would move the options under a finger. */
function useSaveState(testId: string): keyof typeof SAVE_STATES {
  const unsent = useUnsentAnswers(testId);
  const isOnline = useIsOnline();
  const hasReadFailure = useHasReadFailure();
  if (unsent) return isOnline && unsent.errorCode === null ? "saving" : "onPhone";
  if (!isOnline) return "offline";
  return hasReadFailure ? "reconnecting" : "saved";
}

function SaveIndicator({ testId }: { testId: string }) {
  const { t } = useTranslation("onlineTests");
  const state = useSaveState(testId);
  const { icon, color } = SAVE_STATES[state];
  return (
    <Row gap="xs">
      <Icon name={icon} size={15} color={color} />
      <Text variant="caption" color={color} numberOfLines={2}>
        {t(`attempt.save.${state}`)}
      </Text>
    </Row>
  );
}

function Countdown({ deadline }: { deadline: Date }) {
  const { t } = useTranslation("onlineTests");
  const colors = useColors();
  const remainingSec = useRemainingSec(deadline);
  const tone = remainingSec <= LOW_TIME_MIN * 60 ? "danger" : "primary";
  const time = formatClock(remainingSec);
  return (
    <Row
      accessible
      role="timer"
      aria-label={t("attempt.timeLeft", { time })}
      gap="xs"
      style={[styles.countdown, { backgroundColor: colors[`${tone}Container`] }]}
    >
      <Icon name="timer-outline" size={18} color={tone} />
      {/* Poppins has no tabular figures, so the width follows the number of characters. */}
      <Text variant="subtitle" color={tone} align="center" style={{ minWidth: time.length * 9 }}>
        {time}
      </Text>
    </Row>
  );
}

/** Warns once at five minutes and once at one minute, and stays until the end. */
export function LowTimeWarning({ deadline }: { deadline: Date }) {
  const { t } = useTranslation("onlineTests");
  const isLow = useHasPassed(addDuration(deadline, { minutes: -LOW_TIME_MIN }));
  const isLast = useHasPassed(addDuration(deadline, { minutes: -LAST_WARNING_MIN }));
  const count = isLast ? LAST_WARNING_MIN : LOW_TIME_MIN;
  const message = isLow ? t("attempt.lowTime", { count }) : null;
  useEffect(() => {
    if (message === null) return;
    playHaptic("error");
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return message && <Banner tone="warning" icon="alarm-outline" message={message} />;
}

interface AttemptHeaderProps {
  attempt: Attempt;
  onOpenPalette: () => void;
}

export function AttemptHeader({ attempt, onOpenPalette }: AttemptHeaderProps) {
  const { t } = useTranslation("onlineTests");
  return (
    <Row style={styles.header}>
      <Column isFlexible>
        <Text role="heading" variant="titleSmall" numberOfLines={1}>
          {attempt.testTitle}
        </Text>
        <SaveIndicator testId={attempt.testId} />
      </Column>
      <Countdown deadline={attempt.deadline} />
      <IconButton icon="grid-outline" label={t("palette.title")} onPress={onOpenPalette} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm, paddingBottom: spacing.md },
  countdown: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md, borderRadius: radii.pill },
});
