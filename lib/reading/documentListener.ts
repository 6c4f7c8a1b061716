import { doc, onSnapshot, type Firestore } from "firebase/firestore";
import { fromStored, type Collection, type Documents } from "../../domain/stored";
import type { DocumentPath } from "./firestore";

// Without a server, a listener answers from an empty cache as if nothing existed. The metadata tells those answers apart.
export const WITH_METADATA = { includeMetadataChanges: true };

/** Reports the document, and each change to it, once the server has confirmed it. */
export const watchOne = <C extends Collection>(
  liveDb: Firestore,
  path: DocumentPath<C>,
  onDocument: (document: Documents[C] | null) => void,
  onFailure: (error: unknown) => void,
) =>
  onSnapshot(
    doc(liveDb, ...path),
    WITH_METADATA,
    (snapshot) => {
      if (!snapshot.metadata.fromCache) onDocument(snapshot.exists() ? fromStored(snapshot.data()) : null);
    },
    onFailure,
  );
