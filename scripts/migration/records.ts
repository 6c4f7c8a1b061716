import type { Firestore } from "firebase-admin/firestore";
import { applyDerivedFields } from "../../domain/derivedFields";
import type { RecordEvent } from "../../domain/events";
import type { Action, AnyRecord, EventSummary, Nfa, PurchaseRequest } from "../../domain/model";
import { getOrderIdKey } from "../../domain/orderIds";
import { fromStored } from "../../domain/stored";
import { isLive } from "../../domain/workflow";
import { findDepartures } from "../../functions/src/records/departures";
import { updateReportDocuments } from "../../functions/src/reports/updateReportDocuments";
import { updateRecordSearchEntry } from "../../functions/src/search/entries";
import type { Store } from "../../functions/src/store/store";
import { isFormat1, saveUpgraded } from "./format1";

const NO_ITEMS = { lines: [], estimatedTotalPaise: 0 };

/** Oldest first. The query has only equality conditions, so it does not wait for a new index to be built. */
async function readEvents({ kind, id }: AnyRecord, db: Firestore): Promise<RecordEvent[]> {
  const { docs } = await db.collection("auditEvents").where("entityType", "==", kind).where("entityId", "==", id).get();
  return docs.map((snapshot) => fromStored<RecordEvent>(snapshot.data())).sort((a, b) => a.seq - b.seq);
}

const findLastEvent = (events: RecordEvent[], ...actions: Action[]) =>
  events.findLast((event) => actions.includes(event.action));

function summariseEvent(event: RecordEvent): EventSummary {
  const { action, seq, actorId, actorName, actorRole, fromStatus, remarks, at } = event;
  return { action, seq, actorId, actorName, actorRole, fromStatus, remarks, at };
}

/** The fields that format 2 adds to both kinds of record. */
async function getAddedFields(stored: AnyRecord, events: RecordEvent[], store: Store) {
  const lastChange = events.findLast((event) => event.action !== "comment");
  if (!lastChange) throw new Error(`${stored.number} has no audit event`);

  const comments = events.filter((event) => event.action === "comment").map(summariseEvent);
  const lastRoundEvent = findLastEvent(events, "submit", "approve", "reject", "send_back");
  const decision = lastRoundEvent?.action === "submit" ? undefined : lastRoundEvent;
  return {
    lastChange: summariseEvent(lastChange),
    latestComment: comments.at(-1) ?? null,
    commentCount: comments.length,
    commenterIds: [...new Set(comments.map((comment) => comment.actorId))],
    decidedById: decision?.actorId ?? null,
    decidedAt: decision?.at ?? null,
    sentBack: stored.sentBack && {
      ...stored.sentBack,
      byRole: "hod" as const,
      declinedLineIds: [],
      content: { ...NO_ITEMS, ...stored.sentBack.content },
    },
    previousSentBack: null,
    ...(await findDepartures(stored, store)),
  };
}

function getAddedOrderFields({ order }: PurchaseRequest, events: RecordEvent[]) {
  if (!order) return { orders: [], beforeDelivery: null, isCorrectedAfterClosing: false };

  const { deliveredAt, deliveredMarkedByName, deliveredConfirmedBy, deliveredConfirmedAt, ...details } = order;
  const recordedById = findLastEvent(events, "record_order")?.actorId ?? "";
  const statusBeforeDelivery = findLastEvent(events, "deliver", "deliver_directly")?.fromStatus;
  return {
    orders: [{ ...details, recordedById, cancelledAt: null }],
    order: { ...order, deliveredConfirmedByName: findLastEvent(events, "confirm_delivery")?.actorName ?? null },
    beforeDelivery: statusBeforeDelivery ? { status: statusBeforeDelivery, problem: null } : null,
    // A change from null is a missing invoice reference being added, which is no correction.
    isCorrectedAfterClosing: events.some(
      ({ action, fromStatus, changes }) =>
        action === "correct_order" && fromStatus === "closed" && changes.some((change) => change.from !== null),
    ),
  };
}

/** Format 1 compared order IDs with their dashes, so several requests can now share one reservation. */
async function moveOrderIdReservation(orderId: string, ownerId: string, store: Store) {
  const [previousId, id] = [orderId.toUpperCase(), getOrderIdKey(orderId)];
  if (previousId === id) return;

  store.remove("orderIds", previousId);
  const twin = await store.get("orderIds", id);
  await store.put(
    "orderIds",
    twin ? { ...twin, otherOwnerIds: [...(twin.otherOwnerIds ?? []), ownerId] } : { id, ownerId },
  );
}

export async function upgradeNfa(id: string, store: Store, db: Firestore): Promise<void> {
  const stored = await store.get("nfas", id);
  if (!stored || !isFormat1(stored)) return;

  const [events, requests] = await Promise.all([
    readEvents(stored, db),
    db.collection("purchaseRequests").where("nfaId", "==", id).select("status").get(),
  ]);
  const nfa = applyDerivedFields<Nfa>({
    ...stored,
    ...(await getAddedFields(stored, events, store)),
    ...NO_ITEMS,
    liveRequestCount: requests.docs.filter((request) => isLive((request.data() as PurchaseRequest).status)).length,
  });
  await saveUpgraded(store, "nfas", nfa);
  updateRecordSearchEntry(store, null, nfa);
}

export async function upgradeRequest(id: string, store: Store, db: Firestore): Promise<void> {
  const stored = await store.get("purchaseRequests", id);
  if (!stored || !isFormat1(stored)) return;

  const events = await readEvents(stored, db);
  const request = applyDerivedFields<PurchaseRequest>({
    ...stored,
    ...(await getAddedFields(stored, events, store)),
    ...getAddedOrderFields(stored, events),
    declinedLineIds: [],
    refunds: [],
    problem: null,
  });
  await saveUpgraded(store, "purchaseRequests", request);
  updateRecordSearchEntry(store, null, request);
  updateReportDocuments(store, null, request);
  if (request.order) await moveOrderIdReservation(request.order.marketplaceOrderId, id, store);
}
