type Unsubscribe = () => void;

/** Calls `subscribe`, and replaces its subscription with a new one `delayMs` after it calls `scheduleRetry`. */
export function subscribeWithRetry(subscribe: (scheduleRetry: (delayMs: number) => void) => Unsubscribe): Unsubscribe {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe = subscribe(scheduleRetry);

  function scheduleRetry(delayMs: number) {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => {
      unsubscribe();
      unsubscribe = subscribe(scheduleRetry);
    }, delayMs);
  }

  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
