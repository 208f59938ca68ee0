import { formatMarks } from "@tarang/domain/online-tests";
import type { LeaderboardEntry, Standing } from "@tarang/domain/student-performance";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { Avatar, Text, Touchable } from "../../../components/ui";
import { joinDetails, NO_FIGURE } from "../../../lib/format";
import { getInitials } from "../../../lib/names";
import { useAppNavigation } from "../../../lib/navigation";
import { createStyles, radii, spacing } from "../../../theme";
import { useAccount } from "../../auth";
import { describeRankChange, RankChangePill } from "./RankChangePill";

interface EntryContainerProps {
  entry: LeaderboardEntry;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Is read aloud as one row. For the teacher it opens the student's page. */
export function EntryContainer({ entry, ...props }: EntryContainerProps) {
  const { t } = useTranslation("studentPerformance");
  const navigation = useAppNavigation();
  const { role } = useAccount();
  const { batchId, studentId, rank } = entry;
  const label = joinDetails(
    t("rank", { rank }),
    entry.studentName,
    t("leaderboard.marks", { marks: formatMarks(entry.score) }),
  );
  if (role !== "teacher") return <View accessible role="group" aria-label={label} {...props} />;
  const openStudent = () => navigation.navigate("StudentOverview", { batchId, studentId });
  return <Touchable label={label} onPress={openStudent} {...props} />;
}

export function LeaderboardRow({ entry }: { entry: LeaderboardEntry }) {
  const styles = useStyles();
  const isOwn = useAccount().userId === entry.studentId;
  return (
    <EntryContainer entry={entry} style={styles.row}>
      <Text variant="subtitle" style={styles.rank}>
        {entry.rank}
      </Text>
      <Avatar name={entry.studentName} />
      <Text
        isFlexible
        weight={isOwn ? "bold" : "medium"}
        color={isOwn ? "accent" : "heading"}
        numberOfLines={2}
      >
        {entry.studentName}
      </Text>
      <Text variant="subtitle">{formatMarks(entry.score)}</Text>
    </EntryContainer>
  );
}

export interface OwnScore {
  standing: Standing;
  score: number;
}

interface OwnRowProps {
  name: string;
  ownScore: OwnScore | null;
  /** Why there is no score. */
  absenceText: string;
}

/** The student's own row, pinned under the list. */
export function OwnRow({ name, ownScore, absenceText }: OwnRowProps) {
  const { t } = useTranslation("studentPerformance");
  const styles = useStyles();
  const spokenScore = ownScore
    ? joinDetails(
        t("rank", { rank: ownScore.standing.rank }),
        t("leaderboard.marks", { marks: formatMarks(ownScore.score) }),
        describeRankChange(ownScore.standing),
      )
    : absenceText;
  return (
    <View
      accessible
      role="group"
      aria-label={joinDetails(t("you"), spokenScore)}
      style={[styles.row, styles.ownRow]}
    >
      <Text variant="subtitle" style={styles.rank}>
        {ownScore?.standing.rank ?? NO_FIGURE}
      </Text>
      <View style={styles.ownAvatar}>
        <Text variant="label" color="onPrimary" allowFontScaling={false}>
          {getInitials(name)}
        </Text>
      </View>
      <Text variant="subtitle" numberOfLines={1} style={styles.ownName}>
        {t("you")}
      </Text>
      {ownScore ? (
        <>
          <RankChangePill standing={ownScore.standing} hasUnit />
          <Text variant="subtitle">{formatMarks(ownScore.score)}</Text>
        </>
      ) : (
        <Text variant="caption" align="right">
          {absenceText}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  rank: { minWidth: 22, flexShrink: 0 },
  ownRow: { borderRadius: radii.lg, backgroundColor: colors.primaryContainer },
  ownName: { flexGrow: 1, flexShrink: 0 },
  ownAvatar: {
    width: 42,
    height: 42,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
