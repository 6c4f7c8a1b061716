import { randomUUID } from "node:crypto";
import { getDay, addDays } from "../../domain/days";
import type { CommandName } from "../../domain/schemas/commands";
import type { NfaFields, RequestFields } from "../../domain/schemas/records";
import { recordCollections } from "../../domain/stored";
import { getBuyerId } from "../../domain/workflow";
import type { Context } from "../../functions/src/context";
import { handlers } from "../../functions/src/handlers";
import { closeOverdue } from "../../functions/src/records/closeOverdue";
import { Reader } from "../../functions/src/store/reader";
import { costCentres } from "./company";
import type { Turn } from "./timetable";

const DAYS_TO_DELIVER = 5;
const DAYS_OF_LEAVE = 8;

const paiseIn = (rupees: number) => Math.round(rupees * 100);

function fieldsOf({ story, request, nfaId }: Turn, quantities: number[] = []): NfaFields | RequestFields {
  if (!request) {
    const [title, , costCentreId, budgetRef] = story.need;
    const { departmentId } = costCentres[costCentreId];
    return {
      title,
      justification: story.why,
      requirementDetails: story.what,
      budgetRef,
      departmentId,
      costCentreId,
      lines: [],
    };
  }
  const lines = request.lines.map(([quantity, description, unitRupees], index) => ({
    id: `line-${index + 1}`,
    description,
    // A search opens a real page, which an invented product number would not.
    itemUrl: `https://www.amazon.in/s?k=${encodeURIComponent(description)}`,
    quantity: quantities[index] ?? quantity,
    unitEstimatePaise: paiseIn(unitRupees),
  }));
  return { nfaId, deliveryLocationId: request.to, lines };
}

/** Calls the step's handler as the person whose turn it is. */
export async function takeTurn(turn: Turn, context: Context): Promise<unknown> {
  const { id, step } = turn;
  const { note } = step;
  const [entityType, noun] = turn.request ? (["pr", "Request"] as const) : (["nfa", "Nfa"] as const);
  const reader = new Reader(context.db);
  const record = await reader.get(recordCollections[entityType], id);
  const [, requester] = turn.story.need;
  const approver = record?.hodId;
  const buyer = record && getBuyerId(record);
  const today = getDay(context.getNow());

  const call = (name: CommandName, callerId: string | null | undefined, input: object = {}) => {
    if (!callerId) throw new Error(`Nobody can call ${name} on ${id} yet`);
    return handlers[name](context, callerId, { id, version: record?.version ?? 0, opId: randomUUID(), ...input });
  };

  switch (step.action) {
    case "draft":
      return call(`create${noun}`, requester, { fields: fieldsOf(turn) });
    case "submit":
      return call(`submit${noun}`, requester, { fields: fieldsOf(turn, step.quantities) });
    case "cancel":
      return call(`cancel${noun}`, requester);
    case "comment":
      return call("addComment", requester, { entityType, text: note });
    case "decide":
      return call(`decide${noun}`, approver, { decision: step.decision, remarks: note });
    case "hand_over": {
      const user = await reader.get("users", approver);
      await call("setAway", approver, { id: approver, version: user?.version, until: addDays(today, DAYS_OF_LEAVE) });
      return call("rerouteApproval", approver, { entityType });
    }
    case "assign":
      return call("assignBuyer", step.buyer);
    case "order": {
      const orderDate = (record?.kind === "pr" && record.order?.orderDate) || today;
      const order = {
        marketplaceOrderId: step.order.id,
        orderDate,
        sellerName: step.order.seller,
        expectedDeliveryDate: addDays(orderDate, DAYS_TO_DELIVER),
        invoiceRef: step.order.invoice,
        actualAmountPaise: paiseIn(step.order.rupees),
      };
      return call("recordOrder", buyer, { order, note });
    }
    case "track":
      return call("updateStatus", buyer, { status: step.status, note });
    case "confirm":
      return call("confirmDelivery", requester);
    case "schedule":
      return closeOverdue(context);
  }
}
