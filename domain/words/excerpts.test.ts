import assert from "node:assert/strict";
import { test } from "node:test";
import { truncateAtWord, truncateText } from "./excerpts";

test("truncation never splits a code point", () => {
  assert.equal(truncateText("👍👍👍👍", 3), "👍👍…");
});

test("truncation at a word drops the partial word and the punctuation before it", () => {
  assert.equal(truncateAtWord("Wireless mouse, graphite", 20), "Wireless mouse…");
});

test("truncation at a word cuts a long run without spaces", () => {
  assert.equal(truncateAtWord("Part STM32H743ZIT6-NUCLEO-144", 20), "Part STM32H743ZIT6-…");
});
