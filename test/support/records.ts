import { randomInt } from "node:crypto";
import { getDay, addDays } from "../../domain/days";
import type { AnyRecord, Kind, Nfa, OrderDetails, PurchaseRequest, Refund, Status } from "../../domain/model";
import type { CommandName } from "../../domain/schemas/commands";
import type { NfaFields, RequestFields } from "../../domain/schemas/records";
import { recordCollections } from "../../domain/stored";
import { newId, type Backend } from "./backend";

type Identified = { id: string };
type Cast = Record<"requester" | "buyer" | "department" | "costCentre" | "location", Identified>;

interface Raising<Fields> {
  /** The company's requester, unless given. */
  by?: Identified;
  fields?: Partial<Fields>;
  /** When every step is taken. */
  now?: number;
}

interface Ordering {
  order?: Partial<OrderDetails>;
  /** Needed for an amount above 110% of the estimate. */
  note?: string;
}

export const REMARKS = "Please get a second quote";

const DECISIONS = { approved: "approve", hod_approved: "approve", rejected: "reject", sent_back: "send_back" };
const AFTER_APPROVAL: Status[] = ["with_buyer", "placed", "shipped", "out_for_delivery", "delivered", "closed"];

/** "decideNfa" or "decideRequest" */
export const commandFor = (verb: "create" | "edit" | "submit" | "cancel" | "decide", kind: Kind) =>
  `${verb}${kind === "nfa" ? "Nfa" : "Request"}` as const;

export const newOrderId = () => `408-${randomInt(1e6, 1e7)}-${randomInt(1e6, 1e7)}`;

export const createLine = (description: string, quantity: number, unitEstimatePaise: number) => ({
  id: newId(),
  description,
  itemUrl: null,
  quantity,
  unitEstimatePaise,
});

/** The input of `recordRefund` for ₹100.00 of the request's first order, on the day of that order. */
export const getRefundInput = ({ order }: PurchaseRequest, changed?: Partial<Refund>): Refund => ({
  refundId: newId(),
  marketplaceOrderId: order.marketplaceOrderId,
  amountPaise: 10_000,
  refundDate: order.orderDate,
  note: "One keyboard was returned",
  ...changed,
});

/** Raises a company's records and moves them on, through the real handlers. */
export function recordSteps(backend: Backend, { requester, buyer, department, costCentre, location }: Cast) {
  const nfaFields = (changed?: Partial<NfaFields>): NfaFields => ({
    title: "Keyboards for the test lab",
    justification: "Three engineers join the lab next month.",
    requirementDetails: "Wired keyboards and one wireless mouse.",
    budgetRef: "OPEX/26-27/014",
    departmentId: department.id,
    costCentreId: costCentre.id,
    lines: [],
    ...changed,
  });

  /** Two lines that come to ₹1,949.50. */
  const requestFields = (nfaId: string, changed?: Partial<RequestFields>): RequestFields => ({
    nfaId,
    deliveryLocationId: location.id,
    lines: [
      createLine("USB keyboard", 3, 25_000),
      { ...createLine("Wireless mouse", 1, 119_950), itemUrl: "https://shop.example.com/d/aB3" },
    ],
    ...changed,
  });

  const orderFields = (changed?: Partial<OrderDetails>, now = Date.now()): OrderDetails => ({
    marketplaceOrderId: newOrderId(),
    orderDate: getDay(now),
    sellerName: "Deccan Office Supplies",
    expectedDeliveryDate: addDays(changed?.orderDate ?? getDay(now), 4),
    invoiceRef: null,
    actualAmountPaise: 194_950,
    ...changed,
  });

  const reload = async <R extends AnyRecord>({ kind, id }: Pick<R, "kind" | "id"> | R) =>
    (await backend.read(recordCollections[kind], id)) as R;

  /** Runs a command on the record at the version given, and returns the record as it then is. */
  async function act<R extends AnyRecord>(name: CommandName, by: Identified, record: R, input = {}, now?: number) {
    await backend.call(name, by, { id: record.id, version: record.version, entityType: record.kind, ...input }, now);
    return reload<R>(record);
  }

  async function raise<R extends AnyRecord>(
    kind: Kind,
    status: Status,
    { by = requester, fields, now }: Raising<object>,
  ) {
    const unsent = status === "draft" || status === "cancelled";
    const blank = { kind, id: newId(), version: 0 } as R;
    const record = await act(commandFor(unsent ? "create" : "submit", kind), by, blank, { fields }, now);
    if (status === record.status) return record;
    if (status === "cancelled") return act(commandFor("cancel", kind), by, record, {}, now);
    const decision = DECISIONS[status];
    const remarks = decision === "approve" ? null : REMARKS;
    return act(commandFor("decide", kind), { id: record.hodId }, record, { decision, remarks }, now);
  }

  const nfaIn = (status: Status, options: Raising<NfaFields> = {}) =>
    raise<Nfa>("nfa", status, { ...options, fields: nfaFields(options.fields) });

  /** Gets an NFA approved first, unless `fields.nfaId` names one. It pays the estimate, unless `order` differs. */
  async function requestIn(status: Status, options: Raising<RequestFields> & Ordering = {}) {
    const { by = requester, now, note } = options;
    const nfaId = options.fields?.nfaId ?? (await nfaIn("approved", { by, now })).id;
    const further = AFTER_APPROVAL.slice(0, AFTER_APPROVAL.indexOf(status) + 1);
    const fields = requestFields(nfaId, options.fields);
    let request = await raise<PurchaseRequest>("pr", further.length > 0 ? "hod_approved" : status, { by, fields, now });

    for (const next of further) {
      if (next === "closed") request = await act("confirmDelivery", by, request, {}, now);
      if (next === "with_buyer") {
        request = await act("assignBuyer", buyer, request, {}, now);
      } else if (next === "placed") {
        const order = orderFields({ actualAmountPaise: request.estimatedTotalPaise, ...options.order }, now);
        request = await act("recordOrder", buyer, request, { order, note }, now);
      } else {
        request = await act("updateStatus", buyer, request, { status: next }, now);
      }
    }
    return request;
  }

  const recordIn = (kind: Kind, status: Status, options?: Raising<never>): Promise<AnyRecord> =>
    kind === "nfa" ? nfaIn(status, options) : requestIn(status, options);

  return { nfaFields, requestFields, orderFields, reload, act, nfaIn, requestIn, recordIn };
}
