import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { views } from "../../domain/lookups/records";
import {
  getCountedRequestLookups,
  getDepartmentMonthLookup,
  getMonthlySpendLookup,
} from "../../domain/lookups/reports";
import type { PurchaseRequest } from "../../domain/model";
import { listDepartmentSpend, listMonthTotals } from "../../domain/reports/monthlySpend";
import { getRegister } from "../../functions/src/reports/register";
import { getReport } from "../../functions/src/reports/report";
import { readMany } from "../../lib/reading/firestore";
import { readDepartmentSpendPaise, readUnorderedPaise } from "../../lib/reports/figures";
import { ownBackend } from "../support/backend";
import { makeCompany, type Company, type Member } from "../support/company";
import { getRefundInput } from "../support/records";
import { readWholeRegister, sumRows } from "../support/reportRecount";
import { createClients, isAllowed, type Clients } from "./clients";

const APRIL_START = Date.parse("2027-04-01T00:00:00+05:30");
const APRIL = { from: "2027-04-01", to: "2027-04-30" };

const backend = ownBackend();
let clients: Clients;
let company: Company;
let otherCompany: Company;

/** Every request is for ₹1,949.50, and is raised in the last millisecond of March or the first of April. */
before(async () => {
  clients = await createClients(backend);
  [company, otherCompany] = [await makeCompany(backend), await makeCompany(backend)];
  const { act, buyer, requestIn, nfaIn, addCostCentre, department } = company;

  const marchOrder = await requestIn("delivered", { now: APRIL_START - 1 });
  await act("recordRefund", buyer, marchOrder, getRefundInput(marchOrder, { refundDate: APRIL.from }), APRIL_START);
  await requestIn("hod_approved", { now: APRIL_START - 1 });

  const now = APRIL_START;
  const nfa = await nfaIn("approved", {
    now,
    fields: { costCentreId: (await addCostCentre("LAB", department.id)).id },
  });
  await requestIn("placed", { now, fields: { nfaId: nfa.id } });
  await requestIn("with_buyer", { now });
  await requestIn("draft", { now });
  await otherCompany.requestIn("placed", { now });
  await otherCompany.requestIn("with_buyer", { now, by: company.hod });
});
after(() => Promise.all([clients.close(), backend.wipe()]));

const sumOpenedRows = async (filters: object) =>
  sumRows(await readWholeRegister(backend, company.finance, { ...APRIL, ...filters, pageSize: 1 }));

const readMonthlySpend = async (range: typeof APRIL) =>
  readMany(await clients.createLiteClient(company.finance), getMonthlySpendLookup(range));

async function countOpenedRequests(person: Member, status: PurchaseRequest["status"] | null) {
  const [db, viewer] = await Promise.all([clients.createLiteClient(person), backend.read("users", person.id)]);
  const lookups = getCountedRequestLookups(viewer, { ...APRIL, departmentId: null, status });
  return (await Promise.all(lookups.map((lookup) => readMany(db, lookup)))).flat().length;
}

test("Home's months change at midnight in India, and a refund lowers its own month", async () => {
  const range = { from: "2027-02-01", to: APRIL.to };

  assert.deepEqual(listMonthTotals(range, await readMonthlySpend(range)), [
    { month: "2027-02", spendPaise: 0 },
    { month: "2027-03", spendPaise: 194_950 },
    { month: "2027-04", spendPaise: 379_900 },
  ]);
});

test("each department's amount on Home equals the sum of the rows that it opens", async () => {
  const [april] = await readMonthlySpend(APRIL);
  const rows = listDepartmentSpend(april, await backend.all("departments"));

  assert.deepEqual(
    rows.map((row) => row.spendPaise),
    [194_950, 184_950],
  );
  assert.deepEqual(await Promise.all(rows.map(({ id }) => sumOpenedRows({ departmentId: id }))), [194_950, 184_950]);
});

test("each cost centre's amount in a report equals the sum of the rows that it opens", async () => {
  const { spendByCostCentre: rows } = await getReport(backend.context(), company.hod.id, APRIL);

  assert.deepEqual(
    rows.map((row) => row.spendPaise),
    [194_950, -10_000],
  );
  assert.deepEqual(await Promise.all(rows.map(({ id }) => sumOpenedRows({ costCentreId: id }))), [194_950, -10_000]);
});

test("the first page of a cost centre's rows has their total", async () => {
  const input = { ...APRIL, costCentreId: company.costCentre.id, pageSize: 25 };

  assert.equal((await getRegister(backend.context(), company.hod.id, input)).totalSpendPaise, -10_000);
});

for (const role of ["finance", "hod"] as const) {
  test(`each count in the ${role}'s report equals the number of requests that it opens`, async () => {
    const { statusCounts, approvalCount } = await getReport(backend.context(), company[role].id, APRIL);

    assert.equal(statusCounts.length, 3);
    for (const { status, requestCount } of statusCounts) {
      assert.equal(await countOpenedRequests(company[role], status), requestCount, status);
    }
    assert.equal(await countOpenedRequests(company[role], null), approvalCount);
  });
}

test("the amount approved but not yet ordered equals the sum of the rows that it opens", async () => {
  const db = await clients.createLiteClient(company.finance);
  const requests = (await readMany(db, views.unordered()[0])) as PurchaseRequest[];

  assert.deepEqual(
    requests.map((request) => request.approvedTotalPaise),
    [194_950, 194_950, 194_950],
  );
  assert.equal(await readUnorderedPaise(db, null), 584_850);
});

const readDepartmentMonth = async (db, departmentId: string, month: string) => ({
  spendPaise: await readDepartmentSpendPaise(db, departmentId, month),
  unorderedPaise: await readUnorderedPaise(db, departmentId),
});

test("an HOD reads their department's spend in a month, and what is unordered from any month", async () => {
  const figures = await readDepartmentMonth(
    await clients.createLiteClient(company.hod),
    company.department.id,
    "2027-04",
  );

  assert.deepEqual(figures, { spendPaise: 184_950, unorderedPaise: 389_900 });
});

test("a department without requests has figures of 0", async () => {
  const db = await clients.createLiteClient(company.parentHod);

  const figures = await readDepartmentMonth(db, company.parentDepartment.id, "2027-04");

  assert.deepEqual(figures, { spendPaise: 0, unorderedPaise: 0 });
});

for (const role of ["parentHod", "requester"] as const) {
  test(`the ${role} is denied both of a department's figures`, async () => {
    const db = await clients.createLiteClient(company[role]);

    assert.equal(await isAllowed(readMany(db, getDepartmentMonthLookup(company.department.id, "2027-04"))), false);
    assert.equal(await isAllowed(readUnorderedPaise(db, company.department.id)), false);
  });
}

test('a department ID that ends in "At" is not read as a time', async () => {
  await backend.db.doc("monthlySpend/2030-01").set({ id: "2030-01", month: "2030-01", sums: { x7kAt: 500 } });

  const [january] = await readMonthlySpend({ from: "2030-01-01", to: "2030-01-31" });

  assert.deepEqual(january.sums, { x7kAt: 500 });
});
