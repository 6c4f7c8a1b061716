import { formatRelativeDay } from "../days";
import { getUnitPaise, type ItemFacts, type LastEstimate, type LineMatch, type NfaComparison } from "../decisionFacts";
import type { Instant, Kind, Line, PurchaseRequest } from "../model";
import { formatRupees } from "../money";
import { formatCount, groupDigits } from "../text";
import { getLineName } from "./changes";
import { truncateAtWord } from "./excerpts";
import { summarizeNames } from "./items";

export interface NotableFact {
  type: "duplicate" | "price-rise" | "unlisted" | "costlier";
  title: string;
  detail: string;
  source: { kind: Kind; id: string };
}

const MAX_NAME_LENGTH = 40;

const formatLineNames = (lines: Line[]) =>
  summarizeNames(lines.map((line) => truncateAtWord(getLineName(line), MAX_NAME_LENGTH))) ?? "";

function describeProgress(request: PurchaseRequest, now: Instant): string {
  if (request.approvedAt !== null) return `approved ${formatRelativeDay(request.approvedAt, now)}`;
  if (request.status === "submitted") return "also waiting for approval";
  return `${request.status === "draft" ? "withdrawn" : "sent back"} ${formatRelativeDay(request.movedAt, now)}`;
}

function describeDuplicates(duplicates: LineMatch[], now: Instant): NotableFact[] {
  return [...new Set(duplicates.map(({ record }) => record))].map((source) => {
    const lines = duplicates.filter(({ record }) => record === source).map(({ line }) => line);
    const verb = lines.length === 1 ? "is" : "are";
    const detail = `${formatLineNames(lines)} ${verb} on ${source.number}, ${describeProgress(source, now)}`;
    return { type: "duplicate", title: "Possibly asked for already", detail, source };
  });
}

const getRisePercent = ({ line, matchingLine }: LastEstimate) =>
  Math.round((getUnitPaise(line) / getUnitPaise(matchingLine) - 1) * 100);

const describePriceRise = (match: LastEstimate): NotableFact => ({
  type: "price-rise",
  title: `${groupDigits(getRisePercent(match))}% above the last estimate`,
  detail: `${formatLineNames([match.line])} was ${formatRupees(getUnitPaise(match.matchingLine))} on ${match.record.number}`,
  source: match.record,
});

/** One fact for each request that holds duplicates, then one for each price rise, the steepest first. */
export const describeItemFacts = ({ duplicates, priceRises }: ItemFacts, now: Instant): NotableFact[] => [
  ...describeDuplicates(duplicates, now),
  ...[...priceRises].sort((a, b) => getRisePercent(b) - getRisePercent(a)).map(describePriceRise),
];

export function describeNfaComparison({ unlistedLines, costlierLines }: NfaComparison, nfaId: string): NotableFact[] {
  const describeLines = (type: NotableFact["type"], lines: Line[], title: string): NotableFact[] =>
    lines.length === 0 ? [] : [{ type, title, detail: formatLineNames(lines), source: { kind: "nfa", id: nfaId } }];
  return [
    ...describeLines(
      "unlisted",
      unlistedLines,
      `${formatCount(unlistedLines.length, "line")} that the NFA did not list`,
    ),
    ...describeLines(
      "costlier",
      costlierLines,
      `${formatCount(costlierLines.length, "line costs", "lines cost")} more than on the NFA`,
    ),
  ];
}

/** Puts the first fact of each type ahead of the others, so that one type cannot push the rest out of view. */
export function prioritizeFacts(facts: NotableFact[]): NotableFact[] {
  const isFirstOfType = (fact: NotableFact) => facts.find(({ type }) => type === fact.type) === fact;
  return [...facts.filter(isFirstOfType), ...facts.filter((fact) => !isFirstOfType(fact))];
}

/** The badge of each line that differs from the NFA, by line ID. */
export const getLineLabels = ({ unlistedLines, costlierLines }: NfaComparison) =>
  new Map<string, string>([
    ...unlistedLines.map(({ id }) => [id, "Not on the NFA"] as const),
    ...costlierLines.map(({ id }) => [id, "Above the NFA"] as const),
  ]);
