import { readFileSync } from "node:fs";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { setLogLevel, type Firestore } from "firebase/firestore";
import type { Backend } from "../support/backend";

// The SDK logs every refusal, and these tests cause hundreds.
setLogLevel("silent");

/** Client connections to a back end, under `firestore.rules` as it is on disk. */
export async function createClients({ projectId, auth }: Backend) {
  const firestore = { rules: readFileSync("firestore.rules", "utf8") };
  const environment = await initializeTestEnvironment({ projectId, firestore });
  const withClaims = (id: string, claims?: object) =>
    environment.authenticatedContext(id, claims).firestore() as unknown as Firestore;

  return {
    withClaims,
    signedOut: () => environment.unauthenticatedContext().firestore() as unknown as Firestore,
    /** With the claims that the account has now. Like a real token, it keeps them whatever happens next. */
    signedIn: async ({ id }: { id: string }) => withClaims(id, (await auth.getUser(id)).customClaims),
    close: () => environment.cleanup(),
  };
}

export type Clients = Awaited<ReturnType<typeof createClients>>;

export const isAllowed = (attempt: Promise<unknown>) =>
  attempt.then(
    () => true,
    (error) => (error.code === "permission-denied" ? false : Promise.reject(error)),
  );
