import type { Doubt } from "@tarang/domain/doubts";
import { useTranslation } from "react-i18next";
import { ActionMenu, Header, Pill, QueryView, Screen } from "../../../components/ui";
import { useConfirm } from "../../../lib/confirm";
import { useLeaveWithToast, type ScreenProps } from "../../../lib/navigation";
import { showToast } from "../../../lib/toast";
import { useAccount } from "../../auth";
import { useMarkTargetRead } from "../../notifications";
import { useDoubtPill } from "../components/DoubtRow";
import { DoubtThread } from "../components/DoubtThread";
import { useDeleteDoubt, useDoubt, useSetDoubtResolved } from "../hooks/doubts";

function DoubtMenu({ doubt }: { doubt: Doubt }) {
  const { t } = useTranslation(["doubts", "common"]);
  const confirm = useConfirm();
  const setResolved = useSetDoubtResolved();
  const leaveWithToast = useLeaveWithToast();
  const deleteDoubt = useDeleteDoubt(() => leaveWithToast(t("thread.deleted")));
  const isStudent = useAccount().role === "student";
  const isResolved = doubt.status === "resolved";

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t("thread.deleteTitle"),
      message: t("thread.deleteMessage"),
      confirmLabel: t("common:delete"),
      isDestructive: true,
    });
    if (isConfirmed) deleteDoubt.mutate(doubt.id);
  }

  function toggleResolved() {
    setResolved.mutate(
      { doubtId: doubt.id, isResolved: !isResolved },
      { onSuccess: () => showToast(t(isResolved ? "thread.reopened" : "thread.resolved")) },
    );
  }

  return (
    <ActionMenu
      title={doubt.chapter}
      actions={[
        {
          label: t(isResolved ? "thread.reopen" : "thread.resolve"),
          icon: isResolved ? "refresh" : "checkmark-circle-outline",
          onPress: toggleResolved,
        },
        isStudent && {
          label: t("common:delete"),
          icon: "trash-outline",
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}

function StatusPill({ doubt }: { doubt: Doubt }) {
  return <Pill {...useDoubtPill(doubt)} />;
}

export function DoubtScreen({ route }: ScreenProps<"Doubt">) {
  const { doubtId } = route.params;
  const query = useDoubt(doubtId);
  useMarkTargetRead({ name: "Doubt", params: { doubtId } });
  const doubt = query.data;
  return (
    <Screen
      header={
        <Header
          title={doubt?.chapter ?? ""}
          subtitle={doubt && <StatusPill doubt={doubt} />}
          action={doubt && <DoubtMenu doubt={doubt} />}
        />
      }
    >
      <QueryView query={query}>{(loadedDoubt) => <DoubtThread doubt={loadedDoubt} />}</QueryView>
    </Screen>
  );
}
