import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { formatCount, joinWithDots, foldText, countCodePoints, trimText, normalizeDigits } from "./text";

test("spaces and invisible marks around text are trimmed, and everything inside it stays", () => {
  for (const blank of " \t\n\u00a0\u3000\u200b\u200d\u200e\u202a\u2066\ufeff\ufffc\u3164\u0000") {
    assert.equal(trimText(`${blank}two${blank}words${blank}`), `two${blank}words`);
    assert.equal(trimText(blank.repeat(5)), "");
  }
});

test("a mark that shapes the last letter or emoji is part of the text", () => {
  for (const text of ["അവന്\u200d", "र्\u200d", "Thanks \u2764\ufe0f", "👩\u200d💻"])
    assert.equal(trimText(`${text} `), text);
});

test("text that the form has trimmed is left alone by the server", () => {
  const texts = fc.stringOf(fc.constantFrom(..."a न്👍\n\u200b\u200c\u200d\ufe0f"));
  fc.assert(
    fc.property(texts, (text) => trimText(trimText(text)) === trimText(text)),
    { seed: 1, numRuns: 1000 },
  );
});

test("a length counts code points after trimming", () => {
  assert.deepEqual([" UPS ", "पेन", "👍👍👍", "a\nb", "\u200b "].map(countCodePoints), [3, 3, 3, 3, 0]);
});

test("names that differ only in case, spacing, width or hidden marks are the same name", () => {
  for (const name of [" R&D  LAB ", "r&d\u00a0lab", "Ｒ&Ｄ Lab", "R&D L\u200bab", "R&D \u200e Lab"]) {
    assert.equal(foldText(name), "r&d lab", name);
  }
  assert.equal(foldText("Caf\u00e9"), foldText("Cafe\u0301"));
  assert.notEqual(foldText("कल"), foldText("काल"));
});

test("the digits of every Indian script are read as 0 to 9", () => {
  for (const script of ["deva", "beng", "guru", "gujr", "orya", "tamldec", "telu", "knda", "mlym", "fullwide"]) {
    const written = new Intl.NumberFormat(`en-u-nu-${script}`, { useGrouping: false }).format(1234567890);
    assert.notEqual(written, "1234567890");
    assert.equal(normalizeDigits(written), "1234567890", script);
  }
});

test("a count is grouped and takes the singular only for one", () => {
  assert.deepEqual(
    [0, 1, 100_000].map((count) => formatCount(count, "line")),
    ["0 lines", "1 line", "1,00,000 lines"],
  );
  assert.equal(formatCount(2, "person", "people"), "2 people");
});

test("a missing part leaves no stray dot", () => {
  assert.equal(joinWithDots("Asha Rao", null, "", false, "3 days"), "Asha Rao · 3 days");
});
