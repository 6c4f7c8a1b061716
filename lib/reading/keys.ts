import type { Lookup } from "../../domain/lookups/lookup";
import type { Collection } from "../../domain/stored";

/** Each signed-in user has a query client of their own, so no key needs to name them. */
export const keys = {
  one: (collection: Collection, id: string | null) => ["one", collection, id],
  all: (lookup: Lookup<unknown> | null) => ["all", lookup],
  lists: ["list"],
  list: (lookups: Lookup<unknown>[], size: number) => ["list", lookups, size],
  count: (lookups: Lookup<unknown>[]) => ["count", lookups],
  answer: (callable: string, question: object | null) => ["answer", callable, question],
};
