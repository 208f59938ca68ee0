import type { Doubt, DoubtStatus } from "@tarang/domain/doubts";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { FormulaText } from "../../../components/formula";
import {
  Avatar,
  Column,
  Icon,
  IconTile,
  Pill,
  Row,
  Text,
  Touchable,
  type IconName,
} from "../../../components/ui";
import { formatTimeAgo, joinDetails } from "../../../lib/format";
import { useAppNavigation } from "../../../lib/navigation";
import { useServerNow } from "../../../lib/serverClock";
import { spacing, type Tone } from "../../../theme";
import { useAccount } from "../../auth";

const APPEARANCES: Record<DoubtStatus, { tone: Tone; icon: IconName }> = {
  open: { tone: "warning", icon: "time-outline" },
  answered: { tone: "success", icon: "chatbubble-ellipses-outline" },
  resolved: { tone: "primary", icon: "checkmark-done-outline" },
};

export function useDoubtPill({ status, isFollowUp }: Doubt): { label: string; tone: Tone } {
  const { t } = useTranslation("doubts");
  return useAccount().role === "teacher" && isFollowUp
    ? { label: t("status.followUp"), tone: "danger" }
    : { label: t(`status.${status}`), tone: APPEARANCES[status].tone };
}

export function DoubtRow({ doubt }: { doubt: Doubt }) {
  const { t } = useTranslation("doubts");
  const navigation = useAppNavigation();
  const isTeacher = useAccount().role === "teacher";
  const pill = useDoubtPill(doubt);
  // Keeps the elapsed time current in a tab that stays mounted.
  useServerNow();
  const { id, status, chapter, studentName, imageKeys } = doubt;
  const { icon, tone } = APPEARANCES[status];
  const title = isTeacher ? studentName : chapter;
  const preview = doubt.text ?? doubt.question?.text;
  const time = formatTimeAgo(status === "open" ? doubt.waitingSince : doubt.updatedAt);
  const details = joinDetails(time, isTeacher && chapter);
  return (
    <Touchable
      label={joinDetails(title, details, pill.label)}
      onPress={() => navigation.navigate("Doubt", { doubtId: id })}
      style={styles.row}
    >
      {isTeacher ? <Avatar name={studentName} /> : <IconTile name={icon} tone={tone} />}
      <Column isFlexible gap="xxs">
        <Row>
          <Text isFlexible variant="subtitle" numberOfLines={2}>
            {title}
          </Text>
          {(!isTeacher || doubt.isFollowUp) && <Pill {...pill} />}
        </Row>
        {preview ? (
          <FormulaText text={preview} numberOfLines={2} />
        ) : (
          <Text>{t("photoCount", { count: Math.max(1, imageKeys.length) })}</Text>
        )}
        <Row gap="xs">
          {imageKeys.length > 0 && <Icon name="image-outline" size={14} color="muted" />}
          <Text variant="caption" color="muted" numberOfLines={1}>
            {details}
          </Text>
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md, padding: spacing.md },
});
