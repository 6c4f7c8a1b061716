/** Enough to overlap round trips. The admin lock serialises the commits, so more would only add retries. */
const CONCURRENCY = 3;

/**
 * Calls `processItem` for each of `items` in order, a few at a time, until `signal` aborts or a call throws.
 * Settles once the calls in flight have ended, and rejects with the error if one threw.
 */
export async function runBatch<Item>(items: Item[], processItem: (item: Item) => Promise<void>, signal: AbortSignal) {
  const remainingItems = items.values();
  const errors: unknown[] = [];

  async function runWorker() {
    for (const item of remainingItems) {
      if (signal.aborted || errors.length > 0) return;
      await processItem(item).catch((error: unknown) => errors.push(error));
    }
  }

  await Promise.all(Array.from({ length: CONCURRENCY }, runWorker));
  if (errors.length > 0) throw errors[0];
}
