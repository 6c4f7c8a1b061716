import type { Firestore, Transaction } from "firebase-admin/firestore";
import { toStored, type Collection, type Documents } from "../../../domain/stored";
import { Reader } from "./reader";

/**
 * One attempt at one atomic change. Nothing is written until the attempt ends. Reads take no locks, which would
 * deadlock on a contended counter; instead each write has a precondition that its document is unchanged.
 */
export class Store extends Reader {
  private readonly writes: (() => unknown)[] = [];

  constructor(
    db: Firestore,
    private readonly transaction: Transaction,
  ) {
    super(db);
  }

  /** Adds a document; the commit fails if it exists by then. */
  add<C extends Collection>(collection: C, document: Documents[C]) {
    this.writes.push(() => this.transaction.create(this.db.doc(`${collection}/${document.id}`), toStored(document)));
  }

  /** Stores the fields that differ from what was read; the commit fails if someone else wrote in between. */
  async put<C extends Collection>(collection: C, document: Documents[C]) {
    const path = `${collection}/${document.id}`;
    const seen = await this.seen.load(path);
    if (!seen) return this.add(collection, document);
    const before = new Map(Object.entries(seen.document));
    const changed = Object.fromEntries(
      Object.entries(document).filter(([field, value]) => value !== before.get(field)),
    );
    this.writes.push(() =>
      this.transaction.update(this.db.doc(path), toStored(changed), { lastUpdateTime: seen.updateTime }),
    );
  }

  /** For increments and unions, which need no read. With `asRead`, the commit fails as it does for `put`. */
  async merge(collection: Collection, id: string, transforms: object, { asRead }: { asRead: boolean }) {
    const path = `${collection}/${id}`;
    const seen = asRead ? await this.seen.load(path) : null;
    const precondition = seen ? { lastUpdateTime: seen.updateTime } : { exists: true };
    this.writes.push(() => this.transaction.update(this.db.doc(path), transforms, precondition));
  }

  remove(collection: Collection, id: string) {
    this.writes.push(() => this.transaction.delete(this.db.doc(`${collection}/${id}`)));
  }

  flush() {
    for (const write of this.writes) write();
  }
}
