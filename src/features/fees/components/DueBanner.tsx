import { getDueSoonDate, getDueState, isAwaitingConfirmation } from "@tarang/domain/fees";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/ui";
import { useAppNavigation } from "../../../lib/navigation";
import { useServerNow } from "../../../lib/serverClock";
import { useOpenDues } from "../hooks/dues";
import { DUE_STATE_TONES, formatDueHeadline } from "../labels";

/** The most urgent due: one that is overdue or due within a week, or a first payment. */
export function DueBanner({ studentId }: { studentId: string }) {
  const { t } = useTranslation("fees");
  const navigation = useAppNavigation();
  const now = useServerNow();
  const urgentDues = (useOpenDues(studentId).data ?? []).filter(
    ({ dueDate, instalmentNumber }) => instalmentNumber === 1 || dueDate <= getDueSoonDate(now),
  );
  const [due] = urgentDues;
  if (!due) return null;
  const isConfirming = isAwaitingConfirmation(due);
  return (
    <Banner
      icon={isConfirming ? "hourglass-outline" : "wallet-outline"}
      tone={DUE_STATE_TONES[getDueState(due, now)]}
      message={formatDueHeadline(due, now)}
      action={{
        label: t(isConfirming ? "due.view" : "due.pay"),
        onPress: () => navigation.navigate("PayDue", { feeDueId: due.id }),
      }}
    />
  );
}
