import { formatMarks } from "@tarang/domain/online-tests";
import type { LeaderboardEntry } from "@tarang/domain/student-performance";
import { View } from "react-native";
import { Column, HeroCard, Row, Text } from "../../../components/ui";
import { abbreviateName, getInitials } from "../../../lib/names";
import { createStyles, radii, spacing } from "../../../theme";
import { EntryContainer } from "./LeaderboardRow";

export const PODIUM_SIZE = 3;

/** From left to right: the second, first and third rows. */
const STEPS = [
  { entryIndex: 1, height: 54 },
  { entryIndex: 0, height: 76 },
  { entryIndex: 2, height: 40 },
];

export function Podium({ entries }: { entries: LeaderboardEntry[] }) {
  const styles = useStyles();
  return (
    <HeroCard style={styles.card}>
      <Row align="flex-end">
        {STEPS.map(({ entryIndex, height }) => {
          const entry = entries[entryIndex];
          return (
            <Column key={entryIndex} isFlexible>
              {entry ? (
                <PodiumStep entry={entry} height={height} />
              ) : (
                <View style={[styles.step, { height }]} />
              )}
            </Column>
          );
        })}
      </Row>
    </HeroCard>
  );
}

function PodiumStep({ entry, height }: { entry: LeaderboardEntry; height: number }) {
  const styles = useStyles();
  const isFirst = entry.rank === 1;
  return (
    <EntryContainer entry={entry} style={styles.entry}>
      <View style={[styles.avatar, isFirst && styles.firstAvatar]}>
        <Text variant="label" color={isFirst ? "onHighlight" : "onHero"} allowFontScaling={false}>
          {getInitials(entry.studentName)}
        </Text>
      </View>
      <Text variant="label" color="onHero" numberOfLines={1} style={styles.name}>
        {abbreviateName(entry.studentName)}
      </Text>
      <Text variant="caption" color="onHeroMuted">
        {formatMarks(entry.score)}
      </Text>
      <View style={[styles.step, { minHeight: height }]}>
        <Text variant="titleLarge" color="onHero">
          {entry.rank}
        </Text>
      </View>
    </EntryContainer>
  );
}

const useStyles = createStyles((colors) => ({
  card: { paddingBottom: 0 },
  entry: { alignItems: "center", gap: spacing.xxs },
  name: { maxWidth: "100%" },
  avatar: {
    width: 48,
    height: 48,
    marginBottom: spacing.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.heroOverlay,
  },
  firstAvatar: { backgroundColor: colors.highlight },
  step: {
    alignSelf: "stretch",
    alignItems: "center",
    marginTop: spacing.xs,
    paddingTop: spacing.xs,
    borderTopLeftRadius: radii.md,
    borderTopRightRadius: radii.md,
    backgroundColor: colors.heroOverlay,
  },
}));
