import assert from "node:assert/strict";
import { after, afterEach, before, test } from "node:test";
import type { CommandName } from "../../../domain/schemas/commands";
import { assertHas } from "../../support/assertHas";
import { ownBackend } from "../../support/backend";
import { checkInvariants } from "../model/invariants";
import { migrate, readDocuments, writeDocuments } from "./fixtures";

const now = Date.parse("2027-01-20T05:00:00Z");

const backend = ownBackend();

before(async () => {
  await writeDocuments(backend, readDocuments("1.0.0.json"));
  await migrate(backend);
});
afterEach(() => checkInvariants({ backend, admin: { id: "admin" } }));
after(backend.wipe);

/** Runs the steps in order, each by the person whose ID is their role, and returns the document afterwards. */
async function runSteps(path: string, ...steps: [CommandName, role: string, input?: object][]) {
  const document = backend.db.doc(path);
  for (const [name, role, input] of steps) {
    const version = (await document.get()).get("version") ?? 0;
    await backend.call(name, { id: role }, { id: document.id, version, ...input }, now);
  }
  return (await document.get()).data();
}

const requestFields = {
  nfaId: "approved-nfa",
  deliveryLocationId: "pune",
  lines: [{ id: "pens", description: "Pens", quantity: 5, unitEstimatePaise: 2500 }],
};

test("a stored draft can be completed, submitted and approved", async () => {
  const fields = { ...(await backend.read("nfas", "approved-nfa")), title: "UPS" };
  const nfa = await runSteps(
    "nfas/draft-nfa",
    ["submitNfa", "requester", { fields }],
    ["decideNfa", "hod", { decision: "approve" }],
  );

  assertHas(nfa, { status: "approved", number: "NFA-2027-00001" });
});

test("a stored NFA backs a new request, which takes the next number", async () => {
  const request = await runSteps("purchaseRequests/new", ["submitRequest", "requester", { fields: requestFields }]);
  assertHas(request, { number: "PR-2027-00003", hodId: "hod" });
});

test("a stored send-back can be corrected and approved", async () => {
  const request = await runSteps(
    "purchaseRequests/sent-back-request",
    ["submitRequest", "requester", { fields: requestFields }],
    ["decideRequest", "hod", { decision: "approve" }],
    ["assignBuyer", "buyer"],
  );
  assertHas(request, { status: "with_buyer", estimatedTotalPaise: 12_500, round: 2 });
});

test("a stored order ID stays reserved", async () => {
  const { order } = await backend.read("purchaseRequests", "placed-request");

  const duplicateOrder = runSteps(
    "purchaseRequests/duplicate",
    ["submitRequest", "requester", { fields: requestFields }],
    ["decideRequest", "hod", { decision: "approve" }],
    ["assignBuyer", "buyer"],
    ["recordOrder", "buyer", { order, note: "The price rose" }],
  );

  await assert.rejects(duplicateOrder, { reason: "order-id-taken" });
});

for (const [collection, id, commandName, reason] of [
  ["users", "buyer", "setUpUser", "email-taken"],
  ["departments", "engineering", "saveDepartment", "name-taken"],
  ["costCentres", "tools", "saveCostCentre", "code-taken"],
] as const) {
  test(`a copy of the stored ${collection}/${id} is refused with ${reason}`, async () => {
    const fields = await backend.read(collection, id);

    await assert.rejects(runSteps(`${collection}/duplicate`, [commandName, "admin", { fields }]), { reason });
  });
}

test("a stored order can be delivered, confirmed and closed", async () => {
  const request = await runSteps(
    "purchaseRequests/placed-request",
    ["updateStatus", "buyer", { status: "delivered", note: "Came by hand" }],
    ["confirmDelivery", "requester"],
    ["updateStatus", "buyer", { status: "closed" }],
  );
  assertHas(request, { status: "closed" });
});

test("a call that an earlier release stored is still answered as a repeat", async () => {
  const input = { id: "approved-nfa", version: 1, opId: "approval", decision: "approve" };
  assert.deepEqual(await backend.call("decideNfa", { id: "hod" }, input), { id: "approved-nfa", version: 2 });
});

test("stored people and master data can be saved again", async () => {
  for (const [path, name] of [
    ["users/buyer", "setUpUser"],
    ["departments/engineering", "saveDepartment"],
    ["costCentres/tools", "saveCostCentre"],
    ["deliveryLocations/pune", "saveLocation"],
  ] as const) {
    const fields = { ...(await runSteps(path)), active: false };
    assertHas(await runSteps(path, [name, "admin", { fields }]), { active: false });
  }
});
