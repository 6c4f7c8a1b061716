import type { costCentres, locations } from "./company";
import type { StaffId } from "./logins";

interface Order {
  id: string;
  seller: string;
  rupees: number;
  invoice?: string;
}

type Deed =
  | { action: "draft" | "cancel" | "confirm" | "comment" | "hand_over" | "schedule" }
  | { action: "submit"; quantities?: number[] }
  | { action: "decide"; decision: "approve" | "reject" | "send_back" }
  | { action: "assign"; buyer: StaffId }
  | { action: "order"; order: Order }
  | { action: "track"; status: "shipped" | "out_for_delivery" | "delivered" | "closed" };

export type Step = Deed & { daysAgo: number; note?: string };

export interface SampleRequest {
  to: keyof typeof locations;
  lines: [quantity: number, description: string, unitRupees: number][];
  steps: Step[];
}

/** An NFA and the requests on it, each with what happened to it, oldest step first. */
export interface Story {
  need: [title: string, requester: StaffId, costCentre: keyof typeof costCentres, budgetRef: string];
  why: string;
  what: string;
  steps: Step[];
  requests?: SampleRequest[];
}

const step =
  (deed: Deed) =>
  (daysAgo: number, note?: string): Step => ({ ...deed, daysAgo, note });

export const draft = step({ action: "draft" });
export const submit = step({ action: "submit" });
export const cancel = step({ action: "cancel" });
export const comment = step({ action: "comment" });
export const approve = step({ action: "decide", decision: "approve" });
export const reject = step({ action: "decide", decision: "reject" });
export const sendBack = step({ action: "decide", decision: "send_back" });
/** The approver goes on leave and hands the record to the backup. */
export const handOver = step({ action: "hand_over" });
export const ship = step({ action: "track", status: "shipped" });
export const sendOut = step({ action: "track", status: "out_for_delivery" });
export const deliver = step({ action: "track", status: "delivered" });
export const confirm = step({ action: "confirm" });
const close = step({ action: "track", status: "closed" });
export const closeBySchedule = step({ action: "schedule" });

export const resubmit = (daysAgo: number, quantities: number[]): Step => ({ action: "submit", daysAgo, quantities });

export const assign = (daysAgo: number, buyer: StaffId = "imran"): Step => ({ action: "assign", daysAgo, buyer });

/** A second one on the same request is a correction. */
export const order = (daysAgo: number, details: Order, note?: string) =>
  step({ action: "order", order: details })(daysAgo, note);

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
