/** The newest queued retry of each document path. */
const lastRetryByPath = new Map<string, Promise<unknown>>();

/**
 * Calls `retry` once this instance's earlier retries that share one of `paths` have settled. Concurrent retries would
 * conflict on that document again.
 */
export async function enqueueRetry<T>(paths: string[], retry: () => Promise<T>): Promise<T> {
  const result = Promise.allSettled(paths.flatMap((path) => lastRetryByPath.get(path) ?? [])).then(retry);
  for (const path of paths) lastRetryByPath.set(path, result);
  try {
    return await result;
  } finally {
    for (const path of paths) {
      if (lastRetryByPath.get(path) === result) lastRetryByPath.delete(path);
    }
  }
}
