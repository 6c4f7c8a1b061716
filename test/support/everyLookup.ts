import { hasAnyRole, type Person } from "../../domain/access";
import { HOLDER_ROLES } from "../../domain/holders";
import * as administered from "../../domain/lookups/administered";
import { getNewlyApprovedLookup } from "../../domain/lookups/alerts";
import { getChangeLookups } from "../../domain/lookups/changes";
import { getOwnDuplicateLookups } from "../../domain/lookups/duplicates";
import * as events from "../../domain/lookups/events";
import * as itemHistory from "../../domain/lookups/itemHistory";
import * as holders from "../../domain/lookups/holders";
import type { Lookup } from "../../domain/lookups/lookup";
import * as records from "../../domain/lookups/records";
import * as reports from "../../domain/lookups/reports";
import * as search from "../../domain/lookups/search";
import { KINDS, ROLES, type Role } from "../../domain/model";
import { parseWords } from "../../domain/search/query";
import { MAX_LINES_PER_QUERY } from "../../lib/reading/itemHistory";

/** What the lookups are asked about. The viewer must be able to open both records. */
export interface Subjects {
  departmentIds: string[];
  nfaId: string;
  requestId: string;
}

type Found = Lookup<unknown> | Lookup<unknown>[];
/** The roles whose app runs it, and every form that it can take. */
type Use = [readonly Role[], (viewer: Person, subjects: Subjects) => Found];

const SERVER = [] as const;
const SEARCH_WORDS = parseWords("a b c d e f g h i j k");
const DAY = "2027-03-05";
const MANY_ITEM_KEYS = Array.from({ length: 31 }, (_, index) => `key-${index}`);
const MASTERS = ["departments", "costCentres", "deliveryLocations"] as const;

/** Each field left out, and with each of its values. */
const combinations = (choices: Record<string, unknown[]>) =>
  Object.entries(choices).reduce<object[]>(
    (all, [field, values]) => all.flatMap((rest) => [rest, ...values.map((value) => ({ ...rest, [field]: value }))]),
    [{}],
  );

const listFilters = ({ departmentIds }: Subjects) =>
  combinations({ status: ["draft"], departmentId: departmentIds, from: [DAY], to: [DAY], mine: [true] });

const VIEW_ROLES: Record<records.ViewName, Role> = {
  pending: "hod",
  decided: "hod",
  "my-nfas": "requester",
  "my-requests": "requester",
  drafts: "requester",
  "sent-back": "requester",
  "approved-nfas": "requester",
  "unused-nfas": "requester",
  "to-confirm": "requester",
  "ready-to-order": "buyer",
  "open-orders": "buyer",
  "problem-orders": "buyer",
  "late-orders": "buyer",
  "orders-to-close": "buyer",
  "my-orders": "buyer",
  "all-open": "finance",
  "closed-this-month": "finance",
  unordered: "finance",
  uninvoiced: "finance",
};

const listDepartmentUses = (getLookup: (departmentId: string) => Lookup<unknown>): Use[] => [
  [["hod"], (viewer) => viewer.headedDepartmentIds.slice(-1).map(getLookup)],
  [["finance", "admin"], (_, { departmentIds }) => departmentIds.map(getLookup)],
];

/** Runs `getLookups` with and without a department: plain, and with each of `variants`. */
function withReportFilters(
  getLookups: (viewer: Person, filters: never) => Lookup<unknown>[],
  variants: object[] = [],
): Use[1] {
  return (viewer, { departmentIds }) =>
    [null, ...departmentIds].flatMap((departmentId) =>
      [{}, ...variants].flatMap((variant) =>
        getLookups(viewer, { from: DAY, to: DAY, departmentId, ...variant } as never),
      ),
    );
}

function listItemHistoryUses(getLookup: typeof itemHistory.getRecentItemsLookup): Use[] {
  const lines = Array.from({ length: MAX_LINES_PER_QUERY }, (_, index) => ({
    id: `line-${index}`,
    description: `Item ${index}`,
    quantity: 1,
    unitEstimatePaise: 100,
    itemUrl: `https://shop.example.com/${index}`,
  }));
  const listLookups = (departmentIds: string[]) =>
    departmentIds.map((departmentId) => getLookup({ id: "request", departmentId }, lines, Date.parse(DAY)));
  return [
    [["hod"], (viewer) => listLookups(viewer.headedDepartmentIds.slice(-1))],
    [["buyer", "finance", "admin"], (_, { departmentIds }) => listLookups(departmentIds)],
  ];
}

