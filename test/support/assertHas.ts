import assert from "node:assert/strict";

/** Compares only the fields that `expected` names. */
export function assertHas<T extends object>(actual: T, expected: Partial<T>) {
  assert.deepEqual(Object.fromEntries(Object.keys(expected).map((field) => [field, actual[field]])), expected);
}
