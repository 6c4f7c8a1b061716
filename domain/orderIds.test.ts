import assert from "node:assert/strict";
import { test } from "node:test";
import { getOrderIdKey, normalizeOrderId } from "./orderIds";

const ID = "408-1234567-1234567";

test("an order ID loses the spaces, hidden marks and typeset dashes of the page it was copied from", () => {
  for (const copied of [
    `  ${ID}\n`,
    `\u200e${ID}\u200e`,
    `${ID}.`,
    "408–1234567–1234567",
    "408‑1234567—1234567",
    "408 - 1234567 -\n1234567",
    "408-\u200b123\ufeff4567-1234567",
    "४०८-१२३४५६७-१२३४५६७",
  ]) {
    assert.equal(normalizeOrderId(copied), ID, copied);
  }
});

test("the label in front of an order ID is dropped", () => {
  for (const label of [
    "Order #",
    "ORDER # \u200e",
    "Order# ",
    "Order ",
    "#",
    "Order ID: ",
    "Order ID - ",
    "Order ID–",
    "OrderID:",
    "Order No.",
    "Order number\n",
  ]) {
    assert.equal(normalizeOrderId(label + ID), ID, label);
  }
});

test("an ID that only begins like a label is kept whole", () => {
  for (const id of ["ORDER-12345", "ORDER12345", "ORDERNO-12345", "OD12345"]) assert.equal(normalizeOrderId(id), id);
});

test("order IDs that differ only in letter case or dashes are the same order", () => {
  assert.equal(getOrderIdKey("od12345"), getOrderIdKey("OD12345"));
  assert.equal(getOrderIdKey("OD-12345"), getOrderIdKey("OD12345"));
});
