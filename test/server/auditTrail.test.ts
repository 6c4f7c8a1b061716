import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { parse } from "papaparse";
import type { PurchaseRequest } from "../../domain/model";
import { trailColumns } from "../../domain/reports/columns";
import { buildCsv } from "../../domain/reports/csv";
import { toStored } from "../../domain/stored";
import { getAuditTrail } from "../../functions/src/reports/auditTrail";
import { assertHas } from "../support/assertHas";
import { ownBackend } from "../support/backend";
import { makeCompany, type Company, type Member } from "../support/company";

const NOW = Date.parse("2027-03-05T23:59:59.999+05:30");
const DAY = { from: "2027-03-05", to: "2027-03-05" };

const backend = ownBackend();
let company: Company;
let otherCompany: Company;
let request: PurchaseRequest;
let sibling: PurchaseRequest;

const runTrail = (caller: Member, input: object) => getAuditTrail(backend.context(), caller.id, input);

async function listSubjects(caller: Member, input: object) {
  const { rows } = await runTrail(caller, input);
  return new Set(rows.map(({ event }) => event.subject));
}

before(async () => {
  [company, otherCompany] = [await makeCompany(backend, NOW), await makeCompany(backend, NOW)];
  const placed = await company.requestIn("placed", { now: NOW });
  const correction = { order: { ...placed.orders[0], actualAmountPaise: 61_250 }, note: "=Mistyped amount" };
  request = await company.act("recordOrder", company.buyer, placed, correction, NOW);
  sibling = await company.requestIn("submitted", { now: NOW, fields: { nfaId: request.nfaId } });
  await otherCompany.nfaIn("submitted", { now: NOW });
  await company.nfaIn("submitted", { now: NOW + 1 });
});
after(backend.wipe);

test("a request's trail has its NFA's events and its own, in order", async () => {
  const { rows } = await runTrail(company.requester, { entityType: "pr", id: request.id });

  assert.deepEqual(
    rows.map(({ event }) => `${event.entityType} ${event.action}`),
    ["nfa submit", "nfa approve", "pr submit", "pr approve", "pr assign", "pr record_order", "pr correct_order"],
  );
});

test("an NFA's trail includes its requests", async () => {
  const subjects = await listSubjects(company.hod, { entityType: "nfa", id: request.nfaId });

  assert.deepEqual(subjects, new Set([request.nfaNumber, request.number, sibling.number]));
});

test("the trail of a record that the caller may not read is refused", async () => {
  await assert.rejects(runTrail(otherCompany.hod, { entityType: "pr", id: request.id }), { reason: "not-found" });
});

test("finance's trail has every event up to midnight in India, the admins' included", async () => {
  const expectedEvents = (await backend.all("auditEvents")).filter(({ at }) => at === NOW);

  const { rows } = await runTrail(company.finance, DAY);

  assert.deepEqual(rows.map(({ event }) => event.id).sort(), expectedEvents.map(({ id }) => id).sort());
  assert.ok(expectedEvents.some(({ entityType }) => entityType === "user"));
});

test("an HOD's trail has only the records that they may read", async () => {
  assert.deepEqual(await listSubjects(company.hod, DAY), new Set([request.nfaNumber, request.number, sibling.number]));
});

test("a department's trail has only that department's records", async () => {
  const subjects = await listSubjects(company.finance, { ...DAY, departmentId: company.department.id });

  assert.deepEqual(subjects, new Set([request.nfaNumber, request.number, sibling.number]));
});

test("a requester is refused the trail of a range", async () => {
  await assert.rejects(runTrail(company.requester, DAY), { reason: "not-allowed" });
});

test("the file says who changed what, and keeps remarks as text", async () => {
  const { rows } = await runTrail(company.finance, { entityType: "pr", id: request.id });

  const { data } = parse<Record<string, string>>(buildCsv(trailColumns, rows), { header: true });

  assertHas(data.at(-1), {
    "Time (IST)": "2027-03-05 23:59:59",
    Subject: request.number,
    NFA: request.nfaNumber,
    Person: company.buyer.displayName,
    Role: "Buyer",
    Remarks: "'=Mistyped amount",
    Changes: "Actual amount paid: ₹1,949.50 → ₹612.50",
  });
});

test("events with the same time are returned once each across pages", async () => {
  const [template] = await backend.timeline(company.department);
  const batch = backend.db.batch();
  for (let index = 0; index < 1001; index += 1) {
    const event = { ...template, id: `copy.${index}`, at: Date.parse("2030-01-01T10:00:00+05:30") };
    batch.create(backend.db.doc(`auditEvents/${event.id}`), toStored(event));
  }
  await batch.commit();
  const range = { from: "2030-01-01", to: "2030-01-01" };

  const firstPage = await runTrail(company.finance, range);
  const secondPage = await runTrail(company.finance, { ...range, cursor: firstPage.nextCursor });

  const eventIds = [...firstPage.rows, ...secondPage.rows].map(({ event }) => event.id);
  assert.deepEqual([eventIds.length, new Set(eventIds).size, secondPage.nextCursor], [1001, 1001, null]);
});

test("a range with more than 100,000 events is refused", async (t) => {
  // Storing that many events would take minutes, so only the count is mocked.
  const aggregateQueryPrototype = Object.getPrototypeOf(backend.db.collection("auditEvents").count());
  t.mock.method(aggregateQueryPrototype, "get", async () => ({ data: () => ({ count: 100_001 }) }));

  await assert.rejects(runTrail(company.finance, DAY), { reason: "report-too-large" });
});
