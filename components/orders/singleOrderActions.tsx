import type { ComponentType } from "react";
import { formatDay } from "../../domain/days";
import type { Order, PurchaseRequest, Refund } from "../../domain/model";
import { formatRupees } from "../../domain/money";
import { getOrderRefunds, getRefundablePaise } from "../../domain/orders";
import { joinWithDots } from "../../domain/text";
import { can, type ActionRule, type SheetAction } from "../actions/actionRules";
import type { SheetProps } from "../actions/NoteSheet";
import { CancelOrderSheet } from "./CorrectionSheets";
import { AddInvoiceSheet, CorrectOrderSheet } from "./OrderSheet";
import type { OrderSheetProps } from "./orderSheetProps";
import { RecordRefundSheet, RemoveRefundSheet } from "./RefundSheets";

export const ADD_INVOICE_LABEL = "Add invoice reference";

/** Looks the order up on each render, so that an open sheet follows changes to it. */
function bindToOrder(OrderSheet: ComponentType<OrderSheetProps>, orderIndex: number) {
  return function BoundOrderSheet({ record, ...props }: SheetProps) {
    if (record.kind !== "pr") return null;
    const order = record.orders[orderIndex];
    return order && <OrderSheet {...props} {...{ record, order, orderIndex }} />;
  };
}

const getRemoveRefundRule = (refund: Refund, index: number, refunds: Refund[]): ActionRule<SheetAction> => ({
  label: refunds.length === 1 ? "Remove refund" : `Remove refund ${index + 1}`,
  detail: joinWithDots(formatRupees(refund.amountPaise), formatDay(refund.refundDate)),
  icon: "delete",
  variant: "destructive",
  when: [can("remove_refund")],
  SheetComponent: (props) => <RemoveRefundSheet {...props} refund={refund} />,
});

/** The menu of one of `request.orders`. */
export function getSingleOrderRules(request: PurchaseRequest, order: Order): ActionRule<SheetAction>[] {
  if (order.cancelledAt !== null) return [];
  const orderIndex = request.orders.indexOf(order);
  const refunds = getOrderRefunds(request, order);
  return [
    {
      label: ADD_INVOICE_LABEL,
      detail: "The number on the seller's invoice",
      icon: "file-plus",
      when: [can("correct_order"), () => order.invoiceRef === null],
      SheetComponent: bindToOrder(AddInvoiceSheet, orderIndex),
    },
    {
      label: "Correct order",
      detail: "A detail was mistyped, or has changed",
      icon: "edit-2",
      when: [can("correct_order")],
      SheetComponent: bindToOrder(CorrectOrderSheet, orderIndex),
    },
    {
      label: "Record refund",
      detail: "Some or all of the money came back",
      icon: "corner-down-left",
      when: [can("record_refund"), () => getRefundablePaise(request, order) > 0],
      SheetComponent: bindToOrder(RecordRefundSheet, orderIndex),
    },
    ...refunds.map(getRemoveRefundRule),
    {
      label: "Order cancelled",
      detail: "It will not arrive, and costs nothing",
      icon: "x-circle",
      variant: "destructive",
      when: [can("cancel_order"), () => refunds.length === 0],
      SheetComponent: bindToOrder(CancelOrderSheet, orderIndex),
    },
  ];
}
