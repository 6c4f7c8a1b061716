import assert from "node:assert/strict";
import { test } from "node:test";
import { getContentChanges, getFieldChanges } from "../changes";
import { describeChanges, getLineName, formatLinePrice } from "./changes";

const mouse = { id: "a", description: "Mouse", itemUrl: null, quantity: 3, unitEstimatePaise: 25_000 };
const hub = { ...mouse, id: "b", description: "USB hub", quantity: 1, unitEstimatePaise: 119_950 };

const rows = (changes) => describeChanges(changes).map(({ label, from, to }) => [label, from, to]);

test("a changed quantity is told by its line's name, with the total and the location's name", () => {
  const before = { lines: [mouse], estimatedTotalPaise: 75_000, deliveryLocationId: "p", deliveryLocationName: "Pune" };
  const after = {
    lines: [{ ...mouse, quantity: 2 }],
    estimatedTotalPaise: 50_000,
    deliveryLocationId: "g",
    deliveryLocationName: "Goa",
  };
  assert.deepEqual(rows(getContentChanges(before, after)), [
    ["Mouse: quantity", "3", "2"],
    ["Delivery location", "Pune", "Goa"],
    ["Total", "₹750.00", "₹500.00"],
  ]);
});

test("lines that were added, removed or reordered are told as such", () => {
  assert.deepEqual(rows(getContentChanges({ lines: [mouse] }, { lines: [hub] })), [
    ["Removed Mouse", "3 × ₹250.00", null],
    ["Added USB hub", null, "1 × ₹1,199.50"],
  ]);
  assert.deepEqual(rows(getContentChanges({ lines: [mouse, hub] }, { lines: [hub, mouse] })), [
    ["Lines", null, "Put in another order"],
  ]);
});

test("dates, roles and switches are shown as people read them, and text as it was typed", () => {
  const before = { orderDate: "2027-01-07", roles: [], active: true, invoiceRef: null };
  const after = { orderDate: "2027-01-08", roles: ["requester", "hod"], active: false, invoiceRef: "2027-01-08" };
  assert.deepEqual(rows(getFieldChanges(before, after, Object.keys(after))), [
    ["Order date", "7 Jan 2027", "8 Jan 2027"],
    ["Roles", null, "Requester, HOD"],
    ["Active", "Yes", "No"],
    ["Invoice reference", null, "2027-01-08"],
  ]);
});

test("a line with no description is shown by its link's host", () => {
  assert.equal(getLineName({ description: "", itemUrl: "https://www.amazon.in/dp/B0" }), "Item on amazon.in");
});

test("a draft's unfinished line still reads as a line", () => {
  assert.equal(getLineName({ description: "", itemUrl: null }), "Unnamed item");
  assert.equal(formatLinePrice({ ...mouse, quantity: null }), "Not priced yet");
});
