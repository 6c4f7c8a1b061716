import { isDepartmentHead, hasAnyRole, type Person } from "./access";
import { DAY_MS } from "./days";
import { lengths, MAX_COMMENTS, MAX_ORDERS, MAX_REFUNDS } from "./limits";
import type { Action, ActorRole, AnyRecord, Instant, Role, Status } from "./model";
import { getStandingOrders } from "./orders";
import { Refusal, type Reason } from "./refusals";
import { countCodePoints } from "./text";

export const CLOSE_AFTER_MS = 7 * DAY_MS;

const EDITABLE = ["draft", "sent_back"] as const;
const APPROVED = ["approved", "hod_approved"] as const;
export const IN_TRANSIT = ["placed", "shipped", "out_for_delivery"] as const;
const ORDERED = [...IN_TRANSIT, "delivered", "closed"] as const;
export const APPROVED_UNORDERED: readonly Status[] = ["hod_approved", "with_buyer"];
export const OPEN_ORDER = ["with_buyer", ...IN_TRANSIT, "delivered"] as const;
export const OPEN_REQUEST = ["submitted", "sent_back", "hod_approved", ...OPEN_ORDER] as const;

export const getBuyerId = (record: AnyRecord) => (record.kind === "pr" ? record.buyerId : null);

/** The IDs of the record's requester, approver and buyer, as far as it has them. */
export const getHolderIds = (record: AnyRecord) =>
  [record.requesterId, record.hodId, getBuyerId(record)].filter((id) => id !== null);

/** For a requester who is also the buyer, `departedUserIds` does not say which of the two roles they have left. */
export const hasRequesterDeparted = (record: AnyRecord) =>
  record.requesterId === getBuyerId(record)
    ? record.departedHolderRoles.includes("requester")
    : record.departedUserIds.includes(record.requesterId);

/** The relations that a person can have to a record, each with the role that it needs. */
const parties = {
  requester: { role: "requester", matches: (person, record) => record.requesterId === person.id },
  approver: {
    role: "hod",
    matches: (person, record) => record.hodId === person.id && record.requesterId !== person.id,
  },
  departmentHead: { role: "hod", matches: (person, record) => isDepartmentHead(person, record.departmentId) },
  headForRequester: {
    role: "hod",
    matches: (person, record) => hasRequesterDeparted(record) && isDepartmentHead(person, record.departmentId),
  },
  // A draft NFA may have no department, and then no HOD can read it.
  adminForRequester: {
    role: "admin",
    matches: (_, record) => hasRequesterDeparted(record) && record.departmentId === null,
  },
  admin: { role: "admin", matches: () => true },
  assignedBuyer: { role: "buyer", matches: (person, record) => getBuyerId(record) === person.id },
  otherBuyer: { role: "buyer", matches: (person, record) => getBuyerId(record) !== person.id },
  prospectiveBuyer: { role: "buyer", matches: (_, record) => record.status === "hod_approved" },
} satisfies Record<string, { role: Role; matches: (person: Person, record: AnyRecord) => boolean }>;

/** The scheduled job, which is nobody's account. */
export const SYSTEM = "system";
type Actor = Person | typeof SYSTEM;

export type NoteRequirement = "remarks-required" | "note-required";

/** Returns the reason to refuse an action, or false. */
type Guard = (record: AnyRecord, now: Instant) => Reason | false;

interface ActionRule {
  from: readonly Status[];
  /** Absent where the status stays. */
  to?: Status | ((record: AnyRecord) => Status);
  by: readonly (keyof typeof parties)[] | typeof SYSTEM;
  /** `orderRules.ts` says when the details of an order need a note. */
  needs?: NoteRequirement;
  guards?: Guard[];
  /** Set for an event that is no change: it leaves `version`, `updatedAt` and `lastChange` alone. */
  keepsVersion?: true;
}

const getOrder = (record: AnyRecord) => (record.kind === "pr" ? record.order : null);

export const isDeliveryConfirmed = (record: AnyRecord) => Boolean(getOrder(record)?.deliveredConfirmedBy);

