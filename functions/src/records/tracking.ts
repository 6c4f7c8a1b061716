import type { DeliveryProof, PurchaseRequest } from "../../../domain/model";
import { NOT_DELIVERED } from "../../../domain/orders";
import { Refusal } from "../../../domain/refusals";
import { TRACKING_ACTIONS, workflow } from "../../../domain/workflow";
import type { CommandContext } from "../commandContext";
import { NO_BUYER } from "./assigning";
import { refreshDepartures } from "./departures";
import { defineRecordCommand } from "./recordCommand";
import { authoriseAction, saveAction } from "./transitions";

const applyDeliveryProof = (request: PurchaseRequest, proof: Partial<DeliveryProof>): PurchaseRequest => ({
  ...request,
  order: request.order && { ...request.order, ...proof },
});

const markDelivered = (request: PurchaseRequest, { actor, now }: CommandContext): PurchaseRequest => ({
  ...applyDeliveryProof(request, { deliveredAt: now, deliveredMarkedByName: actor.displayName }),
  beforeDelivery: { status: request.status, problem: request.problem },
  problem: null,
});

const clearDelivery = (request: PurchaseRequest): PurchaseRequest => ({
  ...applyDeliveryProof(request, NOT_DELIVERED),
  beforeDelivery: null,
});

export const updateStatus = defineRecordCommand("updateStatus", {
  kind: "pr",
  run({ status, note }, request, context) {
    const name = TRACKING_ACTIONS.find(
      (candidate) => workflow[candidate].to === status && workflow[candidate].from.includes(request.status),
    );
    if (!name) throw new Refusal("wrong-status");
    const action = authoriseAction(context, name, request, note);

    if (status === "delivered") return saveAction(context, action, markDelivered(request, context));
    if (status === "closed") return saveAction(context, action, { ...request, closedAt: context.now });
    return saveAction(context, action, request);
  },
});

export const undoStatus = defineRecordCommand("undoStatus", {
  kind: "pr",
  run({ note }, request, context) {
    const action = authoriseAction(context, "undo_status", request, note);
    const { status, beforeDelivery } = request;

    if (status === "with_buyer") return saveAction(context, action, { ...request, ...NO_BUYER });
    if (beforeDelivery)
      return saveAction(context, action, { ...clearDelivery(request), problem: beforeDelivery.problem });
    return saveAction(context, action, request);
  },
});

export const confirmDelivery = defineRecordCommand("confirmDelivery", {
  kind: "pr",
  async run({ note }, request, context) {
    const { store, actor, now } = context;
    const action = authoriseAction(context, "confirm_delivery", await refreshDepartures(request, store), note);
    const confirmed = applyDeliveryProof(request, {
      deliveredConfirmedBy: actor.id,
      deliveredConfirmedByName: actor.displayName,
      deliveredConfirmedAt: now,
    });
    return saveAction(context, action, confirmed);
  },
});

export const reportProblem = defineRecordCommand("reportProblem", {
  kind: "pr",
  async run({ note }, request, context) {
    const { store, actor, now } = context;
    const action = authoriseAction(context, "report_problem", await refreshDepartures(request, store), note);
    const problem = { byId: actor.id, byName: actor.displayName, note: note ?? "", at: now };
    return saveAction(context, action, { ...clearDelivery(request), problem });
  },
});
