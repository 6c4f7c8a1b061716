import assert from "node:assert/strict";
import { test } from "node:test";
import { diffWords } from "./textDiff";

const MARKERS = { unchanged: "", removed: "-", added: "+" };

const formatDiff = (oldText, newText) =>
  diffWords(oldText, newText)
    .filter(({ text }) => text !== " ")
    .map(({ type, text }) => MARKERS[type] + text);

test("two distant changes mark two words, and the text between them is elided", () => {
  const oldText = "We hire three engineers in March. The lab has no desks. They will cost 40,000 in all.";
  const newText = oldText.replace("three", "four").replace("40,000", "90,000");

  assert.deepEqual(formatDiff(oldText, newText), [
    "We hire",
    "-three",
    "+four",
    "engineers in March. … They will cost",
    "-40,000",
    "+90,000",
    "in all.",
  ]);
});

test("a changed word keeps three words of context on each side", () => {
  assert.deepEqual(formatDiff("a b c d e 3 f g h i j", "a b c d e 2 f g h i j"), ["… c d e", "-3", "+2", "f g h …"]);
});

test("an inserted word that repeats its neighbours is marked", () => {
  assert.deepEqual(formatDiff("a a", "a a a"), ["a a", "+a"]);
});

test("a word in an Indian script is marked whole", () => {
  assert.deepEqual(formatDiff("हमें तीन कुर्सियाँ चाहिए", "हमें तीस कुर्सियाँ चाहिए"), ["हमें", "-तीन", "+तीस", "कुर्सियाँ चाहिए"]);
});

test("a rewritten text is shown whole", () => {
  assert.deepEqual(formatDiff("Chairs for the new lab", "Replace the broken meeting table"), [
    "-Chairs for the new lab",
    "+Replace the broken meeting table",
  ]);
});

test("the search for edits stops past 200 of them", () => {
  const words = Array.from({ length: 1000 }, (_, index) => `w${index}`);
  const replaceEvery = (step) => words.map((word, index) => (index % step === 0 ? "x" : word)).join(" ");

  const segmentCounts = [10, 9].map((step) => formatDiff(words.join(" "), replaceEvery(step)).length);

  assert.deepEqual(segmentCounts, [300, 2]);
});
