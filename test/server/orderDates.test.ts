import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import type { OrderDetails, PurchaseRequest } from "../../domain/model";
import { assertHas } from "../support/assertHas";
import { ownBackend } from "../support/backend";
import { makeCompany, type Company } from "../support/company";

// The first moments of 9 and 12 January in India, while it is still the day before in UTC.
const APPROVED_AT = Date.parse("2027-01-08T18:30:00Z");
const NOW = Date.parse("2027-01-11T18:30:00Z");
const NOTE = "Ordered in an emergency";

const backend = ownBackend();
let company: Company;

before(async () => {
  company = await makeCompany(backend);
});
after(backend.wipe);

async function recordOrderOn(orderDate: string, note?: string) {
  const request = await company.requestIn("with_buyer", { now: APPROVED_AT });
  return company.act("recordOrder", company.buyer, request, { order: company.orderFields({ orderDate }), note }, NOW);
}

const correctOrder = (request: PurchaseRequest, fields: Partial<OrderDetails>, note?: string) =>
  company.act("recordOrder", company.buyer, request, { order: { ...request.order, ...fields }, note }, NOW);

for (const orderDate of ["2027-01-09", "2027-01-12"]) {
  test(`an order dated ${orderDate}, from the day of approval to today, needs no note`, async () => {
    assertHas((await recordOrderOn(orderDate)).order, { orderDate });
  });
}

for (const orderDate of ["2027-01-08", "2026-12-10"]) {
  test(`an order dated ${orderDate}, up to 30 days before the approval, is recorded only with a note`, async () => {
    await assert.rejects(recordOrderOn(orderDate), { reason: "note-required", help: /before the approval/ });
    assertHas((await recordOrderOn(orderDate, NOTE)).order, { orderDate });
  });
}

for (const [orderDate, reason] of [
  ["2026-12-09", "order-date-too-early"],
  ["2026-01-08", "order-date-too-early"],
  ["2027-01-13", "order-date-in-future"],
  ["2099-01-09", "order-date-in-future"],
]) {
  test(`an order dated ${orderDate} is refused with ${reason}`, () =>
    assert.rejects(recordOrderOn(orderDate, NOTE), { reason }));
}

test("another order's date is checked too", async () => {
  const request = await company.requestIn("placed", { now: APPROVED_AT });
  const input = { order: company.orderFields({ orderDate: "2027-01-13" }), note: NOTE };
  await assert.rejects(company.act("addOrder", company.buyer, request, input, NOW), { reason: "order-date-in-future" });
});

test("an order cannot be corrected to a date after the day of delivery", async () => {
  const request = await company.requestIn("delivered", { now: APPROVED_AT });
  await assert.rejects(correctOrder(request, { orderDate: "2027-01-10" }, NOTE), {
    reason: "order-date-after-delivery",
  });
});

test("a stored date that breaks these rules does not block adding the invoice reference", async () => {
  const request = await company.requestIn("closed", { now: APPROVED_AT });
  const orderDate = "2026-01-08";
  await backend.db.doc(`purchaseRequests/${request.id}`).update({ orders: [{ ...request.orders[0], orderDate }] });

  assertHas((await correctOrder(request, { orderDate, invoiceRef: "INV-7" })).order, {
    orderDate,
    invoiceRef: "INV-7",
  });
});
