import type { TestContext } from "node:test";
import type { Firestore } from "firebase-admin/firestore";

export const times = <T>(count: number, make: (index: number) => T) =>
  Array.from({ length: count }, (_, index) => make(index));

/** How many of the calls were done, and how many failed with each message. */
export async function countOutcomes(calls: Promise<unknown>[]) {
  const counts: Record<string, number> = {};
  for (const result of await Promise.allSettled(calls)) {
    const outcome = result.status === "fulfilled" ? "done" : result.reason.message;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

/**
 * Runs `competitor` to its end between the reads and the commit of the next change on `db`, which is the
 * interleaving that a race must survive.
 */
export function runBeforeNextCommit(t: TestContext, db: Firestore, competitor: () => Promise<unknown>) {
  const { mock } = t.mock.method(db, "batch", () => {
    mock.restore();
    const batch = db.batch();
    const commit = batch.commit.bind(batch);
    batch.commit = () => competitor().then(() => commit());
    return batch;
  });
}
