import { useEffect, useEffectEvent, useRef, useState } from "react";
import { AppState } from "react-native";

const SAVE_DELAY_MS = 500;

/** Form state that is passed to `save` after a pause in typing, on unmount and on backgrounding. */
export function useAutoSavedState<T extends object>(
  initialValue: T | (() => T),
  save: (value: T) => void,
) {
  const [value, setValue] = useState(initialValue);
  const latest = useRef({ value, isSaved: true });
  const isMounted = useRef(true);

  function flush() {
    if (latest.current.isSaved) return;
    latest.current.isSaved = true;
    save(latest.current.value);
  }

  function change(patch: Partial<T>) {
    latest.current = { value: { ...latest.current.value, ...patch }, isSaved: false };
    setValue(latest.current.value);
    // An upload may finish after its screen has closed.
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
