import { useRef, useState } from 'react';
import { useReportError } from './useReportError';

type AsyncAction<Args extends unknown[]> = {
  run: (...args: Args) => void;
  isRunning: boolean;
};

/** Runs `action` one call at a time, so a double tap acts once. A rejection shows in a toast. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): AsyncAction<Args> {
  const reportError = useReportError();
  const [isRunning, setIsRunning] = useState(false);
  // Two taps can arrive before the state change has rendered.
  const isRunningRef = useRef(false);

  function run(...args: Args): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    action(...args)
      .catch(reportError)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { run, isRunning };
}
