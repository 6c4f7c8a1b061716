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
}

/** A line added (no `from`), removed (no `to`) or altered. `position` is its index afterwards; before, if removed. */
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

/** Where the values have a `thingName` beside `thingId`, the change keeps the names too. */
export function getFieldChanges<T extends object>(
  before: Partial<T>,
  after: T,
  fields: readonly (keyof T & string)[],
): FieldChange[] {
  const pair = <V>(key: string) => ({
    from: (before as Record<string, V>)[key] ?? null,
    to: (after as Record<string, V>)[key] ?? null,
  });
  return fields.flatMap((field): FieldChange[] => {
    const { from, to } = pair<Value>(field);
    if (equal(from, to)) return [];
    const nameKey = field.replace(/Id$/, "Name");
    const named = nameKey !== field && nameKey in after;
    return [{ type: "field", field, from, to, ...(named && { names: pair<string>(nameKey) }) }];
  });
}

function lineChanges(before: Line[], after: Line[]): Change[] {
  const twinIn = (lines: Line[], line: Line) => lines.find(({ id }) => id === line.id) ?? null;
  const orderOfKept = (lines: Line[], others: Line[]) => ({
    lineOrder: lines.filter((line) => twinIn(others, line)).map(({ id }) => id),
  });
  const removed = before.flatMap((from, position): LineChange[] =>
    twinIn(after, from) ? [] : [{ type: "line", position, from, to: null }],
  );
  const addedOrAltered = after.flatMap((to, position): LineChange[] => {
    const from = twinIn(before, to);
    return equal(from, to) ? [] : [{ type: "line", position, from, to }];
  });
  const reordered = getFieldChanges(orderOfKept(before, after), orderOfKept(after, before), ["lineOrder"]);
  return [...removed, ...reordered, ...addedOrAltered];
}

/** What the requester changed, in an order in which applying it to `before` gives `after`. */
export function getContentChanges(before: Content, after: Content): Change[] {
  if ("lines" in before && "lines" in after) {
    return [
      ...lineChanges(before.lines, after.lines),
      ...getFieldChanges(before, after, ["deliveryLocationId", "estimatedTotalPaise"]),
    ];
  }
  if ("lines" in before || "lines" in after) throw new Error("An NFA cannot be compared with a request");
  return getFieldChanges(before, after, NFA_FIELDS);
}

/** The part of a record that its requester writes. */
export function getContent(record: Content): Content {
  if ("lines" in record) {
    const { lines, estimatedTotalPaise, deliveryLocationId, deliveryLocationName } = record;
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
  };
}
