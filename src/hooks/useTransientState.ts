import { useEffect, useState } from 'react';

/** Like `useState`, but the value returns to null `durationMs` after each change. */
export function useTransientState<Value>(
  durationMs: number,
): [Value | null, (value: Value | null) => void] {
  const [value, setValue] = useState<Value | null>(null);
  useEffect(() => {
    if (value === null) return undefined;
    const timer = setTimeout(() => setValue(null), durationMs);
    return () => clearTimeout(timer);
  }, [value, durationMs]);
  return [value, setValue];
}
