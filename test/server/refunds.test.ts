import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import type { OrderDetails, PurchaseRequest, Refund } from "../../domain/model";
import { assertHas } from "../support/assertHas";
import { ownBackend } from "../support/backend";
import { makeCompany, type Company } from "../support/company";
import { times } from "../support/races";
import { getRefundInput, newOrderId } from "../support/records";

const MARCH_5 = Date.parse("2027-03-05T05:00:00Z");
const MARCH_9 = Date.parse("2027-03-09T05:00:00Z");
const note = "Entered by mistake";

const backend = ownBackend();
let company: Company;

before(async () => {
  company = await makeCompany(backend);
});
after(backend.wipe);

/** One order of ₹1,949.50, dated 5 March. Every later step is on 9 March. */
const createPlacedRequest = () => company.requestIn("placed", { now: MARCH_5 });

const recordRefund = (request: PurchaseRequest, fields?: Partial<Refund>) =>
  company.act("recordRefund", company.buyer, request, getRefundInput(request, fields), MARCH_9);

const removeRefund = (request: PurchaseRequest, refundId: string) =>
  company.act("removeRefund", company.buyer, request, { refundId, note }, MARCH_9);

const correctOrder = (request: PurchaseRequest, fields: Partial<OrderDetails>) =>
  company.act("recordOrder", company.buyer, request, { order: { ...request.order, ...fields }, note }, MARCH_9);

test("a refund lowers what was paid and leaves the order's amount alone", async () => {
  const request = await createPlacedRequest();
  assertHas(await recordRefund(request), { paidPaise: 184_950, order: request.order });
});

test("a removed refund no longer counts", async () => {
  const refunded = await recordRefund(await createPlacedRequest(), { refundId: "first" });
  assertHas(await removeRefund(refunded, "first"), { paidPaise: 194_950, refunds: [] });
});

test("a removed refund's order, amount and date stay on the timeline", async () => {
  const request = await removeRefund(await recordRefund(await createPlacedRequest(), { refundId: "first" }), "first");
  assertHas((await backend.timeline(request)).at(-1), {
    marketplaceOrderId: request.order.marketplaceOrderId,
    changes: [
      { type: "field", field: "refundPaise", from: 10_000, to: null },
      { type: "field", field: "refundDate", from: "2027-03-05", to: null },
    ],
  });
});

test("an order's refunds can add up to its amount and no further", async () => {
  const request = await recordRefund(await createPlacedRequest());
  await assert.rejects(recordRefund(request, { amountPaise: 184_951 }), {
    reason: "refunds-exceed-order",
    help: /₹1,849\.50/,
  });
  assertHas(await recordRefund(request, { amountPaise: 184_950 }), { paidPaise: 0 });
});

test("a refund is limited by its own order, not by the request's total", async () => {
  const order = company.orderFields({ actualAmountPaise: 5_000 }, MARCH_5);
  const request = await company.act("addOrder", company.buyer, await createPlacedRequest(), { order }, MARCH_9);
  const refund = { marketplaceOrderId: order.marketplaceOrderId, amountPaise: 5_001 };
  await assert.rejects(recordRefund(request, refund), { reason: "refunds-exceed-order" });
});

test("an order cannot be corrected to less than its refunds", async () => {
  const request = await recordRefund(await createPlacedRequest());
  await assert.rejects(correctOrder(request, { actualAmountPaise: 9_999 }), { reason: "refunds-exceed-order" });
  assertHas(await correctOrder(request, { actualAmountPaise: 10_000 }), { paidPaise: 0 });
});

test("an order cannot be corrected to a date after its refund", async () => {
  const request = await recordRefund(await createPlacedRequest());
  await assert.rejects(correctOrder(request, { orderDate: "2027-03-06" }), { reason: "order-date-after-refund" });
});

test("a refund follows its order to a corrected ID", async () => {
  const marketplaceOrderId = newOrderId();
  const request = await correctOrder(await recordRefund(await createPlacedRequest()), { marketplaceOrderId });
  assertHas(request.refunds[0], { marketplaceOrderId });
});

test("a refund finds its order without the dashes, and stores the order's own ID", async () => {
  const request = await createPlacedRequest();
  const { marketplaceOrderId } = request.order;
  const refunded = await recordRefund(request, { marketplaceOrderId: marketplaceOrderId.replaceAll("-", "") });
  assertHas(refunded.refunds[0], { marketplaceOrderId });
});

test("an order with a refund cannot be cancelled", async () => {
  const request = await recordRefund(await createPlacedRequest());
  const input = { marketplaceOrderId: request.order.marketplaceOrderId, note };
  await assert.rejects(company.act("cancelOrder", company.buyer, request, input), { reason: "order-has-refund" });
});

test("a refund may be dated today", async () => {
  const request = await recordRefund(await createPlacedRequest(), { refundDate: "2027-03-09" });
  assertHas(request.refunds[0], { refundDate: "2027-03-09" });
});

for (const [description, fields, reason] of [
  ["dated before its order", { refundDate: "2027-03-04" }, "refund-date-before-order"],
  ["dated tomorrow", { refundDate: "2027-03-10" }, "refund-date-in-future"],
  ["of ₹0.00", { amountPaise: 0 }, "invalid"],
  ["of an order that the request does not have", { marketplaceOrderId: "OD99999" }, "order-not-found"],
] as const) {
  test(`a refund ${description} is refused`, async () => {
    await assert.rejects(recordRefund(await createPlacedRequest(), fields), { reason });
  });
}

test("a `refundId` is recorded once", async () => {
  const request = await recordRefund(await createPlacedRequest(), { refundId: "first" });
  await assert.rejects(recordRefund(request, { refundId: "first" }), { reason: "refund-id-taken" });
});

test("an unknown refund cannot be removed", async () => {
  await assert.rejects(removeRefund(await createPlacedRequest(), "first"), { reason: "refund-not-found" });
});

test("a request holds 50 refunds", async () => {
  const request = await createPlacedRequest();
  const refunds = times(49, () => getRefundInput(request, { amountPaise: 1 }));
  await backend.db.doc(`purchaseRequests/${request.id}`).update({ refunds });
  await assert.rejects(recordRefund(await recordRefund(request)), { reason: "too-many-refunds" });
});
