import type { Day, Instant } from "./common";

export interface OrderDetails {
  marketplaceOrderId: string;
  orderDate: Day;
  sellerName: string;
  expectedDeliveryDate: Day;
  invoiceRef: string | null;
  actualAmountPaise: number;
}

export interface Order extends OrderDetails {
  /** The buyer who recorded it, whoever has taken the request over since. */
  recordedById: string;
  /** Null while the order stands. */
  cancelledAt: Instant | null;
}

export interface Refund {
  refundId: string;
  /** Equal to the `marketplaceOrderId` of one of the request's standing orders. */
  marketplaceOrderId: string;
  amountPaise: number;
  refundDate: Day;
  note: string;
}

/** A request has one, however many orders it has. */
export interface DeliveryProof {
  deliveredAt: Instant | null;
  deliveredMarkedByName: string | null;
  /** The ID of the requester, or of the HOD who confirmed for a departed requester. */
  deliveredConfirmedBy: string | null;
  deliveredConfirmedByName: string | null;
  deliveredConfirmedAt: Instant | null;
}

export interface OrderInfo extends OrderDetails, DeliveryProof {}

export interface Problem {
  byId: string;
  byName: string;
  note: string;
  at: Instant;
}
