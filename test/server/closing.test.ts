import assert from "node:assert/strict";
import { afterEach, beforeEach, test } from "node:test";
import { toStored } from "../../domain/stored";
import { closeOverdue } from "../../functions/src/records/closeOverdue";
import { assertHas } from "../support/assertHas";
import { newId, ownBackend } from "../support/backend";
import { makeCompany, type Company } from "../support/company";
import { times } from "../support/races";

const WEEK_MS = 168 * 60 * 60 * 1000;
const DELIVERED = Date.parse("2027-03-05T05:00:00Z");
const DUE = DELIVERED + WEEK_MS;

const backend = ownBackend();
let company: Company;

beforeEach(async () => {
  company = await makeCompany(backend);
});
afterEach(backend.wipe);

const delivered = (now = DELIVERED) => company.requestIn("delivered", { now });
const runAt = (now: number) => closeOverdue(backend.context(now));

test("without a confirmation the buyer can close at 7 days, and not a moment before", async () => {
  const request = await delivered();
  const closeAt = (now: number) => company.act("updateStatus", company.buyer, request, { status: "closed" }, now);

  await assert.rejects(closeAt(DUE - 1), { reason: "too-early-to-close" });
  assertHas(await closeAt(DUE), { status: "closed" });
});

test("the schedule closes as System at 7 days, not a moment before, and only once", async () => {
  const { requester, hod, buyer } = company;
  const request = await delivered();
  await backend.assertUnchangedBy(() => runAt(DUE - 1));

  assert.equal(await runAt(DUE), 1);
  assertHas(await company.reload(request), { status: "closed", closedAt: DUE, order: request.order });
  const event = (await backend.timeline(request)).at(-1);
  assertHas(event, { actorName: "System", actorRole: "system", fromStatus: "delivered", toStatus: "closed" });
  assertHas(event, { recipientIds: [requester.id, hod.id, buyer.id] });

  await backend.assertUnchangedBy(() => runAt(DUE));
});

test("the schedule leaves confirmed and undelivered requests to the buyer", async () => {
  await company.act("confirmDelivery", company.requester, await delivered());
  await company.requestIn("out_for_delivery", { now: DELIVERED });

  await backend.assertUnchangedBy(() => runAt(DUE + WEEK_MS));
});

test("two runs at once clear a backlog of several pages, closing each request once", async () => {
  const request = await delivered();
  const batch = backend.db.batch();
  for (const id of times(119, newId))
    batch.create(backend.db.doc(`purchaseRequests/${id}`), toStored({ ...request, id }));
  await batch.commit();

  const [first, second] = await Promise.all([runAt(DUE), runAt(DUE)]);
  assert.equal(first + second, 120);
  assert.ok((await backend.all("purchaseRequests")).every(({ status }) => status === "closed"));
  assert.equal((await backend.all("auditEvents")).filter(({ toStatus }) => toStatus === "closed").length, 120);
});

test("a request that cannot be closed is logged and does not stop the others", async (t) => {
  const corrupt = await delivered(DELIVERED - 1);
  await backend.db.doc(`purchaseRequests/${corrupt.id}`).update({ lastChange: null });
  await delivered();
  const context = backend.context(DUE);
  const error = t.mock.fn();

  assert.equal(await closeOverdue({ ...context, logger: { ...context.logger, error } }), 1);
  assert.deepEqual(
    error.mock.calls.map((call) => call.arguments.at(-1)),
    [{ requestId: corrupt.id }],
  );
});

test("the deployed function runs the close every hour, by the real clock", async () => {
  const overdue = await delivered(Date.now() - WEEK_MS);
  const recent = await delivered(Date.now());
  // The functions connect, as they load, to the project that this names.
  process.env.GCLOUD_PROJECT = backend.projectId;
  const { closeOverdueRequests } = await import("../../functions/src/index");

  await closeOverdueRequests.run({ scheduleTime: new Date().toISOString() });
  assertHas(await company.reload(overdue), { status: "closed" });
  assertHas(await company.reload(recent), { status: "delivered" });
  assertHas(closeOverdueRequests.__endpoint.scheduleTrigger, { schedule: "every 60 minutes" });
});
