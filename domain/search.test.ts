import assert from "node:assert/strict";
import { test } from "node:test";
import { recordSearch, recordTerms, textTerms, wordSearch } from "./search";

const request = {
  kind: "pr",
  number: "PR-2027-00042",
  title: "Keyboards for hot desks",
  orders: [{ marketplaceOrderId: "408-1234567-7654321" }],
  lines: ["USB-C hub", "Nescafé Classic", "नीला पेन", "எழுதுகோல்", "Order number stamp", "Lami\u00adnator"].map(
    (description) => ({ description }),
  ),
};
const nfa = { kind: "nfa", number: "NFA-2027-00042", title: "Bench oscilloscope" };

function finds(typed, record = request) {
  const { kind = record.kind, terms } = recordSearch(typed);
  return kind === record.kind && terms.every((term) => recordTerms(record).includes(term));
}

test("a record is found by its number, however it is written", () => {
  for (const typed of [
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
  ]) {
    assert.ok(finds(typed), typed);
  }
});

test("a number typed only up to its serial finds that year's records", () => {
  for (const typed of ["PR-2027-", "PR-2027-000"]) assert.ok(finds(typed), typed);
  for (const typed of ["PR-2026-", "NFA-2027-"]) assert.ok(!finds(typed), typed);
});

test("a serial that looks like a year is found as a serial", () => {
  assert.ok(finds("PR-2042", { ...request, number: "PR-2027-02042" }));
});

test("a kind or a year narrows a number to that record", () => {
  assert.deepEqual(
    ["42", "nfa 42", "pr 42"].map((typed) => finds(typed, nfa)),
    [true, true, false],
  );
  for (const typed of ["nfa 42", "pr 4", "pr 420", "pr 408", "pr-2026-00042"]) assert.ok(!finds(typed), typed);
});

test("a request is found by its order ID as it is pasted", () => {
  for (const typed of ["408-1234567-7654321", "Order # \u200e408–1234567–7654321", "7654321"])
    assert.ok(finds(typed), typed);
  assert.ok(!finds("408-1234567-7654320"));
  const longest = "OD".padEnd(40, "1234567890");
  assert.ok(finds(longest.toLowerCase(), { ...request, orders: [{ marketplaceOrderId: longest }] }));
});

test("a record is found by the start of any word of its title or lines, in any script", () => {
  for (const typed of [
    "keyb",
    "KEYBOARDS",
    "desk keyb",
    "usb c",
    "nescafe",
    "Nescafé",
    "पे",
    "எழுது",
    "order number",
    "laminator",
  ]) {
    assert.ok(finds(typed), typed);
  }
});

test("every word typed must match, from its start", () => {
  for (const typed of ["board", "keyb mouse", "पान"]) assert.ok(!finds(typed), typed);
});

test("text without a letter or a digit is no search", () => {
  for (const typed of ["", "  ", "#", "?!", "👍", "\u200b"]) assert.equal(recordSearch(typed), null, typed);
});

test("the longest word is the one that the database looks for", () => {
  assert.equal(recordSearch("a keyboard for us").terms[0], "keyboard");
});

test("the largest request keeps 500 terms, and is still found by number, order ID, title and last line", () => {
  const filler = (line) => Array.from({ length: 40 }, (_, word) => `w${line}x${word}`).join(" ");
  const lines = Array.from({ length: 50 }, (_, line) => ({ description: `${line}part ${filler(line)}` }));
  const large = { ...request, lines };
  assert.equal(recordTerms(large).length, 500);
  for (const typed of ["pr 42", "408-1234567-7654321", "desks", "49part"]) assert.ok(finds(typed, large), typed);
});

test("a person is found by the start of a name or of an address", () => {
  const terms = textTerms("Asha D'Souza asha.dsouza@example.com");
  const matches = (typed) => wordSearch(typed).terms.every((term) => terms.includes(term));
  assert.deepEqual(["ash", "D’Sou", "asha.dsouza@exa", "meera"].map(matches), [true, true, true, false]);
});

test("an order ID that looks like a record number finds its request", () => {
  for (const marketplaceOrderId of ["2027-004512", "PR123456"]) {
    assert.ok(finds(marketplaceOrderId, { ...request, orders: [{ marketplaceOrderId }] }), marketplaceOrderId);
  }
});
