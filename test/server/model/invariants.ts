import assert from "node:assert/strict";
import type { AuditEvent } from "../../../domain/events";
import type { AnyRecord, Nfa, PurchaseRequest } from "../../../domain/model";
import type { Company } from "../../support/company";
import { times } from "../../support/races";
import { assertReportsMatchRecount } from "../../support/reportRecount";

/** Written apart from the workflow table, so that a mistake in the table shows. */
const NEXT_STATUSES = {
  draft: ["submitted", "cancelled"],
  submitted: ["approved", "hod_approved", "rejected", "sent_back", "draft"],
  sent_back: ["submitted", "cancelled"],
  approved: ["submitted", "cancelled"],
  hod_approved: ["with_buyer", "submitted", "cancelled"],
  with_buyer: ["placed", "hod_approved", "sent_back", "cancelled"],
  placed: ["shipped", "delivered", "with_buyer"],
  shipped: ["out_for_delivery", "placed", "with_buyer"],
  out_for_delivery: ["delivered", "shipped", "with_buyer"],
  delivered: ["closed", "out_for_delivery", "placed"],
};

const ORDERED_STATUSES = ["placed", "shipped", "out_for_delivery", "delivered", "closed"];

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

function checkTimeline(record: AnyRecord, events: AuditEvent[]) {
  assert.deepEqual(
    events.map(({ seq }) => seq),
    times(record.lastSeq, (index) => index + 1),
  );
  let status = "draft";
  let previousAt = 0;
  for (const { action, actorId, fromStatus, toStatus, at } of events) {
    assert.equal(fromStatus ?? "draft", status);
    assert.ok(toStatus === status || NEXT_STATUSES[status]?.includes(toStatus), `${status} cannot lead to ${toStatus}`);
    assert.ok(at >= previousAt, `${action} is older than the event before it`);
    if (["approve", "reject", "send_back", "undo_decision"].includes(action))
      assert.notEqual(actorId, record.requesterId);
    if (["edit", "submit", "withdraw"].includes(action)) assert.equal(actorId, record.requesterId);
    status = toStatus;
    previousAt = at;
  }
  assert.equal(record.status, status);
  const changes = events.filter(({ action }) => action !== "comment");
  assert.equal(record.version, new Set(changes.map(({ opId }) => opId)).size);
  assert.deepEqual([record.lastChange.seq, record.commentCount], [changes.at(-1).seq, events.length - changes.length]);
}

/** The approval that has been neither undone nor returned, from the timeline alone. */
function findPresentApproval(events: AuditEvent[]) {
  const event = events.findLast(({ action }) => ["approve", "undo_decision", "return"].includes(action));
  return event?.action === "approve" ? event : undefined;
}

function checkOrders(request: PurchaseRequest, events: AuditEvent[]) {
  const approval = findPresentApproval(events);
  const standingOrders = request.orders.filter(({ cancelledAt }) => cancelledAt === null);
  assert.equal(request.approvedAt, approval?.at ?? null);
  assert.ok(approval || standingOrders.length === 0, "An order stands without a present approval");
  assert.equal(standingOrders.length > 0, ORDERED_STATUSES.includes(request.status));
  assert.equal(request.order?.marketplaceOrderId, standingOrders[0]?.marketplaceOrderId);
  assert.equal(Boolean(request.order?.deliveredAt), ["delivered", "closed"].includes(request.status));

  const refundsByOrder = standingOrders.map((order) => {
    const refunds = request.refunds.filter((refund) => refund.marketplaceOrderId === order.marketplaceOrderId);
    assert.ok(sum(refunds.map((refund) => refund.amountPaise)) <= order.actualAmountPaise, "Refunds exceed an order");
    assert.ok(
      refunds.every((refund) => refund.refundDate >= order.orderDate),
      "A refund predates its order",
    );
    return refunds;
  });
  assert.equal(refundsByOrder.flat().length, request.refunds.length, "A refund has no standing order");
}

function checkNfaTotals(nfa: Nfa, requests: PurchaseRequest[], getTimeline: (record: AnyRecord) => AuditEvent[]) {
  const liveRequests = requests.filter(({ status }) => !["rejected", "cancelled"].includes(status));
  const countedLines = liveRequests
    .filter(({ status }) => status !== "draft")
    .flatMap((request) => {
      const declinedLines = findPresentApproval(getTimeline(request))?.declinedLines ?? [];
      return request.lines.filter((line) => !declinedLines.some(({ id }) => id === line.id));
    });
  assert.deepEqual(
    [nfa.requestedPaise, nfa.requestCount, nfa.liveRequestCount],
    [sum(countedLines.map((line) => line.quantity * line.unitEstimatePaise)), requests.length, liveRequests.length],
  );
  for (const { requesterId } of liveRequests)
    assert.deepEqual([nfa.status, nfa.requesterId], ["approved", requesterId]);
}

/** What must hold of the whole database after any commands at all. Returns the events that it checked. */
export async function checkInvariants({ backend, admin }: Company) {
  const [nfas, requests, events, counters, reservations] = await Promise.all([
    backend.all("nfas"),
    backend.all("purchaseRequests"),
    backend.all("auditEvents"),
    backend.all("counters"),
    backend.all("orderIds"),
  ]);
  const records = [...nfas, ...requests];
  events.sort((a, b) => a.seq - b.seq);
  const getTimeline = ({ id }: AnyRecord) => events.filter(({ entityId }) => entityId === id);
  const getRequests = ({ id }: Nfa) => requests.filter(({ nfaId }) => nfaId === id);

  for (const record of records) checkTimeline(record, getTimeline(record));
  for (const request of requests) checkOrders(request, getTimeline(request));
  for (const nfa of nfas) checkNfaTotals(nfa, getRequests(nfa), getTimeline);

  const issued = counters.flatMap(({ id, next }) => times(next - 1, (n) => `${id}-${String(n + 1).padStart(5, "0")}`));
  assert.deepEqual(records.map(({ number }) => number).sort(), issued.sort());

  const heldOrderIds = requests.flatMap(({ id, orders }) =>
    orders.map((order) => `${order.marketplaceOrderId.toUpperCase().replaceAll("-", "")} ${id}`),
  );
  assert.deepEqual(heldOrderIds.sort(), reservations.map(({ id, ownerId }) => `${id} ${ownerId}`).sort());

  await assertReportsMatchRecount(backend, admin);
  return events;
}
