import { GrpcStatus, type Firestore, type Transaction } from "firebase-admin/firestore";
import pRetry from "p-retry";
import type { Lookup } from "../../../domain/lookups/lookup";
import { Refusal } from "../../../domain/refusals";
import { fromStored, toStored, type Collection, type Documents } from "../../../domain/stored";
import { toQuery } from "./queries";
import { Reader } from "./reader";

/**
 * "optimistic" reads take no lock, and each write requires that its document is still as it was read: locks on a busy
 * counter would deadlock. "locked" reads also protect what is only read, for rules that span documents.
 */
export type Reads = "optimistic" | "locked";

/** One attempt at one atomic change. Nothing is written until the attempt ends. */
export class Store extends Reader {
  private readonly writes: (() => unknown)[] = [];

  constructor(
    db: Firestore,
    private readonly transaction: Transaction,
    reads: Reads,
  ) {
    super(db, reads === "locked" ? transaction : db);
  }

  async find<T>(lookup: Lookup<T>, limit: number, reads: Reads = "locked"): Promise<T[]> {
    const query = toQuery(this.db, lookup).limit(limit);
    const { docs } = await (reads === "locked" ? this.transaction.get(query) : query.get());
    return docs.map((snapshot) => fromStored<T>(snapshot.data()));
  }

  /** Adds a document; the commit fails if it exists by then. */
  add<C extends Collection>(collection: C, document: Documents[C]) {
    this.writes.push(() => this.transaction.create(this.db.doc(`${collection}/${document.id}`), toStored(document)));
  }

  /** Stores the fields that differ from what was read; the commit fails if someone else wrote in between. */
  async put<C extends Collection>(collection: C, document: Documents[C]) {
    const path = `${collection}/${document.id}`;
    const seen = await this.seen.load(path);
    if (!seen) return this.add(collection, document);
    const before = new Map(Object.entries(seen.document));
    const changed = Object.fromEntries(
      Object.entries(document).filter(([field, value]) => value !== before.get(field)),
    );
    this.writes.push(() =>
      this.transaction.update(this.db.doc(path), toStored(changed), { lastUpdateTime: seen.updateTime }),
    );
  }

  /** For increments and unions, which need no read. With `asRead`, the commit fails as it does for `put`. */
  async merge(collection: Collection, id: string, transforms: object, { asRead }: { asRead: boolean }) {
    const path = `${collection}/${id}`;
    const seen = asRead ? await this.seen.load(path) : null;
    const precondition = seen ? { lastUpdateTime: seen.updateTime } : { exists: true };
    this.writes.push(() => this.transaction.update(this.db.doc(path), transforms, precondition));
  }

  remove(collection: Collection, id: string) {
    this.writes.push(() => this.transaction.delete(this.db.doc(`${collection}/${id}`)));
  }

  flush() {
    for (const write of this.writes) write();
  }
}

const LOST_A_RACE: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.ABORTED,
  "auth/uid-already-exists",
  "auth/email-already-exists",
];

const lostARace = (error: unknown) => error instanceof Error && "code" in error && LOST_A_RACE.includes(error.code);

const WITH_JITTER = { retries: 200, minTimeout: 15, maxTimeout: 500, randomize: true, maxRetryTime: 45_000 };

let lastInLine: Promise<unknown> = Promise.resolve();

/** Those who lost a race for a counter would only beat each other again, so on one instance they take turns. */
function inTurn<T>(attempt: () => Promise<T>): Promise<T> {
  const result = lastInLine.then(attempt, attempt);
  lastInLine = result;
  return result;
}

/** Runs `change` on fresh reads until its writes commit, all together. Losing a race is never the caller's conflict. */
export async function transact<T>(db: Firestore, reads: Reads, change: (store: Store) => Promise<T>): Promise<T> {
  const attempt = () =>
    db.runTransaction(async (transaction) => {
      const store = new Store(db, transaction, reads);
      const result = await change(store);
      store.flush();
      return result;
    });
  try {
    const next = (count: number) => (count > 1 && reads === "optimistic" ? inTurn(attempt) : attempt());
    return await pRetry(next, { ...WITH_JITTER, shouldRetry: lostARace });
  } catch (error) {
    throw lostARace(error) ? new Refusal("busy") : error;
  }
}