const requireLatestChange: Guard = ({ lastChange }) =>
  lastChange.action !== "approve" && lastChange.action !== "send_back" && "undo-too-late";

const requireNoLiveRequest: Guard = (record) =>
  record.kind === "nfa" && record.liveRequestCount > 0 && "nfa-has-requests";

const requireUnconfirmed: Guard = (record) => isDeliveryConfirmed(record) && "already-confirmed";

const requireClosable: Guard = (record, now) =>
  !isDeliveryConfirmed(record) && now < (getOrder(record)?.deliveredAt ?? now) + CLOSE_AFTER_MS && "too-early-to-close";

const limitComments: Guard = (record) => record.commentCount >= MAX_COMMENTS && "too-many-comments";

const limitOrders: Guard = (record) => record.kind === "pr" && record.orders.length >= MAX_ORDERS && "too-many-orders";

const limitRefunds: Guard = (record) =>
  record.kind === "pr" && record.refunds.length >= MAX_REFUNDS && "too-many-refunds";

const getApprovedStatus = (record: AnyRecord) => (record.kind === "nfa" ? "approved" : "hod_approved");

const getStatusAfterCancelledOrder = (record: AnyRecord) =>
  record.kind === "pr" && getStandingOrders(record).length === 1 ? "with_buyer" : record.status;

const PREVIOUS_STATUSES: Partial<Record<Status, Status>> = {
  with_buyer: "hod_approved",
  shipped: "placed",
  out_for_delivery: "shipped",
};

function getPreviousStatus(record: AnyRecord): Status {
  if (record.kind === "pr" && record.beforeDelivery) return record.beforeDelivery.status;
  return PREVIOUS_STATUSES[record.status] ?? record.status;
}

/** The whole life of a record. Screens take their buttons from this table, and the server its checks. */
export const workflow: Record<Action, ActionRule> = {
  create: { from: ["draft"], by: ["requester"] },
  edit: { from: EDITABLE, by: ["requester"] },
  submit: { from: EDITABLE, to: "submitted", by: ["requester"] },
  cancel: { from: EDITABLE, to: "cancelled", by: ["requester"] },
  withdraw: { from: ["submitted"], to: "draft", by: ["requester"] },

  approve: { from: ["submitted"], to: getApprovedStatus, by: ["approver"] },
  reject: { from: ["submitted"], to: "rejected", by: ["approver"], needs: "remarks-required" },
  send_back: { from: ["submitted"], to: "sent_back", by: ["approver"], needs: "remarks-required" },
  undo_decision: {
    from: [...APPROVED, "sent_back"],
    to: "submitted",
    by: ["approver"],
    guards: [requireLatestChange, requireNoLiveRequest],
  },
  reroute: { from: ["submitted"], by: ["approver", "departmentHead", "admin"] },
  comment: {
    from: ["approved", ...OPEN_REQUEST],
    by: ["requester", "approver", "assignedBuyer", "prospectiveBuyer"],
    guards: [limitComments],
    keepsVersion: true,
  },

  void: {
    from: APPROVED,
    to: "cancelled",
    by: ["requester", "approver", "departmentHead"],
    needs: "remarks-required",
    guards: [requireNoLiveRequest],
  },
  void_for_requester: {
    from: EDITABLE,
    to: "cancelled",
    by: ["headForRequester", "adminForRequester"],
    needs: "remarks-required",
  },
  void_by_buyer: { from: ["with_buyer"], to: "cancelled", by: ["assignedBuyer"], needs: "remarks-required" },

  assign: { from: ["hod_approved"], to: "with_buyer", by: ["otherBuyer"] },
  take_over: { from: [...OPEN_ORDER, "closed"], by: ["otherBuyer"], needs: "note-required" },
  return: { from: ["with_buyer"], to: "sent_back", by: ["assignedBuyer"], needs: "remarks-required" },

  record_order: { from: ["with_buyer"], to: "placed", by: ["assignedBuyer"], guards: [limitOrders] },
  add_order: { from: IN_TRANSIT, by: ["assignedBuyer"], guards: [limitOrders] },
  correct_order: { from: ORDERED, by: ["assignedBuyer"] },
  cancel_order: { from: IN_TRANSIT, to: getStatusAfterCancelledOrder, by: ["assignedBuyer"], needs: "note-required" },
  record_refund: { from: ORDERED, by: ["assignedBuyer"], needs: "note-required", guards: [limitRefunds] },
  remove_refund: { from: ORDERED, by: ["assignedBuyer"], needs: "note-required" },

  ship: { from: ["placed"], to: "shipped", by: ["assignedBuyer"] },
  send_out: { from: ["shipped"], to: "out_for_delivery", by: ["assignedBuyer"] },
  deliver: { from: ["out_for_delivery"], to: "delivered", by: ["assignedBuyer"] },
  deliver_directly: { from: ["placed"], to: "delivered", by: ["assignedBuyer"], needs: "note-required" },
  undo_status: {
    from: ["with_buyer", "shipped", "out_for_delivery", "delivered"],
    to: getPreviousStatus,
    by: ["assignedBuyer"],
    needs: "note-required",
    guards: [requireUnconfirmed],
  },
  confirm_delivery: { from: ["delivered"], by: ["requester", "headForRequester"], guards: [requireUnconfirmed] },
  report_problem: {
    from: ["delivered"],
    to: "placed",
    by: ["requester", "headForRequester"],
    needs: "note-required",
    guards: [requireUnconfirmed],
  },
  close: { from: ["delivered"], to: "closed", by: ["assignedBuyer"], guards: [requireClosable] },
  close_overdue: { from: ["delivered"], to: "closed", by: SYSTEM, guards: [requireUnconfirmed, requireClosable] },
};

