import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { Query } from "firebase-admin/firestore";
import { getDepartedHolderLookups } from "../../domain/lookups/holders";
import type { AnyRecord, HolderRole } from "../../domain/model";
import { hasRequesterDeparted } from "../../domain/workflow";
import { Reader } from "../../functions/src/store/reader";
import { assertHas } from "../support/assertHas";
import { newId, ownBackend } from "../support/backend";
import { makeCompany, newTag, type Company } from "../support/company";

const backend = ownBackend();
let company: Company;

before(async () => {
  company = await makeCompany(backend);
});
after(backend.wipe);

const addRequester = () => company.addPerson(newTag(), ["requester"], company.department.id);

async function isListedUnder(role: HolderRole, { id }: AnyRecord) {
  const reader = new Reader(backend.db);
  const pages = await Promise.all(getDepartedHolderLookups(role).map((lookup) => reader.find(lookup, 100)));
  return pages.flat().some((record) => record.id === id);
}

async function createAssignedRequest() {
  const buyer = await company.addPerson(newTag(), ["buyer"]);
  return { buyer, request: await company.act("assignBuyer", buyer, await company.requestIn("hod_approved")) };
}

test("a deactivation changes only the departure fields of the requester's record", async () => {
  const requester = await addRequester();
  const nfa = await company.nfaIn("sent_back", { by: requester });

  await company.change("users", requester, { active: false });

  const departureFields = { departedUserIds: [requester.id], departedHolderRoles: ["requester"] };
  assert.deepEqual(await company.reload(nfa), { ...nfa, ...departureFields });
});

test("a reactivation restores the record", async () => {
  const requester = await addRequester();
  const nfa = await company.nfaIn("draft", { by: requester });
  await company.change("users", requester, { active: false });

  await company.change("users", requester, { active: true });

  assert.deepEqual(await company.reload(nfa), nfa);
});

test("losing the buyer role lists the buyer's open order", async () => {
  const { buyer, request } = await createAssignedRequest();

  await company.change("users", buyer, { roles: ["requester"] });

  assert.equal(await isListedUnder("buyer", request), true);
});

for (const [lostRole, keptRole] of [
  ["requester", "buyer"],
  ["buyer", "requester"],
] as const) {
  test(`a requester who bought their own request and loses the ${lostRole} role stays its ${keptRole}`, async () => {
    const user = await company.addPerson(newTag(), ["requester", "buyer"], company.department.id);
    const delivered = await company.requestIn("delivered", { by: user });
    await company.act("assignBuyer", user, delivered, { note: "I placed this order" });

    await company.change("users", user, { roles: [keptRole] });

    const request = await company.reload(delivered);
    assert.deepEqual(request.departedHolderRoles, [lostRole]);
    assert.equal(hasRequesterDeparted(request), lostRole === "requester");
  });
}

test("an approver who bought the request and loses the HOD role stays its buyer", async () => {
  const { act, change, hod, requestIn, reload } = await makeCompany(backend);
  await change("users", hod, { roles: ["hod", "buyer"] });
  const request = await act("assignBuyer", hod, await requestIn("hod_approved"));

  await change("users", hod, { roles: ["buyer"] });

  assertHas(await reload(request), { departedUserIds: [hod.id], departedHolderRoles: [] });
});

test("a take-over removes an order from the departed buyer's list", async () => {
  const { buyer, request } = await createAssignedRequest();
  await company.change("users", buyer, { active: false });

  await company.act("assignBuyer", company.buyer, request, { note: "They have left" });

  assert.equal(await isListedUnder("buyer", request), false);
});

test("deactivating an HOD lists the records that wait for their decision", async () => {
  const { change, hod, nfaIn } = await makeCompany(backend);
  const nfa = await nfaIn("submitted");

  await change("users", hod, { active: false });

  assert.equal(await isListedUnder("hod", nfa), true);
});

test("a departed requester's submitted record is listed only once it is sent back", async () => {
  const requester = await addRequester();
  const nfa = await company.nfaIn("submitted", { by: requester });
  await company.change("users", requester, { active: false });
  assert.equal(await isListedUnder("requester", nfa), false);

  await company.act("decideNfa", company.hod, nfa, { decision: "send_back", remarks: "Add a quote" });

  assert.equal(await isListedUnder("requester", nfa), true);
});

test("a departed requester's approved NFA is listed only once it has no live request", async () => {
  const requester = await addRequester();
  const nfa = await company.nfaIn("approved", { by: requester });
  const request = await company.requestIn("submitted", { by: requester, fields: { nfaId: nfa.id } });
  await company.change("users", requester, { active: false });
  assert.equal(await isListedUnder("requester", nfa), false);

  await company.act("decideRequest", company.hod, request, { decision: "reject", remarks: "They have left" });

  assert.equal(await isListedUnder("requester", nfa), true);
});

test("a departed requester's delivery is listed until the HOD confirms it", async () => {
  const requester = await addRequester();
  const request = await company.requestIn("delivered", { by: requester });
  await company.change("users", requester, { active: false });
  assert.equal(await isListedUnder("requester", request), true);

  await company.act("confirmDelivery", company.hod, request);

  assert.equal(await isListedUnder("requester", request), false);
});

test("if marking the records fails, a repeat of the call marks them", async (t) => {
  const requester = await addRequester();
  const nfa = await company.nfaIn("draft", { by: requester });
  const stored = await backend.read("users", requester.id);
  const input = { id: stored.id, version: stored.version, opId: newId(), fields: { ...stored, active: false } };
  const query = t.mock.method(Query.prototype, "get", () => Promise.reject(new Error("Outage")));
  await assert.rejects(backend.call("setUpUser", company.admin, input), /Outage/);
  query.mock.restore();

  await backend.call("setUpUser", company.admin, input);

  assertHas(await company.reload(nfa), { departedUserIds: [requester.id] });
});
