import type { AnyRecord, Instant } from "../model";
import { recordCollections } from "../stored";
import { is, type Lookup } from "./lookup";

/** The requests that became ready to order after `since`, and still are. */
export const getNewlyApprovedLookup = (since: Instant): Lookup<AnyRecord> => ({
  collection: recordCollections.pr,
  anyOf: [[is("status", "hod_approved"), ["approvedAt", ">=", since + 1]]],
  orderBy: ["approvedAt", "asc"],
});
