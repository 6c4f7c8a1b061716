import type { Action } from "../actions";
import type { ActorRole, Day, HolderRole, Instant, Kind, Status, Versioned } from "./common";
import type { Order, OrderInfo, Problem, Refund } from "./orders";

/** Only a draft may lack the quantity or the estimate. */
export interface Line {
  id: string;
  description: string;
  itemUrl: string | null;
  quantity: number | null;
  unitEstimatePaise: number | null;
}

/** Who routes and pays. Only a draft NFA may lack them. */
interface Charged {
  departmentId: string | null;
  departmentName: string | null;
  costCentreId: string | null;
  /** Code and name together: "ENG-01 Tools". */
  costCentreName: string | null;
}

interface Itemised {
  /** Optional on an NFA, where they are an expectation and never a cap. */
  lines: Line[];
  estimatedTotalPaise: number;
}

export interface NfaContent extends Charged, Itemised {
  title: string;
  justification: string;
  requirementDetails: string;
  budgetRef: string;
}

export interface RequestContent extends Itemised {
  deliveryLocationId: string | null;
  deliveryLocationName: string | null;
}

export type Content = NfaContent | RequestContent;

/** An approver's send-back or a buyer's return, with the content that it was about. */
export interface SendBack {
  byId: string;
  byName: string;
  byRole: "hod" | "buyer";
  remarks: string;
  content: Content;
  /** For a buyer's return, the lines that the approval had left out. */
  declinedLineIds: string[];
}

/** The part of an event that its record carries, so that rules and rows need not read the timeline. */
export interface EventSummary {
  action: Action;
  seq: number;
  actorId: string;
  actorName: string;
  actorRole: ActorRole;
  fromStatus: Status | null;
  remarks: string | null;
  at: Instant;
}

/** What NFAs and requests have in common. */
export interface Approvable extends Versioned {
  number: string;
  status: Status;
  requesterId: string;
  requesterName: string;
  /** The requester's own department at submission, which may not be the one that pays. */
  requesterDepartmentId: string | null;
  hodId: string | null;
  hodName: string | null;
  /** Everyone it was ever routed to; on an NFA, its requests' approvers too. */
  approverIds: string[];
  /** The remarks of the latest decision or return, until resubmission or undo. */
  remarks: string | null;
  /** Who made the standing decision. Resubmission, undo and return clear it and `decidedAt`. */
  decidedById: string | null;
  decidedAt: Instant | null;
  /** The latest one. It stays after resubmission. */
  sentBack: SendBack | null;
  /** The `sentBack` that an undo restores. Null unless the latest change is a send-back. */
  previousSentBack: SendBack | null;
  /** The latest event that is not a comment. */
  lastChange: EventSummary;
  /** Its text is in `remarks`. */
  latestComment: EventSummary | null;
  commentCount: number;
  commenterIds: string[];
  /**
   * Those of its requester, approver and buyer who are deactivated or have lost that role. It serves screens and
   * queries; the server authorises from the user's own document.
   */
  departedUserIds: string[];
  /** The roles in which it waits for a holder who is deactivated or has lost that role. */
  departedHolderRoles: HolderRole[];
  /** How many times it has been submitted. */
  round: number;
  everSubmitted: boolean;
  /** Whether the requester has commented since last submitting, and the approver has not replied. */
  requesterCommented: boolean;
  /** When the status or the approver last changed, or the buyer of a request that has no order yet. */
  movedAt: Instant;
  firstSubmittedAt: Instant | null;
  lastSubmittedAt: Instant | null;
  /** Undo and return clear it. */
  approvedAt: Instant | null;
  /** The keys of its held lines, by which a query finds the same item on other records: see `items.ts`. */
  itemKeys: string[];
}

export interface Nfa extends Approvable, NfaContent {
  kind: "nfa";
  /** The sum of `getRequestedPaise` over its requests. */
  requestedPaise: number;
  /** How many requests were ever started on it. */
  requestCount: number;
  /** How many of them are neither rejected nor cancelled. Drafts count. */
  liveRequestCount: number;
}

/** Computed by `derivedFields.ts` on every write, for rows and queries. */
export interface DerivedRequestFields {
  /** The total of the lines that are not declined. Null without an approval. */
  approvedTotalPaise: number | null;
  /** The standing orders less their refunds. Null without a standing order. */
  paidPaise: number | null;
  /**
   * The day on which the next step is due: in transit, the last expected delivery; once delivered, the automatic
   * closing; once confirmed, the day of delivery. Null without a standing order.
   */
  dueDate: Day | null;
  /** Whether it is delivered and confirmed. */
  isReadyToClose: boolean;
  hasProblem: boolean;
  /** Whether it is delivered or closed, and a standing order above ₹0.00 has no invoice reference. */
  isInvoiceMissing: boolean;
}

export interface PurchaseRequest extends Approvable, RequestContent, Charged, DerivedRequestFields {
  kind: "pr";
  nfaId: string;
  // An NFA cannot change while it has a live request, so a request carries what its approver needs of it.
  nfaNumber: string;
  title: string;
  justification: string;
  budgetRef: string;
  deliveryAddress: string | null;
  /** The lines that the standing approval left out. */
  declinedLineIds: string[];
  buyerId: string | null;
  buyerName: string | null;
  /** Every order in the sequence of recording, cancelled ones included. */
  orders: Order[];
  refunds: Refund[];
  /** A copy of the first standing order, with the request's proof of delivery. Null if no order stands. */
  order: OrderInfo | null;
  /** Set until the request is delivered again or its last order is cancelled. */
  problem: Problem | null;
  /** What undoing the delivery restores. Null before delivery. */
  beforeDelivery: { status: Status; problem: Problem | null } | null;
  closedAt: Instant | null;
  /** Adding a missing invoice reference does not set it. */
  isCorrectedAfterClosing: boolean;
}

export type AnyRecord = Nfa | PurchaseRequest;

export type RecordByKind<K extends Kind> = Extract<AnyRecord, { kind: K }>;
