import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import fc from "fast-check";
import { DAY_MS } from "../../domain/days";
import { getItemFacts } from "../../domain/decisionFacts";
import type { AnyRecord, Line, PurchaseRequest, Status } from "../../domain/model";
import { readMany } from "../../lib/reading/firestore";
import { readItemHistory, updateItemHistory, type ItemHistory } from "../../lib/reading/itemHistory";
import { ownBackend } from "../support/backend";
import { makeCompany, type Company } from "../support/company";
import { times } from "../support/races";
import { createLine } from "../support/records";
import { createClients, isAllowed, type Clients } from "./clients";

const NOW = Date.parse("2027-03-10T12:00+05:30");

/** `name` and `productId` state each item's identity, so that the naive calculation needs none of the app's code. */
const ITEMS = [
  { description: "Samsung T7 1 TB", itemUrl: null, name: "t7", productId: null },
  { description: "samsung t7, 1TB", itemUrl: null, name: "t7", productId: null },
  { description: "Portable SSD", itemUrl: "https://www.amazon.in/dp/B0EXAMPLE1", name: "ssd", productId: 1 },
  { description: "SAMSUNG T7 1 TB", itemUrl: "https://amazon.in/gp/product/B0EXAMPLE1/", name: "t7", productId: 1 },
  { description: "Samsung T7 (1 TB)", itemUrl: "https://www.amazon.in/dp/B0EXAMPLE2", name: "t7", productId: 2 },
  ...times(15, (index) => ({ description: `Cable ${index}`, itemUrl: null, name: `cable${index}`, productId: null })),
];

const lineSpec = fc.record({
  item: fc.constantFrom(...ITEMS),
  unitPaise: fc.constantFrom(100_000, 110_000, 110_001, 160_000),
});

const requestSpec = fc.record({
  lines: fc.array(lineSpec, { minLength: 1, maxLength: 4 }),
  ageDays: fc.constantFrom(2, 29, 30, 90, 200, 364, 365, 400),
  outcome: fc.constantFrom(
    ...["draft", "submitted", "sent_back", "rejected", "hod_approved", "with_buyer", "partial", "voided", "undone"],
  ),
});

const sample = <T>(arbitrary: fc.Arbitrary<T>, numRuns: number, seed: number) =>
  fc.sample(arbitrary, { numRuns, seed, unbiased: true });

const buildLines = (specs): Line[] =>
  specs.map(({ item, unitPaise }) => ({ ...createLine(item.description, 1, unitPaise), itemUrl: item.itemUrl }));

const backend = ownBackend();
let clients: Clients;
let company: Company;
let requests: PurchaseRequest[];

async function seedRequest(owner: Company, nfaId: string, { lines, ageDays, outcome }, index: number) {
  const now = NOW - ageDays * DAY_MS - index * 1000;
  const createRequest = (status: Status) =>
    owner.requestIn(status, { now, fields: { nfaId, lines: buildLines(lines) } });
  const remarks = "Seeded remarks";
  if (outcome === "voided")
    return owner.act("voidRecord", owner.requester, await createRequest("hod_approved"), { remarks }, now);
  if (outcome === "undone") return owner.act("undoDecision", owner.hod, await createRequest("hod_approved"), {}, now);
  if (outcome !== "partial") return createRequest(outcome);
  const request = await createRequest("submitted");
  const declinedLineIds = request.lines.slice(1).map(({ id }) => id);
  return owner.act("decideRequest", owner.hod, request, { decision: "approve", declinedLineIds, remarks }, now);
}

async function seedRequests(owner: Company, specs): Promise<PurchaseRequest[]> {
  const nfa = await owner.nfaIn("approved", { now: NOW - 500 * DAY_MS });
  const seededRequests = [];
  for (const [index, spec] of specs.entries()) seededRequests.push(await seedRequest(owner, nfa.id, spec, index));
  return seededRequests;
}

before(async () => {
  clients = await createClients(backend);
  company = await makeCompany(backend);
  requests = await seedRequests(company, sample(requestSpec, 40, 1));
  const everyItem = ITEMS.map((item) => ({ item, unitPaise: 1 }));
  await seedRequests(await makeCompany(backend), [{ lines: everyItem, ageDays: 0, outcome: "hod_approved" }]);
});
after(() => Promise.all([clients.close(), backend.wipe()]));

