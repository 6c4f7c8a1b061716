import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { runBatch } from "./batch";

/**
 * Processes items with progress. It stops on request, on unmount and at the first error. Starting again skips the
 * items that already have a result.
 */
export function useBatch<Item, Result>(processItem: (item: Item) => Promise<Result>) {
  const controller = useRef<AbortController>(null);
  const [processedCount, setProcessedCount] = useState(0);
  // Replaced only when a run ends, so that a progress update costs the same for any number of items.
  const [results, setResults] = useState<ReadonlyMap<Item, Result>>(new Map());

  async function run({ items, signal }: { items: Item[]; signal: AbortSignal }) {
    const nextResults = new Map(results);
    async function processAndCount(item: Item) {
      nextResults.set(item, await processItem(item));
      setProcessedCount(nextResults.size);
    }
    try {
      const remainingItems = items.filter((item) => !results.has(item));
      await runBatch(remainingItems, processAndCount, signal);
    } finally {
      setResults(nextResults);
      controller.current = null;
    }
  }

  const { mutate, isIdle, isPending, error } = useMutation({ mutationFn: run });
  useEffect(() => () => controller.current?.abort(), []);

  function start(items: Item[]) {
    if (controller.current) return;
    controller.current = new AbortController();
    mutate({ items, signal: controller.current.signal });
  }

  return { start, stop: () => controller.current?.abort(), isIdle, isPending, error, processedCount, results };
}
