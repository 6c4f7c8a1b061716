import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import fc from "fast-check";
import { STATUSES, type PurchaseRequest } from "../../domain/model";
import { getRegister } from "../../functions/src/reports/register";
import { getReport } from "../../functions/src/reports/report";
import { assertHas } from "../support/assertHas";
import { newId, ownBackend } from "../support/backend";
import { makeCompany, type Company, type Member } from "../support/company";
import { createLine } from "../support/records";
import { assertReportsMatchRecount, recountReport, toIndianDay } from "../support/reportRecount";

const DAY_MS = 86_400_000;
const START_TIME = Date.parse("2027-03-01T00:00:00+05:30");
const WHOLE_YEAR = { from: "2027-01-01", to: "2027-12-31" };

const backend = ownBackend();
let companies: Company[];
let requests: PurchaseRequest[];

const runReport = (caller: Member, filters: object) => getReport(backend.context(), caller.id, filters);

const requestSpec = fc.record({
  companyIndex: fc.integer({ min: 0, max: 1 }),
  status: fc.constantFrom(...STATUSES.pr),
  createdHour: fc.integer({ min: 0, max: 70 * 24 }),
  approvalHours: fc.integer({ min: 1, max: 100 }),
  estimatePaise: fc.integer({ min: 1000, max: 5_000_000 }),
  paidPercent: fc.constantFrom(80, 100, 110, 111, 150),
  correction: fc.constantFrom("none", "split", "cancel", "refund"),
});

/** Splits, cancels or refunds the order of a request that is in transit, and refunds that of any other. */
async function correctOrder({ act, buyer, orderFields }: Company, request: PurchaseRequest, correction: string) {
  if (!request.order || correction === "none") return request;
  const now = request.updatedAt + 9 * DAY_MS;
  const input = { marketplaceOrderId: request.order.marketplaceOrderId, note: "The seller ran short" };
  if (correction === "refund" || request.order.deliveredAt) {
    const refund = { refundId: newId(), amountPaise: 500, refundDate: toIndianDay(now) };
    return act("recordRefund", buyer, request, { ...input, ...refund }, now);
  }
  if (correction === "cancel") return act("cancelOrder", buyer, request, input, now);
  return act("addOrder", buyer, request, { ...input, order: orderFields({ actualAmountPaise: 70_000 }, now) }, now);
}

async function createRequest({ companyIndex, status, createdHour, approvalHours, estimatePaise, paidPercent }) {
  const company = companies[companyIndex];
  const createdAt = START_TIME + createdHour * 3_600_000;
  const laterTime = createdAt + approvalHours * 3_600_000;
  const options = {
    now: createdAt,
    fields: { lines: [createLine("Cable", 1, estimatePaise)] },
    order: { actualAmountPaise: Math.floor((estimatePaise * paidPercent) / 100) },
    note: "The price changed",
  };
  if (status !== "hod_approved") return company.requestIn(status, options);
  const submitted = await company.requestIn("submitted", options);
  return company.act("decideRequest", company.hod, submitted, { decision: "approve" }, laterTime);
}

before(async () => {
  companies = [await makeCompany(backend), await makeCompany(backend)];
  for (const spec of fc.sample(requestSpec, { seed: 7, numRuns: 60, unbiased: true })) {
    await correctOrder(companies[spec.companyIndex], await createRequest(spec), spec.correction);
  }
  requests = await backend.all("purchaseRequests");
});
after(backend.wipe);

for (const range of [
  WHOLE_YEAR,
  { from: "2027-03-17", to: "2027-05-06" },
  { from: "2027-03-05", to: "2027-03-22" },
  { from: "2027-04-01", to: "2027-04-30" },
]) {
  test(`the company's report from ${range.from} to ${range.to} equals a naive recount`, () =>
    assertReportsMatchRecount(backend, companies[0].finance, range));

  test(`one department's report from ${range.from} to ${range.to} equals a naive recount`, () =>
    assertReportsMatchRecount(backend, companies[0].finance, { ...range, departmentId: companies[1].department.id }));
}

test("the seeded requests exercise every figure", () => {
  const { figures } = recountReport(requests, WHOLE_YEAR);

  assert.equal(Object.keys(figures.byDepartment).length, 2);
  assert.ok(figures.flaggedCount > 0);
  assert.ok(figures.averageApprovalDays > 0);
  assert.ok(requests.some(({ orders }) => orders.length > 1));
  assert.ok(requests.some(({ orders }) => orders.some((order) => order.cancelledAt)));
  assert.ok(requests.some(({ refunds }) => refunds.length > 0));
});

