import { useState } from "react";
import { useServices } from "../services";

/** One document id for the component's lifetime, so that a retried save creates no duplicate. */
export function useNewId(): string {
  const { database } = useServices();
  const [id] = useState(() => database.createId());
  return id;
}
