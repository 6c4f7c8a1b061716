import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { getContentChanges, getContent } from "./changes";
import { getTotalPaise } from "./money";

function applyToLines(lines, { position, from, to }) {
  if (!from) return lines.toSpliced(position, 0, to);
  assert.deepEqual(
    lines.find(({ id }) => id === from.id),
    from,
  );
  assert.equal(to, null);
  return lines.filter(({ id }) => id !== from.id);
}

function apply(content, change) {
  assert.notDeepEqual(change.from, change.to);
  if (change.type === "line") return { ...content, lines: applyToLines(content.lines, change) };
  const { field, from, to, names } = change;
  if (change.line) {
    const storedLine = content.lines[change.line.position];
    assert.deepEqual([storedLine.id, storedLine[field]], [change.line.id, from]);
    return { ...content, lines: content.lines.with(change.line.position, { ...storedLine, [field]: to }) };
  }
  if (field === "lineOrder") return { ...content, lines: to.map((id) => content.lines.find((line) => line.id === id)) };
  assert.equal(content[field], from);
  return { ...content, [field]: to, ...(names && { [field.replace(/Id$/, "Name")]: names.to }) };
}

const getName = (id) => id && `Name of ${id}`;
const line = (id, more = {}) => ({
  id,
  description: "Mouse",
  itemUrl: null,
  quantity: 1,
  unitEstimatePaise: 100,
  ...more,
});
const request = (lines, deliveryLocationId = "pune") => ({
  lines,
  estimatedTotalPaise: getTotalPaise(lines),
  deliveryLocationId,
  deliveryLocationName: getName(deliveryLocationId),
});

// Few values, so that two versions often agree in part.
const texts = fc.constantFrom("", "Mouse", "पेन");
const ids = fc.constantFrom(null, "one", "two");
const lines = fc.record({
  id: fc.constantFrom(..."abcdefg"),
  description: texts,
  itemUrl: fc.constantFrom(null, "https://amzn.in/d/aB3"),
  quantity: fc.constantFrom(null, 3),
  unitEstimatePaise: fc.constantFrom(100, 119_950),
});
const lineLists = fc.uniqueArray(lines, { selector: ({ id }) => id });
const requests = fc.tuple(lineLists, ids).map((parts) => request(...parts));
const nfas = fc
  .record({
    title: texts,
    justification: texts,
    requirementDetails: texts,
    budgetRef: texts,
    departmentId: ids,
    costCentreId: ids,
    lines: lineLists,
  })
  .map((nfa) => ({
    ...nfa,
    estimatedTotalPaise: getTotalPaise(nfa.lines),
    departmentName: getName(nfa.departmentId),
    costCentreName: getName(nfa.costCentreId),
  }));

for (const [kind, contents] of Object.entries({ NFA: nfas, request: requests })) {
  test(`applying the reported changes to the old ${kind} gives the new one`, () => {
    const replays = (before, after) => assert.deepEqual(getContentChanges(before, after).reduce(apply, before), after);
    fc.assert(fc.property(contents, contents, replays), { seed: 1, numRuns: 1000 });
  });

  test(`an unchanged ${kind} reports no changes, whatever its status and version`, () => {
    const isQuiet = (content) => {
      const record = { ...structuredClone(content), status: "submitted", version: 7 };
      assert.deepEqual(getContent(record), content);
      assert.deepEqual(getContentChanges(content, record), []);
    };
    fc.assert(fc.property(contents, isQuiet), { seed: 1 });
  });
}

test("removing or adding a line does not report the lines that it shifts", () => {
  assert.deepEqual(getContentChanges(request([line("a"), line("b")]), request([line("b"), line("c")])), [
    { type: "line", position: 0, from: line("a"), to: null },
    { type: "line", position: 1, from: null, to: line("c") },
  ]);
});

test("a location that an admin renamed is not the requester's change", () => {
  assert.deepEqual(getContentChanges(request([]), { ...request([]), deliveryLocationName: "Chakan plant" }), []);
});

test("a changed quantity is reported as that field, without the line's link or estimate", () => {
  const mouse = line("a", { itemUrl: "https://amzn.in/d/aB3" });
  const [change] = getContentChanges(request([mouse]), request([{ ...mouse, quantity: 2 }]));
  assert.deepEqual(change, {
    type: "field",
    field: "quantity",
    from: 1,
    to: 2,
    line: { id: "a", position: 0, description: "Mouse", itemUrl: null },
  });
});
