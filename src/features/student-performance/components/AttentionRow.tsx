import type { AttentionFlag, AttentionReason } from "@tarang/domain/student-performance";
import { StyleSheet } from "react-native";
import { Avatar, Column, Icon, Row, Text, Touchable, type IconName } from "../../../components/ui";
import { joinDetails } from "../../../lib/format";
import { useAppNavigation } from "../../../lib/navigation";
import { spacing } from "../../../theme";
import { describeAttentionReason } from "../format";

const REASON_ICONS: Record<AttentionReason["kind"], IconName> = {
  missedClasses: "videocam-off-outline",
  fallingScores: "trending-down-outline",
  missedTests: "document-text-outline",
  missingAssignments: "create-outline",
};

export function AttentionReasons({ reasons }: { reasons: AttentionReason[] }) {
  return (
    <Column gap="xxs">
      {reasons.map((reason) => (
        <Row key={reason.kind}>
          <Icon name={REASON_ICONS[reason.kind]} size={16} color="warning" />
          <Text isFlexible variant="caption" weight="medium" color="warning">
            {describeAttentionReason(reason)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

interface AttentionRowProps {
  flag: AttentionFlag;
  hasBatchName?: boolean;
}

export function AttentionRow({ flag, hasBatchName = false }: AttentionRowProps) {
  const navigation = useAppNavigation();
  const { batchId, batchName, studentId, studentName, reasons } = flag;
  return (
    <Touchable
      label={joinDetails(studentName, batchName, ...reasons.map(describeAttentionReason))}
      onPress={() => navigation.navigate("StudentOverview", { batchId, studentId })}
      style={styles.row}
    >
      <Avatar name={studentName} />
      <Column isFlexible gap="xxs">
        <Text variant="subtitle" numberOfLines={2}>
          {studentName}
        </Text>
        {hasBatchName && (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {batchName}
          </Text>
        )}
        <AttentionReasons reasons={reasons} />
      </Column>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md },
});