function calculateNaively(record: ItemHistory["record"], candidates: PurchaseRequest[]) {
  const findItem = (line: Line) => ITEMS.find(({ description }) => description === line.description);
  const isSame = (a, b) => (a.productId && b.productId ? a.productId === b.productId : a.name === b.name);

  return record.lines.map((line) => {
    const findMatches = (request: PurchaseRequest) =>
      request.lines.filter(
        (other) => !request.declinedLineIds.includes(other.id) && isSame(findItem(line), findItem(other)),
      );
    const holders = candidates.filter(
      (request) =>
        request.id !== record.id &&
        !["rejected", "cancelled"].includes(request.status) &&
        findMatches(request).length > 0,
    );
    const [approved] = holders
      .filter(({ approvedAt }) => approvedAt >= NOW - 365 * DAY_MS)
      .sort((a, b) => b.approvedAt - a.approvedAt);
    const recent = holders
      .filter(({ lastSubmittedAt }) => lastSubmittedAt >= NOW - 30 * DAY_MS)
      .sort((a, b) => b.lastSubmittedAt - a.lastSubmittedAt);
    const lastPaise = approved && Math.max(...findMatches(approved).map((match) => match.unitEstimatePaise));
    return {
      duplicate: (recent.includes(approved) ? approved : recent[0])?.number,
      priceRise: line.unitEstimatePaise * 100 > lastPaise * 110 ? [approved.number, lastPaise] : undefined,
    };
  });
}

function calculateFacts({ record, requests: sources }: ItemHistory) {
  const { duplicates, priceRises } = getItemFacts(record, sources, NOW);
  return record.lines.map((line) => {
    const rise = priceRises.find((match) => match.line === line);
    return {
      duplicate: duplicates.find((match) => match.line === line)?.record.number,
      priceRise: rise && [rise.record.number, rise.matchingLine.unitEstimatePaise],
    };
  });
}

/** Reads as `person`, under the rules. Firestore bills each of these queries as one read, even an empty one. */
async function readHistoryAs(person: { id: string }, record: ItemHistory["record"]) {
  const db = await clients.createLiteClient(person);
  let readCount = 0;
  const history = await readItemHistory(record, NOW, async (lookup) => {
    readCount += 1;
    return (await readMany(db, lookup, 1))[0];
  });
  return { history, readCount };
}

const createSubject = (owner: Company, specs) => ({
  id: "subject",
  departmentId: owner.department.id,
  lines: buildLines(specs),
});

test("the facts that an HOD reads equal a naive calculation over the department's requests", async () => {
  const subjects: Pick<AnyRecord, "id" | "departmentId" | "lines">[] = [
    ...requests.filter(({ status }) => status === "submitted"),
    createSubject(company, sample(lineSpec, 50, 2)),
  ];
  const expected = subjects.map((subject) => calculateNaively(subject, requests));

  const results = await Promise.all(subjects.map((subject) => readHistoryAs(company.hod, subject)));

  assert.deepEqual(
    results.map(({ history }) => calculateFacts(history)),
    expected,
  );
  const outcomes = new Set(
    expected.flat().map(({ duplicate, priceRise }) => `${Boolean(duplicate)} ${Boolean(priceRise)}`),
  );
  assert.equal(outcomes.size, 4, "the seed must produce lines with both facts, with either one and with neither");
});

test("a history that is updated with each written request stays equal to the naive calculation", () => {
  const record = createSubject(company, sample(lineSpec, 30, 3));

  const history = requests.reduce(updateItemHistory, { record, requests: [] });

  assert.deepEqual(calculateFacts(history), calculateNaively(record, requests));
});

test("five items that were bought together many times cost one read", async () => {
  const owner = await makeCompany(backend);
  const lines = ITEMS.slice(-5).map((item) => ({ item, unitPaise: 100 }));
  await seedRequests(
    owner,
    times(8, (ageDays) => ({ lines, ageDays, outcome: "hod_approved" })),
  );

  const { readCount } = await readHistoryAs(owner.hod, createSubject(owner, lines));

  assert.equal(readCount, 1);
});

test("five items that were never bought cost two reads", async () => {
  const lines = times(5, (index) => ({ item: { description: `New item ${index}`, itemUrl: null }, unitPaise: 100 }));

  const { readCount } = await readHistoryAs(company.hod, createSubject(company, lines));

  assert.equal(readCount, 2);
});

for (const [role, name] of [
  ["parentHod", "the backup approver"],
  ["requester", "a requester"],
]) {
  test(`the rules refuse the department's item history to ${name}`, async () => {
    const reading = readHistoryAs(company[role], createSubject(company, sample(lineSpec, 1, 4)));

    assert.equal(await isAllowed(reading), false);
  });
}
