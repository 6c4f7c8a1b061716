import type { Condition, Lookup } from "../../domain/lookups/lookup";

export type SortValue = string | number;

export const getField = (document: object, path: string) =>
  path.split(".").reduce<unknown>((value, name) => (value as Record<string, unknown> | null)?.[name], document);

function meetsCondition(document: object, [field, operator, operand]: Condition): boolean {
  const value = getField(document, field);
  // A range matches only values of its operand's type, so never null.
  const isComparable = typeof value === typeof operand;
  switch (operator) {
    case "==":
      return value === operand;
    case "!=":
      return value !== undefined && value !== null && value !== operand;
    case "in":
      return (operand as unknown[]).includes(value);
    case "array-contains":
      return Array.isArray(value) && value.includes(operand);
    case "array-contains-any":
      return Array.isArray(value) && (operand as unknown[]).some((element) => value.includes(element));
    case ">=":
      return isComparable && (value as SortValue) >= (operand as SortValue);
    case "<=":
      return isComparable && (value as SortValue) <= (operand as SortValue);
    case "<":
      return isComparable && (value as SortValue) < (operand as SortValue);
  }
}

/** Whether reading `lookup` from Firestore would find `document`, which must be of the lookup's collection. */
export const matchesLookup = (document: object, { anyOf, orderBy }: Lookup<unknown>) =>
  getField(document, orderBy[0]) !== undefined &&
  anyOf.some((branch) => branch.every((condition) => meetsCondition(document, condition)));
