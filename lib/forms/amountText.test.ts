import assert from "node:assert/strict";
import { test } from "node:test";
import { normalizeAmountInput } from "./amountText";

test("an amount is normalized to plain digits", () => {
  assert.deepEqual(["1250", "₹ 1,199.5", "1,00,000/-"].map(normalizeAmountInput), ["1250", "1199.50", "100000"]);
});

test("an invalid amount stays as typed", () => {
  assert.deepEqual(["12,50", "33.333", "-250"].map(normalizeAmountInput), ["12,50", "33.333", "-250"]);
});
