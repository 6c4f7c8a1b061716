import assert from "node:assert/strict";
import { test } from "node:test";
import { addReason, removeReason } from "./reasons";

test("a reason after unpunctuated text makes two sentences", () => {
  assert.equal(addReason("Ask again in April ", "Too expensive"), "Ask again in April. Too expensive.");
});

test("a reason alone is one sentence", () => {
  assert.equal(addReason("  ", "Too expensive"), "Too expensive.");
});

for (const text of ["Why now?", "No.", "बजट नहीं।", 'She said "wait."', "Two reasons:"]) {
  test(`a reason after ${text} adds no second punctuation mark`, () => {
    assert.equal(addReason(text, "Too expensive"), `${text} Too expensive.`);
  });
}

test("removing a reason keeps the other sentences", () => {
  assert.equal(removeReason("Wait. Too expensive. Already in stock.", "Too expensive"), "Wait. Already in stock.");
});
