import assert from "node:assert/strict";
import { test } from "node:test";
import { parse } from "papaparse";
import { buildCsv, toAmountCell, toDateCell } from "./csv";

function roundTripCell(cell) {
  const csv = buildCsv({ Value: () => cell, Next: () => "end" }, [{}]);
  return parse<{ Value: string }>(csv, { header: true, delimiter: "," }).data[0].Value;
}

test("a file starts with a byte-order mark", () => {
  assert.equal(buildCsv({ Title: (title: string) => title }, ["पेन"]), "\ufeffTitle\r\nपेन");
});

test("text that a spreadsheet would execute gets an apostrophe", () => {
  for (const text of ["=1+1", "+91 98", "-2+3", "@SUM(A1)", "＝1+1", "\t=1", '=HYPERLINK("x")\nsecond line']) {
    assert.equal(roundTripCell(text), `'${text}`);
  }
});

test("text that a spreadsheet would convert to a number or a date gets an apostrophe", () => {
  for (const text of [
    "000123",
    "12345678901234567",
    "12E45",
    "26-27",
    "3/4/26",
    "APR-2027",
    "March 27",
    "TRUE",
    "(500)",
    "₹500",
  ]) {
    assert.equal(roundTripCell(text), `'${text}`);
  }
});

test("ordinary text is unchanged", () => {
  for (const text of ['24" monitor, black\nwith stand', "₹", "408-1234567-1234567", "INV/26-27/0042", "மேசை"]) {
    assert.equal(roundTripCell(text), text);
  }
});

test("an amount is a plain number with two decimals", () => {
  assert.equal(roundTripCell(toAmountCell(194_950)), "1949.50");
  assert.equal(roundTripCell(toAmountCell(1_000_000_005)), "10000000.05");
});

test("a timestamp is exported as its day in India", () => {
  assert.equal(roundTripCell(toDateCell(Date.parse("2027-03-31T18:40:00Z"))), "2027-04-01");
});
