import { fieldChanges } from "../../../domain/changes";
import type { OrderDetails, OrderInfo, PurchaseRequest } from "../../../domain/model";
import { isOverEstimate } from "../../../domain/money";
import { orderIdKey } from "../../../domain/orderIds";
import { OVER_ESTIMATE_HELP, Refusal } from "../../../domain/refusals";
import type { Command } from "../../../domain/schemas/commands";
import { isEnoughOfANote } from "../../../domain/workflow";
import type { Store } from "../store/store";
import type { Work } from "../work";
import type { Move } from "./moves";

const NOT_DELIVERED = {
  deliveredAt: null,
  deliveredMarkedByName: null,
  deliveredConfirmedBy: null,
  deliveredConfirmedAt: null,
} satisfies Partial<OrderInfo>;

export function assign(
  { note }: Command<"assignBuyer">,
  { actor }: Work,
  request: PurchaseRequest,
): Move<PurchaseRequest> {
  const record: PurchaseRequest = { ...request, buyerId: actor.id, buyerName: actor.displayName };
  return request.buyerId === null
    ? { action: "assign", note, effect: () => ({ record }) }
    : { action: "take_over", note, effect: () => ({ record, changes: fieldChanges(request, record, ["buyerId"]) }) };
}

/** A document named after the order ID makes it unique: of two commits that create it, one fails. */
async function reserveOrderId(request: PurchaseRequest, orderId: string, store: Store) {
  const id = orderIdKey(orderId);
  const replaced = request.order && orderIdKey(request.order.marketplaceOrderId);
  if (id === replaced) return;
  if (await store.get("orderIds", id)) throw new Refusal("order-id-taken");
  store.add("orderIds", { id, requestId: request.id });
  if (replaced) store.remove("orderIds", replaced);
}

export const recordOrder = (
  { order, note }: Command<"recordOrder">,
  { store }: Work,
  request: PurchaseRequest,
): Move<PurchaseRequest> => ({
  action: request.order ? "correct_order" : "record_order",
  note,
  effect: async () => {
    const fields = Object.keys(order) as (keyof OrderDetails)[];
    const changes = request.order ? fieldChanges<OrderDetails>(request.order, order, fields) : undefined;
    if (request.status === "closed" && changes?.some(({ field }) => field !== "invoiceRef")) {
      throw new Refusal("order-closed");
    }
    if (isOverEstimate(order.actualAmountPaise, request.estimatedTotalPaise) && !isEnoughOfANote(note)) {
      throw new Refusal("note-required", OVER_ESTIMATE_HELP);
    }
    await reserveOrderId(request, order.marketplaceOrderId, store);
    return { record: { ...request, order: { ...NOT_DELIVERED, ...request.order, ...order } }, changes };
  },
});
