import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import type { AnyRecord, Status, User } from "../../domain/model";
import { assertHas } from "../support/assertHas";
import { ownBackend } from "../support/backend";
import { makeCompany, newTag, type Company } from "../support/company";

const note = "The requester has left";

const backend = ownBackend();
let company: Company;

before(async () => {
  company = await makeCompany(backend);
});
after(backend.wipe);

const addRequester = () => company.addPerson(newTag(), ["requester"], company.department.id);

async function createLeaversRequest(status: Status, departure: Partial<User> = { active: false }) {
  const leaver = await addRequester();
  const request = await company.requestIn(status, { by: leaver });
  await company.change("users", leaver, departure);
  return request;
}

const voidRecord = (record: AnyRecord, caller = company.hod) =>
  company.act("voidRecord", caller, record, { remarks: note });

const storeDepartedUserIds = ({ id }: AnyRecord, departedUserIds: string[]) =>
  backend.db.doc(`purchaseRequests/${id}`).update({ departedUserIds });

for (const status of ["draft", "sent_back"] as const) {
  test(`the HOD voids a deactivated requester's ${status} request under their own name`, async () => {
    const { lastChange } = await voidRecord(await createLeaversRequest(status));
    assertHas(lastChange, { action: "void_for_requester", actorId: company.hod.id, actorRole: "hod" });
  });
}

test("losing the requester role counts as leaving", async () => {
  assertHas(await voidRecord(await createLeaversRequest("draft", { roles: ["finance"] })), { status: "cancelled" });
});

test("the HOD confirms a leaver's delivery under their own name", async () => {
  const { hod } = company;
  const { order } = await company.act("confirmDelivery", hod, await createLeaversRequest("delivered"));
  assertHas(order, { deliveredConfirmedBy: hod.id, deliveredConfirmedByName: hod.displayName });
});

test("the HOD reports a problem with a leaver's delivery under their own name", async () => {
  const { problem } = await company.act("reportProblem", company.hod, await createLeaversRequest("delivered"), {
    note,
  });
  assertHas(problem, { byId: company.hod.id });
});

test("the HOD can neither edit nor resubmit for a leaver", async () => {
  const request = await createLeaversRequest("sent_back");
  const fields = company.requestFields(request.nfaId);
  await assert.rejects(company.act("editRequest", company.hod, request, { fields }), { reason: "not-allowed" });
  await assert.rejects(company.act("submitRequest", company.hod, request), { reason: "not-allowed" });
});

test("no reader but the department's HOD voids a leaver's request", async () => {
  const request = await createLeaversRequest("sent_back");
  for (const caller of [company.admin, company.buyer, company.finance]) {
    await assert.rejects(voidRecord(request, caller), { reason: "not-allowed" });
  }
});

test("an admin voids a leaver's draft NFA that has no department, and so no HOD", async () => {
  const leaver = await addRequester();
  const nfa = await company.nfaIn("draft", { by: leaver, fields: { departmentId: null, costCentreId: null } });
  await company.change("users", leaver, { active: false });

  assertHas(await voidRecord(nfa, company.admin), { status: "cancelled" });
});

test("the HOD can act for a leaver whom the record does not list as departed", async () => {
  const request = await createLeaversRequest("draft");
  await storeDepartedUserIds(request, []);
  assertHas(await voidRecord(request), { status: "cancelled" });
});

test("the HOD cannot act for an active requester whom the record lists as departed", async () => {
  const request = await company.requestIn("delivered");
  await storeDepartedUserIds(request, [request.requesterId]);
  await assert.rejects(company.act("confirmDelivery", company.hod, request), { reason: "not-allowed" });
});

test("a take-over removes the departed buyer from `departedUserIds` and keeps the departed requester", async () => {
  const formerBuyer = await company.addPerson(newTag(), ["buyer"]);
  const request = await company.act("assignBuyer", formerBuyer, await createLeaversRequest("hod_approved"));
  await company.change("users", formerBuyer, { active: false });
  await storeDepartedUserIds(request, [request.requesterId, formerBuyer.id]);

  assertHas(await company.act("assignBuyer", company.buyer, request, { note }), {
    departedUserIds: [request.requesterId],
  });
});
