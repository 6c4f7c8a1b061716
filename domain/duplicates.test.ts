import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { DAY_MS } from "./days";
import { findDuplicate, getUnrequestedLines } from "./duplicates";
import { getItemKeys } from "./items";

const NOW = Date.parse("2027-01-09T06:00:00Z");
const PENS = { id: "pens", description: "Pens", itemUrl: null };
const STAPLER = { id: "stapler", description: "Stapler", itemUrl: null };

const createRequest = (lines, fields = {}) => ({
  kind: "pr",
  status: "submitted",
  lastSubmittedAt: NOW,
  lines,
  declinedLineIds: [],
  itemKeys: getItemKeys(lines),
  ...fields,
});

describe("findDuplicate", () => {
  test("returns the newest request with the item", () => {
    const requests = [2, 1, 3].map((dayCount) => createRequest([PENS], { lastSubmittedAt: NOW - dayCount * DAY_MS }));
    assert.equal(findDuplicate(PENS, [createRequest([STAPLER]), ...requests], NOW), requests[1]);
  });

  test("looks back exactly 30 days", () => {
    const request = createRequest([PENS], { lastSubmittedAt: NOW - 30 * DAY_MS });
    assert.deepEqual(
      [findDuplicate(PENS, [request], NOW), findDuplicate(PENS, [request], NOW + 1)],
      [request, undefined],
    );
  });

  for (const [name, fields] of Object.entries({
    "a rejected request": { status: "rejected" },
    "a cancelled request": { status: "cancelled" },
    "a draft that was never submitted": { status: "draft", lastSubmittedAt: null },
    "a declined line": { declinedLineIds: [PENS.id] },
  })) {
    test(`ignores ${name}`, () => assert.equal(findDuplicate(PENS, [createRequest([PENS], fields)], NOW), undefined));
  }
});

describe("getUnrequestedLines", () => {
  const nfa = { lines: [PENS, STAPLER] };

  test("omits an item that a request holds under another description", () => {
    assert.deepEqual(getUnrequestedLines(nfa, [createRequest([{ ...PENS, description: "Gel pens" }])]), [STAPLER]);
  });

  test("omits an item that was typed into a request again", () => {
    assert.deepEqual(getUnrequestedLines(nfa, [createRequest([{ ...PENS, id: "typed" }])]), [STAPLER]);
  });

  test("keeps the second of two equal items when the first is requested", () => {
    const morePens = { ...PENS, id: "more-pens" };
    assert.deepEqual(getUnrequestedLines({ lines: [PENS, morePens] }, [createRequest([PENS])]), [morePens]);
  });

  test("keeps the items of a cancelled request", () => {
    assert.deepEqual(getUnrequestedLines(nfa, [createRequest(nfa.lines, { status: "cancelled" })]), nfa.lines);
  });

  test("keeps a declined item", () => {
    assert.deepEqual(getUnrequestedLines(nfa, [createRequest(nfa.lines, { declinedLineIds: [PENS.id] })]), [PENS]);
  });
});
