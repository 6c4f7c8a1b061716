import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { MAX_FLAGGED_ROWS } from "../../domain/reports/model";
import { toStored } from "../../domain/stored";
import { getRegister } from "../../functions/src/reports/register";
import { getReport } from "../../functions/src/reports/report";
import { assertHas } from "../support/assertHas";
import { ownBackend } from "../support/backend";
import { makeCompany, type Company } from "../support/company";

// More than two register pages, and more departments than one query can hold.
const ORDER_COUNT = 2100;
const DEPARTMENT_COUNT = 26;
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

  const template = await company.requestIn("placed", { order: { orderDate: "2026-01-01" } });
  const writer = backend.db.bulkWriter({ throttling: false });
  for (let index = 0; index < ORDER_COUNT; index += 1) {
    const request = {
      ...template,
      id: `order-${index}`,
      searchTerms: [],
      departmentId: departmentIds[index % DEPARTMENT_COUNT],
      estimatedTotalPaise: 1,
      order: { ...template.order, orderDate: `2027-03-0${1 + (index % 3)}`, actualAmountPaise: (index + 1) * 100 },
    };
    writer.create(backend.db.doc(`purchaseRequests/${request.id}`), toStored(request));
  }
  await writer.close();
});
after(backend.wipe);

for (const role of ["finance", "hod"] as const) {
  test(`the ${role} report counts every order once`, async () => {
    const report = await getReport(backend.context(), company[role].id, RANGE);

    assertHas(report, { orderCount: ORDER_COUNT, totalSpendPaise: (100 * ORDER_COUNT * (ORDER_COUNT + 1)) / 2 });
  });

  test(`the ${role} register returns every order once across pages`, async () => {
    const requestIds: string[] = [];
    let cursor = null;
    do {
      const page = await getRegister(backend.context(), company[role].id, { ...RANGE, cursor });
      requestIds.push(...page.rows.map((row) => row.id));
      cursor = page.nextCursor;
    } while (cursor);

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
