import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { getAuditMarks } from "../../domain/auditMarks";
import { addDays, DAY_MS, getDay } from "../../domain/days";
import type { OrderDetails, Status } from "../../domain/model";
import { ownBackend } from "../support/backend";
import { makeCompany, type Company } from "../support/company";

const note = "Agreed by phone";

const backend = ownBackend();
let company: Company;

before(async () => {
  company = await makeCompany(backend);
});
after(backend.wipe);

async function correctOrderIn(status: Status, fields: Partial<OrderDetails>) {
  const request = await company.requestIn(status);
  return company.act("recordOrder", company.buyer, request, { order: { ...request.order, ...fields }, note });
}

test("an ordinary closed purchase has no audit mark", async () => {
  assert.deepEqual(getAuditMarks(await company.requestIn("closed")), []);
});

test("an order dated before the day of approval is marked", async () => {
  const request = await company.requestIn("placed", { order: { orderDate: addDays(getDay(Date.now()), -1) }, note });
  assert.deepEqual(getAuditMarks(request), ["Ordered before approval"]);
});

test("an order that the requester recorded stays marked after another buyer takes over", async () => {
  const { act, addPerson, buyer, department } = company;
  const gurpreet = await addPerson("Gurpreet", ["requester", "buyer"], department.id);
  const assigned = await act("assignBuyer", gurpreet, await company.requestIn("hod_approved", { by: gurpreet }));
  const placed = await act("recordOrder", gurpreet, assigned, { order: company.orderFields() });

  assert.deepEqual(getAuditMarks(await act("assignBuyer", buyer, placed, { note })), ["Bought by its requester"]);
});

test("a request closed without a confirmation is marked", async () => {
  const request = await company.requestIn("delivered");
  const closed = await company.act(
    "updateStatus",
    company.buyer,
    request,
    { status: "closed" },
    request.updatedAt + 7 * DAY_MS,
  );
  assert.deepEqual(getAuditMarks(closed), ["Closed unconfirmed"]);
});

test("a correction after closing is marked", async () => {
  assert.deepEqual(getAuditMarks(await correctOrderIn("closed", { sellerName: "Northline" })), [
    "Corrected after closing",
  ]);
});

test("a correction before closing is not marked", async () => {
  assert.deepEqual(getAuditMarks(await correctOrderIn("delivered", { sellerName: "Northline" })), []);
});

test("adding a missing invoice reference after closing is not marked", async () => {
  assert.deepEqual(getAuditMarks(await correctOrderIn("closed", { invoiceRef: "INV-7" })), []);
});
