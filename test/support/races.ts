import type { TestContext } from "node:test";
import type { Firestore, Transaction } from "firebase-admin/firestore";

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
 * Runs `competitor` to its end between the reads and the commit of the next transaction on `db`, which is the
 * interleaving that a race must survive.
 */
export function runBeforeNextCommit(t: TestContext, db: Firestore, competitor: () => Promise<unknown>) {
  const { mock } = t.mock.method(db, "runTransaction", (update: (transaction: Transaction) => Promise<unknown>) => {
    mock.restore();
    let competitorResult: Promise<unknown> | undefined;
    return db.runTransaction(async (transaction) => {
      const result = await update(transaction);
      await (competitorResult ??= competitor());
      return result;
    });
  });
}
