import assert from "node:assert/strict";
import { test } from "node:test";
import { excerptDifference, truncateText } from "./excerpts";

test("a changed word keeps two words of context on each side", () => {
  const excerpts = excerptDifference(
    "So the lab needs 3 cameras for its benches",
    "So the lab needs 2 cameras for its benches",
  );

  assert.deepEqual(excerpts, { from: "…lab needs 3 cameras for…", to: "…lab needs 2 cameras for…" });
});

test("everything between two distant changes is kept", () => {
  const texts = { from: "One a b c d e f g end", to: "Two a b c d e f g stop" };

  assert.deepEqual(excerptDifference(texts.from, texts.to), texts);
});

test("a repeated word that is inserted stays visible", () => {
  assert.deepEqual(excerptDifference("a a a a a a", "a a a a a a a"), { from: "…a a a", to: "…a a a a" });
});

test("truncation never splits a code point", () => {
  assert.equal(truncateText("👍👍👍👍", 3), "👍👍…");
});
