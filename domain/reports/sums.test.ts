import assert from "node:assert/strict";
import { test } from "node:test";
import { addSums, subtractSums } from "./sums";

test("sums are added leaf by leaf", () => {
  assert.deepEqual(addSums([{ a: 1, b: { c: 2 } }, { b: { c: 3, d: -4 } }]), { a: 1, b: { c: 5, d: -4 } });
});

test("a difference omits every leaf and branch that did not change", () => {
  assert.deepEqual(subtractSums({ a: 0, b: { c: 2 }, d: 1 }, { b: { c: 2 }, e: 1 }), { d: 1, e: -1 });
});

test("a key that Object.prototype also has is an ordinary key", () => {
  assert.deepEqual(addSums([{ constructor: 1 }, { constructor: 2 }]), { constructor: 3 });
});

test("a sum beyond the safe integers is refused", () => {
  assert.throws(() => addSums([{ a: Number.MAX_SAFE_INTEGER }, { a: 1 }]), { reason: "sum-too-large" });
});

test("an operand beyond the safe integers is refused even if the sum is safe", () => {
  assert.throws(() => addSums([{ a: -10 }, { a: 2 ** 53 }]), { reason: "sum-too-large" });
});
