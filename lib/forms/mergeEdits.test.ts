import assert from "node:assert/strict";
import { test } from "node:test";
import { mergeEdits } from "./mergeEdits";

test("a field that was not edited takes its current value", () => {
  assert.deepEqual(mergeEdits({ name: "Old" }, { name: "Old" }, { name: "Theirs" }), { name: "Theirs" });
});

test("an edited field keeps the edit", () => {
  assert.deepEqual(mergeEdits({ name: "Old" }, { name: "Mine" }, { name: "Theirs" }), { name: "Mine" });
});

test("adding to a list does not restore an item that was removed meanwhile", () => {
  const merged = mergeEdits({ roles: ["admin"] }, { roles: ["admin", "buyer"] }, { roles: [] });

  assert.deepEqual(merged, { roles: ["buyer"] });
});

test("removing from a list keeps an item that was added meanwhile", () => {
  const merged = mergeEdits({ roles: ["admin"] }, { roles: [] }, { roles: ["admin", "hod"] });

  assert.deepEqual(merged, { roles: ["hod"] });
});
