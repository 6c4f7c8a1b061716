import { router, useLocalSearchParams } from "expo-router";
import * as z from "zod";
import type { ListFilters } from "../domain/lookups/records";
import { STATUSES, type Kind } from "../domain/model";
import { day, id } from "../domain/schemas/text";

const ifValid = <T extends z.ZodType>(schema: T) => schema.optional().catch(undefined);

const filtersOf = (kind: Kind) =>
  z.object({
    status: ifValid(z.enum(STATUSES[kind])),
    departmentId: ifValid(id()),
    from: ifValid(day()),
    to: ifValid(day()),
    mine: ifValid(z.stringbool()),
  });

const schemas = { nfa: filtersOf("nfa"), pr: filtersOf("pr") };

function setFilters({ status, departmentId, from, to, mine }: ListFilters) {
  router.setParams({ status, departmentId, from, to, mine: mine ? "true" : undefined });
}

/** A list's filters live in its route, so that a link or a reload keeps them. */
export function useListFilters(kind: Kind): [ListFilters, typeof setFilters] {
  return [schemas[kind].parse(useLocalSearchParams()), setFilters];
}
