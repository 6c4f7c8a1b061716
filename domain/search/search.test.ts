import assert from "node:assert/strict";
import { test } from "node:test";
import { createDirectorySearchEntry, createRecordSearchEntry, getRecordSearchSource, toTerm } from "./entries";
import { parseRecordQuery, parseWords, toSearchText } from "./query";

const createLine = (description, itemUrl = null) => ({ description, itemUrl });
const createOrder = (marketplaceOrderId) => ({
  marketplaceOrderId,
  sellerName: "M/s. Northline Retail",
  invoiceRef: "INV/26-27/0042",
});

const common = {
  id: "id",
  createdAt: 0,
  requesterId: "asha",
  requesterName: "Asha Rao",
  approverIds: [],
  budgetRef: "OPS/CAPEX/007",
};
const nfa = { ...common, kind: "nfa", number: "NFA-2027-00042", title: "Bench oscilloscope", lines: [] };
const request = {
  ...common,
  kind: "pr",
  number: "PR-2027-00042",
  title: "Keyboards for hot desks",
  orders: ["408-1234567-7654321", "OD99887766"].map(createOrder),
  lines: [
    ...[
      "USB-C hub",
      "Wi-Fi router",
      "Lenovo G50-70",
      "Cat 6 cable",
      "Nescafé Classic",
      "नीला पेन",
      "எழுதுகோல்",
      "Order number stamp",
      "Lami\u00adnator",
    ].map((text) => createLine(text)),
    createLine("", "https://www.amazon.in/Acme-Mouse/dp/B0EXAMPLE1/ref=sr_1_3"),
  ],
};

const hasWords = ({ terms }, words) => words.every((word) => terms[toTerm("word", word)]);

function isFound(text, record = request) {
  const entry = createRecordSearchEntry(getRecordSearchSource(record));
  const { words, number } = parseRecordQuery(text);
  return hasWords(entry, words) || toTerm("number", number) in entry.terms;
}

const matchingTexts = {
  "its number, however it is written": [
    "42",
    "#42",
    "00042",
    "४२",
    "pr 42",
    "PR42",
    "PR no. 42",
    "2027-42",
    "pr-2027-00042",
    " PR–2027–00042.",
    "PR/2027/42",
  ],
  "its kind and year": ["PR-2027", "pr 2027", "PR-2027-", "PR-2027-000"],
  "an order ID as it is pasted": ["408-1234567-7654321", "Order # \u200e408–1234567–7654321", "7654321"],
  "an order ID without its dashes": ["40812345677654321"],
  "its second order's ID": ["od99887766", "OD-9988-7766"],
  "the start of any word, in any script": [
    "keyb",
    "KEYBOARDS",
    "desk keyb",
    "nescafe",
    "Nescafé",
    "पे",
    "எழுது",
    "order number",
    "laminator",
  ],
  "a compound word, with or without its punctuation": ["wifi", "wi-fi", "usbc", "usb c", "g5070", "cat-6", "cat6"],
  "its requester's name": ["asha rao"],
  "its seller": ["northline"],
  "its invoice reference": ["INV/26-27/0042"],
  "its budget reference": ["OPS/CAPEX/007", "capex"],
  "a product ID or its link": ["B0EXAMPLE1", "https://amazon.in/gp/product/B0EXAMPLE1/"],
};

for (const [description, texts] of Object.entries(matchingTexts)) {
  test(`a request is found by ${description}`, () => {
    assert.deepEqual(
      texts.filter((text) => !isFound(text)),
      [],
    );
  });
}

const otherTexts = {
  "another kind, year or serial": ["nfa 42", "pr 4", "pr 420", "pr 408", "pr-2026-00042", "PR-2026", "NFA-2027-", "20"],
  "another order ID or invoice reference": ["408-1234567-7654320", "INV/26-27/0043"],
  "the middle of a word": ["board"],
  "two words of which it has one": ["keyb toner"],
};

for (const [description, texts] of Object.entries(otherTexts)) {
  test(`a request is not found by ${description}`, () => {
    assert.deepEqual(
      texts.filter((text) => isFound(text)),
      [],
    );
  });
}

test("a serial that looks like a year is found as a serial", () => {
  assert.ok(isFound("PR-2042", { ...request, number: "PR-2027-02042" }));
});

test("a kind narrows a serial to that kind", () => {
  assert.deepEqual(
    ["42", "nfa 42", "pr 42"].map((text) => isFound(text, nfa)),
    [true, true, false],
  );
});

test("an order ID that is very long or looks like a record number finds its request", () => {
  for (const orderId of ["2027-004512", "PR123456", "OD".padEnd(40, "1234567890")]) {
    assert.ok(isFound(orderId, { ...request, orders: [createOrder(orderId)] }), orderId);
  }
});

test("the last whole word of the largest request is found", () => {
  const createText = (lineIndex) => Array.from({ length: 40 }, (_, index) => `${lineIndex}x${index}filler`).join(" ");
  const lines = Array.from({ length: 50 }, (_, index) => createLine(createText(index)));
  lines[49].description += " bottle";

  assert.ok(isFound("bottle", { ...request, lines }));
});

test("text without a letter or a digit is no search", () => {
  for (const text of ["", "  ", "#", "?!", "👍", "\u200b"]) assert.equal(toSearchText(text), null, text);
});

test("a person is found by the start of a name or of an address", () => {
  const entry = createDirectorySearchEntry({ id: "id", displayName: "Asha D'Souza", email: "asha.dsouza@example.com" });
  const texts = ["ash", "D’Sou", "dsouza", "asha.dsouza@exa", "asha.dsouza@example.com", "asha@example.com"];

  assert.deepEqual(
    texts.filter((text) => !hasWords(entry, parseWords(text))),
    ["asha@example.com"],
  );
});
