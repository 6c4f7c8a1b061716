import { getFieldChanges } from "../../../domain/changes";
import type { PurchaseRequest } from "../../../domain/model";
import { createSendBack, NO_DECISION } from "./deciding";
import { defineRecordCommand } from "./recordCommand";
import { authoriseAction, saveAction } from "./transitions";

export const NO_BUYER = { buyerId: null, buyerName: null };

export const assignBuyer = defineRecordCommand("assignBuyer", {
  kind: "pr",
  run({ note }, request, context) {
    const isTakeOver = request.buyerId !== null;
    const action = authoriseAction(context, isTakeOver ? "take_over" : "assign", request, note);
    const assigned: PurchaseRequest = { ...request, buyerId: context.actor.id, buyerName: context.actor.displayName };
    const changes = isTakeOver ? getFieldChanges(request, assigned, ["buyerId"]) : [];
    return saveAction(context, action, assigned, { changes });
  },
});

export const returnRequest = defineRecordCommand("returnRequest", {
  kind: "pr",
  run({ remarks }, request, context) {
    const action = authoriseAction(context, "return", request, remarks);
    return saveAction(context, action, {
      ...request,
      ...NO_BUYER,
      ...NO_DECISION,
      declinedLineIds: [],
      remarks,
      sentBack: createSendBack(action, "buyer"),
    });
  },
});
