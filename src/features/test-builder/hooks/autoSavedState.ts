import { useEffect, useEffectEvent, useRef, useState } from "react";
import { AppState } from "react-native";

const SAVE_DELAY_MS = 500;

/**
 * Form state that is passed to `save` after a pause in typing, on unmount and on backgrounding.
 * `save` returns false if it refuses the value.
 */
export function useAutoSavedState<T extends object>(initialValue: T, save: (value: T) => boolean) {
  const [value, setValue] = useState(initialValue);
  const latest = useRef({ value, isSaved: true });
  const isMounted = useRef(true);

  /** Returns whether the latest value is saved. */
  function flush(): boolean {
    latest.current.isSaved ||= save(latest.current.value);
    return latest.current.isSaved;
  }

  function change(patch: Partial<T>) {
    latest.current = { value: { ...latest.current.value, ...patch }, isSaved: false };
    setValue(latest.current.value);
    // A toast's Undo may be pressed after the screen has closed.
    if (!isMounted.current) flush();
  }

  const flushFromEffect = useEffectEvent(flush);
  useEffect(() => {
    const timer = setTimeout(() => flushFromEffect(), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);
  useEffect(() => {
    isMounted.current = true;
    const subscription = AppState.addEventListener("change", () => flushFromEffect());
    return () => {
      isMounted.current = false;
      subscription.remove();
      flushFromEffect();
    };
  }, []);

  return { value, change, flush };
}