/** By the name under which `domain/lookups/` exports it. */
export const uses: Record<string, Use[]> = {
  getAllItemsLookup: [
    [ROLES, () => MASTERS.map(administered.getAllItemsLookup)],
    [["admin", "finance"], () => administered.getAllItemsLookup("users")],
  ],
  getCostCentresLookup: [[ROLES, (_, { departmentIds }) => departmentIds.map(administered.getCostCentresLookup)]],
  getChangedUsersLookup: [[SERVER, () => administered.getChangedUsersLookup(Date.parse(DAY))]],
  getLocationsByLabelLookup: [[SERVER, () => administered.getLocationsByLabelLookup("Pune office")]],
  getActiveUsersLookup: [[["admin"], () => administered.getActiveUsersLookup("hod")]],

  getTimelineLookup: [
    [
      ROLES,
      (_, { nfaId, requestId }) => [
        events.getTimelineLookup("nfa", nfaId),
        events.getTimelineLookup("pr", requestId, { from: 1, to: 30 }),
      ],
    ],
  ],
  getUpdatesLookup: [[ROLES, (viewer) => events.getUpdatesLookup(viewer.id)]],
  getCallEventsLookup: [[ROLES, (viewer) => events.getCallEventsLookup(viewer, "any-op-id")]],
  getUnseenUpdatesLookup: [[ROLES, (viewer) => events.getUnseenUpdatesLookup(viewer.id, 0)]],
  getAdminEventsLookup: [[["admin", "finance"], events.getAdminEventsLookup]],

  getHeldRecordLookups: [
    [["admin"], () => HOLDER_ROLES.flatMap((role) => holders.getHeldRecordLookups("someone", role))],
  ],
  getDepartureTargetLookups: [
    [SERVER, () => HOLDER_ROLES.flatMap((role) => holders.getDepartureTargetLookups("someone", role))],
  ],
  getDepartureMarkLookups: [[SERVER, () => holders.getDepartureMarkLookups("someone")]],
  getDepartedHolderLookups: [
    [["admin"], () => HOLDER_ROLES.flatMap((role) => holders.getDepartedHolderLookups(role))],
    [["buyer"], () => holders.getDepartedHolderLookups("buyer")],
  ],
  getDepartedRequesterLookups: [[["hod"], holders.getDepartedRequesterLookups]],
  getPendingElsewhereLookups: [[["hod", "admin"], holders.getPendingElsewhereLookups]],

  getRecordListLookups: KINDS.map((kind) => [
    ROLES,
    (viewer, subjects) =>
      listFilters(subjects).flatMap((filters) => records.getRecordListLookups(kind, viewer, filters)),
  ]),
  getApprovedItemsLookup: listItemHistoryUses(itemHistory.getApprovedItemsLookup),
  getRecentItemsLookup: listItemHistoryUses(itemHistory.getRecentItemsLookup),
  getNfaRequestLookups: [[ROLES, (viewer, { nfaId }) => records.getNfaRequestLookups(nfaId, viewer)]],
  getRecordSearchLookups: [
    [SERVER, (caller) => search.getRecordSearchLookups({ words: SEARCH_WORDS, number: "42" }, caller)],
  ],
  getDirectorySearchLookups: [[SERVER, () => search.getDirectorySearchLookups("users", SEARCH_WORDS)]],
  getOwnDuplicateLookups: [[["requester"], (viewer) => getOwnDuplicateLookups(KINDS, viewer.id, MANY_ITEM_KEYS, DAY)]],
  getAllPendingLookups: [[["admin"], records.getAllPendingLookups]],
  getApproverPendingLookups: [
    [["hod"], (viewer) => records.getApproverPendingLookups(viewer.id)],
    [["admin"], () => records.getApproverPendingLookups("someone")],
  ],
  getDepartmentPendingLookups: [
    [["hod"], (viewer) => viewer.headedDepartmentIds.slice(-1).flatMap(records.getDepartmentPendingLookups)],
    [["admin"], (_, { departmentIds }) => departmentIds.flatMap(records.getDepartmentPendingLookups)],
  ],
  getNewlyApprovedLookup: [[["buyer"], () => getNewlyApprovedLookup(Date.parse(DAY))]],
  getChangeLookups: [[ROLES, getChangeLookups]],
  getBuyerRequestLookups: [[["buyer"], (viewer) => records.getBuyerRequestLookups(viewer.id)]],
  getOverdueDeliveriesLookup: [[SERVER, () => records.getOverdueDeliveriesLookup(Date.parse(DAY))]],
  getTotalsLookups: [[SERVER, withReportFilters(reports.getTotalsLookups)]],
  getLargestOverrunLookups: [[SERVER, withReportFilters(reports.getLargestOverrunLookups)]],
  getRegisterLookups: [
    [SERVER, withReportFilters(reports.getRegisterLookups, [{ costCentreId: "any" }, { flagged: true }])],
  ],
  getEventRangeLookup: [[SERVER, () => reports.getEventRangeLookup({ from: DAY, to: DAY })]],
  getCountedRequestLookups: [
    [["hod", "finance", "admin"], withReportFilters(reports.getCountedRequestLookups, [{ status: "draft" }])],
  ],
  getMonthlySpendLookup: [[["finance"], () => reports.getMonthlySpendLookup({ from: DAY, to: DAY })]],
  getDepartmentMonthLookup: listDepartmentUses((id) => reports.getDepartmentMonthLookup(id, "2027-03")),
  getUnorderedAmountLookup: [
    [["finance"], () => reports.getUnorderedAmountLookup(null)],
    ...listDepartmentUses(reports.getUnorderedAmountLookup),
  ],
  views: Object.entries(records.views).map(([name, view]) => [
    VIEW_ROLES[name] ? [VIEW_ROLES[name]] : ROLES,
    (viewer) => view(viewer, DAY),
  ]),
};

function lookupsOf(wanted: (roles: readonly Role[]) => boolean, viewer: Person, subjects: Subjects) {
  const all = Object.values(uses)
    .flat()
    .flatMap(([roles, make]) => (wanted(roles) ? make(viewer, subjects) : []));
  return [...new Map(all.map((lookup) => [JSON.stringify(lookup), lookup])).values()];
}

export const appLookups = (viewer: Person, subjects: Subjects) =>
  lookupsOf((roles) => hasAnyRole(viewer, ...roles), viewer, subjects);

export const serverLookups = (caller: Person, subjects: Subjects) =>
  lookupsOf((roles) => roles === SERVER, caller, subjects);
