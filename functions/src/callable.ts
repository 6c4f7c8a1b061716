import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { HttpsError, onCall, type FunctionsErrorCode } from "firebase-functions/https";
import { onSchedule } from "firebase-functions/scheduler";
import { Refusal, type Reason } from "../../domain/refusals";
import { REGION } from "../../domain/region";
import type { Context, Handler } from "./context";

const app = initializeApp();
const contextNow = (): Context => ({ db: getFirestore(app), auth: getAuth(app), now: Date.now() });

const codes: Partial<Record<Reason, FunctionsErrorCode>> = {
  "no-access": "permission-denied",
  "not-allowed": "permission-denied",
  "not-found": "not-found",
  invalid: "invalid-argument",
  "remarks-required": "invalid-argument",
  "note-required": "invalid-argument",
  changed: "aborted",
  "order-id-taken": "already-exists",
  "name-taken": "already-exists",
  "code-taken": "already-exists",
  "email-taken": "already-exists",
  busy: "unavailable",
};

export const callable = <Answer>(handler: Handler<Answer>) =>
  onCall({ region: REGION, maxInstances: 10 }, async ({ auth, data }) => {
    try {
      // A token without the claim predates the account's set-up, so it may belong to whoever signed up first.
      if (!auth || !Array.isArray(auth.token.roles)) throw new Refusal("no-access");
      return await handler(contextNow(), auth.uid, data);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const code = auth ? (codes[error.reason] ?? "failed-precondition") : "unauthenticated";
      throw new HttpsError(code, error.message, { reason: error.reason, help: error.help });
    }
  });

export const hourly = (job: (context: Context) => Promise<unknown>) =>
  onSchedule({ region: REGION, schedule: "every 60 minutes", maxInstances: 1, timeoutSeconds: 540 }, async () => {
    await job(contextNow());
  });
