import assert from "node:assert/strict";
import { test } from "node:test";
import { getFinancialYearRange, getPresetPeriods, getRecentRange, listMonths, listPartialMonthDays } from "./periods";

test("the financial year changes between 31 March and 1 April", () => {
  assert.deepEqual(getFinancialYearRange("2027-03-31"), { from: "2026-04-01", to: "2027-03-31" });
  assert.deepEqual(getFinancialYearRange("2027-04-01"), { from: "2027-04-01", to: "2028-03-31" });
});

test("in January the presets reach back into earlier calendar years", () => {
  assert.deepEqual(getPresetPeriods("2027-01-31"), [
    { label: "This financial year", from: "2026-04-01", to: "2027-03-31" },
    { label: "Last financial year", from: "2025-04-01", to: "2026-03-31" },
    { label: "This month", from: "2027-01-01", to: "2027-01-31" },
    { label: "Last month", from: "2026-12-01", to: "2026-12-31" },
  ]);
});

test("February ends on the 29th in a leap year", () => {
  const lastMonth = getPresetPeriods("2028-03-01").find(({ label }) => label === "Last month");
  assert.equal(lastMonth.to, "2028-02-29");
});

test("a range's months include those that it only touches", () => {
  assert.deepEqual(listMonths({ from: "2026-12-31", to: "2027-02-01" }), ["2026-12", "2027-01", "2027-02"]);
});

test("a range is split into days only where it cuts a month", () => {
  const days = listPartialMonthDays({ from: "2026-12-30", to: "2027-02-01" });
  assert.deepEqual(days, ["2026-12-30", "2026-12-31", "2027-02-01"]);
});

test("a range of whole months is not split into days", () => {
  assert.deepEqual(listPartialMonthDays({ from: "2026-04-01", to: "2027-03-31" }), []);
});

test("a range inside one month lists each of its days once", () => {
  assert.deepEqual(listPartialMonthDays({ from: "2027-03-05", to: "2027-03-06" }), ["2027-03-05", "2027-03-06"]);
});

test("the recent range is the financial year so far", () => {
  assert.deepEqual(getRecentRange("2027-01-09"), { from: "2026-04-01", to: "2027-01-09" });
});

test("early in a financial year the recent range has six months", () => {
  assert.deepEqual(getRecentRange("2027-04-30"), { from: "2026-11-01", to: "2027-04-30" });
});
