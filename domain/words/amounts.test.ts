import assert from "node:assert/strict";
import { test } from "node:test";
import { describeCurrentAmount } from "./amounts";

const nfa = { kind: "nfa", estimatedTotalPaise: 90_000, requestedPaise: 0 };
const request = {
  kind: "pr",
  estimatedTotalPaise: 90_000,
  approvedTotalPaise: null,
  paidPaise: null,
  declinedLineIds: [],
  refunds: [],
};
const paidRequest = { ...request, approvedTotalPaise: 50_000, paidPaise: 40_000 };

for (const [name, record, expected] of [
  ["an NFA with items", nfa, "Expected cost"],
  ["an NFA with requests", { ...nfa, requestedPaise: 1 }, "Requested so far. Expected at ₹900.00"],
  ["a submitted request", request, null],
  [
    "a partly approved request",
    { ...request, approvedTotalPaise: 1, declinedLineIds: ["a"] },
    "Approved, of ₹900.00 requested",
  ],
  ["an ordered request", paidRequest, "Paid. Approved at ₹500.00"],
  ["a request that cost its approved total", { ...paidRequest, paidPaise: 50_000 }, "Paid, as approved"],
  ["a refunded request", { ...paidRequest, refunds: [{}] }, "Paid, less refunds. Approved at ₹500.00"],
]) {
  test(`the caption of the amount of ${name}`, () => assert.equal(describeCurrentAmount(record), expected));
}
