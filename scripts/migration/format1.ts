import { FieldValue } from "firebase-admin/firestore";
import type { Collection, Documents } from "../../domain/stored";
import type { Store } from "../../functions/src/store/store";

/** Format 1 kept search terms on every user and record. Format 2 has collections for them. */
export const isFormat1 = (document: object) => "searchTerms" in document;

/** Stores the added fields. The commit fails if the document has changed, so concurrent runs upgrade it once. */
export async function saveUpgraded<C extends Collection>(store: Store, collection: C, document: Documents[C]) {
  await store.put(collection, document);
  await store.merge(collection, document.id, { searchTerms: FieldValue.delete() }, { ifUnchanged: false });
}
