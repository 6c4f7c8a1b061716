import DataLoader from "dataloader";
import type { DocumentSnapshot, Firestore, Timestamp } from "firebase-admin/firestore";
import type { Lookup } from "../../../domain/lookups/lookup";
import { Refusal } from "../../../domain/refusals";
import type { Directory } from "../../../domain/routing";
import { fromStored, type Collection, type Documents } from "../../../domain/stored";
import { toQuery } from "./queries";

interface Snapshot {
  document: object;
  updateTime: Timestamp;
}

function toSnapshot(snapshot: DocumentSnapshot): Snapshot | null {
  const data = snapshot.data();
  return data && snapshot.updateTime ? { document: fromStored(data), updateTime: snapshot.updateTime } : null;
}

/** Reads each document once. Reads requested in the same tick are batched into one round trip. */
export class Reader implements Directory {
  protected readonly snapshots: DataLoader<string, Snapshot | null>;

  constructor(protected readonly db: Firestore) {
    this.snapshots = new DataLoader(async (paths) =>
      (await db.getAll(...paths.map((path) => db.doc(path)))).map(toSnapshot),
    );
  }

  async get<C extends Collection>(collection: C, id: string | null | undefined): Promise<Documents[C] | null> {
    const snapshot = id ? await this.snapshots.load(`${collection}/${id}`) : null;
    return snapshot && (snapshot.document as Documents[C]);
  }

  async find<T>(lookup: Lookup<T>, limit: number): Promise<T[]> {
    try {
      const { docs } = await toQuery(this.db, lookup).limit(limit).get();
      return docs.map((snapshot) => fromStored<T>(snapshot.data()));
    } catch (cause) {
      // Wrapped to drop the status code: a missing index has the same one as a failed precondition, which is retried.
      throw new Error(`The query on ${lookup.collection} failed: ${String(cause)}`, { cause });
    }
  }

  /** Reads a document that the caller's input refers to. Refuses a non-null `id` that does not exist. */
  async getReferenced<C extends Collection>(collection: C, id: string | null): Promise<Documents[C] | null> {
    const document = await this.get(collection, id);
    if (id !== null && !document) throw new Refusal("invalid", `Nothing in ${collection} has the ID ${id}`);
    return document;
  }

  getUser(id: string) {
    return this.get("users", id);
  }

  getDepartment(id: string) {
    return this.get("departments", id);
  }
}
