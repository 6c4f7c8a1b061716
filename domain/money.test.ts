import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { MAX_TOTAL_PAISE } from "./limits";
import { addPaise, formatRupees, formatShortRupees, isOverEstimate, getTotalPaise } from "./money";

const line = (quantity, unitEstimatePaise) => ({ quantity, unitEstimatePaise });

test("rupees are written as the en-IN locale writes them", () => {
  const intl = new Intl.NumberFormat("en-IN", { style: "currency", currency: "INR" });
  // As a decimal string, which Intl reads exactly.
  const agrees = (paise) => assert.equal(formatRupees(paise), intl.format(`${paise}e-2`));
  for (let power = 1; power < Number.MAX_SAFE_INTEGER; power *= 10) [power - 1, power, -power].forEach(agrees);
  fc.assert(fc.property(fc.oneof(fc.integer(), fc.maxSafeInteger()), agrees), { seed: 1, numRuns: 2000 });
});

test("3 × ₹250.00 and 1 × ₹1,199.50 come to ₹1,949.50", () => {
  assert.equal(formatRupees(getTotalPaise([line(3, 25_000), line(1, 119_950)])), "₹1,949.50");
});

test("a line with a missing or refused figure adds nothing to the total", () => {
  for (const figure of [null, NaN, Infinity, -250, 2.5, 1e17]) {
    assert.equal(getTotalPaise([line(2, 100), line(figure, 100), line(3, figure)]), 200, String(figure));
  }
});

test("the largest request is totalled exactly", () => {
  assert.equal(getTotalPaise(Array(50).fill(line(9999, 1_000_000_000))), 499_950_000_000_000);
});

test("a sum that leaves the safe integers is refused, never rounded", () => {
  assert.equal(addPaise(Number.MAX_SAFE_INTEGER - 1, 1), Number.MAX_SAFE_INTEGER);
  assert.throws(() => addPaise(Number.MAX_SAFE_INTEGER, 1), { reason: "sum-too-large" });
});

test("on an estimate of ₹1,000.00, ₹1,100.00 is within 110% and ₹1,100.01 is above it", () => {
  assert.equal(isOverEstimate(110_000, 100_000), false);
  assert.equal(isOverEstimate(110_001, 100_000), true);
});

test("the 110% edge is exact to the paisa for any estimate", () => {
  const isExact = (estimate) => {
    const most = Number((BigInt(estimate) * 11n) / 10n);
    return !isOverEstimate(most, estimate) && isOverEstimate(most + 1, estimate);
  };
  fc.assert(fc.property(fc.integer({ min: 1, max: MAX_TOTAL_PAISE }), isExact), {
    seed: 1,
    numRuns: 2000,
    examples: [[1], [MAX_TOTAL_PAISE]],
  });
});

test("a chart's axis shows rupees in thousands, lakhs and crores", () => {
  const labels = [0, 50_000, 250_000, -25_000_000, 1_000_000_000].map(formatShortRupees);
  assert.deepEqual(labels, ["₹0", "₹500", "₹2.5K", "-₹2.5L", "₹1Cr"]);
});
