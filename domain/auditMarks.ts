import type { PurchaseRequest } from "./model";
import { isBeforeApproval } from "./orderRules";
import { getStandingOrders } from "./orders";

type AuditedRequest = Pick<
  PurchaseRequest,
  "status" | "requesterId" | "approvedAt" | "orders" | "order" | "isCorrectedAfterClosing"
>;

/** The labels of what an auditor should know about `request`, for its screen and the register. */
export function getAuditMarks(request: AuditedRequest): string[] {
  const orders = getStandingOrders(request);
  return [
    orders.some((order) => isBeforeApproval(request, order.orderDate)) && "Ordered before approval",
    orders.some((order) => order.recordedById === request.requesterId) && "Bought by its requester",
    request.status === "closed" && !request.order?.deliveredConfirmedBy && "Closed unconfirmed",
    request.isCorrectedAfterClosing && "Corrected after closing",
  ].filter((mark) => mark !== false);
}
