/** Milliseconds since the epoch. Firestore holds it as a timestamp: see `stored.ts`. */
export type Instant = number;
/** A day in Indian Standard Time, as `YYYY-MM-DD`. */
export type Day = string;

export const ROLES = ["requester", "hod", "buyer", "finance", "admin"] as const;
export type Role = (typeof ROLES)[number];

export const KINDS = ["nfa", "pr"] as const;
export type Kind = (typeof KINDS)[number];

export const STATUSES = {
  nfa: ["draft", "submitted", "sent_back", "approved", "rejected", "cancelled"],
  pr: [
    "draft",
    "submitted",
    "sent_back",
    "hod_approved",
    "with_buyer",
    "placed",
    "shipped",
    "out_for_delivery",
    "delivered",
    "closed",
    "rejected",
    "cancelled",
  ],
} as const;
export type Status = (typeof STATUSES)[Kind][number];

interface Versioned {
  id: string;
  version: number;
  /** The `seq` of the newest event. A comment raises this and leaves `version` alone. */
  lastSeq: number;
  createdAt: Instant;
  updatedAt: Instant;
}

/** What an admin keeps: people and master data. */
export interface Administered extends Versioned {
  active: boolean;
  /** The name, code or label in lower case, by which lists are sorted. */
  sortKey: string;
}

export interface User extends Administered {
  email: string;
  displayName: string;
  roles: Role[];
  departmentId: string | null;
  headedDepartmentIds: string[];
  /** The last day away. */
  awayUntil: Day | null;
  updatesSeenAt: Instant | null;
  searchTerms: string[];
}

export interface Department extends Administered {
  name: string;
  hodUserId: string | null;
  parentDepartmentId: string | null;
}

export interface CostCentre extends Administered {
  code: string;
  name: string;
  departmentId: string;
}

export interface DeliveryLocation extends Administered {
  label: string;
  addressText: string;
}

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

export interface NfaContent extends Charged {
  title: string;
  justification: string;
  requirementDetails: string;
  budgetRef: string;
}

export interface RequestContent {
  lines: Line[];
  estimatedTotalPaise: number;
  deliveryLocationId: string | null;
  deliveryLocationName: string | null;
}

export type Content = NfaContent | RequestContent;

/** The latest send-back, with the content that it was about. It stays after resubmission. */
export interface SendBack {
  byId: string;
  byName: string;
  remarks: string;
  content: Content;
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
  /** The latest decision's remarks, until resubmission. */
  remarks: string | null;
  sentBack: SendBack | null;
  /** How many times it has been submitted. */
  round: number;
  everSubmitted: boolean;
  /** Whether the requester has commented since last submitting. */
  requesterCommented: boolean;
  /** When the status or the approver last changed, or the buyer of a request that has no order yet. */
  movedAt: Instant;
  firstSubmittedAt: Instant | null;
  lastSubmittedAt: Instant | null;
  approvedAt: Instant | null;
  searchTerms: string[];
}

export interface Nfa extends Approvable, NfaContent {
  kind: "nfa";
  /** The sum of its requests' estimates, leaving out draft, rejected and cancelled ones. */
  requestedPaise: number;
  /** How many requests were ever started on it. */
  requestCount: number;
}

export interface OrderDetails {
  marketplaceOrderId: string;
  orderDate: Day;
  sellerName: string;
  expectedDeliveryDate: Day;
  invoiceRef: string | null;
  actualAmountPaise: number;
}

export interface OrderInfo extends OrderDetails {
  deliveredAt: Instant | null;
  deliveredMarkedByName: string | null;
  /** The requester's ID, once they have confirmed. */
  deliveredConfirmedBy: string | null;
  deliveredConfirmedAt: Instant | null;
}

export interface PurchaseRequest extends Approvable, RequestContent, Charged {
  kind: "pr";
  nfaId: string;
  // An approved NFA never changes, so a request carries what its approver needs of it.
  nfaNumber: string;
  title: string;
  justification: string;
  budgetRef: string;
  deliveryAddress: string | null;
  buyerId: string | null;
  buyerName: string | null;
  order: OrderInfo | null;
  closedAt: Instant | null;
}

export type AnyRecord = Nfa | PurchaseRequest;

export type RecordByKind<K extends Kind> = Extract<AnyRecord, { kind: K }>;
