// Which queries a change makes stale. Records, their timelines and lists of them are not among these: they are patched.
import type { Lookup } from "../../domain/lookups/lookup";
import type { AnyRecord } from "../../domain/model";
import { isRecordCollection, recordCollections, type Collection } from "../../domain/stored";
import type { AppQueryKey } from "./keys";
import { getField } from "./matching";

const ADMINISTERED_COLLECTIONS: Collection[] = ["users", "departments", "costCentres", "deliveryLocations"];
const IMMUTABLE_RECORD_FIELDS = ["requesterId", "nfaId"];

export const isAdministeredCollection = (collection: Collection) => ADMINISTERED_COLLECTIONS.includes(collection);

/** Written by the server along with a request, such as report totals. */
const isDerivedCollection = (collection: Collection) =>
  !isRecordCollection(collection) && !isAdministeredCollection(collection) && collection !== "auditEvents";

function getCollections(key: AppQueryKey): Collection[] {
  if (key[0] === "document") return [key[1]];
  const hasLookups = key[0] === "documents" || key[0] === "list" || key[0] === "count";
  return hasLookups ? key[1].map(({ collection }) => collection) : [];
}

/** Whether `lookup` finds `record` now, or can have found an earlier version of it. */
const canEverFind = ({ collection, anyOf }: Lookup<unknown>, record: AnyRecord) =>
  collection === recordCollections[record.kind] &&
  anyOf.some((branch) =>
    branch
      .filter(([field, operator]) => operator === "==" && IMMUTABLE_RECORD_FIELDS.includes(field))
      .every(([field, , value]) => getField(record, field) === value),
  );

/** For any change to `record` other than a comment. */
export function isAffectedByRecord(key: AppQueryKey, record: AnyRecord): boolean {
  if (key[0] === "answer") return true;
  if (key[0] === "departmentSpend")
    return key[1] === record.departmentId && record.kind === "pr" && record.orders.length > 0;
  if (getCollections(key).some(isDerivedCollection)) return record.kind === "pr";
  return key[0] === "count" && key[1].some((lookup) => canEverFind(lookup, record));
}

/** For a change to a user or to master data. */
export const isAffectedByAdminChange = (key: AppQueryKey) =>
  key[0] === "approvalRoute" || key[0] === "answer" || getCollections(key).some(isAdministeredCollection);
