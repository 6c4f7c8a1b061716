import type { DeliveryProof, Order, OrderDetails, PurchaseRequest, Refund } from "./model";
import { addPaise, isOverEstimate } from "./money";
import { getOrderIdKey } from "./orderIds";

type WithOrders = Pick<PurchaseRequest, "orders">;
type WithRefunds = Pick<PurchaseRequest, "refunds">;

export const ORDER_FIELDS = [
  "marketplaceOrderId",
  "orderDate",
  "sellerName",
  "expectedDeliveryDate",
  "invoiceRef",
  "actualAmountPaise",
] as const satisfies (keyof OrderDetails)[];

export const NOT_DELIVERED: DeliveryProof = {
  deliveredAt: null,
  deliveredMarkedByName: null,
  deliveredConfirmedBy: null,
  deliveredConfirmedByName: null,
  deliveredConfirmedAt: null,
};

/** The orders that are not cancelled, in the sequence of recording. */
export const getStandingOrders = ({ orders }: WithOrders) => orders.filter((order) => order.cancelledAt === null);

export const findStandingOrder = (request: WithOrders, marketplaceOrderId: string) =>
  getStandingOrders(request).find(
    (order) => getOrderIdKey(order.marketplaceOrderId) === getOrderIdKey(marketplaceOrderId),
  );

export const getOrderRefunds = ({ refunds }: WithRefunds, order: Order) =>
  refunds.filter((refund) => refund.marketplaceOrderId === order.marketplaceOrderId);

export const sumRefunds = (refunds: Refund[]) => refunds.map((refund) => refund.amountPaise).reduce(addPaise, 0);

/** How much of `order` has not been refunded. */
export const getRefundablePaise = (request: WithRefunds, order: Order) =>
  order.actualAmountPaise - sumRefunds(getOrderRefunds(request, order));

/** What the standing orders cost, before refunds. */
export const getOrderedPaise = (request: WithOrders) =>
  getStandingOrders(request)
    .map((order) => order.actualAmountPaise)
    .reduce(addPaise, 0);

/** Whether the standing orders cost more than 110% of the approved total, before refunds. */
export const isFlagged = (request: Pick<PurchaseRequest, "orders" | "approvedTotalPaise">) =>
  isOverEstimate(getOrderedPaise(request), request.approvedTotalPaise ?? 0);
