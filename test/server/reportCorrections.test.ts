import assert from "node:assert/strict";
import { after, before, beforeEach, test } from "node:test";
import type { PurchaseRequest, Status } from "../../domain/model";
import { getRegister } from "../../functions/src/reports/register";
import { getReport } from "../../functions/src/reports/report";
import { assertHas } from "../support/assertHas";
import { newId, ownBackend } from "../support/backend";
import { makeCompany, type Company } from "../support/company";
import { createLine } from "../support/records";

const DAY_MS = 86_400_000;
const NOTE = "The seller ran short";

const backend = ownBackend();
let company: Company;
/** Each test has a year of its own. */
let year = 2030;

before(async () => {
  company = await makeCompany(backend);
});
beforeEach(() => {
  year += 1;
});
after(backend.wipe);

const getTime = (monthAndDay: string) => Date.parse(`${year}-${monthAndDay}T10:00:00+05:30`);
const getRange = (from = "01-01", to = "12-31") => ({ from: `${year}-${from}`, to: `${year}-${to}` });
const runReport = (range = getRange()) => getReport(backend.context(), company.finance.id, range);
const runRegister = (input = {}) => getRegister(backend.context(), company.finance.id, { ...getRange(), ...input });

/** A request for ₹1,949.50 whose every step is taken on 10 March. */
const createRequest = (status: Status, options = {}) =>
  company.requestIn(status, { now: getTime("03-10"), ...options });

function runBuyerCommand(name, request: PurchaseRequest, input = {}, monthAndDay = "03-10") {
  const defaults = { marketplaceOrderId: request.order?.marketplaceOrderId, note: NOTE };
  return company.act(name, company.buyer, request, { ...defaults, ...input }, getTime(monthAndDay));
}

const addOrder = (request: PurchaseRequest, actualAmountPaise: number) =>
  runBuyerCommand("addOrder", request, { order: company.orderFields({ actualAmountPaise }, getTime("03-10")) });

const refundInApril = (request: PurchaseRequest) =>
  runBuyerCommand(
    "recordRefund",
    request,
    { refundId: newId(), amountPaise: 40_000, refundDate: `${year}-04-02` },
    "04-02",
  );

const listAmounts = async () => (await runRegister()).rows.map((row) => [row.type, row.actualAmountPaise]);

const overwriteMarchTotal = (field: string, value: number) =>
  backend.db.doc(`reportTotals/${company.department.id}_${year}-03`).update(`sums.wholeMonth.${field}`, value);

test("a refund lowers its own month's spend, and leaves the order's month alone", async () => {
  await refundInApril(await createRequest("closed"));

  assert.deepEqual((await runReport()).spendByMonth, [
    { month: `${year}-03`, orderCount: 1, spendPaise: 194_950 },
    { month: `${year}-04`, orderCount: 0, spendPaise: -40_000 },
  ]);
});

test("a removed refund leaves nothing in its month", async () => {
  const request = await refundInApril(await createRequest("closed"));
  await runBuyerCommand("removeRefund", request, { refundId: request.refunds[0].refundId }, "04-03");

  assertHas(await runReport(getRange("04-01", "04-30")), { spendByDepartment: [], spendByCostCentre: [] });
  assert.deepEqual(await listAmounts(), [["order", 194_950]]);
});

test("the register has a row for each order and refund, and a row of 0 for a cancelled order", async () => {
  const split = await addOrder(await createRequest("placed"), 90_000);
  await refundInApril(await runBuyerCommand("cancelOrder", split));

  assert.deepEqual(await listAmounts(), [
    ["cancelled_order", 0],
    ["order", 90_000],
    ["refund", -40_000],
  ]);
});

test("a register page keeps a request's rows of one day together, and the next page follows them", async () => {
  await refundInApril(await addOrder(await createRequest("placed"), 90_000));

  const firstPage = await runRegister({ pageSize: 1 });
  const secondPage = await runRegister({ pageSize: 1, cursor: firstPage.nextCursor });

  const types = [firstPage, secondPage].map(({ rows }) => rows.map((row) => row.type));
  assert.deepEqual(types, [["order", "order"], ["refund"]]);
  assert.equal(secondPage.nextCursor, null);
});

test("a cancelled order counts neither as spend nor as an order", async () => {
  await runBuyerCommand("cancelOrder", await createRequest("placed"));

  assertHas(await runReport(), { totalSpendPaise: 0, orderCount: 0, spendByDepartment: [] });
});

test("an order of ₹0.00 counts as an order", async () => {
  await addOrder(await createRequest("placed"), 0);

  assertHas(await runReport(), { totalSpendPaise: 194_950, orderCount: 2 });
});

test("correcting an order's date and amount moves its spend", async () => {
  const request = await createRequest("closed");
  const order = { ...request.orders[0], orderDate: `${year}-02-27`, actualAmountPaise: 61_250 };
  await runBuyerCommand("recordOrder", request, { order });

  assert.deepEqual((await runReport()).spendByMonth, [{ month: `${year}-02`, orderCount: 1, spendPaise: 61_250 }]);
});

