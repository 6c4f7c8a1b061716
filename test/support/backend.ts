import "../../dev/pointAtEmulators";
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore, type Firestore } from "firebase-admin/firestore";
import { LOOPBACK, ports, PROJECT_ID } from "../../dev/emulatorSettings";
import type { AuditEvent } from "../../domain/events";
import { REGION } from "../../domain/region";
import type { CommandName } from "../../domain/schemas/commands";
import { fromStored, type Collection, type Documents } from "../../domain/stored";
import type { Context } from "../../functions/src/context";
import { handlers } from "../../functions/src/handlers";

/** Every person that a test adds signs in with this. */
export const PASSWORD = "Test-only 2027";

export const newId = () => randomUUID();

const errorLogger = { info() {}, warn() {}, error: console.error };

const origin = (emulator: keyof typeof ports) => `http://${LOOPBACK}:${ports[emulator]}`;

async function post(url: string, body: unknown, token?: string | null) {
  const headers = { "Content-Type": "application/json", ...(token && { Authorization: `Bearer ${token}` }) };
  const response = await fetch(url, { method: "POST", headers, body: JSON.stringify(body) });
  return response.json();
}

/** The ID token of someone in the app's own project; rejects with Auth's reason if they cannot sign in. */
export async function getIdToken({ email }: { email: string }, password = PASSWORD): Promise<string> {
  const url = `${origin("auth")}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=any`;
  const { idToken, error } = await post(url, { email, password, returnSecureToken: true });
  if (error) throw new Error(error.message);
  return idToken;
}

/** Calls a real callable over HTTP. A refusal rejects with its `message`, `status`, `reason` and `help`. */
export async function callOverHttp(name: string, token: string | null, data: unknown) {
  const { result, error } = await post(`${origin("functions")}/${PROJECT_ID}/${REGION}/${name}`, { data }, token);
  if (error) throw Object.assign(new Error(error.message), { status: error.status }, error.details);
  return result;
}

async function lastWrites(db: Firestore) {
  const snapshots = await Promise.all((await db.listCollections()).map((each) => each.select().get()));
  return Object.fromEntries(
    snapshots.flatMap(({ docs }) => docs.map(({ ref, updateTime }) => [ref.path, updateTime.valueOf()])),
  );
}

/** A project's Firestore and Auth, by default the app's own. Only that one has callables and sign-in. */
export function connect(projectId = PROJECT_ID) {
  const app = initializeApp({ projectId }, projectId);
  const db = getFirestore(app);
  const auth = getAuth(app);
  /** Its clock stands still at `now`, if given. */
  const context = (now?: number): Context => ({ db, auth, getNow: () => now ?? Date.now(), logger: errorLogger });

  return {
    projectId,
    db,
    auth,
    context,

    /** Runs a command's handler in this process, with a new `opId` unless the input has one. */
    call: (name: CommandName, caller: { id: string }, input: object, now?: number) =>
      handlers[name](context(now), caller.id, { opId: newId(), ...input }),

    async read<C extends Collection>(collection: C, id: string) {
      const data = (await db.doc(`${collection}/${id}`).get()).data();
      assert.ok(data, `${collection}/${id} does not exist`);
      return fromStored<Documents[C]>(data);
    },

    async all<C extends Collection>(collection: C) {
      const { docs } = await db.collection(collection).get();
      return docs.map((each) => fromStored<Documents[C]>(each.data()));
    },

    /** The events of a record, a person or a master item, oldest first. */
    async timeline({ id }: { id: string }) {
      const { docs } = await db.collection("auditEvents").where("entityId", "==", id).orderBy("seq").get();
      return docs.map((each) => fromStored<AuditEvent>(each.data()));
    },

    /** Fails if any document of the project is written meanwhile, so it needs a project of the test's own. */
    async assertUnchangedBy(work: () => Promise<unknown>) {
      const before = await lastWrites(db);
      await work();
      assert.deepEqual(await lastWrites(db), before);
    },

    /** Deletes every document and account of the project. */
    async wipe() {
      const urls = [
        `${origin("firestore")}/emulator/v1/projects/${projectId}/databases/(default)/documents`,
        `${origin("auth")}/emulator/v1/projects/${projectId}/accounts`,
      ];
      const request = { method: "DELETE", headers: { Connection: "close" } };
      for (const url of urls) assert.equal((await fetch(url, request)).status, 200);
    },
  };
}

export type Backend = ReturnType<typeof connect>;

/** An empty project that no other test shares. */
export const ownBackend = () => connect(`demo-${newId().slice(0, 13)}`);
