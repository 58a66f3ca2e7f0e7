/**
 * Returns a function whose promise is that of a run of `task` that starts after the call. A run in
 * progress is never shared, because it may have read its data already. Runs do not overlap, and the
 * calls made before one starts share it. `task` must not reject.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  return () => {
    if (isRunQueued) return lastRun;
    isRunQueued = true;
    lastRun = lastRun.then(() => {
      isRunQueued = false;
      return task();
    });
    return lastRun;
  };
}
