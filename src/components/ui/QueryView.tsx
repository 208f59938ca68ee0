import { AppError } from "@tarang/domain/common";
import type { ReactNode } from "react";
import { useIsOnline } from "../../lib/network";
import type { QueryState } from "../../lib/query";
import { isRefusal } from "../../lib/reportError";
import { ErrorState, UnavailableState } from "./ErrorState";
import { ListSkeleton } from "./Skeleton";

interface QueryViewProps<T> {
  query: QueryState<T>;
  skeleton?: ReactNode;
  children: (data: NonNullable<T>) => ReactNode;
}

/** Shows the loading, offline, error and unavailable states of a read, and otherwise its data. */
export function QueryView<T>({ query, skeleton = <ListSkeleton />, children }: QueryViewProps<T>) {
  const { data, error, refetch } = query;
  const isOnline = useIsOnline();

  if (isRefusal(error) || data === null) return <UnavailableState />;
  if (data !== undefined) return children(data);
  if (!isOnline) return <ErrorState error={new AppError("offline")} onRetry={refetch} />;
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  return skeleton;
}