test("the register names a request's marks", async () => {
  const request = await createRequest("closed");
  await runBuyerCommand("recordOrder", request, { order: { ...request.orders[0], orderDate: `${year}-03-09` } });

  const { rows } = await runRegister();

  assert.deepEqual(
    rows.map((row) => row.marks),
    [["Ordered before approval", "Corrected after closing"]],
  );
});

test("orders that together exceed 110% flag their request once, with their combined cost", async () => {
  await addOrder(await createRequest("placed"), 20_000);

  const { flaggedCount, flaggedRequests } = await runReport();

  assert.equal(flaggedCount, 1);
  assert.deepEqual(
    flaggedRequests.map((row) => row.actualAmountPaise),
    [214_950],
  );
});

test("cancelling the order that exceeded 110% clears the flag", async () => {
  await runBuyerCommand("cancelOrder", await addOrder(await createRequest("placed"), 20_000));

  assertHas(await runReport(), { flaggedCount: 0, flaggedRequests: [] });
});

test("an undone approval no longer counts", async () => {
  await company.act("undoDecision", company.hod, await createRequest("hod_approved"), {}, getTime("03-11"));

  assertHas(await runReport(), { approvalCount: 0, averageApprovalDays: null });
});

test("after a return, only the later approval counts", async () => {
  const { act, requester, hod } = company;
  const returned = await runBuyerCommand("returnRequest", await createRequest("with_buyer"), { remarks: NOTE });
  const resubmitted = await act("submitRequest", requester, returned, {}, getTime("03-11"));
  await act("decideRequest", hod, resubmitted, { decision: "approve" }, getTime("03-10") + 4 * DAY_MS);

  assertHas(await runReport(), { approvalCount: 1, averageApprovalDays: 4 });
});

test("a repeated call adds to the totals once", async () => {
  const request = await createRequest("with_buyer");
  const input = { opId: newId(), order: company.orderFields({}, getTime("03-10")) };
  await Promise.all([1, 2, 3].map(() => runBuyerCommand("recordOrder", request, input)));

  assertHas(await runReport(), { totalSpendPaise: 194_950, orderCount: 1 });
});

test("simultaneous orders in one department and month all count, and none is retried", async (t) => {
  const requests: PurchaseRequest[] = [];
  for (let index = 0; index < 8; index += 1) requests.push(await createRequest("with_buyer"));
  const getAll = t.mock.method(backend.db, "getAll");

  await Promise.all(
    requests.map((request) =>
      runBuyerCommand("recordOrder", request, { order: company.orderFields({}, getTime("03-10")) }),
    ),
  );

  // Each attempt reads its caller.
  const attempts = getAll.mock.calls.filter((call) => call.arguments.some(({ id }) => id === company.buyer.id));
  assert.equal(attempts.length, 8);
  assertHas(await runReport(), { totalSpendPaise: 8 * 194_950, orderCount: 8 });
});

test("a comment writes no report document", async () => {
  const request = await createRequest("placed");
  const totals = backend.db.doc(`reportTotals/${company.department.id}_${year}-03`);
  const { updateTime } = await totals.get();

  await runBuyerCommand("addComment", request, { text: "On its way" });

  assert.ok((await totals.get()).updateTime.isEqual(updateTime));
});

test("spend beyond the safe integers is refused, and is exact again once it is back within them", async () => {
  const lines = Array.from({ length: 50 }, () => createLine("Turbine", 9999, 999_999_999));
  const order = { actualAmountPaise: 499_949_999_500_049 };
  const requests: PurchaseRequest[] = [];
  for (let index = 0; index < 19; index += 1)
    requests.push(await createRequest("placed", { fields: { lines }, order }));
  await assert.rejects(runReport(), { reason: "sum-too-large" });

  await runBuyerCommand("cancelOrder", requests[0]);

  assertHas(await runReport(), { totalSpendPaise: 8_999_099_991_000_882 });
});

// Storing 100,001 orders would take minutes, so these tests overwrite the stored count.

test("an export of more than 100,000 rows is refused", async () => {
  await createRequest("placed");
  await overwriteMarchTotal("registerRowCount", 100_001);

  await assert.rejects(runRegister(), { reason: "report-too-large" });
});

test("the export limit applies neither to a report nor to a page for the screen", async () => {
  await createRequest("placed");
  await overwriteMarchTotal("registerRowCount", 100_001);

  assertHas(await runReport(), { totalSpendPaise: 194_950 });
  assertHas(await runRegister({ pageSize: 25 }), { totalSpendPaise: 194_950 });
});

test("a renamed department has its present name in the report and in the register", async () => {
  await createRequest("placed");
  await company.change("departments", company.department, { name: "Product Engineering" });

  const [{ spendByDepartment }, { rows }] = await Promise.all([runReport(), runRegister()]);

  assert.deepEqual([spendByDepartment[0].name, rows[0].departmentName], ["Product Engineering", "Product Engineering"]);
});
