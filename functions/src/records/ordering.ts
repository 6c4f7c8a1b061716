import { getFieldChanges } from "../../../domain/changes";
import { getDay } from "../../../domain/days";
import type { Order, OrderDetails, PurchaseRequest } from "../../../domain/model";
import { getOrderIdKey } from "../../../domain/orderIds";
import { isCorrection, validateOrder, type OrderInput } from "../../../domain/orderRules";
import { findStandingOrder, getOrderRefunds, getStandingOrders, ORDER_FIELDS } from "../../../domain/orders";
import { Refusal } from "../../../domain/refusals";
import type { Command } from "../../../domain/schemas/commands";
import { checkFieldRefusals } from "../checks";
import { findOwnerId, reserveValue } from "../reservations";
import type { Store } from "../store/store";
import type { CommandContext } from "../commandContext";
import { defineRecordCommand } from "./recordCommand";
import { authoriseAction, getUnchangedReceipt, saveAction } from "./transitions";

/** Without `marketplaceOrderId`, returns the first standing order. */
export function requireStandingOrder(request: PurchaseRequest, marketplaceOrderId: string | null): Order {
  const order = marketplaceOrderId ? findStandingOrder(request, marketplaceOrderId) : getStandingOrders(request)[0];
  if (!order) throw new Refusal("order-not-found");
  return order;
}

const prefetchReservation = ({ order }: { order: OrderDetails }, store: Store) => [
  findOwnerId(store, "orderIds", order.marketplaceOrderId),
];

async function reserveOrderId(request: PurchaseRequest, { order, replacedOrder }: OrderInput, store: Store) {
  const value = order.marketplaceOrderId;
  const previousValue = replacedOrder?.marketplaceOrderId;
  if (previousValue && getOrderIdKey(previousValue) === getOrderIdKey(value)) return;

  const owner = await store.get("purchaseRequests", await findOwnerId(store, "orderIds", value));
  if (owner) throw new Refusal("order-id-taken", `It is on ${owner.number}.`);
  await reserveValue(store, "orderIds", { ownerId: request.id, value, previousValue });
}

/** Checks a new order, reserves its ID, and returns the request with it. */
async function appendOrder({ order, note }: Command<"addOrder">, request: PurchaseRequest, context: CommandContext) {
  const { store, actor, now } = context;
  checkFieldRefusals(validateOrder(request, { order, replacedOrder: null, note }, getDay(now)));
  await reserveOrderId(request, { order, replacedOrder: null }, store);
  return { ...request, orders: [...request.orders, { ...order, recordedById: actor.id, cancelledAt: null }] };
}

async function recordFirstOrder(input: Command<"recordOrder">, request: PurchaseRequest, context: CommandContext) {
  const action = authoriseAction(context, "record_order", request, input.note);
  if (input.replacesOrderId !== null) throw new Refusal("order-not-found");
  const { marketplaceOrderId } = input.order;
  return saveAction(context, action, await appendOrder(input, request, context), { marketplaceOrderId });
}

async function correctOrder(input: Command<"recordOrder">, request: PurchaseRequest, context: CommandContext) {
  const { order, note } = input;
  const { marketplaceOrderId } = order;
  const action = authoriseAction(context, "correct_order", request, note);
  const replacedOrder = requireStandingOrder(request, input.replacesOrderId);
  const changes = getFieldChanges<OrderDetails>(replacedOrder, order, ORDER_FIELDS);
  if (changes.length === 0) return getUnchangedReceipt(request);

  checkFieldRefusals(validateOrder(request, { order, replacedOrder, note }, getDay(context.now)));
  await reserveOrderId(request, { order, replacedOrder }, context.store);

  const orderRefunds = getOrderRefunds(request, replacedOrder);
  const correctsClosedRequest = request.status === "closed" && isCorrection({ order, replacedOrder });
  const corrected = {
    ...request,
    orders: request.orders.map((stored) => (stored === replacedOrder ? { ...stored, ...order } : stored)),
    refunds: request.refunds.map((refund) =>
      orderRefunds.includes(refund) ? { ...refund, marketplaceOrderId } : refund,
    ),
    isCorrectedAfterClosing: request.isCorrectedAfterClosing || correctsClosedRequest,
  };
  return saveAction(context, action, corrected, { marketplaceOrderId, changes });
}

export const recordOrder = defineRecordCommand("recordOrder", {
  kind: "pr",
  prefetch: prefetchReservation,
  run: (input, request, context) =>
    request.order ? correctOrder(input, request, context) : recordFirstOrder(input, request, context),
});

export const addOrder = defineRecordCommand("addOrder", {
  kind: "pr",
  prefetch: prefetchReservation,
  async run(input, request, context) {
    const action = authoriseAction(context, "add_order", request, input.note);
    const { marketplaceOrderId, actualAmountPaise } = input.order;
    return saveAction(context, action, await appendOrder(input, request, context), {
      marketplaceOrderId,
      changes: [{ type: "field", field: "actualAmountPaise", from: null, to: actualAmountPaise }],
    });
  },
});

export const cancelOrder = defineRecordCommand("cancelOrder", {
  kind: "pr",
  run({ marketplaceOrderId, note }, request, context) {
    const action = authoriseAction(context, "cancel_order", request, note);
    const order = requireStandingOrder(request, marketplaceOrderId);
    if (getOrderRefunds(request, order).length > 0) throw new Refusal("order-has-refund");

    // The order's ID stays reserved.
    const orders = request.orders.map((stored) => (stored === order ? { ...order, cancelledAt: context.now } : stored));
    const problem = getStandingOrders({ orders }).length > 0 ? request.problem : null;
    const changedRequest = { ...request, orders, problem };
    return saveAction(context, action, changedRequest, {
      marketplaceOrderId: order.marketplaceOrderId,
      changes: [{ type: "field", field: "actualAmountPaise", from: order.actualAmountPaise, to: null }],
    });
  },
});
