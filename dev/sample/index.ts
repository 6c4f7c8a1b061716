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
import { takeTurn } from "./takeTurn";
import { timetable } from "./timetable";

async function onEmulators(work: (context: Context) => Promise<unknown>): Promise<void> {
  // The sample's password is public, so its accounts must never reach a hosted project.
  if (!process.env.FIREBASE_AUTH_EMULATOR_HOST || !process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error("The sample needs FIREBASE_AUTH_EMULATOR_HOST and FIRESTORE_EMULATOR_HOST");
  }
  const app = initializeApp({ projectId: process.env.GCLOUD_PROJECT }, "sample");
  const db = getFirestore(app);
  try {
    await work({ db, auth: getAuth(app), getNow: Date.now, logger: { ...console, info: () => {} } });
  } finally {
    await db.terminate();
    await deleteApp(app);
  }
}

export const addFirstAdmin = () => onEmulators(setUpAdmin);

/** Fills an empty project by playing more than a year of work through the command handlers. */
export const fillSampleCompany = () =>
  onEmulators(async (context) => {
    const turns = timetable(
      [...closedOrders, ...openOrders, ...approvals, ...itemisedNeeds, ...corrections],
      context.getNow(),
    );
    await setUpCompany({ ...context, getNow: () => Math.min(...turns.map(({ at }) => at)) - DAY_MS });
    for (const turn of turns) await takeTurn(turn, { ...context, getNow: () => turn.at });
  });
