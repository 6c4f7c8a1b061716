import assert from "node:assert/strict";
import { parsePastedList } from "../../domain/pasting/pastedList";

export const createLine = (description, quantity = null, unitEstimatePaise = null, itemUrl = null) => ({
  description,
  itemUrl,
  quantity,
  unitEstimatePaise,
});

export function assertLines(text, expectedLines) {
  assert.deepEqual({ text, lines: parsePastedList(text).lines }, { text, lines: expectedLines });
}

export function assertKeptWhole(rows) {
  assertLines(
    rows.join("\n"),
    rows.map((row) => createLine(row)),
  );
}
