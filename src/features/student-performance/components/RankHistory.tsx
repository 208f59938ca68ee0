import { formatMarks } from "@tarang/domain/online-tests";
import type { TakenTest } from "@tarang/domain/student-performance";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListCard, ListRow, Text } from "../../../components/ui";
import { formatDate, joinDetails } from "../../../lib/format";
import { useAppNavigation } from "../../../lib/navigation";
import { createStyles, radii, spacing } from "../../../theme";
import { useAccount } from "../../auth";
import { ExpandableSection } from "./ExpandableSection";
import { describeRankChange, RankChangePill } from "./RankChangePill";

const COLLAPSED_TEST_COUNT = 3;

/** `tests` is oldest first; the latest is shown on top. */
export function RankHistory({ tests }: { tests: TakenTest[] }) {
  const { t } = useTranslation("studentPerformance");
  return (
    <ExpandableSection
      title={t("rankHistory")}
      items={[...tests].reverse()}
      collapsedCount={COLLAPSED_TEST_COUNT}
    >
      {(visibleTests) => (
        <ListCard>
          {visibleTests.map((test) => (
            <RankRow key={test.testId} test={test} />
          ))}
        </ListCard>
      )}
    </ExpandableSection>
  );
}

function RankRow({ test }: { test: TakenTest }) {
  const { t } = useTranslation("studentPerformance");
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { role } = useAccount();
  const { testId, rank } = test;
  const openTest = () =>
    navigation.navigate(role === "teacher" ? "TestReport" : "TestResult", { testId });
  return (
    <ListRow
      title={test.title}
      subtitle={joinDetails(
        formatDate(test.closedAt),
        t("scoreOutOf", { score: formatMarks(test.score), maxScore: formatMarks(test.maxScore) }),
      )}
      leading={
        <View style={styles.rank}>
          <Text aria-label={t("rank", { rank })} variant="subtitle" color="primary">
            {rank}
          </Text>
        </View>
      }
      trailing={<RankChangePill standing={test} />}
      spokenStatus={joinDetails(
        t("rankOutOf", { rank, total: test.attemptCount }),
        describeRankChange(test),
      )}
      onPress={role === "parent" ? undefined : openTest}
    />
  );
}

const useStyles = createStyles((colors) => ({
  rank: {
    minWidth: 42,
    minHeight: 42,
    paddingHorizontal: spacing.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.md,
    backgroundColor: colors.primaryContainer,
  },
}));
