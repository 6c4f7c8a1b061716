import equal from "fast-deep-equal";

const containsItem = (items: unknown[], item: unknown) => items.some((each) => equal(each, item));

function mergeField(base: unknown, edited: unknown, current: unknown): unknown {
  if (edited === undefined || equal(edited, base)) return current;
  if (equal(current, base) || !Array.isArray(base) || !Array.isArray(edited) || !Array.isArray(current)) return edited;
  const keptItems: unknown[] = current.filter((item) => containsItem(edited, item) || !containsItem(base, item));
  const addedItems: unknown[] = edited.filter((item) => !containsItem(base, item) && !containsItem(current, item));
  return [...keptItems, ...addedItems];
}

/** Applies to `current` only what differs between `base` and `edited`. A list is merged item by item, as a set. */
export function mergeEdits<Values extends object>(base: Partial<Values>, edited: Partial<Values>, current: Values) {
  const fields = Object.keys(current) as (keyof Values)[];
  const entries = fields.map((field) => [field, mergeField(base[field], edited[field], current[field])]);
  return Object.fromEntries(entries) as Values;
}
