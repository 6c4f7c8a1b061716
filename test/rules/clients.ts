import { readFileSync } from "node:fs";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { initializeApp } from "firebase/app";
import { setLogLevel, type Firestore } from "firebase/firestore";
import * as lite from "firebase/firestore/lite";
import { LOOPBACK, ports } from "../../dev/emulatorSettings";
import { newId, type Backend } from "../support/backend";

// The SDK logs every refusal, and these tests cause hundreds.
setLogLevel("silent");
lite.setLogLevel("silent");

/** Client connections to a back end, under `firestore.rules` as it is on disk. */
export async function createClients({ projectId, auth }: Backend) {
  const firestore = { rules: readFileSync("firestore.rules", "utf8") };
  const environment = await initializeTestEnvironment({ projectId, firestore });
  const withClaims = (id: string, claims?: object) =>
    environment.authenticatedContext(id, claims).firestore() as unknown as Firestore;
  const readClaims = async (id: string) => (await auth.getUser(id)).customClaims;

  /** Like `signedIn`, for the app's one-off reads, which use Firestore Lite. */
  async function createLiteClient({ id }: { id: string }) {
    const db = lite.getFirestore(initializeApp({ projectId }, newId()));
    const mockUserToken = { ...(await readClaims(id)), sub: id };
    lite.connectFirestoreEmulator(db, LOOPBACK, ports.firestore, { mockUserToken });
    return db;
  }

  return {
    withClaims,
    createLiteClient,
    signedOut: () => environment.unauthenticatedContext().firestore() as unknown as Firestore,
    /** With the claims that the account has now. Like a real token, it keeps them whatever happens next. */
    signedIn: async ({ id }: { id: string }) => withClaims(id, await readClaims(id)),
    close: () => environment.cleanup(),
  };
}

export type Clients = Awaited<ReturnType<typeof createClients>>;

export const isAllowed = (attempt: Promise<unknown>) =>
  attempt.then(
    () => true,
    (error) => (error.code === "permission-denied" ? false : Promise.reject(error)),
  );
