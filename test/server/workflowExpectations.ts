import type { AnyRecord, Kind, PurchaseRequest, Status } from "../../domain/model";
import type { CommandName } from "../../domain/schemas/commands";
import type { Company } from "../support/company";
import { commandFor, getRefundInput, REMARKS } from "../support/records";

// Written from the product's rules and apart from the workflow table, so that a mistake in the table shows.

export interface Expectation {
  kinds: Kind[];
  buildCall: (record: PurchaseRequest, company: Company) => [CommandName, object];
  /** For each status in which the call can succeed: who may make it, and the status that it leaves. */
  allowed: Partial<Record<Status, [callers: string, nextStatus: Status]>>;
  /**
   * Who is told "wrong-status" in any other status; other readers are told "not-allowed". `assignedBuyer` is the buyer
   * of a request that has one.
   */
  parties: string;
  /** The refusal when the call has no note. */
  withoutNote?: "remarks-required" | "note-required";
  /** Stored fields that the call needs in order to succeed. */
  getExtraFields?: (record: PurchaseRequest) => Partial<AnyRecord>;
}

const BOTH: Kind[] = ["nfa", "pr"];
const REQUEST: Kind[] = ["pr"];
const EVERY_READER = "requester approver departmentHead buyer otherBuyer finance admin";
const IN_TRANSIT: Status[] = ["placed", "shipped", "out_for_delivery"];
const ORDERED: Status[] = [...IN_TRANSIT, "delivered", "closed"];

const note = "Agreed by phone";

const keepStatus = (callers: string, statuses: Status[]): Expectation["allowed"] =>
  Object.fromEntries(statuses.map((status) => [status, [callers, status]]));

/** A request without an order gets a made-up one, so that the input is valid in every status. */
const withOrder = (record: PurchaseRequest, company: Company) =>
  ({ ...record, order: record.order ?? company.orderFields() }) as PurchaseRequest;

const expectDecision = (kinds: Kind[], decision: string, nextStatus: Status): Expectation => ({
  kinds,
  buildCall: ({ kind }) => [commandFor("decide", kind), { decision, remarks: REMARKS }],
  allowed: { submitted: ["approver", nextStatus] },
  parties: "approver",
});

const expectStatusUpdate = (status: Status, allowed: Expectation["allowed"] = {}): Expectation => ({
  kinds: REQUEST,
  buildCall: () => ["updateStatus", { status, note }],
  allowed,
  parties: EVERY_READER,
});

