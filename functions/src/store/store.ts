import equal from "fast-deep-equal";
import { FieldValue, type WriteBatch } from "firebase-admin/firestore";
import {
  isRecordCollection,
  toStored,
  WRITE_TIME_FIELD,
  type Collection,
  type Documents,
} from "../../../domain/stored";
import { Reader } from "./reader";

type Write = (batch: WriteBatch) => unknown;

/** Open apps see a write to a record only if it has a write time. */
const addWriteTime = (collection: Collection, fields: object) =>
  isRecordCollection(collection) ? { ...fields, [WRITE_TIME_FIELD]: FieldValue.serverTimestamp() } : fields;

/**
 * One attempt at one atomic change. Nothing is written until the attempt ends.
 *
 * Reads take no locks, which would deadlock on a contended counter, so a document that is only read can change before
 * the commit. A document that guards an invariant must therefore be written with a precondition: by `add`, by `put`,
 * or by `merge` with `ifUnchanged`.
 */
export class Store extends Reader {
  /** The paths of the documents that are written with a precondition. */
  readonly guardedPaths = new Set<string>();
  /** By path. A later write to a document replaces an earlier one; `document` is null for a deletion. */
  private readonly documentWrites = new Map<string, { document: object | null; write: Write }>();
  private readonly transformWrites: Write[] = [];

  /** Sees this attempt's own writes, except those of `merge` and `upsert`, which Firestore evaluates. */
  override async get<C extends Collection>(collection: C, id: string | null | undefined) {
    const written = id ? this.documentWrites.get(`${collection}/${id}`) : undefined;
    return written ? (written.document as Documents[C] | null) : super.get(collection, id);
  }

  /** Adds a document; the commit fails if it exists by then. */
  add<C extends Collection>(collection: C, document: Documents[C]) {
    const path = `${collection}/${document.id}`;
    const fields = addWriteTime(collection, toStored(document));
    const write: Write = (batch) => batch.create(this.db.doc(path), fields);
    this.documentWrites.set(path, { document, write });
    this.guardedPaths.add(path);
  }

  /** Stores the fields that differ from what was read; the commit fails if someone else wrote in between. */
  async put<C extends Collection>(collection: C, document: Documents[C]) {
    const path = `${collection}/${document.id}`;
    const snapshot = await this.snapshots.load(path);
    if (!snapshot) return this.add(collection, document);

    const storedValues = new Map(Object.entries(snapshot.document));
    const changedEntries = Object.entries(document).filter(([field, value]) => !equal(value, storedValues.get(field)));
    // Firestore rejects an empty update, so `id` is always in it.
    const fields = addWriteTime(collection, toStored({ id: document.id, ...Object.fromEntries(changedEntries) }));
    const precondition = { lastUpdateTime: snapshot.updateTime };
    const write: Write = (batch) => batch.update(this.db.doc(path), fields, precondition);
    this.documentWrites.set(path, { document, write });
    this.guardedPaths.add(path);
  }

  /** Creates or replaces a document, with no read and no precondition. */
  set<C extends Collection>(collection: C, document: Documents[C]) {
    const path = `${collection}/${document.id}`;
    const fields = addWriteTime(collection, toStored(document));
    const write: Write = (batch) => batch.set(this.db.doc(path), fields);
    this.documentWrites.set(path, { document, write });
  }

  remove(collection: Collection, id: string) {
    const path = `${collection}/${id}`;
    this.documentWrites.set(path, { document: null, write: (batch) => batch.delete(this.db.doc(path)) });
  }

  /** Applies increments and unions to an existing document. With `ifUnchanged`, the commit fails as for `put`. */
  async merge(collection: Collection, id: string, transforms: object, { ifUnchanged }: { ifUnchanged: boolean }) {
    const path = `${collection}/${id}`;
    const snapshot = ifUnchanged ? await this.snapshots.load(path) : null;
    const precondition = snapshot ? { lastUpdateTime: snapshot.updateTime } : { exists: true };
    const fields = addWriteTime(collection, transforms);
    this.transformWrites.push((batch) => batch.update(this.db.doc(path), fields, precondition));
    if (snapshot) this.guardedPaths.add(path);
  }

  /** Merges `fields`, which may hold increments, into a document that need not exist. It has no precondition. */
  upsert(collection: Collection, id: string, fields: object) {
    const reference = this.db.doc(`${collection}/${id}`);
    this.transformWrites.push((batch) => batch.set(reference, fields, { merge: true }));
  }

  /** Stores all of the writes or none. */
  async commit(): Promise<void> {
    if (this.documentWrites.size === 0 && this.transformWrites.length === 0) return;
    const batch = this.db.batch();
    for (const { write } of this.documentWrites.values()) write(batch);
    for (const write of this.transformWrites) write(batch);
    await batch.commit();
  }
}
