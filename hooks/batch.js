import { useEffect, useState } from "react";

/** Runs one cancellable batch at a time. progress is null between batches. */
export function useBatch() {
  const [progress, setProgress] = useState(null);
  const controller = progress?.controller;

  useEffect(() => () => controller?.abort(), [controller]);

  /** Awaits processItem(item, signal) for each item in turn. Resolves false when cancelled. */
  async function runBatch(phase, items, processItem) {
    const newController = new AbortController();
    try {
      for (const [completedCount, item] of items.entries()) {
        setProgress({ phase, completedCount, totalCount: items.length, controller: newController });
        await processItem(item, newController.signal);
        if (newController.signal.aborted) return false;
      }
      return true;
    } finally {
      setProgress(null);
    }
  }

  return { progress, runBatch, cancelBatch: () => controller?.abort() };
}
