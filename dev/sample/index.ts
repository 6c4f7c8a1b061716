import { deleteApp, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { DAY_MS } from "../../domain/days";
import type { Context } from "../../functions/src/context";
import { approvals } from "./approvals";
import { closedOrders } from "./closedOrders";
import { corrections } from "./corrections";
import { itemisedNeeds } from "./itemisedNeeds";
import { openOrders } from "./openOrders";
import { setUpAdmin, setUpCompany } from "./setUpCompany";
import { runStep } from "./runStep";
import { scheduleSteps } from "./schedule";

async function runOnEmulators(task: (context: Context) => Promise<unknown>): Promise<void> {
  // The sample's password is public, so its accounts must never reach a hosted project.
  if (!process.env.FIREBASE_AUTH_EMULATOR_HOST || !process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error("The sample needs FIREBASE_AUTH_EMULATOR_HOST and FIRESTORE_EMULATOR_HOST");
  }
  const app = initializeApp({ projectId: process.env.GCLOUD_PROJECT }, "sample");
  const db = getFirestore(app);
  try {
    await task({ db, auth: getAuth(app), getNow: Date.now, logger: { ...console, info: () => {} } });
  } finally {
    await db.terminate();
    await deleteApp(app);
  }
}

export const addFirstAdmin = () => runOnEmulators(setUpAdmin);

/** Fills an empty project by playing more than a year of work through the command handlers. */
export const fillSampleCompany = () =>
  runOnEmulators(async (context) => {
    const scheduledSteps = scheduleSteps(
      [...closedOrders, ...openOrders, ...approvals, ...itemisedNeeds, ...corrections],
      context.getNow(),
    );
    await setUpCompany({ ...context, getNow: () => Math.min(...scheduledSteps.map(({ at }) => at)) - DAY_MS });
    for (const scheduledStep of scheduledSteps)
      await runStep(scheduledStep, { ...context, getNow: () => scheduledStep.at });
  });
