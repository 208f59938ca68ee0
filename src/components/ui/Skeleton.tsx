import { range } from "es-toolkit/math/range";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import type { DimensionValue } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { radii, SCREEN_MARGIN, spacing, useColors } from "../../theme";
import { ListCard } from "./Card";
import { Column, Row } from "./Layout";

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function Skeleton({ height, width = "100%", radius = radii.sm }: SkeletonProps) {
  const colors = useColors();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[{ height, width, borderRadius: radius, backgroundColor: colors.border }, pulseStyle]}
    />
  );
}

export function RowSkeleton() {
  return (
    <Row gap="md" style={{ padding: spacing.md }}>
      <Skeleton height={42} width={42} radius={radii.md} />
      <Column isFlexible gap="sm">
        <Skeleton height={14} width="65%" />
        <Skeleton height={10} width="40%" />
      </Column>
    </Row>
  );
}

interface ListSkeletonProps {
  rowCount?: number;
  hasHero?: boolean;
  /** Already inside the screen margin. */
  isInline?: boolean;
}

export function ListSkeleton({ rowCount = 4, hasHero, isInline }: ListSkeletonProps) {
  const { t } = useTranslation();
  return (
    <Column
      gap="md"
      accessible
      role="progressbar"
      aria-label={t("loading")}
      style={!isInline && { paddingHorizontal: SCREEN_MARGIN }}
    >
      {hasHero && <Skeleton height={168} radius={radii.xl} />}
      <ListCard>
        {range(rowCount).map((index) => (
          <RowSkeleton key={index} />
        ))}
      </ListCard>
    </Column>
  );
}
