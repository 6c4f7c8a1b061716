import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { DAY_MS } from "../../domain/days";
import type { PurchaseRequest } from "../../domain/model";
import { closeOverdue } from "../../functions/src/records/closeOverdue";
import { assertHas } from "../support/assertHas";
import { ownBackend } from "../support/backend";
import { makeCompany, type Company } from "../support/company";

const note = "Not received";

const backend = ownBackend();
let company: Company;

before(async () => {
  company = await makeCompany(backend);
});
after(backend.wipe);

const reportProblem = (request: PurchaseRequest) => company.act("reportProblem", company.requester, request, { note });
const createProblemRequest = async () => reportProblem(await company.requestIn("delivered"));
const undoStatus = (request: PurchaseRequest) => company.act("undoStatus", company.buyer, request, { note });
const updateStatus = (request: PurchaseRequest, status: string, now?: number) =>
  company.act("updateStatus", company.buyer, request, { status, note }, now);
const cancelFirstOrder = (request: PurchaseRequest) =>
  company.act("cancelOrder", company.buyer, request, { marketplaceOrderId: request.order.marketplaceOrderId, note });
const createConfirmedRequest = async () =>
  company.act("confirmDelivery", company.requester, await company.requestIn("delivered"));

test("a reported problem removes the proof of delivery", async () => {
  assertHas((await createProblemRequest()).order, { deliveredAt: null, deliveredMarkedByName: null });
});

test("the buyer and the approver are told of a problem", async () => {
  const events = await backend.timeline(await createProblemRequest());
  assertHas(events.at(-1), { remarks: note, recipientIds: [company.hod.id, company.buyer.id] });
});

test("a problem stays marked while the replacement is on its way", async () => {
  const shipped = await updateStatus(await createProblemRequest(), "shipped");
  assert.equal(shipped.hasProblem, true);
  assertHas(shipped.problem, { byName: company.requester.displayName, note });
});

test("delivering again clears the problem", async () => {
  assertHas(await updateStatus(await createProblemRequest(), "delivered"), { problem: null, hasProblem: false });
});

test("undoing that delivery brings the problem back", async () => {
  const request = await createProblemRequest();
  assertHas(await undoStatus(await updateStatus(request, "delivered")), { problem: request.problem, hasProblem: true });
});

test("only cancelling the last order clears the problem", async () => {
  const order = company.orderFields({ actualAmountPaise: 100 });
  const withOneLeft = await cancelFirstOrder(
    await company.act("addOrder", company.buyer, await createProblemRequest(), { order }),
  );

  assert.deepEqual([withOneLeft.hasProblem, (await cancelFirstOrder(withOneLeft)).hasProblem], [true, false]);
});

test("the hourly job does not close a request with a problem", async () => {
  const request = await createProblemRequest();
  await closeOverdue(backend.context(request.updatedAt + 30 * DAY_MS));
  assertHas(await company.reload(request), { status: "placed" });
});

test("delivering again starts the 7 days afresh", async () => {
  const request = await createProblemRequest();
  const deliveredAt = request.updatedAt + 5 * DAY_MS;
  const delivered = await updateStatus(request, "delivered", deliveredAt);

  await assert.rejects(updateStatus(delivered, "closed", deliveredAt + 7 * DAY_MS - 1), {
    reason: "too-early-to-close",
  });
});

test("undoing a delivery straight from placed goes back to placed, without its proof", async () => {
  const placed = await company.requestIn("placed");
  assertHas(await undoStatus(await updateStatus(placed, "delivered")), { status: "placed", order: placed.order });
});

test("steps are undone one by one back to placed", async () => {
  const outForDelivery = await undoStatus(await company.requestIn("delivered"));
  const shipped = await undoStatus(outForDelivery);
  const placed = await undoStatus(shipped);
  assert.deepEqual([outForDelivery.status, shipped.status, placed.status], ["out_for_delivery", "shipped", "placed"]);
});

test("a confirmed delivery cannot be undone", async () => {
  await assert.rejects(undoStatus(await createConfirmedRequest()), { reason: "already-confirmed" });
});

test("a problem cannot be reported after confirming", async () => {
  await assert.rejects(reportProblem(await createConfirmedRequest()), { reason: "already-confirmed" });
});
