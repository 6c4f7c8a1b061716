import assert from "node:assert/strict";
import { test } from "node:test";
import { truncateText } from "./excerpts";

test("truncation never splits a code point", () => {
  assert.equal(truncateText("👍👍👍👍", 3), "👍👍…");
});
