import { useTranslation } from "react-i18next";
import { Header, QueryView, Screen } from "../../../components/ui";
import type { ScreenProps } from "../../../lib/navigation";
import { useNewId } from "../../../lib/newId";
import { PeerGroupForm } from "../components/PeerGroupForm";
import { useGroupedRoster } from "../hooks/peerGroups";

export function PeerGroupEditorScreen({ route }: ScreenProps<"PeerGroupEditor">) {
  const { batchId, groupId } = route.params;
  const { t } = useTranslation("studentPerformance");
  const query = useGroupedRoster(batchId);
  const newGroupId = useNewId();
  return (
    <Screen header={<Header title={t(groupId ? "groups.edit" : "groups.create")} />}>
      <QueryView query={query}>
        {(roster) => (
          <PeerGroupForm
            {...roster}
            batchId={batchId}
            groupId={groupId ?? newGroupId}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
