import type * as z from "zod";
import type { Approvable, Kind, Nfa, RecordByKind } from "../../../domain/model";
import { getTotalPaise } from "../../../domain/money";
import { Refusal } from "../../../domain/refusals";
import { nfaComplete, requestComplete, type NfaFields, type RequestFields } from "../../../domain/schemas/records";
import { formatCostCentre } from "../../../domain/words/labels";
import { canCreateRequest } from "../../../domain/workflow";
import type { Store } from "../store/store";
import type { CommandContext } from "../commandContext";
import { prefetchDepartmentAndHod, prefetchReferences } from "./prefetch";

/** All that differs between writing an NFA and writing a request. */
export interface ContentRules<K extends Kind, Fields> {
  kind: K;
  completeSchema: z.ZodType<Fields>;
  prefetch: (fields: Fields, store: Store) => Promise<unknown>[];
  createRecord: (common: Approvable, fields: Fields, context: CommandContext) => Promise<RecordByKind<K>>;
  /** Returns the record with these fields, and with today's names for what they refer to. */
  applyFields: (record: RecordByKind<K>, fields: Fields, store: Store) => Promise<RecordByKind<K>>;
}

async function readChargeFields(
  { departmentId, costCentreId }: Pick<NfaFields, "departmentId" | "costCentreId">,
  store: Store,
) {
  const [department, costCentre] = await Promise.all([
    store.getReferenced("departments", departmentId),
    store.getReferenced("costCentres", costCentreId),
  ]);
  return {
    departmentId,
    departmentName: department?.name ?? null,
    costCentreId,
    costCentreName: costCentre && formatCostCentre(costCentre),
  };
}

async function buildNfaContent(fields: NfaFields, stored: Nfa | null, store: Store) {
  const chargeFields = await readChargeFields(fields, store);
  const costCentre = await store.get("costCentres", fields.costCentreId);
  // A submitted NFA stays under its department when its cost centre moves to another.
  const keepsSubmittedCharge =
    stored?.everSubmitted && stored.departmentId === fields.departmentId && stored.costCentreId === fields.costCentreId;
  if (costCentre && costCentre.departmentId !== fields.departmentId && !keepsSubmittedCharge) {
    throw new Refusal("cost-centre-elsewhere");
  }
  return { ...fields, ...chargeFields, estimatedTotalPaise: getTotalPaise(fields.lines) };
}

export const nfaRules: ContentRules<"nfa", NfaFields> = {
  kind: "nfa",
  completeSchema: nfaComplete,
  prefetch: (fields, store) => [
    prefetchDepartmentAndHod(fields.departmentId, store),
    store.get("costCentres", fields.costCentreId),
  ],
  createRecord: async (common, fields, { store }) => ({
    ...common,
    ...(await buildNfaContent(fields, null, store)),
    kind: "nfa",
    requestedPaise: 0,
    requestCount: 0,
    liveRequestCount: 0,
  }),
  applyFields: async (nfa, fields, store) => ({ ...nfa, ...(await buildNfaContent(fields, nfa, store)) }),
};

async function buildRequestContent(fields: RequestFields, store: Store) {
  const location = await store.getReferenced("deliveryLocations", fields.deliveryLocationId);
  return {
    ...fields,
    estimatedTotalPaise: getTotalPaise(fields.lines),
    deliveryLocationName: location?.label ?? null,
    deliveryAddress: location?.addressText ?? null,
  };
}

export const requestRules: ContentRules<"pr", RequestFields> = {
  kind: "pr",
  completeSchema: requestComplete,
  prefetch: (fields, store) => [
    prefetchReferences("nfa", fields.nfaId, store),
    store.get("deliveryLocations", fields.deliveryLocationId),
  ],
  async createRecord(common, fields, { store, actor }) {
    const nfa = await store.get("nfas", fields.nfaId);
    if (!nfa || !canCreateRequest(actor, nfa)) throw new Refusal("nfa-not-usable");
    return {
      ...common,
      ...(await readChargeFields(nfa, store)),
      ...(await buildRequestContent(fields, store)),
      kind: "pr",
      nfaNumber: nfa.number,
      title: nfa.title,
      justification: nfa.justification,
      budgetRef: nfa.budgetRef,
      declinedLineIds: [],
      buyerId: null,
      buyerName: null,
      orders: [],
      refunds: [],
      order: null,
      problem: null,
      beforeDelivery: null,
      closedAt: null,
      isCorrectedAfterClosing: false,
      approvedTotalPaise: null,
      paidPaise: null,
      dueDate: null,
      isReadyToClose: false,
      hasProblem: false,
      isInvoiceMissing: false,
    };
  },
  async applyFields(request, fields, store) {
    if (fields.nfaId !== request.nfaId) throw new Refusal("invalid", "A request cannot move to another NFA");
    const [chargeFields, content] = await Promise.all([
      readChargeFields(request, store),
      buildRequestContent(fields, store),
    ]);
    return { ...request, ...chargeFields, ...content };
  },
};
