import { getDueState, isAwaitingConfirmation, type FeeDue } from "@tarang/domain/fees";
import { useTranslation } from "react-i18next";
import { Button, ListRow } from "../../../components/ui";
import { joinDetails } from "../../../lib/format";
import { useAppNavigation } from "../../../lib/navigation";
import { useServerNow } from "../../../lib/serverClock";
import { DUE_STATE_TONES, formatDueHeadline, formatInstalment } from "../labels";

/** An open due, for the student or a parent. Place it in a `ListCard`. */
export function DueRow({ due, hasPayButton = true }: { due: FeeDue; hasPayButton?: boolean }) {
  const { t } = useTranslation("fees");
  const navigation = useAppNavigation();
  const now = useServerNow();
  const title = formatDueHeadline(due, now);
  const isConfirming = isAwaitingConfirmation(due);
  const openDue = () => navigation.navigate("PayDue", { feeDueId: due.id });
  return (
    <ListRow
      icon={isConfirming ? "hourglass-outline" : "wallet-outline"}
      tone={DUE_STATE_TONES[getDueState(due, now)]}
      title={title}
      subtitle={joinDetails(
        due.status === "failed" && t("state.failed"),
        formatInstalment(due),
        due.batchName,
      )}
      onPress={openDue}
      action={
        hasPayButton &&
        !isConfirming && (
          <Button
            size="small"
            label={t("due.pay")}
            spokenLabel={`${t("due.pay")}: ${title}`}
            onPress={openDue}
          />
        )
      }
    />
  );
}
