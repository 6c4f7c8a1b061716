import { hasAnyRole, canReadAllRecords, type Person } from "../access";
import { getDayStart, getMonthStart } from "../days";
import { KINDS, type AnyRecord, type Day, type Instant, type Kind, type Status } from "../model";
import { recordCollections } from "../stored";
import { APPROVED_UNORDERED, CLOSE_AFTER_MS, IN_TRANSIT, OPEN_ORDER, OPEN_REQUEST } from "../workflow";
import { getDayRangeConditions, compactConditions, is, splitBranches, type Condition, type Lookup } from "./lookup";

export type RecordLookups = Lookup<AnyRecord>[];

export interface ListFilters {
  status?: Status;
  departmentId?: string;
  from?: Day;
  to?: Day;
  mine?: boolean;
}

const NEWEST_FIRST = ["createdAt", "desc"] as const;
const UNCONFIRMED = [is("status", "delivered"), is("order.deliveredConfirmedBy", null)];

function createLookups(
  kinds: readonly Kind[],
  branches: Condition[][],
  orderBy: Lookup<AnyRecord>["orderBy"] = NEWEST_FIRST,
): RecordLookups {
  return kinds.flatMap((kind) =>
    splitBranches(branches).map((anyOf) => ({ collection: recordCollections[kind], anyOf, orderBy })),
  );
}

/**
 * Rules are not filters: each branch must itself prove that the viewer may read what it finds. Other people's
 * never-submitted records stay out unless a status is asked for.
 */
function getReadableBranches(viewer: Person, filters: ListFilters, ...extraConditions: Condition[]): Condition[][] {
  const { status, departmentId, from, to, mine } = filters;
  const inDepartment = departmentId ? is("departmentId", departmentId) : null;
  const submitted = status ? null : is("everSubmitted", true);

  const branches: Condition[][] = [];
  if (hasAnyRole(viewer, "requester")) branches.push(compactConditions(is("requesterId", viewer.id), inDepartment));
  if (!mine && canReadAllRecords(viewer)) {
    branches.push(compactConditions(submitted, inDepartment));
  } else if (!mine && hasAnyRole(viewer, "hod")) {
    const headedIds = viewer.headedDepartmentIds.filter((id) => !departmentId || id === departmentId);
    branches.push(compactConditions(is("hodId", viewer.id), inDepartment));
    branches.push(...headedIds.map((id) => compactConditions(submitted, is("departmentId", id))));
  }

  const sharedConditions = compactConditions(
    status && is("status", status),
    ...getDayRangeConditions("createdAt", from, to),
  );
  return branches.map((branch) => [...branch, ...sharedConditions, ...extraConditions]);
}

export const getRecordListLookups = (kind: Kind, viewer: Person, filters: ListFilters) =>
  createLookups([kind], getReadableBranches(viewer, filters));

export const getNfaRequestLookups = (nfaId: string, viewer: Person) =>
  createLookups(["pr"], getReadableBranches(viewer, {}, is("nfaId", nfaId)));

const getPendingLookups = (...conditions: Condition[]) =>
  createLookups(KINDS, [[...conditions, is("status", "submitted")]], ["lastSubmittedAt", "asc"]);

export const getAllPendingLookups = () => getPendingLookups();
export const getApproverPendingLookups = (hodId: string) => getPendingLookups(is("hodId", hodId));
export const getDepartmentPendingLookups = (departmentId: string) =>
  getPendingLookups(is("departmentId", departmentId));

export const getOverdueDeliveriesLookup = (now: Instant): Lookup<AnyRecord> => ({
  collection: recordCollections.pr,
  anyOf: [[...UNCONFIRMED, ["order.deliveredAt", "<=", now - CLOSE_AFTER_MS]]],
  orderBy: ["order.deliveredAt", "asc"],
});

const getOwnLookups = (kinds: readonly Kind[], viewer: Person, ...conditions: Condition[]) =>
  createLookups(kinds, [[is("requesterId", viewer.id), ...conditions]]);

/** Requests without an order have no `dueDate`, and so come first. */
const getOpenOrderLookups = (...conditions: Condition[]) => createLookups(["pr"], [conditions], ["dueDate", "asc"]);

/** The requests that a buyer worked on last. */
export const getBuyerRequestLookups = (buyerId: string) =>
  createLookups(["pr"], [[is("buyerId", buyerId)]], ["movedAt", "desc"]);

/** What Home counts. A card and the list that it opens run the same lookups, so they cannot disagree. */
export const views = {
  pending: (viewer) => getApproverPendingLookups(viewer.id),
  // `hodId` is what proves to the rules that the viewer may read them.
  decided: (viewer) =>
    createLookups(KINDS, [[is("hodId", viewer.id), is("decidedById", viewer.id)]], ["decidedAt", "desc"]),
  "my-nfas": (viewer) => getOwnLookups(["nfa"], viewer),
  "my-requests": (viewer) => getOwnLookups(["pr"], viewer),
  drafts: (viewer) => getOwnLookups(KINDS, viewer, is("status", "draft")),
  "sent-back": (viewer) => getOwnLookups(KINDS, viewer, is("status", "sent_back")),
  "approved-nfas": (viewer) => getOwnLookups(["nfa"], viewer, is("status", "approved")),
  "unused-nfas": (viewer) => getOwnLookups(["nfa"], viewer, is("status", "approved"), is("liveRequestCount", 0)),
  "ready-to-order": () => createLookups(["pr"], [[is("status", "hod_approved")]], ["approvedAt", "asc"]),
  "open-orders": () => getOpenOrderLookups(["status", "in", OPEN_ORDER]),
  "problem-orders": () => getOpenOrderLookups(is("hasProblem", true)),
  "late-orders": (_, today) => getOpenOrderLookups(["status", "in", IN_TRANSIT], ["dueDate", "<", today]),
  "orders-to-close": () => getOpenOrderLookups(is("isReadyToClose", true)),
  "my-orders": (viewer) => getOpenOrderLookups(is("buyerId", viewer.id), ["status", "in", OPEN_ORDER]),
  "to-confirm": (viewer) => getOwnLookups(["pr"], viewer, ...UNCONFIRMED),
  "all-open": () => createLookups(["pr"], [[["status", "in", OPEN_REQUEST]]]),
  "closed-this-month": (_, today) =>
    createLookups(["pr"], [[["closedAt", ">=", getDayStart(getMonthStart(today))]]], ["closedAt", "desc"]),
  unordered: () => createLookups(["pr"], [[["status", "in", APPROVED_UNORDERED]]], ["approvedAt", "asc"]),
  uninvoiced: () => createLookups(["pr"], [[is("isInvoiceMissing", true)]], ["dueDate", "asc"]),
} satisfies Record<string, (viewer: Person, today: Day) => RecordLookups>;

export type ViewName = keyof typeof views;
