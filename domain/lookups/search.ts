import { canReadAllRecords, hasAnyRole, type Person } from "../access";
import { splitIntoChunks } from "../chunk";
import { SUBMITTED_TERM, toTerm, type DirectoryCollection, type SearchEntry } from "../search/entries";
import { MAX_SEARCH_WORDS, type RecordQuery } from "../search/query";
import type { Lookup } from "./lookup";

// Firestore allows a query 100 filters and sort orders. A branch has its words, a scope and SUBMITTED_TERM.
const MAX_BRANCHES = Math.floor(98 / (MAX_SEARCH_WORDS + 2));

/** Equality conditions in the order of document IDs need no composite index, whatever their number. */
const createLookup = (collection: "recordSearch" | "directorySearch", branches: string[][]): Lookup<SearchEntry> => ({
  collection,
  anyOf: branches.map((terms) => terms.map((term) => [`terms.${term}`, "==", true])),
  orderBy: ["__name__", "asc"],
});

/** The terms of each set of other people's records that `viewer` may read. */
function getScopes(viewer: Person): string[][] {
  if (canReadAllRecords(viewer)) return [[]];
  if (!hasAnyRole(viewer, "hod")) return [];
  return [[toTerm("approver", viewer.id)], ...viewer.headedDepartmentIds.map((id) => [toTerm("department", id)])];
}

/** Other people's never-submitted records are found only by their number. */
export function getRecordSearchLookups({ words, number }: RecordQuery, viewer: Person): Lookup<SearchEntry>[] {
  const ownScopes = hasAnyRole(viewer, "requester") ? [[toTerm("requester", viewer.id)]] : [];
  const otherScopes = getScopes(viewer);
  const wordScopes = [...ownScopes, ...otherScopes.map((scope) => [...scope, SUBMITTED_TERM])];
  const wordTerms = words.map((word) => toTerm("word", word));

  const branches = [
    ...(words.length > 0 ? wordScopes.map((scope) => [...scope, ...wordTerms]) : []),
    ...(number ? [...ownScopes, ...otherScopes].map((scope) => [...scope, toTerm("number", number)]) : []),
  ];
  return splitIntoChunks(branches, MAX_BRANCHES).map((group) => createLookup("recordSearch", group));
}

export const getDirectorySearchLookups = (collection: DirectoryCollection, words: string[]) =>
  words.length > 0
    ? [createLookup("directorySearch", [[collection, ...words.map((word) => toTerm("word", word))]])]
    : [];
