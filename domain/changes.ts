import equal from "fast-deep-equal";
import type { Content, Line } from "./model";

export type Value = string | number | boolean | string[] | null;

export interface FieldChange {
  type: "field";
  field: string;
  from: Value;
  to: Value;
  /** For a field that holds an ID: what people called the two at the time. */
  names?: { from: string | null; to: string | null };
  /** For a field of a line: that line after the change. `itemUrl` is set only if it has no description. */
  line?: Pick<Line, "id" | "description" | "itemUrl"> & { position: number };
}

/**
 * A line added (no `from`) or removed (no `to`). `position` is its index afterwards; before, if removed.
 * The events of release 1.0.0 have both sides for an altered line: pass those to `getLineFieldChanges`.
 */
export interface LineChange {
  type: "line";
  position: number;
  from: Line | null;
  to: Line | null;
}

export type Change = FieldChange | LineChange;

const NFA_FIELDS = [
  "title",
  "justification",
  "requirementDetails",
  "budgetRef",
  "departmentId",
  "costCentreId",
] as const;

const LINE_FIELDS = ["description", "itemUrl", "quantity", "unitEstimatePaise"] as const;

/** Where the values have a `thingName` beside `thingId`, the change keeps the names too. */
export function getFieldChanges<T extends object>(
  before: Partial<T>,
  after: T,
  fields: readonly (keyof T & string)[],
): FieldChange[] {
  const getValues = <V>(key: string) => ({
    from: (before as Record<string, V>)[key] ?? null,
    to: (after as Record<string, V>)[key] ?? null,
  });
  return fields.flatMap((field): FieldChange[] => {
    const { from, to } = getValues<Value>(field);
    if (equal(from, to)) return [];
    const nameKey = field.replace(/Id$/, "Name");
    const hasNames = nameKey !== field && nameKey in after;
    return [{ type: "field", field, from, to, ...(hasNames && { names: getValues<string>(nameKey) }) }];
  });
}

/** One change for each field that differs between two versions of the line at index `position`. */
export function getLineFieldChanges(before: Line, after: Line, position: number): FieldChange[] {
  const { id, description, itemUrl } = after;
  const line = { id, position, description, itemUrl: description === "" ? itemUrl : null };
  return getFieldChanges(before, after, LINE_FIELDS).map((change) => ({ ...change, line }));
}

function getLineChanges(before: Line[], after: Line[]): Change[] {
  const findSameLine = (lines: Line[], line: Line) => lines.find(({ id }) => id === line.id);
  const getKeptOrder = (lines: Line[], otherLines: Line[]) => ({
    lineOrder: lines.filter((line) => findSameLine(otherLines, line)).map(({ id }) => id),
  });
  const removed = before.flatMap((from, position): Change[] =>
    findSameLine(after, from) ? [] : [{ type: "line", position, from, to: null }],
  );
  const addedOrAltered = after.flatMap((to, position): Change[] => {
    const from = findSameLine(before, to);
    return from ? getLineFieldChanges(from, to, position) : [{ type: "line", position, from: null, to }];
  });
  const reordered = getFieldChanges(getKeptOrder(before, after), getKeptOrder(after, before), ["lineOrder"]);
  return [...removed, ...reordered, ...addedOrAltered];
}

const isRequestContent = (content: Content) => "deliveryLocationId" in content;

/** What the requester changed, in an order in which applying it to `before` gives `after`. */
export function getContentChanges(before: Content, after: Content): Change[] {
  const lineChanges = getLineChanges(before.lines, after.lines);
  const totalChanges = getFieldChanges<Content>(before, after, ["estimatedTotalPaise"]);
  if (isRequestContent(before) && isRequestContent(after)) {
    return [...lineChanges, ...getFieldChanges(before, after, ["deliveryLocationId"]), ...totalChanges];
  }
  if (isRequestContent(before) || isRequestContent(after)) throw new Error("An NFA cannot be compared with a request");
  return [...getFieldChanges(before, after, NFA_FIELDS), ...lineChanges, ...totalChanges];
}

/** The part of a record that its requester writes. */
export function getContent(record: Content): Content {
  const { lines, estimatedTotalPaise } = record;
  if (isRequestContent(record)) {
    const { deliveryLocationId, deliveryLocationName } = record;
    return { lines, estimatedTotalPaise, deliveryLocationId, deliveryLocationName };
  }
  const { title, justification, requirementDetails, budgetRef } = record;
  const { departmentId, departmentName, costCentreId, costCentreName } = record;
  return {
    title,
    justification,
    requirementDetails,
    budgetRef,
    departmentId,
    departmentName,
    costCentreId,
    costCentreName,
    lines,
    estimatedTotalPaise,
  };
}