test("the report lists the flagged requests of its range", async () => {
  const range = { from: "2027-03-17", to: "2027-05-06" };

  const { flaggedRequests } = await runReport(companies[0].finance, range);

  assert.deepEqual(flaggedRequests.map((row) => row.number).sort(), recountReport(requests, range).flaggedNumbers);
});

test("a range without requests has no spend and no average", async () => {
  const report = await runReport(companies[0].finance, { from: "2020-01-01", to: "2020-12-31" });

  assertHas(report, { totalSpendPaise: 0, statusCounts: [], averageApprovalDays: null });
});

test("an HOD's report without a filter holds only their own department", async () => {
  const { hod, finance, department } = companies[0];
  const expected = await runReport(finance, { ...WHOLE_YEAR, departmentId: department.id });

  assert.deepEqual(await runReport(hod, WHOLE_YEAR), { ...expected, departmentName: null });
});

test("an HOD's register without a filter holds only their own department", async () => {
  const { hod, department } = companies[0];

  const { rows } = await getRegister(backend.context(), hod.id, WHOLE_YEAR);

  assert.deepEqual(new Set(rows.map((row) => row.departmentName)), new Set([department.name]));
});

test("an HOD who filters by another department gets nothing", async () => {
  const filters = { ...WHOLE_YEAR, departmentId: companies[1].department.id };

  assertHas(await runReport(companies[0].hod, filters), { totalSpendPaise: 0, statusCounts: [], approvalCount: 0 });
  assertHas(await getRegister(backend.context(), companies[0].hod.id, filters), { rows: [] });
});

test("requesters and buyers are refused", async () => {
  for (const caller of [companies[0].requester, companies[0].buyer]) {
    await assert.rejects(runReport(caller, WHOLE_YEAR), { reason: "not-allowed" });
    await assert.rejects(getRegister(backend.context(), caller.id, WHOLE_YEAR), { reason: "not-allowed" });
  }
});

test("a range that ends before it starts is refused", async () => {
  const report = runReport(companies[0].finance, { from: "2027-03-02", to: "2027-03-01" });

  await assert.rejects(report, { reason: "invalid", help: /^to: / });
});

test("the register's amounts add up to the report's spend", async () => {
  const { rows } = await getRegister(backend.context(), companies[0].finance.id, WHOLE_YEAR);

  const registerTotal = rows.reduce((sum, row) => sum + row.actualAmountPaise, 0);
  assert.equal(registerTotal, (await runReport(companies[0].finance, WHOLE_YEAR)).totalSpendPaise);
});

test("days to approval run from the first submission, not from a resubmission", async () => {
  const { requestIn, act, requester, hod, finance } = companies[0];
  const submittedAt = Date.parse("2029-06-01T10:00:00+05:30");
  const sentBack = await requestIn("sent_back", { now: submittedAt });
  const resubmitted = await act("submitRequest", requester, sentBack, {}, submittedAt + 2 * DAY_MS);
  await act("decideRequest", hod, resubmitted, { decision: "approve" }, submittedAt + 3.5 * DAY_MS);

  assertHas(await runReport(finance, { from: "2029-06-04", to: "2029-06-04" }), { averageApprovalDays: 3.5 });
});

test("an order dated before its request was created counts on its order date", async () => {
  const orderDate = "2031-02-10";
  const now = Date.parse("2031-03-10T10:00:00+05:30");
  await companies[0].requestIn("placed", { now, order: { orderDate }, note: "Bought in an emergency" });

  const report = await runReport(companies[0].finance, { from: orderDate, to: orderDate });

  assertHas(report, { totalSpendPaise: 194_950, statusCounts: [], approvalCount: 0 });
});

test("a one-day range includes that day's first and last millisecond in India, and no others", async () => {
  const firstMs = Date.parse("2030-03-05T00:00:00+05:30");
  for (const now of [firstMs - 1, firstMs, firstMs + DAY_MS - 1, firstMs + DAY_MS]) {
    await companies[0].requestIn("hod_approved", { now });
  }

  const report = await runReport(companies[0].finance, { from: "2030-03-05", to: "2030-03-05" });

  assertHas(report, { statusCounts: [{ status: "hod_approved", requestCount: 2 }], approvalCount: 2 });
});
