import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 150;

/** Returns `value` once it has stopped changing, for a search that runs as the user types. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}
