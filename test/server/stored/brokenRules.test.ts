import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { ownBackend } from "../../support/backend";
import { migrate, readDocuments, writeDocuments } from "./fixtures";

// Release 1.0.0 accepted data that today's rules refuse.

const backend = ownBackend();
const now = Date.parse("2027-01-20T05:00:00Z");
const documents = readDocuments("1.0.0-company.jsonl");
const findRequest = (status: string) => Object.values(documents).find((document) => document.status === status);
const [placed, shipped, outForDelivery] = ["placed", "shipped", "out_for_delivery"].map(findRequest);

function setOrderId(request, orderId: string) {
  delete documents[`orderIds/${request.order.marketplaceOrderId.toUpperCase()}`];
  documents[`orderIds/${orderId}`] = { id: orderId, ownerId: request.id };
  request.order.marketplaceOrderId = orderId;
}

async function callAsBuyer(name, { id }, getInput: (request) => object) {
  const request = await backend.read("purchaseRequests", id);
  await backend.call(name, { id: request.buyerId }, { id, version: request.version, ...getInput(request) }, now);
  return backend.read("purchaseRequests", id);
}

const correctOrder = (request, fields: object) =>
  callAsBuyer("recordOrder", request, ({ order }) => ({ order: { ...order, ...fields }, note: "Mistyped" }));

before(async () => {
  setOrderId(placed, "OD-123-456");
  setOrderId(shipped, "OD123-456");
  outForDelivery.order.orderDate = "2024-01-08";
  await writeDocuments(backend, documents);
  await migrate(backend);
});
after(backend.wipe);

test("an order dated long before its approval can have another detail corrected", async () => {
  const { order } = await correctOrder(outForDelivery, { sellerName: "Deskworks" });
  assert.deepEqual([order.sellerName, order.orderDate], ["Deskworks", "2024-01-08"]);
});

test("both of two orders whose IDs differ only in dashes can be corrected", async () => {
  for (const request of [placed, shipped]) {
    assert.equal((await correctOrder(request, { sellerName: "Deskworks" })).order.sellerName, "Deskworks");
  }
});

test("an ID that two orders share stays reserved until neither has it", async () => {
  const reuseOrderId = () => correctOrder(outForDelivery, { marketplaceOrderId: "OD123456" });

  await correctOrder(placed, { marketplaceOrderId: "OD-1111111" });
  await assert.rejects(reuseOrderId(), { reason: "order-id-taken" });

  await correctOrder(shipped, { marketplaceOrderId: "OD-2222222" });
  assert.equal((await reuseOrderId()).order.marketplaceOrderId, "OD123456");
});