export const EXPECTATIONS: Record<string, Expectation> = {
  Edit: {
    kinds: BOTH,
    buildCall: ({ kind, nfaId }, company) => [
      commandFor("edit", kind),
      { fields: nfaId ? company.requestFields(nfaId) : company.nfaFields({ title: "Mice" }) },
    ],
    allowed: keepStatus("requester", ["draft", "sent_back"]),
    parties: "requester",
  },
  Submit: {
    kinds: BOTH,
    buildCall: ({ kind }) => [commandFor("submit", kind), {}],
    allowed: { draft: ["requester", "submitted"], sent_back: ["requester", "submitted"] },
    parties: "requester",
  },
  Cancel: {
    kinds: BOTH,
    buildCall: ({ kind }) => [commandFor("cancel", kind), {}],
    allowed: { draft: ["requester", "cancelled"], sent_back: ["requester", "cancelled"] },
    parties: "requester",
  },
  Withdraw: {
    kinds: BOTH,
    buildCall: () => ["withdrawRecord", {}],
    allowed: { submitted: ["requester", "draft"] },
    parties: "requester",
  },
  "Approve an NFA": expectDecision(["nfa"], "approve", "approved"),
  "Approve a request": expectDecision(REQUEST, "approve", "hod_approved"),
  "Approve some lines": {
    kinds: REQUEST,
    buildCall: ({ lines }) => [
      "decideRequest",
      { decision: "approve", declinedLineIds: [lines[0].id], remarks: REMARKS },
    ],
    allowed: { submitted: ["approver", "hod_approved"] },
    parties: "approver",
    withoutNote: "remarks-required",
  },
  Reject: { ...expectDecision(BOTH, "reject", "rejected"), withoutNote: "remarks-required" },
  "Send back": { ...expectDecision(BOTH, "send_back", "sent_back"), withoutNote: "remarks-required" },
  Undo: {
    kinds: BOTH,
    buildCall: () => ["undoDecision", {}],
    allowed: {
      approved: ["approver", "submitted"],
      hod_approved: ["approver", "submitted"],
      sent_back: ["approver", "submitted"],
    },
    parties: "approver",
  },
  Reroute: {
    kinds: BOTH,
    buildCall: () => ["rerouteApproval", {}],
    allowed: keepStatus("approver departmentHead admin", ["submitted"]),
    parties: "approver departmentHead admin",
  },
  Comment: {
    kinds: BOTH,
    buildCall: () => ["addComment", { text: "Any news?" }],
    allowed: {
      ...keepStatus("requester approver", ["submitted", "sent_back", "approved"]),
      ...keepStatus("requester approver buyer otherBuyer", ["hod_approved"]),
      ...keepStatus("requester approver buyer", ["with_buyer", ...IN_TRANSIT, "delivered"]),
    },
    parties: "requester approver assignedBuyer",
  },
  Void: {
    kinds: BOTH,
    buildCall: () => ["voidRecord", { remarks: REMARKS }],
    allowed: {
      // The requester is active, so nobody may act for them.
      draft: ["", "cancelled"],
      sent_back: ["", "cancelled"],
      approved: ["requester approver departmentHead", "cancelled"],
      hod_approved: ["requester approver departmentHead", "cancelled"],
      with_buyer: ["buyer", "cancelled"],
    },
    parties: EVERY_READER,
    withoutNote: "remarks-required",
  },
  "Assign or take over": {
    kinds: REQUEST,
    buildCall: () => ["assignBuyer", { note }],
    allowed: {
      hod_approved: ["buyer otherBuyer", "with_buyer"],
      ...keepStatus("otherBuyer", ["with_buyer", ...ORDERED]),
    },
    parties: "buyer otherBuyer",
  },
  "Return to requester": {
    kinds: REQUEST,
    buildCall: () => ["returnRequest", { remarks: REMARKS }],
    allowed: { with_buyer: ["buyer", "sent_back"] },
    parties: "assignedBuyer",
    withoutNote: "remarks-required",
  },
  "Record or correct order": {
    kinds: REQUEST,
    buildCall: ({ order }, company) => [
      "recordOrder",
      { order: company.orderFields({ ...order, sellerName: "Northline" }), note },
    ],
    allowed: { with_buyer: ["buyer", "placed"], ...keepStatus("buyer", ORDERED) },
    parties: "assignedBuyer",
  },
  "Add another order": {
    kinds: REQUEST,
    buildCall: (_, company) => ["addOrder", { order: company.orderFields({ actualAmountPaise: 100 }) }],
    allowed: keepStatus("buyer", IN_TRANSIT),
    parties: "assignedBuyer",
  },
  "Order cancelled": {
    kinds: REQUEST,
    buildCall: (record, company) => [
      "cancelOrder",
      { marketplaceOrderId: withOrder(record, company).order.marketplaceOrderId, note },
    ],
    allowed: {
      placed: ["buyer", "with_buyer"],
      shipped: ["buyer", "with_buyer"],
      out_for_delivery: ["buyer", "with_buyer"],
    },
    parties: "assignedBuyer",
    withoutNote: "note-required",
  },
  "Record refund": {
    kinds: REQUEST,
    buildCall: (record, company) => ["recordRefund", getRefundInput(withOrder(record, company))],
    allowed: keepStatus("buyer", ORDERED),
    parties: "assignedBuyer",
    withoutNote: "note-required",
  },
  "Remove refund": {
    kinds: REQUEST,
    buildCall: () => ["removeRefund", { refundId: "refund-1", note }],
    getExtraFields: (record) => ({ refunds: [getRefundInput(record, { refundId: "refund-1" })] }),
    allowed: keepStatus("buyer", ORDERED),
    parties: "assignedBuyer",
    withoutNote: "note-required",
  },
  "Mark shipped": expectStatusUpdate("shipped", { placed: ["buyer", "shipped"] }),
  "Mark out for delivery": expectStatusUpdate("out_for_delivery", { shipped: ["buyer", "out_for_delivery"] }),
  "Mark delivered": expectStatusUpdate("delivered", {
    placed: ["buyer", "delivered"],
    out_for_delivery: ["buyer", "delivered"],
  }),
  Close: {
    ...expectStatusUpdate("closed", { delivered: ["buyer", "closed"] }),
    getExtraFields: ({ order, requesterId }) => ({ order: { ...order, deliveredConfirmedBy: requesterId } }),
  },
  "Mark draft": expectStatusUpdate("draft"),
  "Mark submitted": expectStatusUpdate("submitted"),
  "Mark sent back": expectStatusUpdate("sent_back"),
  "Mark approved": expectStatusUpdate("hod_approved"),
  "Mark with buyer": expectStatusUpdate("with_buyer"),
  "Mark placed": expectStatusUpdate("placed"),
  "Mark rejected": expectStatusUpdate("rejected"),
  "Mark cancelled": expectStatusUpdate("cancelled"),
  "Undo last step": {
    kinds: REQUEST,
    buildCall: () => ["undoStatus", { note }],
    allowed: {
      with_buyer: ["buyer", "hod_approved"],
      shipped: ["buyer", "placed"],
      out_for_delivery: ["buyer", "shipped"],
      delivered: ["buyer", "out_for_delivery"],
    },
    parties: "assignedBuyer",
    withoutNote: "note-required",
  },
  "Confirm delivery": {
    kinds: REQUEST,
    buildCall: () => ["confirmDelivery", {}],
    allowed: keepStatus("requester", ["delivered"]),
    parties: "requester",
  },
  "Report a problem": {
    kinds: REQUEST,
    buildCall: () => ["reportProblem", { note }],
    allowed: { delivered: ["requester", "placed"] },
    parties: "requester",
    withoutNote: "note-required",
  },
};
