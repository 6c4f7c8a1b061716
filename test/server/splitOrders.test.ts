import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { addDays } from "../../domain/days";
import type { OrderDetails, PurchaseRequest } from "../../domain/model";
import { assertHas } from "../support/assertHas";
import { ownBackend } from "../support/backend";
import { makeCompany, type Company } from "../support/company";
import { getRefundInput, newOrderId } from "../support/records";

const note = "The seller split the cart";

const backend = ownBackend();
let company: Company;

before(async () => {
  company = await makeCompany(backend);
});
after(backend.wipe);

const addOrder = (request: PurchaseRequest, fields: Partial<OrderDetails> = {}, orderNote?: string) =>
  company.act("addOrder", company.buyer, request, {
    order: company.orderFields({ actualAmountPaise: 5_000, ...fields }),
    note: orderNote,
  });

const recordOrder = (request: PurchaseRequest, order: OrderDetails, replacesOrderId?: string) =>
  company.act("recordOrder", company.buyer, request, { order, replacesOrderId, note });

const cancelOrder = (request: PurchaseRequest, marketplaceOrderId = request.order.marketplaceOrderId) =>
  company.act("cancelOrder", company.buyer, request, { marketplaceOrderId, note });

/** Two placed requests whose order IDs differ only in dashes, as the migration leaves them. */
async function createTwinRequests() {
  const [owner, other] = [await company.requestIn("placed"), await company.requestIn("placed")];
  const marketplaceOrderId = owner.order.marketplaceOrderId.replaceAll("-", "");
  await backend.db.doc(`orderIds/${marketplaceOrderId}`).update({ otherOwnerIds: [other.id] });
  await backend.db.doc(`purchaseRequests/${other.id}`).update({
    orders: [{ ...other.orders[0], marketplaceOrderId }],
    "order.marketplaceOrderId": marketplaceOrderId,
  });
  return { owner, twin: await company.reload(other) };
}

test("another order adds to what was paid, and `order` stays the first", async () => {
  const shipped = await company.requestIn("shipped");
  assertHas(await addOrder(shipped), { paidPaise: 199_950, order: shipped.order });
});

test("a request is due with its last parcel", async () => {
  const placed = await company.requestIn("placed");
  const expectedDeliveryDate = addDays(placed.dueDate, 3);
  assertHas(await addOrder(await addOrder(placed, { expectedDeliveryDate })), { dueDate: expectedDeliveryDate });
});

test("the 110% test adds up the standing orders", async () => {
  const placed = await company.requestIn("placed");
  await assert.rejects(addOrder(placed, { actualAmountPaise: 19_496 }), { reason: "note-required", help: /110%/ });
  assertHas(await addOrder(placed, { actualAmountPaise: 19_495 }), { paidPaise: 214_445 });
});

test("the 110% test ignores refunds", async () => {
  const placed = await company.requestIn("placed");
  const refunded = await company.act("recordRefund", company.buyer, placed, getRefundInput(placed));
  await assert.rejects(addOrder(refunded, { actualAmountPaise: 19_496 }), { reason: "note-required", help: /110%/ });
});

test("the 110% test ignores a cancelled order", async () => {
  const request = await cancelOrder(await company.requestIn("placed"));
  const reordered = await company.act("recordOrder", company.buyer, request, { order: company.orderFields() });
  assertHas(reordered, { status: "placed", paidPaise: 194_950 });
});

test("an order of ₹0.00 is recorded only with a note", async () => {
  const placed = await company.requestIn("placed");
  await assert.rejects(addOrder(placed, { actualAmountPaise: 0 }), { reason: "note-required", help: /costs nothing/ });
  assertHas((await addOrder(placed, { actualAmountPaise: 0 }, "Free replacement")).orders[1], { actualAmountPaise: 0 });
});

test("a request holds 20 orders", async () => {
  let request = await company.requestIn("placed");
  while (request.orders.length < 20) request = await addOrder(request, { actualAmountPaise: 1 });
  await assert.rejects(addOrder(request), { reason: "too-many-orders" });
});

test("an order ID is taken whatever its letter case and dashes, and the refusal names its request", async () => {
  const owner = await addOrder(await company.requestIn("placed"), { marketplaceOrderId: "OD-555-01" });
  await assert.rejects(addOrder(await company.requestIn("placed"), { marketplaceOrderId: "od55501" }), {
    message: "Order ID already recorded",
    help: `It is on ${owner.number}.`,
  });
});

test("one request cannot hold an order ID twice", async () => {
  const placed = await company.requestIn("placed");
  const { marketplaceOrderId } = placed.order;
  await assert.rejects(addOrder(placed, { marketplaceOrderId }), { reason: "order-id-taken" });
});

test("`replacesOrderId` corrects that order and no other", async () => {
  const request = await addOrder(await company.requestIn("placed"));
  const [first, second] = request.orders;
  const corrected = { ...second, marketplaceOrderId: newOrderId() };
  assertHas(await recordOrder(request, corrected, second.marketplaceOrderId), { orders: [first, corrected] });
});

test("a cancelled order stays on the request, and `order` becomes the next that stands", async () => {
  const request = await addOrder(await company.requestIn("shipped"));
  const [first, second] = request.orders;
  const changed = await cancelOrder(request);

  assertHas(changed, {
    status: "shipped",
    paidPaise: 5_000,
    orders: [{ ...first, cancelledAt: changed.updatedAt }, second],
  });
  assertHas(changed.order, { marketplaceOrderId: second.marketplaceOrderId });
});

test("cancelling the last order leaves the request with its buyer and no `order`", async () => {
  const request = await cancelOrder(await company.requestIn("shipped"));
  assertHas(request, { status: "with_buyer", buyerId: company.buyer.id, order: null, paidPaise: null, dueDate: null });
});

test("a cancelled order keeps its ID reserved", async () => {
  const request = await cancelOrder(await company.requestIn("placed"));
  await assert.rejects(recordOrder(request, request.orders[0]), { reason: "order-id-taken" });
});

test("a cancelled order can be neither corrected nor cancelled again", async () => {
  const request = await cancelOrder(await addOrder(await company.requestIn("placed")));
  const { marketplaceOrderId } = request.orders[0];

  await assert.rejects(recordOrder(request, company.orderFields(), marketplaceOrderId), { reason: "order-not-found" });
  await assert.rejects(cancelOrder(request, marketplaceOrderId), { reason: "order-not-found" });
});

test("a stored twin of another request's order ID does not block a correction", async () => {
  const { twin } = await createTwinRequests();
  assertHas((await recordOrder(twin, { ...twin.order, sellerName: "Northline" })).order, { sellerName: "Northline" });
});

test("an order ID stays reserved for its twin when the first owner corrects it", async () => {
  const { owner, twin } = await createTwinRequests();
  const corrected = await recordOrder(owner, { ...owner.order, marketplaceOrderId: newOrderId() });
  await assert.rejects(recordOrder(corrected, owner.order), { help: `It is on ${twin.number}.` });
});
