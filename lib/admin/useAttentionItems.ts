import { getDepartedHolderLookups } from "../../domain/lookups/holders";
import { useCount } from "../reading/hooks";
import { useRoutingProblems } from "./useRoutingProblems";

/** Everything under Needs attention. `items` is undefined until all of it has loaded. */
export function useAttentionItems() {
  const { problems, pendingList, queries: routingQueries } = useRoutingProblems();
  const departures = [
    { role: "hod", query: useCount(getDepartedHolderLookups("hod")) },
    { role: "buyer", query: useCount(getDepartedHolderLookups("buyer")) },
    { role: "requester", query: useCount(getDepartedHolderLookups("requester")) },
  ] as const;

  const queries = [...routingQueries, ...departures.map(({ query }) => query)];
  const departureCounts = departures.flatMap(({ role, query }) => (query.data ? { role, count: query.data } : []));
  const isLoaded = queries.every(({ data }) => data !== undefined);
  return {
    items: problems && isLoaded ? { ...problems, departureCounts } : undefined,
    /** Its state stands for that of all the queries. */
    statusQuery: queries.find(({ isError }) => isError) ?? pendingList,
    pendingList,
  };
}

export type AttentionItems = NonNullable<ReturnType<typeof useAttentionItems>["items"]>;
