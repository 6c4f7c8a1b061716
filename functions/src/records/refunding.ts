import { getFieldChanges } from "../../../domain/changes";
import { getDay } from "../../../domain/days";
import type { Refund } from "../../../domain/model";
import { validateRefund } from "../../../domain/orderRules";
import { Refusal } from "../../../domain/refusals";
import { checkFieldRefusals } from "../checks";
import { requireStandingOrder } from "./ordering";
import { defineRecordCommand } from "./recordCommand";
import { authoriseAction, saveAction } from "./transitions";

const getAuditedValues = (refund: Refund | null) => ({
  refundPaise: refund?.amountPaise,
  refundDate: refund?.refundDate,
});

const getRefundChanges = (before: Refund | null, after: Refund | null) =>
  getFieldChanges(getAuditedValues(before), getAuditedValues(after), ["refundPaise", "refundDate"]);

export const recordRefund = defineRecordCommand("recordRefund", {
  kind: "pr",
  run(input, request, context) {
    const { refundId, amountPaise, refundDate, note } = input;
    const action = authoriseAction(context, "record_refund", request, note);
    const order = requireStandingOrder(request, input.marketplaceOrderId);
    if (request.refunds.some((stored) => stored.refundId === refundId)) throw new Refusal("refund-id-taken");
    checkFieldRefusals(validateRefund(request, { order, amountPaise, refundDate }, getDay(context.now)));

    const { marketplaceOrderId } = order;
    const refund = { refundId, marketplaceOrderId, amountPaise, refundDate, note: note ?? "" };
    const changes = getRefundChanges(null, refund);
    return saveAction(
      context,
      action,
      { ...request, refunds: [...request.refunds, refund] },
      { marketplaceOrderId, changes },
    );
  },
});

export const removeRefund = defineRecordCommand("removeRefund", {
  kind: "pr",
  run({ refundId, note }, request, context) {
    const action = authoriseAction(context, "remove_refund", request, note);
    const refund = request.refunds.find((stored) => stored.refundId === refundId);
    if (!refund) throw new Refusal("refund-not-found");

    const refunds = request.refunds.filter((stored) => stored !== refund);
    const details = { marketplaceOrderId: refund.marketplaceOrderId, changes: getRefundChanges(refund, null) };
    return saveAction(context, action, { ...request, refunds }, details);
  },
});
