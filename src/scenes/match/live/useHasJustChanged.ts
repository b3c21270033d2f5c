import {useEffect, useState} from 'react';

/** True for `durationMs` after each change of `value`. */
export function useHasJustChanged(
  value: object | null,
  durationMs: number,
): boolean {
  const [delayedValue, setDelayedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDelayedValue(value), durationMs);
    return () => clearTimeout(timer);
  }, [value, durationMs]);
  return value !== delayedValue;
}
