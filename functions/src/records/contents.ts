import type * as z from "zod";
import type { Approvable, Kind, RecordByKind } from "../../../domain/model";
import { totalPaise } from "../../../domain/money";
import { Refusal } from "../../../domain/refusals";
import { nfaComplete, requestComplete, type NfaFields, type RequestFields } from "../../../domain/schemas/records";
import { formatCostCentre } from "../../../domain/words/labels";
import { canCreateRequest } from "../../../domain/workflow";
import type { Store } from "../store/store";
import type { CommandContext } from "../work";
import { prefetchDepartmentAndHod, prefetchReferences } from "./prefetch";

/** All that differs between writing an NFA and writing a request. */
export interface ContentRules<K extends Kind, Fields> {
  kind: K;
  complete: z.ZodType<Fields>;
  prefetch: (fields: Fields, store: Store) => Promise<unknown>[];
  start: (draft: Approvable, fields: Fields, work: CommandContext) => Promise<RecordByKind<K>>;
  /** The record with these fields, and with today's names for what they refer to. */
  rewrite: (record: RecordByKind<K>, fields: Fields, store: Store) => Promise<RecordByKind<K>>;
}

async function chargedTo(
  { departmentId, costCentreId }: Pick<NfaFields, "departmentId" | "costCentreId">,
  store: Store,
) {
  const [department, costCentre] = await Promise.all([
    store.referred("departments", departmentId),
    store.referred("costCentres", costCentreId),
  ]);
  return {
    departmentId,
    departmentName: department?.name ?? null,
    costCentreId,
    costCentreName: costCentre && formatCostCentre(costCentre),
  };
}

async function nfaContent(fields: NfaFields, store: Store) {
  const charged = await chargedTo(fields, store);
  const costCentre = await store.get("costCentres", fields.costCentreId);
  if (costCentre && costCentre.departmentId !== fields.departmentId) throw new Refusal("cost-centre-elsewhere");
  return { ...fields, ...charged };
}

export const nfaRules: ContentRules<"nfa", NfaFields> = {
  kind: "nfa",
  complete: nfaComplete,
  prefetch: (fields, store) => [
    prefetchDepartmentAndHod(fields.departmentId, store),
    store.get("costCentres", fields.costCentreId),
  ],
  start: async (draft, fields, { store }) => ({
    ...draft,
    ...(await nfaContent(fields, store)),
    kind: "nfa",
    requestedPaise: 0,
    requestCount: 0,
  }),
  rewrite: async (nfa, fields, store) => ({ ...nfa, ...(await nfaContent(fields, store)) }),
};

async function requestContent(fields: RequestFields, store: Store) {
  const location = await store.referred("deliveryLocations", fields.deliveryLocationId);
  return {
    ...fields,
    estimatedTotalPaise: totalPaise(fields.lines),
    deliveryLocationName: location?.label ?? null,
    deliveryAddress: location?.addressText ?? null,
  };
}

export const requestRules: ContentRules<"pr", RequestFields> = {
  kind: "pr",
  complete: requestComplete,
  prefetch: (fields, store) => [
    prefetchReferences("nfa", fields.nfaId, store),
    store.get("deliveryLocations", fields.deliveryLocationId),
  ],
  start: async (draft, fields, { store, actor }) => {
    const nfa = await store.get("nfas", fields.nfaId);
    if (!nfa || !canCreateRequest(actor, nfa)) throw new Refusal("nfa-not-usable");
    return {
      ...draft,
      ...(await chargedTo(nfa, store)),
      ...(await requestContent(fields, store)),
      kind: "pr",
      nfaNumber: nfa.number,
      title: nfa.title,
      justification: nfa.justification,
      budgetRef: nfa.budgetRef,
      buyerId: null,
      buyerName: null,
      order: null,
      closedAt: null,
    };
  },
  rewrite: async (request, fields, store) => {
    if (fields.nfaId !== request.nfaId) throw new Refusal("invalid", "A request cannot move to another NFA");
    const [charged, content] = await Promise.all([chargedTo(request, store), requestContent(fields, store)]);
    return { ...request, ...charged, ...content };
  },
};
