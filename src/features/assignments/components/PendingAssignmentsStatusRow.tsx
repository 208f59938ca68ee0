import { useTranslation } from "react-i18next";
import { ListRow, RowSkeleton } from "../../../components/ui";
import { useIsOnline } from "../../../lib/network";
import type { QueryState } from "../../../lib/query";

/**
 * Takes the position of the pending assignments until `query` has data. They come from a callable,
 * which can start cold or fail, so the other rows of the list do not wait for them.
 */
export function PendingAssignmentsStatusRow({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation(["assignments", "common"]);
  const isOnline = useIsOnline();
  if (isOnline && query.error === null) return <RowSkeleton />;
  return (
    <ListRow
      icon="refresh"
      tone="warning"
      title={t("list.loadFailed")}
      subtitle={t("common:retry")}
      onPress={query.refetch}
    />
  );
}
