import assert from "node:assert/strict";
import { test } from "node:test";
import { suggestTitle } from "./suggestedTitle";

const createItems = (...descriptions) => descriptions.map((description) => ({ description, itemUrl: null }));

test("the title names the first item and counts the others", () => {
  assert.equal(suggestTitle(createItems("Gel pens", "Stapler", "Paper")), "Gel pens and 2 more");
});

test("a blank item does not count", () => assert.equal(suggestTitle(createItems("Gel pens", "")), "Gel pens"));

test("a long product name is reduced to its first clause", () => {
  const items = createItems("Logitech M221 Wireless Mouse, Silent Buttons, 2.4 GHz with USB Mini Receiver");
  assert.equal(suggestTitle(items), "Logitech M221 Wireless Mouse");
});
