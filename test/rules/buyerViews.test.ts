import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { getDay } from "../../domain/days";
import { getDaysLate } from "../../domain/deliveries";
import { views, type ViewName } from "../../domain/lookups/records";
import type { PurchaseRequest } from "../../domain/model";
import { readCount, readMany } from "../../lib/reading/firestore";
import { createClients, type Clients } from "./clients";
import { ownBackend } from "../support/backend";
import { makeCompany, type Company } from "../support/company";

const now = Date.parse("2027-03-05T10:00:00+05:30");
const MIDNIGHT_AFTER_7_MARCH = Date.parse("2027-03-08T00:00:00+05:30");

const backend = ownBackend();
let clients: Clients;
let company: Company;
const requests: Record<string, PurchaseRequest> = {};

before(async () => {
  clients = await createClients(backend);
  company = await makeCompany(backend);
  const { act, requestIn, requester, hod, otherBuyer } = company;
  const getOptions = (expectedDeliveryDate: string) => ({ now, order: { expectedDeliveryDate } });

  const raisedFirst = await requestIn("submitted", { now: now - 1000 });
  requests.approvedFirst = await requestIn("hod_approved", { now });
  requests.approvedLast = await act("decideRequest", hod, raisedFirst, { decision: "approve" }, now + 1000);
  requests.otherBuyers = await act("assignBuyer", otherBuyer, await requestIn("hod_approved", { now }), {}, now);
  requests.due7March = await requestIn("shipped", getOptions("2027-03-07"));
  requests.due6March = await requestIn("placed", getOptions("2027-03-06"));
  requests.unconfirmed = await requestIn("delivered", getOptions("2027-03-05"));
  requests.closed = await requestIn("closed", getOptions("2027-03-05"));

  const toConfirm = await requestIn("delivered", getOptions("2027-03-05"));
  requests.confirmed = await act("confirmDelivery", requester, toConfirm, {}, now);
  const toReport = await requestIn("delivered", getOptions("2027-03-09"));
  requests.problem = await act("reportProblem", requester, toReport, { note: "Not received" }, now);
});
after(() => Promise.all([clients.close(), backend.wipe()]));

const getName = (id: string) => Object.keys(requests).find((name) => requests[name].id === id);

/** Reads a view as the buyer's app does, under the security rules. */
async function readView(viewName: ViewName, at = MIDNIGHT_AFTER_7_MARCH) {
  const db = await clients.createLiteClient(company.buyer);
  const [lookup] = views[viewName](await backend.read("users", company.buyer.id), getDay(at));
  const [rows, count] = await Promise.all([readMany(db, lookup), readCount(db, lookup)]);
  return { names: rows.map(({ id }) => getName(id)), count };
}

const expectedNamesByView: Partial<Record<ViewName, string[]>> = {
  "ready-to-order": ["approvedFirst", "approvedLast"],
  "open-orders": ["otherBuyers", "confirmed", "due6March", "due7March", "problem", "unconfirmed"],
  "problem-orders": ["problem"],
  "late-orders": ["due6March", "due7March"],
  "orders-to-close": ["confirmed"],
  "my-orders": ["confirmed", "due6March", "due7March", "problem", "unconfirmed"],
};

for (const [viewName, names] of Object.entries(expectedNamesByView)) {
  test(`${viewName} lists exactly its requests in order, and counts the same`, async () => {
    assert.deepEqual(await readView(viewName as ViewName), { names, count: names.length });
  });
}

test("an order is not late in the last millisecond of its due date in IST", async () => {
  assert.deepEqual(await readView("late-orders", MIDNIGHT_AFTER_7_MARCH - 1), { names: ["due6March"], count: 1 });
});

test("Late holds the requests whose rows say that they are late", async () => {
  const lateNames = Object.keys(requests).filter((name) => getDaysLate(requests[name], "2027-03-08") > 0);
  assert.deepEqual((await readView("late-orders")).names.sort(), lateNames.sort());
});
