import { getFieldChanges } from "../../../domain/changes";
import type { OrderDetails, OrderInfo, PurchaseRequest } from "../../../domain/model";
import { isOverEstimate } from "../../../domain/money";
import { OVER_ESTIMATE_HELP, Refusal } from "../../../domain/refusals";
import type { Command } from "../../../domain/schemas/commands";
import { isValidNote } from "../../../domain/workflow";
import { reserveValue } from "../reservations";
import type { CommandContext } from "../work";
import type { Move } from "./moves";

const NOT_DELIVERED = {
  deliveredAt: null,
  deliveredMarkedByName: null,
  deliveredConfirmedBy: null,
  deliveredConfirmedAt: null,
} satisfies Partial<OrderInfo>;

export function assign(
  { note }: Command<"assignBuyer">,
  { actor }: CommandContext,
  request: PurchaseRequest,
): Move<PurchaseRequest> {
  const record: PurchaseRequest = { ...request, buyerId: actor.id, buyerName: actor.displayName };
  return request.buyerId === null
    ? { action: "assign", note, effect: () => ({ record }) }
    : { action: "take_over", note, effect: () => ({ record, changes: getFieldChanges(request, record, ["buyerId"]) }) };
}

export const recordOrder = (
  { order, note }: Command<"recordOrder">,
  { store }: CommandContext,
  request: PurchaseRequest,
): Move<PurchaseRequest> => ({
  action: request.order ? "correct_order" : "record_order",
  note,
  effect: async () => {
    const fields = Object.keys(order) as (keyof OrderDetails)[];
    const changes = request.order ? getFieldChanges<OrderDetails>(request.order, order, fields) : undefined;
    if (request.status === "closed" && changes?.some(({ field }) => field !== "invoiceRef")) {
      throw new Refusal("order-closed");
    }
    if (isOverEstimate(order.actualAmountPaise, request.estimatedTotalPaise) && !isValidNote(note)) {
      throw new Refusal("note-required", OVER_ESTIMATE_HELP);
    }
    await reserveValue(store, "orderIds", {
      ownerId: request.id,
      value: order.marketplaceOrderId,
      previousValue: request.order?.marketplaceOrderId,
    });
    return { record: { ...request, order: { ...NOT_DELIVERED, ...request.order, ...order } }, changes };
  },
});
