import { isDepartmentHead, type Person } from "../access";
import { getDay, formatNearDay, formatRelativeDay } from "../days";
import { getDaysLate } from "../deliveries";
import type { AnyRecord, Instant, PurchaseRequest, Status } from "../model";
import type { UserMessage } from "../refusals";
import { formatCount } from "../text";
import { CLOSE_AFTER_MS, getBuyerId, hasRequesterDeparted, isDeliveryConfirmed, isLive } from "../workflow";

export const MILESTONES = ["Submitted", "Approved", "Placed", "Delivered", "Closed"] as const;

/** How many of `MILESTONES` a request has reached. Null for a request that ended early. */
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

/** "today", "yesterday" or "on 4 Jan" */
const formatDayPhrase = (at: Instant, now: Instant) => formatRelativeDay(at, now).replace(/^\d/, "on $&");

function describeDueDate(request: PurchaseRequest, now: Instant): string {
  if (request.problem) return "The reported problem stays open until it is delivered again.";
  const dueDate = formatNearDay(request.dueDate ?? getDay(now), now);
  const daysLate = getDaysLate(request, getDay(now));
  return daysLate > 0
    ? `Delivery was expected by ${dueDate}, and is ${formatCount(daysLate, "day")} late.`
    : `Delivery is expected by ${dueDate}.`;
}

/** Who has the record, since when, and what happens next. */
export function describeStatus(record: AnyRecord, viewer: Person, now: Instant): string {
  const formatName = (id?: string | null, name?: string | null) => (id === viewer.id ? "you" : (name ?? "nobody"));
  const { lastChange, sentBack } = record;
  const request = record.kind === "pr" ? record : null;
  const requester = formatName(record.requesterId, record.requesterName);
  const approver = formatName(record.hodId, record.hodName);
  const buyer = formatName(request?.buyerId, request?.buyerName);
  const isRequesterDeparted = hasRequesterDeparted(record);

  const day = formatDayPhrase(record.movedAt, now);
  const since = `since ${formatRelativeDay(record.movedAt, now)}`;
  const tracking = request && `${since}, tracked by ${buyer}. ${describeDueDate(request, now)}`;

  switch (record.status) {
    case "draft": {
      const origin = record.everSubmitted ? `Withdrawn by ${requester} ${day}.` : `With ${requester} ${since}.`;
      return `${origin} ${isRequesterDeparted ? `Nobody can submit it for ${requester}.` : "It goes to the approver once submitted."}`;
    }
    case "submitted":
      return `With ${approver} ${since}. Once approved, ${request ? "it goes to the buying team" : "a purchase request can be raised"}.`;
    case "sent_back": {
      const verb = sentBack?.byRole === "buyer" ? "Returned" : "Sent back";
      const origin = `${verb} by ${formatName(sentBack?.byId, sentBack?.byName)} ${day}.`;
      if (isRequesterDeparted) return `${origin} Nobody can resubmit it for ${requester}.`;
      return `${origin} It is with ${requester} to correct and resubmit${verb === "Returned" ? " for a new approval" : ""}.`;
    }
    case "approved":
      return isRequesterDeparted
        ? "Approved, but no more requests can be raised on it."
        : `Approved, so ${requester} can raise purchase requests on it.`;
    case "rejected":
      return `Rejected by ${approver} ${day}. This is final.`;
    case "cancelled":
      return `Cancelled by ${formatName(lastChange.actorId, lastChange.actorName)} ${day}. It stays on record for audit.`;
    case "hod_approved":
      return `With the buying team ${since}. A buyer places the order next.`;
    case "with_buyer":
      return request?.orders.length
        ? `With ${buyer} ${since}. The last order was cancelled, so nothing is on order.`
        : `With ${buyer} ${since}. The order is placed next.`;
    case "placed":
      return request?.problem
        ? `A problem was reported by ${formatName(request.problem.byId, request.problem.byName)} ${formatDayPhrase(request.problem.at, now)}. It is with ${buyer} to put right.`
        : `On order ${tracking}`;
    case "shipped":
      return `On its way ${tracking}`;
    case "out_for_delivery":
      return `Out for delivery ${tracking}`;
    case "delivered": {
      const deliveredAt = request?.order?.deliveredAt ?? record.movedAt;
      const delivery = `Delivered ${formatDayPhrase(deliveredAt, now)}`;
      if (isDeliveryConfirmed(record)) return `${delivery} and confirmed. It is with ${buyer} to close.`;
      const closingDay = formatNearDay(getDay(deliveredAt + CLOSE_AFTER_MS), now);
      const departmentHead = isDepartmentHead(viewer, record.departmentId) ? "you" : "the department's HOD";
      const confirmer = isRequesterDeparted ? departmentHead : requester;
      return `${delivery}. It is with ${confirmer} to confirm, or closes by itself on ${closingDay}.`;
    }
    case "closed":
      return isDeliveryConfirmed(record)
        ? `Closed ${day}. Nothing more is needed.`
        : `Closed ${day}. Nobody confirmed that it arrived.`;
  }
}

function describeRequesterFallback(record: AnyRecord, viewer: Person): string {
  if (record.status === "submitted") return "Nobody could correct it if it were sent back.";
  if (record.departmentId === null) return "An administrator can cancel it.";
  const departmentHead = isDepartmentHead(viewer, record.departmentId) ? "You" : "The department's HOD";
  return `${departmentHead} can ${getBuyerId(record) === null ? "cancel it" : "confirm its delivery"}.`;
}

/** One message for each departed person whose step the record would wait for, with what can be done instead. */
export function describeDepartures(record: AnyRecord, viewer: Person): UserMessage[] {
  const { status, departedHolderRoles } = record;
  if (!isLive(status) || status === "closed") return [];
  const holders = [
    {
      hasDeparted: hasRequesterDeparted(record),
      name: record.requesterName,
      help: describeRequesterFallback(record, viewer),
    },
    {
      hasDeparted: departedHolderRoles.includes("hod"),
      name: record.hodName,
      help: "The department's HOD or an administrator can reroute it.",
    },
    ...(record.kind === "pr"
      ? [
          {
            hasDeparted: departedHolderRoles.includes("buyer"),
            name: record.buyerName,
            help: "Another buyer can take it over.",
          },
        ]
      : []),
  ];
  return holders
    .filter(({ hasDeparted }) => hasDeparted)
    .map(({ name, help }) => ({ message: `${name} has left or changed role`, help }));
}
