import { useOutboxSender } from "../../../lib/outbox";
import { useServices } from "../../../services";
import { DRAFT_OUTBOX_KIND, writeDraft, type DraftPayload } from "../api/drafts";

export function useDraftSender(): void {
  const { database } = useServices();
  useOutboxSender<DraftPayload>(DRAFT_OUTBOX_KIND, ({ id, payload }) =>
    writeDraft(database, id, payload),
  );
}
