import { isDepartmentHead, hasAnyRole, type Person } from "./access";
import { DAY_MS } from "./days";
import type { ActorRole } from "./events";
import { lengths } from "./limits";
import type { AnyRecord, Instant, Kind, OrderInfo, Role, Status } from "./model";
import { Refusal, type Reason } from "./refusals";
import { countCodePoints } from "./text";

export const CLOSE_AFTER_MS = 7 * DAY_MS;

const EDITABLE = ["draft", "sent_back"] as const;
export const OPEN_ORDER = ["with_buyer", "placed", "shipped", "out_for_delivery", "delivered"] as const;
export const OPEN_REQUEST = ["submitted", "sent_back", "hod_approved", ...OPEN_ORDER] as const;
const ORDERED = ["placed", "shipped", "out_for_delivery", "delivered", "closed"] as const;

export const getBuyerId = (record: AnyRecord) => (record.kind === "pr" ? record.buyerId : null);

/** The ways to stand to a record, each with the role that it needs. */
const parties = {
  requester: { role: "requester", is: (person, record) => record.requesterId === person.id },
  approver: { role: "hod", is: (person, record) => record.hodId === person.id && record.requesterId !== person.id },
  departmentHead: { role: "hod", is: (person, record) => isDepartmentHead(person, record.departmentId) },
  admin: { role: "admin", is: () => true },
  assignedBuyer: { role: "buyer", is: (person, record) => getBuyerId(record) === person.id },
  otherBuyer: { role: "buyer", is: (person, record) => getBuyerId(record) !== person.id },
} satisfies Record<string, { role: Role; is: (person: Person, record: AnyRecord) => boolean }>;

/** The scheduled job, which is nobody's account. */
export const SYSTEM = "system";
type Actor = Person | typeof SYSTEM;

export type NoteRequirement = "remarks-required" | "note-required";

interface Step {
  from: readonly Status[];
  /** Left out where the status stays. */
  to?: Status | Record<Kind, Status>;
  by: readonly (keyof typeof parties)[] | typeof SYSTEM;
  needs?: NoteRequirement;
  unless?: (order: OrderInfo, now: Instant) => Reason | false;
}

const isRecent = (order: OrderInfo, now: Instant) => now < (order.deliveredAt ?? now) + CLOSE_AFTER_MS;

const steps = {
  create: { from: ["draft"], by: ["requester"] },
  edit: { from: EDITABLE, by: ["requester"] },
  submit: { from: EDITABLE, to: "submitted", by: ["requester"] },
  cancel: { from: EDITABLE, to: "cancelled", by: ["requester"] },
  approve: { from: ["submitted"], to: { nfa: "approved", pr: "hod_approved" }, by: ["approver"] },
  reject: { from: ["submitted"], to: "rejected", by: ["approver"], needs: "remarks-required" },
  send_back: { from: ["submitted"], to: "sent_back", by: ["approver"], needs: "remarks-required" },
  reroute: { from: ["submitted"], by: ["approver", "departmentHead", "admin"] },
  comment: { from: ["approved", ...OPEN_REQUEST], by: ["requester", "approver", "assignedBuyer"] },

  assign: { from: ["hod_approved"], to: "with_buyer", by: ["otherBuyer"] },
  take_over: { from: OPEN_ORDER, by: ["otherBuyer"], needs: "note-required" },
  record_order: { from: ["with_buyer"], to: "placed", by: ["assignedBuyer"] },
  correct_order: { from: ORDERED, by: ["assignedBuyer"], needs: "note-required" },
  ship: { from: ["placed"], to: "shipped", by: ["assignedBuyer"] },
  send_out: { from: ["shipped"], to: "out_for_delivery", by: ["assignedBuyer"] },
  deliver: { from: ["out_for_delivery"], to: "delivered", by: ["assignedBuyer"] },
  deliver_directly: { from: ["placed"], to: "delivered", by: ["assignedBuyer"], needs: "note-required" },
  confirm_delivery: {
    from: ["delivered"],
    by: ["requester"],
    unless: (order) => order.deliveredConfirmedBy !== null && "already-confirmed",
  },
  close: {
    from: ["delivered"],
    to: "closed",
    by: ["assignedBuyer"],
    unless: (order, now) => order.deliveredConfirmedBy === null && isRecent(order, now) && "too-early-to-close",
  },
  close_overdue: {
    from: ["delivered"],
    to: "closed",
    by: SYSTEM,
    unless: (order, now) =>
      order.deliveredConfirmedBy === null ? isRecent(order, now) && "too-early-to-close" : "already-confirmed",
  },
} satisfies Record<string, Step>;

export type Action = keyof typeof steps;

/** The whole life of a record. Screens take their buttons from this table, and the server its checks. */
export const workflow: Record<Action, Step> = steps;

/** What the buyer's status sheet and the `updateStatus` callable choose from. */
export const TRACKING_ACTIONS = ["ship", "send_out", "deliver", "deliver_directly", "close"] as const;

export function getNextStatus(action: Action, record: Pick<AnyRecord, "kind" | "status">): Status {
  const { to = record.status } = workflow[action];
  return typeof to === "string" ? to : to[record.kind];
}

function roleFor({ by }: Step, actor: Actor, record: AnyRecord): ActorRole | undefined {
  if (by === SYSTEM || actor === SYSTEM) return by === actor ? SYSTEM : undefined;
  return by.map((name) => parties[name]).find(({ role, is }) => hasAnyRole(actor, role) && is(actor, record))?.role;
}

function judge(actor: Actor, action: Action, record: AnyRecord, now: Instant): { role: ActorRole } | Reason {
  const step = workflow[action];
  const role = roleFor(step, actor, record);
  if (!role) return "not-allowed";
  if (!step.from.includes(record.status)) return "wrong-status";
  const obstacle = record.kind === "pr" && record.order && step.unless?.(record.order, now);
  return typeof obstacle === "string" ? obstacle : { role };
}

export const canPerformAction = (actor: Actor, action: Action, record: AnyRecord, now: Instant) =>
  typeof judge(actor, action, record, now) !== "string";

/** The role in which the actor takes the step; throws the refusal if they may not. */
export function authorise(actor: Actor, action: Action, record: AnyRecord, now: Instant): ActorRole {
  const verdict = judge(actor, action, record, now);
  if (typeof verdict === "string") throw new Refusal(verdict);
  return verdict.role;
}

export const isValidNote = (note: string | null) => countCodePoints(note ?? "") >= lengths.note.min;

export const isRecordRequester = (person: Person, record: AnyRecord) =>
  hasAnyRole(person, "requester") && parties.requester.is(person, record);

export const canCreateRequest = (person: Person, nfa: AnyRecord) =>
  nfa.status === "approved" && isRecordRequester(person, nfa);

/** Whether a request's estimate counts towards its NFA's amount. */
export const isCountedOnNfa = (status: Status) => status !== "draft" && status !== "rejected" && status !== "cancelled";
