import { useRef, useState } from 'react';

/** Tracks a user's action: one run at a time, with its progress and its failure as state. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
) {
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<unknown>(null);
  // A second tap can arrive before React has rendered `isRunning`.
  const isRunningRef = useRef(false);

  function runAction(...args: Args): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    void action(...args)
      .catch(setError)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { runAction, isRunning, error, clearError: () => setError(null) };
}
