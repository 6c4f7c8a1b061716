import { GrpcStatus } from "firebase-admin/firestore";
import pRetry from "p-retry";
import { Refusal } from "../../../domain/refusals";
import type { Context } from "../context";
import { enqueueRetry } from "./retryQueue";
import { Store } from "./store";

const CONTENTION_CODES: unknown[] = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ALREADY_EXISTS, GrpcStatus.ABORTED];

const RETRY_OPTIONS = { retries: 200, minTimeout: 15, maxTimeout: 500, randomize: true, maxRetryTime: 45_000 };

const isContentionError = (error: unknown) =>
  error instanceof Error && "code" in error && CONTENTION_CODES.includes(error.code);

/** Runs `change` on fresh reads until its writes commit atomically. Contention is never reported as a version conflict. */
export async function transact<T>(
  { db, logger }: Pick<Context, "db" | "logger">,
  change: (store: Store) => Promise<T>,
): Promise<T> {
  let attemptCount = 0;
  let guardedPaths: string[] = [];

  const runAttempt = async () => {
    attemptCount += 1;
    const store = new Store(db);
    const result = await change(store);
    guardedPaths = [...store.guardedPaths];
    await store.commit();
    return result;
  };

  try {
    return await pRetry(
      (attemptNumber) => (attemptNumber === 1 ? runAttempt() : enqueueRetry(guardedPaths, runAttempt)),
      {
        ...RETRY_OPTIONS,
        shouldRetry: isContentionError,
      },
    );
  } catch (error) {
    throw isContentionError(error) ? new Refusal("busy") : error;
  } finally {
    if (attemptCount > 1) {
      // Collections only: the ID of a reservation can be a value that a user typed.
      const collections = [...new Set(guardedPaths.map((path) => db.doc(path).parent.id))];
      logger.warn("A commit was retried after contention", { attemptCount, collections });
    }
  }
}
