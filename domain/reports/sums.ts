import { Refusal } from "../refusals";

/** A tree whose leaves are integers. An absent leaf is 0. */
export type Sums = { [key: string]: number | Sums | undefined };

/** Firestore's integers have 64 bits, so a sum that is read from it can have been rounded. */
export function checkExact(sum: number): number {
  if (!Number.isSafeInteger(sum)) throw new Refusal("sum-too-large");
  return sum;
}

export const addExactly = (total: number, term: number) => checkExact(total + checkExact(term));

/** Adds leaf by leaf. The result omits leaves that are 0, and branches without a leaf. */
export function addSums<T extends Sums>(terms: T[]): T {
  const valuesByKey = new Map<string, (number | Sums)[]>();
  for (const [key, value = 0] of terms.flatMap((term) => Object.entries(term))) {
    const values = valuesByKey.get(key) ?? [];
    values.push(value);
    valuesByKey.set(key, values);
  }

  const result: Sums = {};
  for (const [key, values] of valuesByKey) {
    const sum = values.every((value) => typeof value === "number")
      ? values.reduce(addExactly, 0)
      : addSums(values as Sums[]);
    if (typeof sum === "number" ? sum !== 0 : Object.keys(sum).length > 0) result[key] = sum;
  }
  return result as T;
}

/** A tree of the same shape, with each leaf replaced by `transform(leaf)`. */
export const mapSums = (sums: Sums, transform: (value: number) => unknown): object =>
  Object.fromEntries(
    Object.entries(sums).map(([key, value = 0]) => [
      key,
      typeof value === "number" ? transform(value) : mapSums(value, transform),
    ]),
  );

export const subtractSums = (minuend: Sums, subtrahend: Sums) =>
  addSums([minuend, mapSums(subtrahend, (value) => -value) as Sums]);
