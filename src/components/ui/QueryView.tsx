import { AppError, getErrorCode } from "@tarang/domain/common";
import type { ReactNode } from "react";
import { useIsOnline } from "../../lib/network";
import type { QueryState } from "../../lib/query";
import { ErrorState, UnavailableState } from "./ErrorState";
import { useStaleDataBanner } from "./Screen";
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
  const isRefused = ["forbidden", "notFound", "notEnrolled"].includes(getErrorCode(error));
  useStaleDataBanner(data !== undefined && error !== null && !isRefused);

  if (isRefused || data === null) return <UnavailableState />;
  if (data !== undefined) return children(data);
  if (!isOnline) return <ErrorState error={new AppError("offline")} onRetry={refetch} />;
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  return skeleton;
}
