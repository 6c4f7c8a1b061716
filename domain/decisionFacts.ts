import { DAY_MS } from "./days";
import { getHeldLines } from "./derivedFields";
import { findDuplicate } from "./duplicates";
import { isSameItem } from "./items";
import type { AnyRecord, Instant, Line, Nfa, PurchaseRequest } from "./model";
import { isOverEstimate, getTotalPaise } from "./money";

export const LAST_ESTIMATE_WINDOW_MS = 365 * DAY_MS;

/** A `line` of the record under decision, and the same item on another request. */
export interface LineMatch {
  line: Line;
  record: PurchaseRequest;
}

export interface LastEstimate extends LineMatch {
  matchingLine: Line;
}

export interface ItemFacts {
  duplicates: LineMatch[];
  /** The lines whose unit estimate is more than 10% above the latest approved one. */
  priceRises: LastEstimate[];
}

export interface NfaComparison {
  unlistedLines: Line[];
  /** The lines whose item costs more than on the NFA, for one unit or in all. */
  costlierLines: Line[];
}

export const getUnitPaise = (line: Line) => line.unitEstimatePaise ?? 0;

/** Of several lines with the same item on the latest approved request, the one with the highest estimate. */
function findLastEstimate(line: Line, approvedRequests: PurchaseRequest[]): LastEstimate[] {
  for (const record of approvedRequests) {
    const [matchingLine] = getHeldLines(record)
      .filter((heldLine) => isSameItem(line, heldLine))
      .sort((a, b) => getUnitPaise(b) - getUnitPaise(a));
    if (matchingLine) return [{ line, record, matchingLine }];
  }
  return [];
}

/**
 * Compares the lines of `record` with `requests`, which are of its department. A line's duplicate is its latest
 * approval if that was submitted recently enough, and otherwise the latest submission.
 */
export function getItemFacts(
  record: Pick<AnyRecord, "id" | "lines">,
  requests: PurchaseRequest[],
  now: Instant,
): ItemFacts {
  const otherRequests = requests.filter(({ id }) => id !== record.id);
  const approvedRequests = otherRequests
    .filter(({ approvedAt }) => approvedAt !== null && approvedAt >= now - LAST_ESTIMATE_WINDOW_MS)
    .sort((a, b) => (b.approvedAt ?? 0) - (a.approvedAt ?? 0));
  const lastEstimates = record.lines.flatMap((line) => findLastEstimate(line, approvedRequests));

  function matchDuplicate(line: Line): LineMatch[] {
    const latestApproval = lastEstimates.filter((match) => match.line === line).map((match) => match.record);
    const duplicate = findDuplicate(line, latestApproval, now) ?? findDuplicate(line, otherRequests, now);
    return duplicate ? [{ line, record: duplicate }] : [];
  }

  return {
    duplicates: record.lines.flatMap(matchDuplicate),
    priceRises: lastEstimates.filter(({ line, matchingLine }) =>
      isOverEstimate(getUnitPaise(line), getUnitPaise(matchingLine)),
    ),
  };
}

/** Null if `nfa` lists no items. */
export function compareWithNfa(request: PurchaseRequest, nfa: Nfa): NfaComparison | null {
  if (nfa.lines.length === 0) return null;
  const findSameItems = (line: Line, lines: Line[]) => lines.filter((otherLine) => isSameItem(line, otherLine));

  function isCostlier(line: Line): boolean {
    const expectedLines = findSameItems(line, nfa.lines);
    if (expectedLines.length === 0) return false;
    return (
      getUnitPaise(line) > Math.max(...expectedLines.map(getUnitPaise)) ||
      getTotalPaise(findSameItems(line, request.lines)) > getTotalPaise(expectedLines)
    );
  }

  return {
    unlistedLines: request.lines.filter((line) => findSameItems(line, nfa.lines).length === 0),
    costlierLines: request.lines.filter(isCostlier),
  };
}
