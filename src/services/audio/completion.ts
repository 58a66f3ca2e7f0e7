interface Completion<Outcome> {
  promise: Promise<Outcome>;
  isSettled: () => boolean;
  /** Only the first call has an effect. */
  settle: (outcome: Outcome) => void;
}

/** An operation's single ending. `promise` resolves with the outcome after `cleanUp` is done. */
export function createCompletion<Outcome>(
  cleanUp: (outcome: Outcome) => void | Promise<void>,
): Completion<Outcome> {
  let isSettled = false;
  let resolvePromise: (outcome: Outcome) => void;
  const promise = new Promise<Outcome>((resolve) => {
    resolvePromise = resolve;
  });
  return {
    promise,
    isSettled: () => isSettled,
    settle(outcome) {
      if (isSettled) return;
      isSettled = true;
      void Promise.resolve(cleanUp(outcome)).then(() => resolvePromise(outcome));
    },
  };
}
