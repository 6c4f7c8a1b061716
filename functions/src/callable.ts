import equal from "fast-deep-equal";
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { HttpsError, onCall, type CallableOptions, type FunctionsErrorCode } from "firebase-functions/https";
import * as logger from "firebase-functions/logger";
import { onSchedule } from "firebase-functions/scheduler";
import { Refusal, type Reason } from "../../domain/refusals";
import { REGION } from "../../domain/region";
import { WARM_UP_INPUT } from "../../domain/schemas/commands";
import type { Context, Handler } from "./context";

const app = initializeApp();
const createContext = (): Context => ({ db: getFirestore(app), auth: getAuth(app), getNow: Date.now, logger });

const ERROR_CODES: Partial<Record<Reason, FunctionsErrorCode>> = {
  "no-access": "permission-denied",
  "not-allowed": "permission-denied",
  "not-found": "not-found",
  invalid: "invalid-argument",
  "remarks-required": "invalid-argument",
  "note-required": "invalid-argument",
  changed: "aborted",
  "order-id-taken": "already-exists",
  "refund-id-taken": "already-exists",
  "name-taken": "already-exists",
  "code-taken": "already-exists",
  "label-taken": "already-exists",
  "email-taken": "already-exists",
  "too-many-records": "resource-exhausted",
  "too-many-comments": "resource-exhausted",
  busy: "unavailable",
};

// A deploy starts one instance of every function, and a region's quota can be as low as 20 CPUs. So only the most
// frequently called get a whole CPU. With less than one, an instance serves one call at a time.
export const FULL_CPU = { cpu: 1, maxInstances: 10 };
const FRACTIONAL_CPU = { cpu: 0.25, concurrency: 1, maxInstances: 20 };

/** An empty commit reads and writes nothing, but makes the SDK load its gRPC client and open its connection. */
async function warmUp(): Promise<null> {
  await getFirestore(app).batch().commit();
  return null;
}

export const callable = <Result>(handler: Handler<Result>, resources: CallableOptions = FRACTIONAL_CPU) =>
  onCall({ region: REGION, ...resources }, async ({ auth, data }) => {
    try {
      // A token without the claim predates the account's set-up, so it may belong to whoever signed up first.
      if (!auth || !Array.isArray(auth.token.roles)) throw new Refusal("no-access");
      if (equal(data, WARM_UP_INPUT)) return await warmUp();
      const signIn = { email: auth.token.email, authTimeSeconds: auth.token.auth_time };
      return await handler({ ...createContext(), signIn }, auth.uid, data);
    } catch (error) {
      if (error instanceof Refusal) {
        const code = auth ? (ERROR_CODES[error.reason] ?? "failed-precondition") : "unauthenticated";
        throw new HttpsError(code, error.message, { reason: error.reason, help: error.help });
      }
      logger.error("Unexpected error in a callable", error, { callerId: auth?.uid });
      throw new HttpsError("internal", "INTERNAL");
    }
  });

export const scheduleHourly = (job: (context: Context) => Promise<unknown>) =>
  onSchedule(
    { region: REGION, schedule: "every 60 minutes", ...FRACTIONAL_CPU, maxInstances: 1, timeoutSeconds: 540 },
    async () => {
      await job(createContext());
    },
  );
