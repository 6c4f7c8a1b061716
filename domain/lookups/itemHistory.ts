import { DAY_MS } from "../days";
import { LAST_ESTIMATE_WINDOW_MS } from "../decisionFacts";
import { DUPLICATE_WINDOW_DAYS } from "../duplicates";
import { getItemQueryKeys } from "../items";
import type { AnyRecord, Instant, Line, PurchaseRequest } from "../model";
import { recordCollections } from "../stored";
import { is, type Lookup } from "./lookup";

type Subject = Pick<AnyRecord, "id" | "departmentId">;

const getOtherRequestsLookup = (
  record: Subject,
  lines: Line[],
  timeField: string,
  since: Instant,
): Lookup<PurchaseRequest> => ({
  collection: recordCollections.pr,
  anyOf: [
    [
      is("departmentId", record.departmentId),
      ["itemKeys", "array-contains-any", lines.flatMap(getItemQueryKeys)],
      [timeField, ">=", since],
      ["__name__", "!=", record.id],
    ],
  ],
  orderBy: [timeField, "desc"],
});

/** The department's other requests that hold any of `lines` and were approved in the past year, latest first. */
export const getApprovedItemsLookup = (record: Subject, lines: Line[], now: Instant) =>
  getOtherRequestsLookup(record, lines, "approvedAt", now - LAST_ESTIMATE_WINDOW_MS);

/** The department's other live requests that hold any of `lines` and were submitted recently, latest first. */
export const getRecentItemsLookup = (record: Subject, lines: Line[], now: Instant) =>
  getOtherRequestsLookup(record, lines, "lastSubmittedAt", now - DUPLICATE_WINDOW_DAYS * DAY_MS);
