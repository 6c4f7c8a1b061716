import equal from "fast-deep-equal";
import * as z from "zod";
import type { Day, OrderDetails, PurchaseRequest } from "../../domain/model";
import { isOverEstimate } from "../../domain/money";
import { refusals } from "../../domain/refusals";
import { toIssueOptions } from "../../domain/schemas/issues";
import { readPaise } from "../../domain/schemas/numbers";
import { orderDetails } from "../../domain/schemas/records";
import { noteText } from "../../domain/schemas/text";
import { isValidNote } from "../../domain/workflow";
import { formatAmountInput } from "./amountText";

export const typeOrder = ({ order }: PurchaseRequest, today: Day) => ({
  marketplaceOrderId: order?.marketplaceOrderId ?? "",
  orderDate: (order?.orderDate ?? today) as Day | null,
  sellerName: order?.sellerName ?? "",
  expectedDeliveryDate: order?.expectedDeliveryDate ?? null,
  actualAmountPaise: formatAmountInput(order?.actualAmountPaise ?? null),
  invoiceRef: order?.invoiceRef ?? "",
  note: "",
});

type TypedOrder = ReturnType<typeof typeOrder>;

export function orderForm(request: PurchaseRequest, today: Day) {
  const needsNote = (paise: number) => request.order !== null || isOverEstimate(paise, request.estimatedTotalPaise);
  const differsFromStored = (order: OrderDetails) => !equal({ ...request.order, ...order }, request.order);
  return z.preprocess(
    (typed: TypedOrder) => ({ ...typed, actualAmountPaise: readPaise(typed.actualAmountPaise) }),
    orderDetails
      .safeExtend({ note: noteText() })
      .refine(({ orderDate }) => orderDate <= today || orderDate === request.order?.orderDate, {
        path: ["orderDate"],
        error: "Choose today or an earlier date",
      })
      .refine(({ note, ...order }) => differsFromStored(order), {
        path: ["note"],
        ...toIssueOptions({ message: "Nothing was changed", help: "Change a detail, or add a comment instead." }),
      })
      .refine(({ actualAmountPaise, note }) => !needsNote(actualAmountPaise) || isValidNote(note), {
        path: ["note"],
        ...toIssueOptions(refusals["note-required"]),
      }),
  );
}
