import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { Firestore, Query } from "firebase-admin/firestore";
import { applyDerivedFields } from "../../domain/derivedFields";
import { MAX_FLAGGED_ROWS } from "../../domain/reports/model";
import { getRegister } from "../../functions/src/reports/register";
import { getReport } from "../../functions/src/reports/report";
import { updateReportDocuments } from "../../functions/src/reports/updateReportDocuments";
import { transact } from "../../functions/src/store/transact";
import { assertHas } from "../support/assertHas";
import { ownBackend } from "../support/backend";
import { makeCompany, type Company } from "../support/company";
import { createLine } from "../support/records";
import { readWholeRegister } from "../support/reportRecount";

// More than two register pages, and more departments than one query can hold.
const ORDER_COUNT = 2100;
const DEPARTMENT_COUNT = 26;
const BATCH_SIZE = 100;
const RANGE = { from: "2027-03-01", to: "2027-03-31" };

const backend = ownBackend();
let company: Company;

/** Order `index` costs `index + 1` rupees against an estimate of one paisa, so every order is flagged. */
before(async () => {
  company = await makeCompany(backend);
  const departmentIds: string[] = [];
  for (let index = 0; index < DEPARTMENT_COUNT; index += 1) {
    departmentIds.push((await company.addDepartment(`Unit ${index}`, { hodUserId: company.hod.id })).id);
  }

  const template = await company.requestIn("placed", { fields: { lines: [createLine("Pin", 1, 1)] } });
  const createRequest = (index: number) =>
    applyDerivedFields({
      ...template,
      id: `order-${index}`,
      departmentId: departmentIds[index % DEPARTMENT_COUNT],
      orders: [
        { ...template.orders[0], orderDate: `2027-03-0${1 + (index % 3)}`, actualAmountPaise: (index + 1) * 100 },
      ],
    });
  for (let start = 0; start < ORDER_COUNT; start += BATCH_SIZE) {
    await transact(backend.context(), async (store) => {
      for (let index = start; index < start + BATCH_SIZE; index += 1) {
        const request = createRequest(index);
        store.add("purchaseRequests", request);
        updateReportDocuments(store, null, request);
      }
    });
  }
});
after(backend.wipe);

for (const role of ["finance", "hod"] as const) {
  test(`the ${role} report counts every order once`, async () => {
    const report = await getReport(backend.context(), company[role].id, RANGE);

    assertHas(report, { orderCount: ORDER_COUNT, totalSpendPaise: (100 * ORDER_COUNT * (ORDER_COUNT + 1)) / 2 });
  });

  test(`the ${role} register returns every order once across pages`, async () => {
    const requestIds = (await readWholeRegister(backend, company[role], RANGE)).map((row) => row.id);

    assert.equal(requestIds.length, ORDER_COUNT);
    assert.equal(new Set(requestIds).size, ORDER_COUNT);
  });
}

test("the report counts every flagged request and lists only the largest overruns", async () => {
  const { flaggedCount, flaggedRequests } = await getReport(backend.context(), company.finance.id, RANGE);

  assert.equal(flaggedCount, ORDER_COUNT);
  assert.equal(flaggedRequests.length, MAX_FLAGGED_ROWS);
  assert.equal(flaggedRequests[0].id, `order-${ORDER_COUNT - 1}`);
});

test("a report reads one document for each department and month, and only the flagged requests that it lists", async (t) => {
  const getAll = t.mock.method(Firestore.prototype, "getAll");
  const runQuery = t.mock.method(Query.prototype, "get");

  await getReport(backend.context(), company.finance.id, RANGE);

  const snapshots = await Promise.all(runQuery.mock.calls.map((call) => call.result));
  const paths = getAll.mock.calls.flatMap((call) => call.arguments).map(({ path }) => path);
  assert.deepEqual(
    snapshots.map(({ size }) => size),
    [DEPARTMENT_COUNT, MAX_FLAGGED_ROWS],
  );
  assert.equal(paths.filter((path) => path.startsWith("purchaseRequests/")).length, MAX_FLAGGED_ROWS);
});

test("a register page has at most pageSize requests", async () => {
  const { rows } = await getRegister(backend.context(), company.finance.id, { ...RANGE, pageSize: 25 });

  assert.equal(rows.length, 25);
});
