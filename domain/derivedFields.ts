import { getDay } from "./days";
import { getItemKeys } from "./items";
import type { AnyRecord, Day, DerivedRequestFields, Line, OrderInfo, PurchaseRequest } from "./model";
import { getTotalPaise } from "./money";
import { getOrderedPaise, getStandingOrders, NOT_DELIVERED, sumRefunds } from "./orders";
import { CLOSE_AFTER_MS, isCountedOnNfa, isDeliveryConfirmed, isLive } from "./workflow";

/** The lines that the approver did not leave out: all of them, before an approval. */
export const getApprovedLines = ({ lines, declinedLineIds }: Pick<PurchaseRequest, "lines" | "declinedLineIds">) =>
  lines.filter((line) => !declinedLineIds.includes(line.id));

/** The lines that `record` still asks for: none once it is rejected or cancelled, and never a declined one. */
export function getHeldLines(record: AnyRecord): Line[] {
  if (!isLive(record.status)) return [];
  return record.kind === "pr" ? getApprovedLines(record) : record.lines;
}

/** What `request` adds to its NFA's `requestedPaise`. */
export const getRequestedPaise = (request: PurchaseRequest) =>
  isCountedOnNfa(request.status) ? (request.approvedTotalPaise ?? request.estimatedTotalPaise) : 0;

function getOrderInfo(request: PurchaseRequest): OrderInfo | null {
  const [firstOrder] = getStandingOrders(request);
  if (!firstOrder) return null;
  const { marketplaceOrderId, orderDate, sellerName, expectedDeliveryDate, invoiceRef, actualAmountPaise } = firstOrder;
  const details = { marketplaceOrderId, orderDate, sellerName, expectedDeliveryDate, invoiceRef, actualAmountPaise };
  return { ...NOT_DELIVERED, ...request.order, ...details };
}

function getDueDate(request: PurchaseRequest): Day | null {
  const deliveredAt = request.order?.deliveredAt;
  if (deliveredAt) return getDay(isDeliveryConfirmed(request) ? deliveredAt : deliveredAt + CLOSE_AFTER_MS);
  const expectedDates = getStandingOrders(request).map((order) => order.expectedDeliveryDate);
  return expectedDates.sort().at(-1) ?? null;
}

function getDerivedRequestFields(request: PurchaseRequest): DerivedRequestFields {
  const { status } = request;
  const orders = getStandingOrders(request);
  const isDelivered = status === "delivered" || status === "closed";
  return {
    approvedTotalPaise: request.approvedAt === null ? null : getTotalPaise(getApprovedLines(request)),
    paidPaise: orders.length === 0 ? null : getOrderedPaise(request) - sumRefunds(request.refunds),
    dueDate: getDueDate(request),
    isReadyToClose: status === "delivered" && isDeliveryConfirmed(request),
    hasProblem: request.problem !== null,
    isInvoiceMissing: isDelivered && orders.some((order) => order.actualAmountPaise > 0 && order.invoiceRef === null),
  };
}

/** Recomputes every field that follows from the record's other fields. Each write and the migration call it. */
export function applyDerivedFields<R extends AnyRecord>(record: R): R {
  return {
    ...record,
    ...(record.kind === "pr" && { ...getDerivedRequestFields(record), order: getOrderInfo(record) }),
    previousSentBack: record.lastChange.action === "send_back" ? record.previousSentBack : null,
    itemKeys: getItemKeys(getHeldLines(record)),
  };
}
