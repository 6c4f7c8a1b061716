import assert from "node:assert/strict";
import { test } from "node:test";
import { getItemKeys } from "../../domain/items";
import { readItemHistory, updateItemHistory } from "./itemHistory";

const lines = [{ id: "a", description: "Mouse", itemUrl: null, quantity: 1, unitEstimatePaise: 100 }];
const record = { id: "subject", departmentId: "eng", lines };
const source = {
  ...record,
  id: "source",
  kind: "pr",
  status: "hod_approved",
  lastSeq: 2,
  approvedAt: 1,
  declinedLineIds: [],
  itemKeys: getItemKeys(lines),
};
const history = { record, requests: [source] };

test("a source whose approval is undone makes the history incomplete", () => {
  assert.equal(
    updateItemHistory(history, { ...source, lastSeq: 3, status: "submitted", approvedAt: null }).isIncomplete,
    true,
  );
});

test("a source that is cancelled makes the history incomplete", () => {
  assert.equal(
    updateItemHistory(history, { ...source, lastSeq: 3, status: "cancelled", itemKeys: [] }).isIncomplete,
    true,
  );
});

test("a source that moves on replaces its earlier version", () => {
  const assigned = { ...source, lastSeq: 3, status: "with_buyer" };

  assert.deepEqual(updateItemHistory(history, assigned), { record, requests: [assigned], isIncomplete: false });
});

for (const [name, request] of [
  ["an earlier version of a source", { ...source, lastSeq: 1, approvedAt: null }],
  ["another department's request", { ...source, id: "other", departmentId: "sales" }],
  ["the record itself", { ...source, id: record.id }],
  ["a request for other items", { ...source, id: "other", lines: [{ ...lines[0], description: "Desk" }] }],
]) {
  test(`${name} leaves the history unchanged`, () => assert.equal(updateItemHistory(history, request), history));
}

test("a result that holds none of the queried items fails the read instead of repeating it", async () => {
  const readFirst = async () => ({ ...source, lines: [] });

  await assert.rejects(readItemHistory(record, 0, readFirst), /itemKeys of source do not match its lines/);
});
