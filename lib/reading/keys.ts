import type { Lookup } from "../../domain/lookups/lookup";
import type { Kind } from "../../domain/model";
import type { Collection } from "../../domain/stored";

/** Each signed-in user has a query client of their own, so no key needs to name them. */
export const keys = {
  document: (collection: Collection, id: string | null) => ["document", collection, id] as const,
  documents: (lookup: Lookup<unknown> | null) => ["documents", lookup ? [lookup] : []] as const,
  list: (lookups: Lookup<unknown>[], pageSize: number) => ["list", lookups, pageSize] as const,
  count: (lookups: Lookup<unknown>[]) => ["count", lookups] as const,
  timeline: (kind: Kind, id: string) => ["timeline", kind, id] as const,
  approvalRoute: (departmentId: string | null, requesterId: string) =>
    ["approvalRoute", departmentId, requesterId] as const,
  itemHistory: (recordId: string, round: number) => ["itemHistory", recordId, round] as const,
  departmentSpend: (departmentId: string | null, month: string) => ["departmentSpend", departmentId, month] as const,
  /** Anything else that is computed from records. */
  answer: (name: string, question: object | null) => ["answer", name, question] as const,
  shownUpdates: () => ["shownUpdates"] as const,
};

export type AppQueryKey = ReturnType<(typeof keys)[keyof typeof keys]>;
