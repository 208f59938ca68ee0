import type { Session } from "@tarang/domain/sessions";
import { useTranslation } from "react-i18next";
import { Button, EmptyState, Footer, Header, Screen, ScrollContent } from "../../../components/ui";
import { useAppNavigation } from "../../../lib/navigation";

interface ClassClosedProps {
  session: Session;
  reason: "ended" | "cancelled" | "unavailable" | "removed";
}

export function ClassClosed({ session, reason }: ClassClosedProps) {
  const { t } = useTranslation(["liveClass", "common"]);
  const navigation = useAppNavigation();
  return (
    <Screen header={<Header title={session.title} />}>
      <ScrollContent>
        <EmptyState
          illustration={reason === "ended" ? "prism" : "orbit"}
          title={t(`over.${reason}Title`)}
          message={t(`over.${reason}Message`)}
        />
      </ScrollContent>
      <Footer isPlain>
        {reason === "removed" ? (
          <Button label={t("common:done")} onPress={() => navigation.popToTop()} />
        ) : (
          <>
            <Button
              label={t("over.details")}
              onPress={() => navigation.popTo("Session", { sessionId: session.id })}
            />
            <Button variant="ghost" label={t("common:done")} onPress={() => navigation.goBack()} />
          </>
        )}
      </Footer>
    </Screen>
  );
}
