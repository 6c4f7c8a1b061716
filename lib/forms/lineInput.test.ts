import assert from "node:assert/strict";
import { test } from "node:test";
import { applyShareText, findListInField, isPaste } from "./lineInput";

const LINK = "https://amzn.in/d/aB3";

test("a keystroke is not a paste", () => assert.equal(isPaste("Wireless muse", "Wireless mouse"), false));

test("a shorter text that replaces a selection is a paste", () => {
  assert.equal(isPaste(`${LINK}?ref=${"a".repeat(100)}`, `Mouse ${LINK}`), true);
});

test("one product's share text is not a list", () => assert.equal(findListInField(`Mouse\n${LINK}`), null));

test("a dictated description is not a list", () => assert.equal(findListInField("Gel pens 10 pieces"), null));

test("one spreadsheet row is a list", () => assert.equal(findListInField("Pens\t10\t12.50").lines.length, 1));

test("share text that repeats the description offers no other name", () => {
  assert.equal(applyShareText({ description: "mouse", itemUrl: `Mouse ${LINK}` }).otherName, null);
});
