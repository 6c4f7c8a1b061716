import { getAuditMarks } from "../auditMarks";
import type { Day, Order, PurchaseRequest } from "../model";
import { getOrderedPaise, getOrderRefunds, getStandingOrders, isFlagged } from "../orders";
import type { RegisterRow } from "./model";

/** What one order or refund adds to the spend, and on which day. */
interface Posting extends Pick<RegisterRow, "type" | "spendDate" | "refundId" | "actualAmountPaise"> {
  order: Order;
}

function getOrderPosting(order: Order): Posting {
  const posting = { order, spendDate: order.orderDate, refundId: null };
  return order.cancelledAt === null
    ? { ...posting, type: "order", actualAmountPaise: order.actualAmountPaise }
    : { ...posting, type: "cancelled_order", actualAmountPaise: 0 };
}

/** The definition of spend. The stored totals and the register are both built from it. */
export const listPostings = (request: PurchaseRequest): Posting[] =>
  request.orders.flatMap((order) => [
    getOrderPosting(order),
    ...getOrderRefunds(request, order).map(({ refundId, refundDate, amountPaise }): Posting => ({
      order,
      type: "refund",
      spendDate: refundDate,
      refundId,
      actualAmountPaise: -amountPaise,
    })),
  ]);

const buildRow = (request: PurchaseRequest, { order, ...posting }: Posting): RegisterRow => ({
  ...posting,
  id: request.id,
  number: request.number,
  nfaNumber: request.nfaNumber,
  title: request.title,
  status: request.status,
  departmentName: request.departmentName,
  costCentreName: request.costCentreName,
  budgetRef: request.budgetRef,
  requesterName: request.requesterName,
  hodName: request.hodName,
  buyerName: request.buyerName,
  firstSubmittedAt: request.firstSubmittedAt,
  approvedAt: request.approvedAt,
  deliveredAt: order.cancelledAt === null ? (request.order?.deliveredAt ?? null) : null,
  deliveredConfirmedAt: order.cancelledAt === null ? (request.order?.deliveredConfirmedAt ?? null) : null,
  closedAt: request.closedAt,
  marketplaceOrderId: order.marketplaceOrderId,
  orderDate: order.orderDate,
  sellerName: order.sellerName,
  expectedDeliveryDate: order.expectedDeliveryDate,
  invoiceRef: order.invoiceRef,
  estimatedTotalPaise: request.estimatedTotalPaise,
  approvedTotalPaise: request.approvedTotalPaise ?? 0,
  isOverEstimate: isFlagged(request),
  marks: getAuditMarks(request),
});

export const listRegisterRows = (request: PurchaseRequest, date: Day): RegisterRow[] =>
  listPostings(request)
    .filter(({ spendDate }) => spendDate === date)
    .map((posting) => buildRow(request, posting));

/** The first standing order's row with the cost of all standing orders, or no row if `request` is not flagged. */
export function listFlaggedRows(request: PurchaseRequest): RegisterRow[] {
  const [firstOrder] = getStandingOrders(request);
  if (!firstOrder || !isFlagged(request)) return [];
  return [buildRow(request, { ...getOrderPosting(firstOrder), actualAmountPaise: getOrderedPaise(request) })];
}
