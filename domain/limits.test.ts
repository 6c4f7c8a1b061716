import assert from "node:assert/strict";
import { test } from "node:test";
import { runInNewContext } from "node:vm";
import { getHost, sortShareText } from "./links";
import { normalizeOrderId } from "./orderIds";
import { readPaise, readQuantity } from "./schemas/numbers";
import { requestDraft } from "./schemas/records";
import { commentText, day, email, id, link, noteText, orderId } from "./schemas/text";
import { toSearchText } from "./search/query";
import { foldText, trimText } from "./text";

// Each nearly matches one of the patterns and fails at its end, where a pattern that backtracks would take minutes.
const SIZE = 500_000;
const runs = (start, units) => units.map((unit) => `${start.padEnd(SIZE, unit)}\\`);
const HUGE = [
  ...runs("1", ["0", " ", "\u200b ", ",000", ",00", ".", " -", "<", "a.", "a@", "👍"]),
  ...runs("https://", ["a", "a.", ".", ")", "https://"]),
  ...runs("Order", [" ", " #"]),
  ...runs("₹", [" "]),
  ...runs("__", ["_"]),
];

/** The test runner cannot interrupt a regular expression, so a stuck one would stall the run instead of failing it. */
function forEachHugeText(check) {
  for (const text of HUGE) runInNewContext("check(text)", { check, text }, { timeout: 30_000 });
}

test("every field refuses a huge text, with one short message", () => {
  forEachHugeText((text) => {
    for (const schema of [commentText, day(), email, id(), link, noteText("remarks-required"), orderId]) {
      const { issues } = schema.safeParse(text).error;
      assert.equal(issues.length, 1);
      assert.ok(issues[0].message.length < 100);
    }
  });
});

test("a huge text is neither an amount nor a quantity", () => {
  forEachHugeText((text) => assert.deepEqual([readPaise(text), readQuantity(text)], ["malformed", "malformed"]));
});

test("a huge paste is tidied without being cut", () => {
  forEachHugeText((text) => {
    assert.ok(sortShareText({ description: text, itemUrl: "" }).description === text);
    for (const tidied of [trimText, foldText, normalizeOrderId, getHost]) assert.ok(tidied(text).endsWith("\\"));
  });
});

test("a huge search asks for a few short terms", () => {
  forEachHugeText((text) => assert.ok(Array.from(toSearchText(text) ?? "").length <= 500));
});

test("a huge list of lines is refused for its length alone", () => {
  const { issues } = requestDraft.safeParse({ nfaId: "nfa", lines: Array(100_000).fill({}) }).error;
  assert.deepEqual(
    issues.map(({ message }) => message),
    ["A request holds at most 50 lines"],
  );
});
