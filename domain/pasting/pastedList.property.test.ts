import assert from "node:assert/strict";
import { test } from "node:test";
import { runInNewContext } from "node:vm";
import fc from "fast-check";
import { unparse } from "papaparse";
import { parsePastedList } from "./pastedList";

const OPTIONS = { seed: 12, numRuns: 2000 };

/** Text that has no meaning as syntax, so the reader must show each occurrence somewhere. */
const WORDS = ["Pens", "Stapler", "पेन", "blue", "RC-0805-10K", "https://amzn.in/d/aB3", "https://shop.example/p?q=7"];
const NUMBERS = ["1", "2", "10", "180", "12.50", "1,200", "33.333", "0", "99999"];
const SYNTAX = [
  ...["x", "×", "@", "₹", "Rs.", "nos", "pcs", "each", "-", "•", "1.", "*", '"', "(", ")", ":", "/-"],
  ...["Item", "Qty", "Rate", "Amount", "S.No", "Total", "Deal:", "[09/01, 10:15] Asha:"],
];
const SEPARATORS = [
  [" "],
  [" ", " ", "   ", "\n"],
  [" ", "\t", "\t", "\n"],
  [" ", " , ", "\r\n"],
  [" ; ", " | ", "\n"],
];

const token = fc.oneof(...[WORDS, NUMBERS, SYNTAX].map((tokens) => fc.constantFrom(...tokens)));
const pastedText = fc
  .constantFrom(...SEPARATORS)
  .chain((separators) => fc.array(fc.tuple(token, fc.constantFrom(...separators)), { maxLength: 24, size: "max" }))
  .map((pairs) => pairs.flat().join(""));

const countOccurrences = (text, word) => text.split(word).length - 1;

test("every figure is a whole number token of the text", () => {
  const property = fc.property(pastedText, (text) => {
    const numbers = text.split(/\s+/).map((word) => Number(word.replaceAll(",", "")));
    for (const { quantity, unitEstimatePaise } of parsePastedList(text).lines) {
      assert.ok(quantity === null || numbers.includes(quantity), `quantity ${quantity}`);
      assert.ok(unitEstimatePaise === null || numbers.includes(unitEstimatePaise / 100), `paise ${unitEstimatePaise}`);
    }
  });
  fc.assert(property, OPTIONS);
});

test("every word and link is in a line or among the skipped rows", () => {
  const property = fc.property(pastedText, (text) => {
    const result = JSON.stringify(parsePastedList(text));
    for (const word of WORDS) assert.ok(countOccurrences(result, word) >= countOccurrences(text, word), word);
  });
  fc.assert(property, OPTIONS);
});

test("a table with headings is read back exactly, in any column order and with any delimiter", () => {
  const line = fc.record({
    description: fc.constantFrom("Pens", '24" monitor, black', "Whiteboard 4 x 3", "पेन; नीला", "1N4007", "4410"),
    itemUrl: fc.constantFrom(null, "https://amzn.in/d/aB3"),
    quantity: fc.integer({ min: 1, max: 9999 }),
    unitEstimatePaise: fc.integer({ min: 1, max: 1e9 }),
  });
  const columnOrder = fc.shuffledSubarray(["Item", "Link", "Qty", "Rate"], { minLength: 4 });
  const delimiters = fc.constantFrom("\t", ",", ";");

  const property = fc.property(
    fc.array(line, { minLength: 1 }),
    columnOrder,
    delimiters,
    (lines, columns, delimiter) => {
      const rows = lines.map(({ description, itemUrl, quantity, unitEstimatePaise }) => ({
        Item: description,
        Link: itemUrl,
        Qty: quantity,
        Rate: (unitEstimatePaise / 100).toFixed(2),
      }));
      assert.deepEqual(parsePastedList(unparse(rows, { columns, delimiter })).lines, lines);
    },
  );
  fc.assert(property, { ...OPTIONS, numRuns: 200 });
});

test("the reader ends on long repetitions, where a pattern that backtracks would take minutes", () => {
  const fragment = fc.array(fc.oneof(token, fc.constantFrom(...SEPARATORS.flat(), ",", "a")), {
    minLength: 1,
    maxLength: 3,
  });
  const property = fc.property(pastedText, fragment, (start, parts) => {
    const text = `${start.padEnd(120_000, parts.join(""))}\\`;
    // The test runner cannot interrupt a regular expression.
    assert.doesNotThrow(() => runInNewContext("parsePastedList(text)", { parsePastedList, text }, { timeout: 10_000 }));
  });
  fc.assert(property, { ...OPTIONS, numRuns: 40, endOnFailure: true });
});
