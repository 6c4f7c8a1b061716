import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { Refusal } from "../domain/refusals";
import type { Context } from "../functions/src/context";

/** Connects with Application Default Credentials. */
export function connectToProject(projectId: string): Context {
  const app = initializeApp({ projectId });
  return { db: getFirestore(app), auth: getAuth(app), getNow: Date.now, logger: console };
}

/** Runs an operator's script, and reports its failure in one line. */
export function runOperatorScript(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(error instanceof Refusal ? `${error.message}. ${error.help ?? ""}` : error.message);
    process.exitCode = 1;
  });
}
