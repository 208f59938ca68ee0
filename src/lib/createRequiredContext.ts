import { createContext, use } from "react";

/** Returns a context and the hook that reads it, which throws outside the provider. */
export function createRequiredContext<T>(name: string) {
  const Context = createContext<T | null>(null);
  function useRequiredContext(): T {
    const value = use(Context);
    if (value === null) throw new Error(`${name} has no provider above this component`);
    return value;
  }
  return [Context, useRequiredContext] as const;
}
