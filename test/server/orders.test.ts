import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { addDays, getDay } from "../../domain/days";
import type { OrderDetails, PurchaseRequest } from "../../domain/model";
import { assertHas } from "../support/assertHas";
import { ownBackend } from "../support/backend";
import { makeCompany, type Company } from "../support/company";

const NOTE = "Copied from the wrong mail";

const backend = ownBackend();
let company: Company;

before(async () => {
  company = await makeCompany(backend);
});
after(backend.wipe);

function saveOrder(request: PurchaseRequest, changed: Partial<OrderDetails>, note?: string) {
  const order = company.orderFields({ ...request.order, ...changed });
  return company.act("recordOrder", company.buyer, request, { order, note });
}

test("a pasted order ID is tidied, and the seller and invoice are kept exactly", async () => {
  const exact = { sellerName: "M/s. R&K (India)", invoiceRef: "INV/26-27/0042" };
  const request = await company.requestIn("with_buyer");
  const placed = await saveOrder(request, { ...exact, marketplaceOrderId: " Order # \u200e408–1234567–1234567 " });

  assert.equal(placed.status, "placed");
  assertHas(placed.order, { ...exact, marketplaceOrderId: "408-1234567-1234567", deliveredAt: null });
});

test("delivery may be expected on the day of the order, but not before it", async () => {
  const request = await company.requestIn("with_buyer");
  const orderDate = getDay(request.approvedAt);
  const saveExpectedDate = (expectedDeliveryDate: string) => saveOrder(request, { orderDate, expectedDeliveryDate });

  await assert.rejects(saveExpectedDate(addDays(orderDate, -1)), {
    reason: "invalid",
    help: /on or after the order date/,
  });
  assertHas(await saveExpectedDate(orderDate), { status: "placed" });
});

test("on an estimate of ₹1,000.00, ₹1,100.00 needs no note and ₹1,100.01 needs one", async () => {
  const lines = [{ id: "pens", description: "Pens", itemUrl: null, quantity: 10, unitEstimatePaise: 10_000 }];
  const assigned = () => company.requestIn("with_buyer", { fields: { lines } });
  assertHas(await saveOrder(await assigned(), { actualAmountPaise: 110_000 }), { status: "placed" });

  const dearer = await assigned();
  await assert.rejects(saveOrder(dearer, { actualAmountPaise: 110_001 }), { reason: "note-required", help: /110%/ });
  await saveOrder(dearer, { actualAmountPaise: 110_001 }, "The price rose");
  assertHas((await backend.timeline(dearer)).at(-1), { action: "record_order", remarks: "The price rose" });
});

test("a correction keeps the old and new values, and releases the order ID that it replaces", async () => {
  const shipped = await company.requestIn("shipped", { order: { marketplaceOrderId: "OD11111" } });
  const other = await company.requestIn("with_buyer");
  await assert.rejects(saveOrder(other, { marketplaceOrderId: "od11111" }), { message: "Order ID already recorded" });

  await saveOrder(shipped, { marketplaceOrderId: "OD22222" }, NOTE);
  assertHas((await backend.timeline(shipped)).at(-1), {
    action: "correct_order",
    toStatus: "shipped",
    remarks: NOTE,
    changes: [{ type: "field", field: "marketplaceOrderId", from: "OD11111", to: "OD22222" }],
  });
  assertHas(await saveOrder(other, { marketplaceOrderId: "od11111" }), { status: "placed" });
});

test("an order ID stays reserved when only its letter case is corrected", async () => {
  const placed = await company.requestIn("placed", { order: { marketplaceOrderId: "od33333" } });
  const other = await company.requestIn("placed");
  await saveOrder(placed, { marketplaceOrderId: "OD33333" }, NOTE);

  await backend.assertUnchangedBy(() =>
    assert.rejects(saveOrder(other, { marketplaceOrderId: "OD33333" }, NOTE), { reason: "order-id-taken" }),
  );
});

test("a correction that changes nothing writes nothing", async () => {
  const placed = await company.requestIn("placed");
  await backend.assertUnchangedBy(() => saveOrder(placed, {}, NOTE));
});

test("after closing a mistyped amount is corrected with a note, and the proof of delivery stays", async () => {
  const closed = await company.requestIn("closed");
  const corrected = await saveOrder(closed, { actualAmountPaise: 61_250 }, NOTE);

  assertHas(corrected, { status: "closed", closedAt: closed.closedAt, paidPaise: 61_250 });
  assert.deepEqual(corrected.order, { ...closed.order, actualAmountPaise: 61_250 });
});

test("a missing invoice reference is added without a note, even above 110%", async () => {
  const closed = await company.requestIn("closed", { order: { actualAmountPaise: 900_000 }, note: "The price rose" });
  assertHas((await saveOrder(closed, { invoiceRef: "INV-7" })).order, { invoiceRef: "INV-7" });
});

test("changing a recorded invoice reference needs a note", async () => {
  const closed = await company.requestIn("closed", { order: { invoiceRef: "INV-7" } });
  await assert.rejects(saveOrder(closed, { invoiceRef: "INV-8" }), { reason: "note-required" });
});

test("a buyer who takes over replaces the first, who is told", async () => {
  const { requester, hod, buyer, otherBuyer, act } = company;
  const taken = await act("assignBuyer", otherBuyer, await company.requestIn("placed"), { note: "Imran is on leave" });
  const event = (await backend.timeline(taken)).at(-1);
  assertHas(event, { action: "take_over", recipientIds: [requester.id, hod.id, buyer.id] });

  await assert.rejects(act("updateStatus", buyer, taken, { status: "shipped" }), { reason: "not-allowed" });
  assertHas(await act("updateStatus", otherBuyer, taken, { status: "shipped" }), { buyerName: otherBuyer.displayName });
});

test("the requester confirms delivery once, which lets the buyer close", async () => {
  const { requester, buyer, act } = company;
  const now = Date.parse("2027-03-05T05:00:00Z");
  const confirmed = await act("confirmDelivery", requester, await company.requestIn("delivered", { now }), {}, now + 1);
  assertHas(confirmed.order, {
    deliveredAt: now,
    deliveredMarkedByName: buyer.displayName,
    deliveredConfirmedBy: requester.id,
    deliveredConfirmedAt: now + 1,
  });

  await assert.rejects(act("confirmDelivery", requester, confirmed), { reason: "already-confirmed" });
  const closed = await act("updateStatus", buyer, confirmed, { status: "closed" }, now + 2);
  assertHas(closed, { status: "closed", closedAt: now + 2 });
});
