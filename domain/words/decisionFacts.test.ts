import assert from "node:assert/strict";
import { test } from "node:test";
import { compareWithNfa, getItemFacts } from "../decisionFacts";
import { getItemKeys } from "../items";
import { describeItemFacts, getLineLabels, prioritizeFacts } from "./decisionFacts";

const NOW = Date.parse("2027-01-25T10:00+05:30");
const EARLIER = Date.parse("2027-01-04T10:00+05:30");

const createLine = (description, quantity, rupees) => ({
  id: description,
  description,
  itemUrl: null,
  quantity,
  unitEstimatePaise: rupees * 100,
});

function getSentences(lines, earlierLines, fields = {}) {
  const earlierRequest = {
    id: "earlier",
    kind: "pr",
    number: "PR-2027-00025",
    status: "hod_approved",
    lastSubmittedAt: EARLIER,
    approvedAt: EARLIER,
    lines: earlierLines,
    declinedLineIds: [],
    itemKeys: getItemKeys(earlierLines),
    ...fields,
  };
  const facts = describeItemFacts(getItemFacts({ id: "new", lines }, [earlierRequest], NOW), NOW);
  return facts.map(({ title, detail }) => `${title}: ${detail}`);
}

test("a dearer repeat of an approved item gives two facts", () => {
  assert.deepEqual(getSentences([createLine("SSD", 2, 12_400)], [createLine("SSD", 1, 7900)]), [
    "Possibly asked for already: SSD is on PR-2027-00025, approved 4 Jan",
    "57% above the last estimate: SSD was ₹7,900.00 on PR-2027-00025",
  ]);
});

test("several items on one waiting request give one fact", () => {
  const lines = [createLine("SSD", 1, 100), createLine("Cable", 1, 100)];

  assert.deepEqual(getSentences(lines, lines, { status: "submitted", approvedAt: null }), [
    "Possibly asked for already: SSD and 1 more are on PR-2027-00025, also waiting for approval",
  ]);
});

const nfa = { lines: [createLine("SSD", 2, 100)] };

for (const [name, lines, expected] of [
  ["the NFA's own line", [createLine("ssd", 2, 100)], []],
  ["fewer and cheaper units", [createLine("SSD", 1, 90)], []],
  ["another item", [createLine("Headphones", 1, 1)], ["Not on the NFA"]],
  ["a higher unit estimate", [createLine("SSD", 1, 101)], ["Above the NFA"]],
  ["more units", [createLine("SSD", 3, 100)], ["Above the NFA"]],
  [
    "more units over two lines",
    [createLine("SSD", 2, 100), createLine("ssd", 1, 100)],
    ["Above the NFA", "Above the NFA"],
  ],
]) {
  test(`the labels of a request for ${name}`, () => {
    assert.deepEqual([...getLineLabels(compareWithNfa({ lines }, nfa)).values()], expected);
  });
}

test("an NFA without items is not compared", () => {
  assert.equal(compareWithNfa({ lines: [createLine("SSD", 1, 1)] }, { lines: [] }), null);
});

test("the first fact of each type comes before any second one", () => {
  const facts = ["duplicate", "duplicate", "price-rise", "unlisted"].map((type) => ({ type }));

  assert.deepEqual(
    prioritizeFacts(facts).map(({ type }) => type),
    ["duplicate", "price-rise", "unlisted", "duplicate"],
  );
});
