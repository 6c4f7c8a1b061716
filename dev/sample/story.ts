import type { costCentres, locations } from "./company";
import type { StaffId } from "./logins";

interface Order {
  id: string;
  seller: string;
  rupees: number;
  invoice?: string;
}

type StepInput =
  | { action: "draft" | "cancel" | "confirm" | "comment" | "hand_over" | "schedule" }
  | { action: "withdraw" | "undo_decision" | "void" | "return" | "undo_status" | "report_problem" | "remove_refund" }
  | { action: "deactivate_requester" }
  | { action: "submit"; quantities?: number[] }
  | { action: "decide"; decision: "approve" | "reject" | "send_back"; declinedLineIndexes?: number[] }
  | { action: "assign"; buyer: StaffId }
  | { action: "order" | "add_order"; order: Order }
  | { action: "cancel_order"; orderId: string }
  | { action: "refund"; orderId: string; rupees: number }
  | { action: "track"; status: "shipped" | "out_for_delivery" | "delivered" | "closed" };

export type Step = StepInput & { daysAgo: number; note?: string };

export type SampleLine = [quantity: number, description: string, unitRupees: number];

export interface SampleRequest {
  to: keyof typeof locations;
  lines: SampleLine[];
  steps: Step[];
}

/** An NFA and the requests on it, each with what happened to it, oldest step first. */
export interface Story {
  need: [title: string, requester: StaffId, costCentre: keyof typeof costCentres, budgetRef: string];
  why: string;
  what: string;
  items?: SampleLine[];
  steps: Step[];
  requests?: SampleRequest[];
}

const createStep =
  (input: StepInput) =>
  (daysAgo: number, note?: string): Step => ({ ...input, daysAgo, note });

export const draft = createStep({ action: "draft" });
export const submit = createStep({ action: "submit" });
export const cancel = createStep({ action: "cancel" });
export const comment = createStep({ action: "comment" });
export const approve = createStep({ action: "decide", decision: "approve" });
export const reject = createStep({ action: "decide", decision: "reject" });
export const sendBack = createStep({ action: "decide", decision: "send_back" });
/** The approver goes on leave and hands the record to the backup. */
export const handOver = createStep({ action: "hand_over" });
export const ship = createStep({ action: "track", status: "shipped" });
export const sendOut = createStep({ action: "track", status: "out_for_delivery" });
export const deliver = createStep({ action: "track", status: "delivered" });
export const confirm = createStep({ action: "confirm" });
const close = createStep({ action: "track", status: "closed" });
export const closeBySchedule = createStep({ action: "schedule" });
export const withdraw = createStep({ action: "withdraw" });
export const undoDecision = createStep({ action: "undo_decision" });
/** By the buyer if there is one; otherwise by the requester, or by the approver once the requester is deactivated. */
export const voidRecord = createStep({ action: "void" });
export const returnRequest = createStep({ action: "return" });
export const undoStatus = createStep({ action: "undo_status" });
export const reportProblem = createStep({ action: "report_problem" });
export const removeLastRefund = createStep({ action: "remove_refund" });
export const deactivateRequester = createStep({ action: "deactivate_requester" });

export const approveWithout = (daysAgo: number, declinedLineIndexes: number[], note: string) =>
  createStep({ action: "decide", decision: "approve", declinedLineIndexes })(daysAgo, note);

export const addOrder = (daysAgo: number, details: Order, note?: string) =>
  createStep({ action: "add_order", order: details })(daysAgo, note);

export const cancelOrder = (daysAgo: number, orderId: string, note: string) =>
  createStep({ action: "cancel_order", orderId })(daysAgo, note);

export const recordRefund = (daysAgo: number, refund: { orderId: string; rupees: number }, note: string) =>
  createStep({ action: "refund", ...refund })(daysAgo, note);

export const resubmit = (daysAgo: number, quantities: number[]): Step => ({ action: "submit", daysAgo, quantities });

export const assign = (daysAgo: number, buyer: StaffId = "imran"): Step => ({ action: "assign", daysAgo, buyer });

export const takeOver = (daysAgo: number, buyer: StaffId, note: string): Step => ({ ...assign(daysAgo, buyer), note });

/** A second one on the same request is a correction. */
export const order = (daysAgo: number, details: Order, note?: string) =>
  createStep({ action: "order", order: details })(daysAgo, note);

export const approved = (daysAgo: number) => [submit(daysAgo + 1), approve(daysAgo)];

/** Submitted one to three days before it was approved and ordered. */
export const ordered = (daysAgo: number, details: Order, note?: string) => [
  submit(daysAgo + 1 + (daysAgo % 3)),
  approve(daysAgo),
  assign(daysAgo),
  order(daysAgo, details, note),
];

export const delivered = (daysAgo: number) => [ship(daysAgo + 2), sendOut(daysAgo), deliver(daysAgo)];

export const closed = (daysAgo: number) => [...delivered(daysAgo + 1), confirm(daysAgo + 1), close(daysAgo)];
