import { addDays, formatDay, getDay } from "./days";
import { MAX_DAYS_ORDERED_BEFORE_APPROVAL } from "./limits";
import type { Day, Order, OrderDetails, PurchaseRequest, Refund } from "./model";
import { formatRupees, isOverEstimate } from "./money";
import { getOrderedPaise, getOrderRefunds, getRefundablePaise, ORDER_FIELDS, sumRefunds } from "./orders";
import { OVER_ESTIMATE_HELP, Refusal } from "./refusals";
import { isValidNote } from "./workflow";

// The rules that need the request as well as the input. A form shows each refusal at its field; the server throws the first.

/** A refusal for each field that breaks a rule. */
export type FieldRefusals<Field extends string> = Record<Field, Refusal | null>;

export interface OrderInput {
  order: OrderDetails;
  /** The standing order that `order` corrects, or null if `order` is new. */
  replacedOrder: Order | null;
}

/** Why an order needs a note, in the words that the buyer sees. */
export const orderNoteHelp = {
  "over-estimate": OVER_ESTIMATE_HELP,
  "zero-amount": "This order costs nothing. Say why.",
  "before-approval": "The order date is before the approval. Say why.",
  correction: "Say why the order is being corrected.",
};

export const isBeforeApproval = ({ approvedAt }: Pick<PurchaseRequest, "approvedAt">, orderDate: Day) =>
  approvedAt !== null && orderDate < getDay(approvedAt);

/** Whether `order` alters a recorded value. Adding a missing invoice reference does not. */
export const isCorrection = ({ order, replacedOrder }: OrderInput) =>
  replacedOrder !== null &&
  ORDER_FIELDS.some((field) => replacedOrder[field] !== null && replacedOrder[field] !== order[field]);

/** Returns null if the order needs no note. */
export function getOrderNoteCause(request: PurchaseRequest, input: OrderInput): keyof typeof orderNoteHelp | null {
  const { order, replacedOrder } = input;
  if (replacedOrder && !isCorrection(input)) return null;

  const orderedPaise = getOrderedPaise(request) - (replacedOrder?.actualAmountPaise ?? 0) + order.actualAmountPaise;
  if (isOverEstimate(orderedPaise, request.approvedTotalPaise ?? 0)) return "over-estimate";
  if (order.actualAmountPaise === 0) return "zero-amount";
  if (isBeforeApproval(request, order.orderDate)) return "before-approval";
  return replacedOrder ? "correction" : null;
}

const getEarliestOrderDate = ({ approvedAt }: PurchaseRequest, today: Day) =>
  addDays(approvedAt === null ? today : getDay(approvedAt), -MAX_DAYS_ORDERED_BEFORE_APPROVAL);

function validateOrderDate(request: PurchaseRequest, { order, replacedOrder }: OrderInput, today: Day) {
  const { orderDate } = order;
  // A date that was stored before these rules existed must not block the correction of another field.
  if (orderDate === replacedOrder?.orderDate) return null;
  if (orderDate > today) return new Refusal("order-date-in-future");

  const deliveryDate = request.order?.deliveredAt ? getDay(request.order.deliveredAt) : null;
  if (deliveryDate && orderDate > deliveryDate) {
    return new Refusal("order-date-after-delivery", `Choose ${formatDay(deliveryDate)} or an earlier day.`);
  }
  const earliestDate = getEarliestOrderDate(request, today);
  if (orderDate < earliestDate) {
    return new Refusal("order-date-too-early", `Choose ${formatDay(earliestDate)} or a later day.`);
  }
  const refund =
    replacedOrder && getOrderRefunds(request, replacedOrder).find(({ refundDate }) => refundDate < orderDate);
  return refund ? new Refusal("order-date-after-refund", `The refund is dated ${formatDay(refund.refundDate)}.`) : null;
}

function validateOrderAmount(request: PurchaseRequest, { order, replacedOrder }: OrderInput) {
  const refundedPaise = replacedOrder ? sumRefunds(getOrderRefunds(request, replacedOrder)) : 0;
  if (order.actualAmountPaise >= refundedPaise) return null;
  return new Refusal("refunds-exceed-order", `${formatRupees(refundedPaise)} of this order has been refunded.`);
}

export function validateOrder(
  request: PurchaseRequest,
  input: OrderInput & { note: string | null },
  today: Day,
): FieldRefusals<"orderDate" | "actualAmountPaise" | "note"> {
  const noteCause = getOrderNoteCause(request, input);
  return {
    orderDate: validateOrderDate(request, input, today),
    actualAmountPaise: validateOrderAmount(request, input),
    note: noteCause && !isValidNote(input.note) ? new Refusal("note-required", orderNoteHelp[noteCause]) : null,
  };
}

function validateRefundDate({ orderDate }: Order, refundDate: Day, today: Day) {
  if (refundDate > today) return new Refusal("refund-date-in-future");
  if (refundDate >= orderDate) return null;
  return new Refusal("refund-date-before-order", `Choose ${formatDay(orderDate)} or a later day.`);
}

export function validateRefund(
  request: PurchaseRequest,
  { order, amountPaise, refundDate }: { order: Order } & Pick<Refund, "amountPaise" | "refundDate">,
  today: Day,
): FieldRefusals<"amountPaise" | "refundDate"> {
  const refundablePaise = getRefundablePaise(request, order);
  const amountHelp = `At most ${formatRupees(refundablePaise)} of this order is left to refund.`;
  return {
    amountPaise: amountPaise > refundablePaise ? new Refusal("refunds-exceed-order", amountHelp) : null,
    refundDate: validateRefundDate(order, refundDate, today),
  };
}
