import { isEqual } from "es-toolkit/predicate/isEqual";
import { useRef, useState } from "react";
import { useServices } from "../services";

/** One document id for the component's lifetime, so that a retried save creates no duplicate. */
export function useNewId(): string {
  const { database } = useServices();
  const [id] = useState(() => database.createId());
  return id;
}

/**
 * For a form that creates several documents. The returned function calls `create` with a new id,
 * or with the previous id if the previous call failed and had an equal `draft`.
 */
export function useCreateWithStableId<Draft>(
  create: (id: string, draft: Draft) => Promise<unknown>,
) {
  const { database } = useServices();
  const unconfirmed = useRef<{ id: string; draft: Draft } | null>(null);
  return async (draft: Draft): Promise<void> => {
    const previous = unconfirmed.current;
    const id = previous && isEqual(previous.draft, draft) ? previous.id : database.createId();
    unconfirmed.current = { id, draft };
    await create(id, draft);
    unconfirmed.current = null;
  };
}
