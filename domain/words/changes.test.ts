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

const SSD_NAME = "Samsung T7 Shield Portable External SSD";
const smallSsd = { ...mouse, id: "small", description: `${SSD_NAME} 1TB` };
const largeSsd = { ...mouse, id: "large", description: `${SSD_NAME} 4TB` };

function getLabels(linesBefore, linesAfter) {
  const changes = getContentChanges({ lines: linesBefore }, { lines: linesAfter });
  return describeChanges(changes, linesAfter).map(({ label }) => label);
}

test("lines whose names differ only at the end get different labels", () => {
  const linesAfter = [smallSsd, largeSsd].map((line) => ({ ...line, quantity: 1 }));

  assert.deepEqual(getLabels([smallSsd, largeSsd], linesAfter), [
    "Samsung T7 Shield Portable Exte… 1TB (line 1): quantity",
    "Samsung T7 Shield Portable Exte… 4TB (line 2): quantity",
  ]);
});

test("a changed line is told apart from an unchanged line with the same name", () => {
  const secondMouse = { ...mouse, id: "second" };

  assert.deepEqual(getLabels([mouse, secondMouse], [mouse, { ...secondMouse, quantity: 1 }]), [
    "Mouse (line 2): quantity",
  ]);
});

test("a changed link shows where it differs", () => {
  const buildContent = (productId) => ({
    lines: [
      { ...mouse, itemUrl: `https://www.amazon.in/Acme-Mouse/dp/${productId}/ref=sr_1?k=mouse&page=2&qid=17&sr=8` },
    ],
  });

  const [{ segments }] = describeChanges(getContentChanges(buildContent("B0EXAMPLE1"), buildContent("B0EXAMPLE2")));

  assert.deepEqual(segments, [
    { type: "unchanged", text: "…/www.amazon.in/Acme-Mouse/dp" },
    { type: "removed", text: "/B0EXAMPLE1" },
    { type: "added", text: "/B0EXAMPLE2" },
    { type: "unchanged", text: "/ref=sr_1?k=mouse&page=2…" },
  ]);
});

test("an event of release 1.0.0, which holds the whole line twice, is described by field", () => {
  const change = { type: "line", position: 0, from: mouse, to: { ...mouse, quantity: 2 } };

  assert.deepEqual(rows([change]), [["Mouse: quantity", "3", "2"]]);
});

test("a text that changed only in its spacing says so", () => {
  const changes = getFieldChanges({ justification: "New lab" }, { justification: "New\nlab" }, ["justification"]);

  assert.deepEqual(rows(changes), [["Justification", null, "Only the spacing changed"]]);
});
