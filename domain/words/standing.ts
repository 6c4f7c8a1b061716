import { getDay, formatNearDay, formatRelativeDay } from "../days";
import type { AnyRecord, Instant, Status } from "../model";
import { CLOSE_AFTER_MS } from "../workflow";

export const MILESTONES = ["Submitted", "Approved", "Placed", "Delivered", "Closed"] as const;

/** How many milestones a request has reached; null for one that has left the road. */
export const milestonesReached: Record<Status, number | null> = {
  draft: 0,
  sent_back: 0,
  submitted: 1,
  approved: 2,
  hod_approved: 2,
  with_buyer: 2,
  placed: 3,
  shipped: 3,
  out_for_delivery: 3,
  delivered: 4,
  closed: 5,
  rejected: null,
  cancelled: null,
};

/** Who has the record, since when, and what happens next. */
export function describeStatus(record: AnyRecord, viewerId: string, now: Instant): string {
  const called = (id: string | null, name: string | null) => (id === viewerId ? "you" : (name ?? "nobody"));
  const request = record.kind === "pr" ? record : null;
  const order = request?.order;
  const requester = called(record.requesterId, record.requesterName);
  const approver = called(record.hodId, record.hodName);
  const buyer = called(request?.buyerId ?? null, request?.buyerName ?? null);

  const on = (at: Instant) => formatRelativeDay(at, now).replace(/^\d/, "on $&");
  const since = `since ${formatRelativeDay(record.movedAt, now)}`;
  const due = order?.expectedDeliveryDate;
  const expected = due ? `Delivery ${due < getDay(now) ? "was" : "is"} expected by ${formatNearDay(due, now)}.` : "";

  switch (record.status) {
    case "draft":
      return `With ${requester} ${since}. It goes to the approver once submitted.`;
    case "submitted":
      return `With ${approver} ${since}. Once approved, ${request ? "it goes to the buying team" : "a purchase request can be raised"}.`;
    case "sent_back":
      return `Back with ${requester} ${since}, to correct and resubmit.`;
    case "approved":
      return `Approved by ${approver} ${on(record.movedAt)}. Now ${requester} can raise purchase requests on it.`;
    case "rejected":
      return `Rejected by ${approver} ${on(record.movedAt)}. This is final.`;
    case "cancelled":
      return `Cancelled by ${requester} ${on(record.movedAt)}. It stays on record for audit.`;
    case "hod_approved":
      return `With the buying team ${since}. A buyer places the order next.`;
    case "with_buyer":
      return `With ${buyer} ${since}. The order is placed next.`;
    case "placed":
      return `On order ${since}, tracked by ${buyer}. ${expected}`;
    case "shipped":
      return `On its way ${since}, tracked by ${buyer}. ${expected}`;
    case "out_for_delivery":
      return `Out for delivery ${since}, tracked by ${buyer}. ${expected}`;
    case "delivered": {
      const deliveredAt = order?.deliveredAt ?? record.movedAt;
      const closesOn = formatNearDay(getDay(deliveredAt + CLOSE_AFTER_MS), now);
      return order?.deliveredConfirmedBy
        ? `Delivered ${on(deliveredAt)} and confirmed. It is with ${buyer} to close.`
        : `Delivered ${on(deliveredAt)}. It is with ${requester} to confirm, or closes by itself on ${closesOn}.`;
    }
    case "closed":
      return `Closed ${on(record.movedAt)}. Nothing more is needed.`;
  }
}
