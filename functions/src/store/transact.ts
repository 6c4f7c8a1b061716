import { GrpcStatus, type Firestore } from "firebase-admin/firestore";
import pRetry from "p-retry";
import { Refusal } from "../../../domain/refusals";
import { Store } from "./store";

const CONTENTION_CODES: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.ABORTED,
  "auth/uid-already-exists",
  "auth/email-already-exists",
];

const RETRY_OPTIONS = { retries: 200, minTimeout: 15, maxTimeout: 500, randomize: true, maxRetryTime: 45_000 };

const isContentionError = (error: unknown) =>
  error instanceof Error && "code" in error && CONTENTION_CODES.includes(error.code);

let retryQueueTail: Promise<unknown> = Promise.resolve();

/** Runs this instance's retries one at a time, because concurrent ones would conflict on the same counter again. */
function enqueueRetry<T>(runAttempt: () => Promise<T>): Promise<T> {
  const result = retryQueueTail.then(runAttempt, runAttempt);
  retryQueueTail = result;
  return result;
}

/** Runs `change` on fresh reads until its writes commit atomically. Contention is never reported as a version conflict. */
export async function transact<T>(db: Firestore, change: (store: Store) => Promise<T>): Promise<T> {
  const runAttempt = () =>
    db.runTransaction(async (transaction) => {
      const store = new Store(db, transaction);
      const result = await change(store);
      store.flush();
      return result;
    });

  try {
    return await pRetry((attemptNumber) => (attemptNumber === 1 ? runAttempt() : enqueueRetry(runAttempt)), {
      ...RETRY_OPTIONS,
      shouldRetry: isContentionError,
    });
  } catch (error) {
    throw isContentionError(error) ? new Refusal("busy") : error;
  }
}
