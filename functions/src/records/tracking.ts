import { getOverdueDeliveriesLookup } from "../../../domain/lookups/records";
import type { OrderInfo, PurchaseRequest } from "../../../domain/model";
import { Refusal } from "../../../domain/refusals";
import type { Command } from "../../../domain/schemas/commands";
import { canPerformAction, TRACKING_ACTIONS, workflow } from "../../../domain/workflow";
import { runAsSystem } from "../command";
import type { Context } from "../context";
import { pagesOf, toQuery } from "../store/queries";
import type { CommandContext } from "../work";
import { makeMoves, type Move } from "./moves";

const CLOSING_PAGE = 50;

const withOrder = (request: PurchaseRequest, more: Partial<OrderInfo>) => ({
  record: { ...request, order: request.order && { ...request.order, ...more } },
});

export function updateStatus(
  { status, note }: Command<"updateStatus">,
  { actor, now }: CommandContext,
  request: PurchaseRequest,
): Move<PurchaseRequest> {
  const action = TRACKING_ACTIONS.find(
    (each) => workflow[each].to === status && workflow[each].from.includes(request.status),
  );
  if (!action) throw new Refusal("wrong-status");
  return {
    action,
    note,
    effect: () =>
      status === "delivered"
        ? withOrder(request, { deliveredAt: now, deliveredMarkedByName: actor.displayName })
        : { record: { ...request, closedAt: status === "closed" ? now : null } },
  };
}

export const confirmDelivery = (
  { note }: Command<"confirmDelivery">,
  { actor, now }: CommandContext,
): Move<PurchaseRequest> => ({
  action: "confirm_delivery",
  note,
  effect: (request) => withOrder(request, { deliveredConfirmedBy: actor.id, deliveredConfirmedAt: now }),
});

/** Checks again in its own commit: the schedule may fire twice, and the requester may just have confirmed. */
const closeIfOverdue = (context: Context, id: string) =>
  runAsSystem(context, async (work) => {
    const request = await work.store.get("purchaseRequests", id);
    if (!request || !canPerformAction(work.actor, "close_overdue", request, work.now)) return false;
    const effect = () => ({ record: { ...request, closedAt: work.now } });
    await makeMoves<PurchaseRequest>(request, [{ action: "close_overdue", effect }], work);
    return true;
  });

/** Closes every request that has been delivered and unconfirmed for 7 days, and says how many. */
export async function closeOverdue(context: Context): Promise<number> {
  const lookup = getOverdueDeliveriesLookup(context.now);
  let closed = 0;
  for await (const page of pagesOf(toQuery(context.db, lookup).select(lookup.orderBy[0]), CLOSING_PAGE)) {
    closed += (await Promise.all(page.map(({ id }) => closeIfOverdue(context, id)))).filter(Boolean).length;
  }
  return closed;
}
