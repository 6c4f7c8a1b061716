import { hasAnyRole, type Person } from "../access";
import type { RecordEvent } from "../events";
import type { Action, AnyRecord, EventSummary, Instant } from "../model";
import { getBuyerId, isDeliveryConfirmed, isLive } from "../workflow";

export interface Alert {
  record: AnyRecord;
  reason: "to-decide" | "decided" | "comment" | "to-confirm" | "to-order" | "problem";
  /** "PR-2027-00031 needs your approval". A locked phone can show it, so it has no amount or remarks. */
  headline: string;
  actorName: string;
  at: Instant;
}

interface AlertRule {
  actions: Action[];
  reason: Alert["reason"];
  phrase: string;
  /** Tested on the record as it is now, so that what has since been undone or dealt with raises no alert. */
  appliesTo: (record: AnyRecord, viewer: Person) => boolean;
}

const isOwn = (record: AnyRecord, viewer: Person) => record.requesterId === viewer.id;

/** Starting a request on an NFA deals with that NFA's approval. */
const isOwnApproval = (record: AnyRecord, viewer: Person) =>
  isOwn(record, viewer) &&
  record.approvedAt !== null &&
  isLive(record.status) &&
  (record.kind === "pr" || record.requestCount === 0);

const isReadyToOrder = (record: AnyRecord, viewer: Person) =>
  record.status === "hod_approved" && hasAnyRole(viewer, "buyer");

/** In order of priority. */
const ALERT_RULES: AlertRule[] = [
  {
    actions: ["submit", "reroute"],
    reason: "to-decide",
    phrase: "needs your approval",
    appliesTo: (record, viewer) =>
      record.status === "submitted" && record.hodId === viewer.id && hasAnyRole(viewer, "hod"),
  },
  {
    actions: ["report_problem"],
    reason: "problem",
    phrase: "has a delivery problem",
    appliesTo: (record, viewer) => record.kind === "pr" && record.hasProblem && getBuyerId(record) === viewer.id,
  },
  {
    actions: ["deliver", "deliver_directly"],
    reason: "to-confirm",
    phrase: "was delivered. Please confirm",
    appliesTo: (record, viewer) =>
      isOwn(record, viewer) && record.status === "delivered" && !isDeliveryConfirmed(record),
  },
  { actions: ["approve"], reason: "to-order", phrase: "is ready to order", appliesTo: isReadyToOrder },
  {
    actions: ["send_back", "return"],
    reason: "decided",
    phrase: "was sent back to you",
    appliesTo: (record, viewer) => isOwn(record, viewer) && record.status === "sent_back",
  },
  { actions: ["reject"], reason: "decided", phrase: "was rejected", appliesTo: isOwn },
  { actions: ["void_by_buyer"], reason: "decided", phrase: "cannot be bought", appliesTo: isOwn },
  {
    actions: ["approve"],
    reason: "decided",
    phrase: "was partly approved",
    appliesTo: (record, viewer) =>
      isOwnApproval(record, viewer) && record.kind === "pr" && record.declinedLineIds.length > 0,
  },
  { actions: ["approve"], reason: "decided", phrase: "was approved", appliesTo: isOwnApproval },
  { actions: ["comment"], reason: "comment", phrase: "has a new comment", appliesTo: () => true },
];

/** Whoever acts or comments on a record has seen its earlier events, on whichever device. */
const getOwnLatestSeq = ({ lastChange, latestComment }: AnyRecord, viewer: Person) =>
  Math.max(...[lastChange, latestComment].map((event) => (event?.actorId === viewer.id ? event.seq : 0)));

/**
 * The most important thing to tell `viewer` about `record`, or null. `updates` are the viewer's unseen updates on any
 * record, newest first. The record's events through `handledSeq` have already been announced or shown.
 */
export function findAlert(viewer: Person, record: AnyRecord, updates: RecordEvent[], handledSeq: number): Alert | null {
  const events: EventSummary[] = updates.filter(({ entityId }) => entityId === record.id);
  // An approval is addressed to no buyer, since none is assigned yet.
  if (isReadyToOrder(record, viewer)) events.push(record.lastChange);
  const knownSeq = Math.max(handledSeq, getOwnLatestSeq(record, viewer));

  for (const { actions, reason, phrase, appliesTo } of ALERT_RULES) {
    const event = events.find(({ action, seq }) => seq > knownSeq && actions.includes(action));
    if (event && appliesTo(record, viewer))
      return { record, reason, headline: `${record.number} ${phrase}`, actorName: event.actorName, at: event.at };
  }
  return null;
}
