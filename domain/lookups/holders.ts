import type { Person } from "../access";
import { splitIntoChunks } from "../chunk";
import { KINDS, type AnyRecord, type HolderRole, type Kind } from "../model";
import { recordCollections } from "../stored";
import { OPEN_ORDER, OPEN_REQUEST } from "../workflow";
import { is, type Condition, type Lookup } from "./lookup";
import type { RecordLookups } from "./records";

// Firestore allows a query 100 parts, and an `in` filter multiplies the others.
const MAX_DEPARTMENTS_PER_LOOKUP = 20;

const UNAPPROVED_NFA = ["draft", "submitted", "sent_back"];
const OPEN_NFA = [...UNAPPROVED_NFA, "approved"];
const UNFINISHED_REQUEST: Condition = ["status", "in", ["draft", ...OPEN_REQUEST]];
/** An approved NFA never closes. Once it has a live request, that request is what its requester holds. */
const NO_LIVE_REQUEST = is("liveRequestCount", 0);

const createLookup = (kind: Kind, ...conditions: Condition[]): Lookup<AnyRecord> => ({
  collection: recordCollections[kind],
  anyOf: [conditions],
  orderBy: ["createdAt", "desc"],
});

const getHeadedDepartmentConditions = ({ headedDepartmentIds }: Person) =>
  splitIntoChunks(headedDepartmentIds, MAX_DEPARTMENTS_PER_LOOKUP).map((ids): Condition => ["departmentId", "in", ids]);

const createRequesterLookups = (userId: string, ...nfaConditions: Condition[]) => [
  createLookup("nfa", is("requesterId", userId), ["status", "in", OPEN_NFA], ...nfaConditions),
  createLookup("pr", is("requesterId", userId), UNFINISHED_REQUEST),
];

/** The unfinished records that the user holds in `role`. */
export function getHeldRecordLookups(userId: string, role: HolderRole): RecordLookups {
  switch (role) {
    case "requester":
      return createRequesterLookups(userId, NO_LIVE_REQUEST);
    case "hod":
      return KINDS.map((kind) => createLookup(kind, is("hodId", userId), is("status", "submitted")));
    case "buyer":
      return [createLookup("pr", is("buyerId", userId), ["status", "in", OPEN_ORDER])];
  }
}

/** The records to mark when the user leaves `role`: outside `UNMARKED_STATUSES`, all that can get another event. */
export function getDepartureTargetLookups(userId: string, role: HolderRole): RecordLookups {
  switch (role) {
    case "requester":
      return createRequesterLookups(userId);
    case "hod":
      return [
        createLookup("nfa", is("hodId", userId), ["status", "in", UNAPPROVED_NFA]),
        createLookup("pr", is("hodId", userId), UNFINISHED_REQUEST),
      ];
    case "buyer":
      return getHeldRecordLookups(userId, role);
  }
}

export const getDepartureMarkLookups = (userId: string): RecordLookups =>
  KINDS.map((kind) => createLookup(kind, ["departedUserIds", "array-contains", userId]));

/** The records that wait for someone who has left `role`. */
export function getDepartedHolderLookups(role: HolderRole, ...scope: Condition[]): RecordLookups {
  const conditions: Condition[] = [["departedHolderRoles", "array-contains", role], ...scope];
  const requestLookup = createLookup("pr", ...conditions);
  return role === "buyer" ? [requestLookup] : [createLookup("nfa", ...conditions, NO_LIVE_REQUEST), requestLookup];
}

/** The records of the HOD's departments that wait for a requester who has left. */
export const getDepartedRequesterLookups = (hod: Person) =>
  getHeadedDepartmentConditions(hod).flatMap((scope) => getDepartedHolderLookups("requester", scope));

/** The submitted records of the HOD's departments that are with another approver. */
export const getPendingElsewhereLookups = (hod: Person): RecordLookups =>
  getHeadedDepartmentConditions(hod).flatMap((scope) =>
    KINDS.map((kind) => ({
      ...createLookup(kind, scope, is("status", "submitted"), ["hodId", "!=", hod.id]),
      orderBy: ["hodId", "asc"],
    })),
  );
