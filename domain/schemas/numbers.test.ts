import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { MAX_TOTAL_PAISE } from "../limits";
import { formatPaise, formatRupees } from "../money";
import { actualAmountPaise, quantity, readPaise, readQuantity, unitEstimatePaise } from "./numbers";

/** Each text gives this number, or this first error. */
const createOutcomeAssertion = (read, schema) => (expected, texts) => {
  for (const text of texts) {
    const { data, error } = schema.safeParse(read(text));
    assert.deepEqual({ text, outcome: data ?? error.issues[0].message }, { text, outcome: expected });
  }
};
const assertAmounts = createOutcomeAssertion(readPaise, unitEstimatePaise);
const assertQuantities = createOutcomeAssertion(readQuantity, quantity);

test("an amount is read with or without its currency and commas", () => {
  assertAmounts(119_950, ["1199.5", "1,199.50", "₹ 1,199.50", "Rs. 1199.50", "INR 1199.50", "rs1199.5", "1199.5000"]);
  assertAmounts(10_000_000, ["1,00,000", "100,000", "100000"]);
});

test("an amount is read as it is written on an Indian bill", () => {
  assertAmounts(50_000, ["500/-", "500.", "500 /-", "500/=", "Rs.500.00/-", "₨ 500", "500 Rs.", "500₹", "500 rupees"]);
});

test("a point straight after the currency is no decimal point", () => {
  assertAmounts(5_000, ["Rs.50", "₹.50", "INR.50"]);
  assertAmounts(500_000, ["₹.5000", "₹.5,000/-"]);
});

test("an amount is read through hidden marks, odd spaces and Indian digits", () => {
  assertAmounts(119_950, ["\u202d1,199.50\u202c", "₹\u200e1,199.50", "₹\u00a01,199.50\t\r\n", "१,१९९.५०", "௧௧௯௯.௫"]);
});

test("paise are exact where floating point is not", () => {
  assertAmounts(1999, ["19.99"]);
  assertAmounts(115, ["1.15"]);
  assertAmounts(50, [".5", "0.50", "₹0.5"]);
});

test("any amount that the app shows can be pasted back", () => {
  const readsBack = (paise) =>
    [formatRupees(paise), formatPaise(paise)].every((text) => actualAmountPaise.parse(readPaise(text)) === paise);
  const paise = fc.oneof(fc.integer({ min: 1, max: 1e7 }), fc.integer({ min: 1, max: MAX_TOTAL_PAISE }));
  fc.assert(fc.property(paise, readsBack), { seed: 1, numRuns: 1000 });
});

test("an amount that would need a guess is refused with an example", () => {
  const example = "Enter an amount in rupees, like 1,199.50";
  assertAmounts(example, ["12,50", "1.199,50", "499-599", "5k", "1e3", "$20"]);
  assertAmounts(example, ["", ".", "₹", "/-", "1.2.3", "1 199", "1,0000", "0,500", "2 lakh", "2x250", "10²", "0x10"]);
  assertAmounts(example, ["Infinity", "20 USD", "₹499₹599", "₹1,199\n00", "(250)", "250-"]);
});

test("an amount out of range is refused with its reason", () => {
  assertAmounts("Use at most two decimals", ["33.333", "1.500", "0.001", "1.00001"]);
  assertAmounts("The amount must be more than zero", ["0", "0.00", "-250", "-₹250", "₹ -250"]);
  assertAmounts("The most allowed is ₹1,00,00,000.00", ["1,00,00,000.01", "9".repeat(30)]);
  assertAmounts(1_000_000_000, ["1,00,00,000"]);
  assertAmounts(1, ["0.01"]);
});

test("a quantity is read with spaces, leading zeros, commas or Indian digits", () => {
  assertQuantities(3, [" 3 ", "03", "३", "\u200e3\n"]);
  assertQuantities(1000, ["1,000"]);
  assertQuantities(1, ["1"]);
  assertQuantities(9999, ["9,999"]);
});

test("a quantity is read with a counting unit, a multiplication sign or zero decimals", () => {
  assertQuantities(3, ["3.00", "3.0", "3 pcs", "3pc", "3 nos", "3 Nos.", "3 units", "x3", "× 3", "3x", "Qty: 3"]);
});

test("an amount with too many decimals is not read as a number", () => {
  assert.equal(readPaise("33.333"), "too-many-decimals");
});

test("any other quantity is refused, naming the range", () => {
  assertQuantities("Use a whole number from 1 to 9,999", [
    "0",
    "2.5",
    "10000",
    "2 dozen",
    "",
    "-1",
    "1,5",
    "1.000",
    "2-3",
    "1e3",
    "1 0",
  ]);
});

test("nothing typed is told from something unreadable, so that only the first can be saved in a draft", () => {
  for (const read of [readPaise, readQuantity])
    assert.deepEqual(["", " \u200b", "some"].map(read), [null, null, "malformed"]);
});