/** What the buyer's status sheet and the `updateStatus` callable choose from. */
export const TRACKING_ACTIONS = ["ship", "send_out", "deliver", "deliver_directly", "close"] as const;

/** What the `voidRecord` callable chooses from. No two start from the same status. */
export const VOID_ACTIONS = ["void", "void_for_requester", "void_by_buyer"] as const;

export function getNextStatus(action: Action, record: AnyRecord): Status {
  const { to = record.status } = workflow[action];
  return typeof to === "string" ? to : to(record);
}

function findActorRole({ by }: ActionRule, actor: Actor, record: AnyRecord): ActorRole | undefined {
  if (by === SYSTEM || actor === SYSTEM) return by === actor ? SYSTEM : undefined;
  return by.map((name) => parties[name]).find(({ role, matches }) => hasAnyRole(actor, role) && matches(actor, record))
    ?.role;
}

function evaluateAction(actor: Actor, action: Action, record: AnyRecord, now: Instant): { role: ActorRole } | Reason {
  const rule = workflow[action];
  const role = findActorRole(rule, actor, record);
  if (!role) return "not-allowed";
  if (!rule.from.includes(record.status)) return "wrong-status";
  return rule.guards?.map((guard) => guard(record, now)).find((reason) => reason !== false) ?? { role };
}

export const canPerformAction = (actor: Actor, action: Action, record: AnyRecord, now: Instant) =>
  typeof evaluateAction(actor, action, record, now) !== "string";

/** Returns the role in which `actor` performs `action`; throws the refusal if they may not. */
export function authorise(actor: Actor, action: Action, record: AnyRecord, now: Instant): ActorRole {
  const result = evaluateAction(actor, action, record, now);
  if (typeof result === "string") throw new Refusal(result);
  return result.role;
}

export const isValidNote = (note: string | null) => countCodePoints(note ?? "") >= lengths.note.min;

export const isRecordRequester = (person: Person, record: AnyRecord) =>
  hasAnyRole(person, "requester") && parties.requester.matches(person, record);

export const canCreateRequest = (person: Person, nfa: AnyRecord) =>
  nfa.status === "approved" && isRecordRequester(person, nfa);

/** Whether a request in this status counts towards its NFA's `liveRequestCount`. */
export const isLive = (status: Status) => status !== "rejected" && status !== "cancelled";

/** Whether a request's estimate counts towards its NFA's amount. */
export const isCountedOnNfa = (status: Status) => status !== "draft" && isLive(status);
