import type { Session } from "@tarang/domain/sessions";
import { useTranslation } from "react-i18next";
import { ActionMenu } from "../../../components/ui";
import { useAppNavigation } from "../../../lib/navigation";
import { useCancelSession } from "../hooks/sessionActions";

/** The teacher's actions on a scheduled class. */
export function SessionMenu({ session }: { session: Session }) {
  const { t } = useTranslation("sessions");
  const navigation = useAppNavigation();
  const cancelSession = useCancelSession(session);
  return (
    <ActionMenu
      title={session.title}
      actions={[
        {
          label: t("cancel.edit"),
          icon: "create-outline",
          onPress: () => navigation.navigate("EditSession", { sessionId: session.id }),
        },
        {
          label: t("cancel.one"),
          icon: "close-circle-outline",
          isDestructive: true,
          onPress: () => cancelSession("one"),
        },
        session.seriesId !== null && {
          label: t("cancel.following"),
          icon: "trash-outline",
          isDestructive: true,
          onPress: () => cancelSession("following"),
        },
      ]}
    />
  );
}
