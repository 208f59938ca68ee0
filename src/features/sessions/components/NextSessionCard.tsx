import type { ReactNode } from "react";
import { QueryView, Skeleton } from "../../../components/ui";
import { useAppNavigation } from "../../../lib/navigation";
import { radii } from "../../../theme";
import { useCurrentBatches } from "../../courses";
import { useUpcomingSessions } from "../hooks/sessions";
import { SessionHero } from "./SessionHero";

/** The live or next class of a student or a teacher. Without one it shows `fallback`. */
export function NextSessionCard({ fallback = null }: { fallback?: ReactNode }) {
  const navigation = useAppNavigation();
  const batches = useCurrentBatches().data;
  return (
    <QueryView query={useUpcomingSessions()} skeleton={<Skeleton height={184} radius={radii.xl} />}>
      {([session]) =>
        session ? (
          <SessionHero
            session={session}
            batchName={batches?.find(({ id }) => id === session.batchId)?.name}
            onOpenDetails={() => navigation.navigate("Session", { sessionId: session.id })}
          />
        ) : (
          fallback
        )
      }
    </QueryView>
  );
}
