import type { FormatDocument } from "./dataFormat";
import type { AuditEvent } from "./events";
import type { CostCentre, Day, DeliveryLocation, Department, Nfa, PurchaseRequest, User } from "./model";
import type { ReportDocuments } from "./reports/documents";
import type { SearchEntry } from "./search/entries";

/** Marks a unique value as used by the document `ownerId`. */
interface Reservation {
  id: string;
  ownerId: string;
  /** Documents that held an equal value before it had to be unique. Only a migration adds to it. */
  otherOwnerIds?: string[];
}

export interface Documents extends ReportDocuments {
  users: User;
  departments: Department;
  costCentres: CostCentre;
  deliveryLocations: DeliveryLocation;
  nfas: Nfa;
  purchaseRequests: PurchaseRequest;
  auditEvents: AuditEvent;
  counters: { id: string; next: number };
  /** By user ID: how many records the user created on `day`. */
  dailyQuotas: { id: string; day: Day; recordCount: number };
  settings: FormatDocument;
  recordSearch: SearchEntry;
  directorySearch: SearchEntry;
  locks: { id: string; revision: number };
  orderIds: Reservation;
  userEmails: Reservation;
  departmentNames: Reservation;
  costCentreCodes: Reservation;
}

export type Collection = keyof Documents;

export const recordCollections = { nfa: "nfas", pr: "purchaseRequests" } as const;

export const isRecordCollection = (collection: Collection) =>
  collection === "nfas" || collection === "purchaseRequests";

/** Firestore's own time of the latest write to a record, which open apps listen by. It is not part of the model. */
export const WRITE_TIME_FIELD = "writtenAt";

/** Code holds times as numbers and Firestore as timestamps. A time is any field named `at` or `…At`. */
const isTime = (field: string) => field === "at" || field.endsWith("At");

function mapTimes(field: string, value: unknown, convert: (time: never) => unknown): unknown {
  if (value === null) return value;
  if (Array.isArray(value)) return value.map((element) => mapTimes(field, element, convert));
  if (isTime(field)) return convert(value as never);
  if (typeof value !== "object") return value;
  return Object.fromEntries(Object.entries(value).map(([key, inner]) => [key, mapTimes(key, inner, convert)]));
}

export const toStoredValue = (field: string, value: unknown) => mapTimes(field, value, (ms: number) => new Date(ms));

export const toStored = (document: object) => toStoredValue("", document) as Record<string, unknown>;

// The keys of report totals are IDs, which can end in "At" without holding a time.
const toMillis = (value: { toMillis?: () => number }) => value.toMillis?.() ?? value;

/** For the app, which compares its copies of a record by `WRITE_TIME_FIELD`. */
export const fromStoredWithWriteTime = <T>(data: object) => mapTimes("", data, toMillis) as T;

export function fromStored<T>(data: object): T {
  const document = fromStoredWithWriteTime<Record<string, unknown>>(data);
  delete document[WRITE_TIME_FIELD];
  return document as T;
}
