import { randomUUID } from "node:crypto";
import { getDay, addDays } from "../../domain/days";
import type { CommandName } from "../../domain/schemas/commands";
import type { NfaFields, RequestFields } from "../../domain/schemas/records";
import { recordCollections } from "../../domain/stored";
import type { Context } from "../../functions/src/context";
import { handlers } from "../../functions/src/handlers";
import { closeOverdue } from "../../functions/src/records/closeOverdue";
import { Reader } from "../../functions/src/store/reader";
import { costCentres } from "./company";
import { firstAdmin } from "./logins";
import type { SampleLine } from "./story";
import type { ScheduledStep } from "./schedule";

const DAYS_TO_DELIVER = 5;
const DAYS_OF_LEAVE = 8;

const toPaise = (rupees: number) => Math.round(rupees * 100);

const getLineId = (index: number) => `line-${index + 1}`;

const buildLines = (lines: SampleLine[], quantities: number[]) =>
  lines.map(([quantity, description, unitRupees], index) => ({
    id: getLineId(index),
    description,
    // A search opens a real page, which an invented product number would not.
    itemUrl: `https://www.amazon.in/s?k=${encodeURIComponent(description)}`,
    quantity: quantities[index] ?? quantity,
    unitEstimatePaise: toPaise(unitRupees),
  }));

function buildFields({ story, request, nfaId }: ScheduledStep, quantities: number[] = []): NfaFields | RequestFields {
  if (request) return { nfaId, deliveryLocationId: request.to, lines: buildLines(request.lines, quantities) };

  const [title, , costCentreId, budgetRef] = story.need;
  return {
    title,
    justification: story.why,
    requirementDetails: story.what,
    budgetRef,
    departmentId: costCentres[costCentreId].departmentId,
    costCentreId,
    lines: buildLines(story.items ?? [], quantities),
  };
}

/** Calls the step's handler as the user who performs that action. */
export async function runStep(scheduledStep: ScheduledStep, context: Context): Promise<unknown> {
  const { id, step } = scheduledStep;
  const { note } = step;
  const [entityType, noun] = scheduledStep.request ? (["pr", "Request"] as const) : (["nfa", "Nfa"] as const);
  const reader = new Reader(context.db);
  const record = await reader.get(recordCollections[entityType], id);
  const [, requester] = scheduledStep.story.need;
  const approver = record?.hodId;
  const request = record?.kind === "pr" ? record : null;
  const buyer = request?.buyerId;
  const today = getDay(context.getNow());

  const call = (name: CommandName, callerId: string | null | undefined, input: object = {}) => {
    if (!callerId) throw new Error(`Nobody can call ${name} on ${id} yet`);
    return handlers[name](context, callerId, { id, version: record?.version ?? 0, opId: randomUUID(), ...input });
  };

  switch (step.action) {
    case "draft":
      return call(`create${noun}`, requester, { fields: buildFields(scheduledStep) });
    case "submit":
      return call(`submit${noun}`, requester, { fields: buildFields(scheduledStep, step.quantities) });
    case "cancel":
      return call(`cancel${noun}`, requester);
    case "comment":
      return call("addComment", requester, { entityType, text: note });
    case "decide":
      return call(`decide${noun}`, approver, {
        decision: step.decision,
        remarks: note,
        declinedLineIds: step.declinedLineIndexes?.map(getLineId),
      });
    case "withdraw":
      return call("withdrawRecord", requester, { entityType, remarks: note });
    case "undo_decision":
      return call("undoDecision", approver, { entityType, remarks: note });
    case "void": {
      const isRequesterActive = (await reader.get("users", requester))?.active;
      return call("voidRecord", buyer ?? (isRequesterActive ? requester : approver), { entityType, remarks: note });
    }
    case "deactivate_requester": {
      const user = await reader.get("users", requester);
      const admin = await context.auth.getUserByEmail(firstAdmin.email);
      return call("setUpUser", admin.uid, {
        id: requester,
        version: user?.version,
        fields: { ...user, active: false },
      });
    }
    case "hand_over": {
      const user = await reader.get("users", approver);
      await call("setAway", approver, { id: approver, version: user?.version, until: addDays(today, DAYS_OF_LEAVE) });
      return call("rerouteApproval", approver, { entityType });
    }
    case "assign":
      return call("assignBuyer", step.buyer, { note });
    case "return":
      return call("returnRequest", buyer, { remarks: note });
    case "order":
    case "add_order": {
      const orderDate = (step.action === "order" && request?.order?.orderDate) || today;
      const order = {
        marketplaceOrderId: step.order.id,
        orderDate,
        sellerName: step.order.seller,
        expectedDeliveryDate: addDays(orderDate, DAYS_TO_DELIVER),
        invoiceRef: step.order.invoice,
        actualAmountPaise: toPaise(step.order.rupees),
      };
      return call(step.action === "order" ? "recordOrder" : "addOrder", buyer, { order, note });
    }
    case "cancel_order":
      return call("cancelOrder", buyer, { marketplaceOrderId: step.orderId, note });
    case "refund": {
      const refund = { refundId: randomUUID(), amountPaise: toPaise(step.rupees), refundDate: today };
      return call("recordRefund", buyer, { ...refund, marketplaceOrderId: step.orderId, note });
    }
    case "remove_refund":
      return call("removeRefund", buyer, { refundId: request?.refunds.at(-1)?.refundId, note });
    case "undo_status":
      return call("undoStatus", buyer, { note });
    case "report_problem":
      return call("reportProblem", requester, { note });
    case "track":
      return call("updateStatus", buyer, { status: step.status, note });
    case "confirm":
      return call("confirmDelivery", requester);
    case "schedule":
      return closeOverdue(context);
  }
}
