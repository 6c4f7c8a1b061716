/** The format of the Firestore documents that this release reads and writes. `npm run migrate` upgrades to it. */
export const DATA_FORMAT = 2;

/** The ID, in `settings`, of the document that holds a project's format. */
export const FORMAT_DOCUMENT_ID = "format";

export interface FormatDocument {
  id: string;
  format: number;
}

/** Format 1 had no such document. */
export const getStoredFormat = (document: FormatDocument | null) => document?.format ?? 1;
