import assert from "node:assert/strict";
import type { AuditEvent } from "../../../domain/events";
import type { AnyRecord, Nfa, PurchaseRequest } from "../../../domain/model";
import type { Backend } from "../../support/backend";
import { times } from "../../support/races";

/** Written apart from the workflow table, so that a mistake in the table shows. */
const NEXT = {
  draft: ["submitted", "cancelled"],
  submitted: ["approved", "hod_approved", "rejected", "sent_back"],
  sent_back: ["submitted", "cancelled"],
  hod_approved: ["with_buyer"],
  with_buyer: ["placed"],
  placed: ["shipped", "delivered"],
  shipped: ["out_for_delivery"],
  out_for_delivery: ["delivered"],
  delivered: ["closed"],
};

function checkTimeline(record: AnyRecord, events: AuditEvent[]) {
  assert.deepEqual(
    events.map(({ seq }) => seq),
    times(record.lastSeq, (index) => index + 1),
  );
  let status = "draft";
  for (const { action, actorId, fromStatus, toStatus } of events) {
    assert.equal(fromStatus ?? "draft", status);
    assert.ok(toStatus === status || NEXT[status]?.includes(toStatus), `${status} cannot lead to ${toStatus}`);
    if (["approve", "reject", "send_back"].includes(action)) assert.notEqual(actorId, record.requesterId);
    if (action === "edit") assert.equal(actorId, record.requesterId);
    status = toStatus;
  }
  assert.equal(record.status, status);
  const changingCalls = new Set(events.filter(({ action }) => action !== "comment").map(({ opId }) => opId));
  assert.equal(record.version, changingCalls.size);
}

function checkSum(nfa: Nfa, requests: PurchaseRequest[]) {
  const countedRequests = requests.filter(({ status }) => !["draft", "rejected", "cancelled"].includes(status));
  const sum = countedRequests
    .flatMap(({ lines }) => lines)
    .reduce((all, line) => all + line.quantity * line.unitEstimatePaise, 0);
  assert.deepEqual([nfa.requestedPaise, nfa.requestCount], [sum, requests.length]);
  for (const { requesterId } of requests) assert.deepEqual([nfa.status, nfa.requesterId], ["approved", requesterId]);
}

/** What must hold of the whole database after any commands at all. Returns the events that it checked. */
export async function checkInvariants(backend: Backend) {
  const [nfas, requests, events, counters, reservations] = await Promise.all([
    backend.all("nfas"),
    backend.all("purchaseRequests"),
    backend.all("auditEvents"),
    backend.all("counters"),
    backend.all("orderIds"),
  ]);
  const records = [...nfas, ...requests];
  events.sort((a, b) => a.seq - b.seq);
  const getTimelineLookup = ({ id }: AnyRecord) => events.filter(({ entityId }) => entityId === id);
  const getNfaRequestLookups = ({ id }: Nfa) => requests.filter(({ nfaId }) => nfaId === id);

  for (const record of records) checkTimeline(record, getTimelineLookup(record));
  for (const nfa of nfas) checkSum(nfa, getNfaRequestLookups(nfa));

  const issued = counters.flatMap(({ id, next }) => times(next - 1, (n) => `${id}-${String(n + 1).padStart(5, "0")}`));
  assert.deepEqual(records.map(({ number }) => number).sort(), issued.sort());

  assert.deepEqual(
    requests.flatMap(({ id, order }) => (order ? `${order.marketplaceOrderId.toUpperCase()} ${id}` : [])).sort(),
    reservations.map(({ id, ownerId }) => `${id} ${ownerId}`).sort(),
  );
  return events;
}
