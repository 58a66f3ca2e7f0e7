import { useEffect, useState } from 'react';

type Result<Value> = { value: Value; error: null } | { value: null; error: unknown };

const LOADING = { value: null, error: null };

/** Loads a value on mount and on `reload`. Both `value` and `error` are null while it loads. */
export function useAsyncValue<Value>(load: () => Promise<Value>) {
  const [result, setResult] = useState<Result<Value>>(LOADING);
  const isLoading = result === LOADING;

  useEffect(() => {
    if (!isLoading) return;
    let isCurrent = true;
    load().then(
      (value) => isCurrent && setResult({ value, error: null }),
      (error: unknown) => isCurrent && setResult({ value: null, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, isLoading]);

  return { ...result, reload: () => setResult(LOADING) };
}
