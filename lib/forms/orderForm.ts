import * as z from "zod";
import type { Day, Order, PurchaseRequest } from "../../domain/model";
import { getOrderNoteCause, validateOrder, validateRefund } from "../../domain/orderRules";
import { ORDER_FIELDS } from "../../domain/orders";
import type { UserMessage } from "../../domain/refusals";
import { readPaise } from "../../domain/schemas/numbers";
import { orderDetails, refundDetails } from "../../domain/schemas/records";
import { noteText } from "../../domain/schemas/text";
import { workflow } from "../../domain/workflow";
import { formatAmountInput, parseAmountInput } from "./amountText";

const NOTHING_CHANGED = { message: "Nothing was changed", help: "Change a detail, or add a comment instead." };

/** The form's values for correcting `order`, or for a new order if it is null. */
export const getOrderValues = (order: Order | null, today: Day) => ({
  marketplaceOrderId: order?.marketplaceOrderId ?? "",
  orderDate: (order?.orderDate ?? today) as Day | null,
  sellerName: order?.sellerName ?? "",
  expectedDeliveryDate: order?.expectedDeliveryDate ?? null,
  actualAmountPaise: formatAmountInput(order?.actualAmountPaise ?? null),
  invoiceRef: order?.invoiceRef ?? "",
  note: "",
});

export const getRefundValues = (today: Day) => ({ amountPaise: "", refundDate: today as Day | null, note: "" });

type OrderValues = ReturnType<typeof getOrderValues>;
type RefundValues = ReturnType<typeof getRefundValues>;

function addFieldIssues(context: z.RefinementCtx, errorsByField: Record<string, UserMessage | null>) {
  for (const [field, error] of Object.entries(errorsByField)) {
    if (error)
      context.addIssue({ code: "custom", path: [field], message: error.message, params: { help: error.help } });
  }
}

export const createOrderSchema = (request: PurchaseRequest, replacedOrder: Order | null, today: Day) =>
  z.preprocess(
    (values: OrderValues) => ({ ...values, actualAmountPaise: readPaise(values.actualAmountPaise) }),
    orderDetails.safeExtend({ note: noteText() }).superRefine(({ note, ...order }, context) => {
      const isUnchanged = ORDER_FIELDS.every((field) => order[field] === replacedOrder?.[field]);
      if (isUnchanged) addFieldIssues(context, { note: NOTHING_CHANGED });
      else addFieldIssues(context, validateOrder(request, { order, replacedOrder, note }, today));
    }),
  );

export const createRefundSchema = (request: PurchaseRequest, order: Order, today: Day) =>
  z.preprocess(
    (values: RefundValues) => ({
      ...values,
      marketplaceOrderId: order.marketplaceOrderId,
      amountPaise: readPaise(values.amountPaise),
    }),
    refundDetails
      .extend({ note: noteText(workflow.record_refund.needs) })
      .superRefine((refund, context) => addFieldIssues(context, validateRefund(request, { ...refund, order }, today))),
  );

/** Why the order needs a note. Unlike the schema, it answers as soon as `values` has an amount and a date. */
export function previewNoteCause(request: PurchaseRequest, replacedOrder: Order | null, values: OrderValues) {
  const { orderDate } = values;
  const actualAmountPaise = parseAmountInput(values.actualAmountPaise);
  if (actualAmountPaise === null || orderDate === null) return null;
  const expectedDeliveryDate = values.expectedDeliveryDate ?? orderDate;
  const order = {
    ...values,
    orderDate,
    expectedDeliveryDate,
    actualAmountPaise,
    invoiceRef: values.invoiceRef || null,
  };
  return getOrderNoteCause(request, { order, replacedOrder });
}
