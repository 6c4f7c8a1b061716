import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { previewApprover } from "../../functions/src/records/routing";
import { assertHas } from "../support/assertHas";
import { ownBackend } from "../support/backend";
import { makeCompany, type Company, type Member } from "../support/company";

const now = Date.parse("2027-03-10T05:00:00Z");
const NO_APPROVER = { message: "No approver configured" };
const APPROVE = { decision: "approve" };

const backend = ownBackend();
let company: Company;

beforeEach(async () => {
  company = await makeCompany(backend, now);
});
after(backend.wipe);

/** Who gets a new NFA. The form's preview must have named the same person. */
async function routeOf(by: Member, at = now) {
  const nfa = await company.nfaIn("submitted", { by, now: at });
  const preview = await previewApprover(backend.context(at), by.id, { departmentId: company.department.id });
  assertHas(preview.approver, { id: nfa.hodId, name: nfa.hodName });
  return { ...preview.approver, standsInFor: preview.standsInFor?.id };
}

test("a record goes to its department's HOD, and the HOD's own to the parent department's", async () => {
  assertHas(await routeOf(company.requester), { id: company.hod.id });
  assertHas(await routeOf(company.hod), { id: company.parentHod.id });
});

test("the record's department routes it, not the requester's", async () => {
  const { parentDepartment, parentHod, department } = company;
  const costCentre = await company.addCostCentre("OPS", parentDepartment.id);
  const fields = { departmentId: parentDepartment.id, costCentreId: costCentre.id };

  assertHas(await company.nfaIn("submitted", { fields }), {
    hodId: parentHod.id,
    requesterDepartmentId: department.id,
  });
});

test("an HOD who is deactivated, lacks the role or is missing leaves no approver", async () => {
  const { requester, hod, department, change } = company;
  const refused = () => backend.assertUnchangedBy(() => assert.rejects(routeOf(requester), NO_APPROVER));

  await change("users", hod, { active: false });
  await refused();
  await change("users", hod, { active: true, roles: ["requester"] });
  await refused();
  await change("departments", department, { hodUserId: null });
  await refused();
  await assert.rejects(previewApprover(backend.context(), requester.id, { departmentId: department.id }), NO_APPROVER);
});

test("an HOD who is their own backup, or has none, cannot submit", async () => {
  const { hod, department, parentDepartment, change } = company;

  await change("departments", parentDepartment, { hodUserId: hod.id });
  await assert.rejects(routeOf(hod), NO_APPROVER);
  await change("departments", department, { parentDepartmentId: null });
  await assert.rejects(routeOf(hod), NO_APPROVER);
});

test("away through 12 March, the backup gets it at 23:59 in India and the HOD at 00:00", async () => {
  const { requester, hod, parentHod } = company;
  const midnight = Date.parse("2027-03-12T18:30:00Z");
  await company.setAway(hod, "2027-03-12");

  assertHas(await routeOf(requester, midnight - 1), { id: parentHod.id, standsInFor: hod.id });
  assertHas(await routeOf(requester, midnight), { id: hod.id, awayUntil: null });
});

test("away never blocks: with a backup who is the requester, away too or missing, it waits with the HOD", async () => {
  const { requester, hod, parentHod, department, change, setAway } = company;
  const waiting = { id: hod.id, awayUntil: "2027-03-12" };
  await setAway(hod, "2027-03-12");

  await change("users", parentHod, { roles: ["requester", "hod"] });
  assertHas(await routeOf(parentHod), waiting);
  await setAway(parentHod, "2027-03-20");
  assertHas(await routeOf(requester), waiting);
  assertHas(await routeOf(hod), { id: parentHod.id, awayUntil: "2027-03-20" });
  await change("departments", department, { parentDepartmentId: null });
  assertHas(await routeOf(requester), waiting);
});

test("only an HOD or an admin for them sets Away, and never for a past day", async () => {
  const { requester, hod, parentHod, finance, admin } = company;
  const set = async (by: Member, { id }: Member, until: string | null) =>
    backend.call("setAway", by, { id, version: (await backend.read("users", id)).version, until }, now);

  for (const by of [requester, parentHod, finance]) {
    await assert.rejects(set(by, hod, "2027-03-12"), { reason: "not-allowed" });
  }
  await assert.rejects(set(admin, requester, "2027-03-12"), { reason: "invalid" });
  await assert.rejects(set(hod, hod, "2027-03-09"), { reason: "invalid" });

  await set(admin, hod, "2027-03-10");
  await set(hod, hod, null);
  const events = (await backend.timeline(hod)).slice(-2);
  assert.deepEqual(
    events.map(({ action, actorRole }) => `${action} ${actorRole}`),
    ["set_away admin", "set_away hod"],
  );
  assertHas(await routeOf(requester), { id: hod.id });
});

test("a waiting request moves only when handed over or taken over, and both are logged", async () => {
  const { requester, hod, parentHod, act, setAway } = company;
  const request = await company.requestIn("submitted", { now });
  await assert.rejects(act("rerouteApproval", hod, request, {}, now), { reason: "same-approver" });
  await setAway(hod, "2027-03-12");
  assert.deepEqual(await company.reload(request), request);

  const handedOver = await act("rerouteApproval", hod, request, {}, now + 1);
  assertHas(handedOver, { hodId: parentHod.id, status: "submitted", round: 1, lastSubmittedAt: now });
  assertHas(await backend.read("nfas", request.nfaId), { approverIds: [hod.id, parentHod.id] });
  await assert.rejects(act("decideRequest", hod, handedOver, APPROVE), { reason: "not-allowed" });

  await setAway(hod, null);
  const takenOver = await act("rerouteApproval", hod, handedOver, {}, now + 2);
  await assert.rejects(act("decideRequest", parentHod, takenOver, APPROVE), { reason: "not-allowed" });

  const [, first, second] = await backend.timeline(request);
  const names = { from: hod.displayName, to: parentHod.displayName };
  assert.deepEqual(first.changes, [{ type: "field", field: "hodId", from: hod.id, to: parentHod.id, names }]);
  assertHas(second, { action: "reroute", recipientIds: [requester.id, parentHod.id] });
});

test("when the HOD is replaced and deactivated, rerouting moves each waiting record with one event", async () => {
  const { hod, admin, department, act, change } = company;
  const waiting = [await company.nfaIn("submitted"), await company.requestIn("submitted")];
  await change("users", hod, { active: false });
  await assert.rejects(act("decideNfa", hod, waiting[0], APPROVE), { reason: "no-access" });
  await assert.rejects(act("rerouteApproval", admin, waiting[0]), NO_APPROVER);

  const successor = await company.addPerson("Sunil", []);
  await change("departments", department, { hodUserId: successor.id });
  for (const record of waiting) {
    assertHas(await act("rerouteApproval", admin, record), { hodId: successor.id, status: "submitted" });
    assert.equal((await backend.timeline(record)).length, 2);
  }
});

test("a requester who becomes the HOD can neither decide their waiting record nor take it over", async () => {
  const { requester, parentHod, department, parentDepartment, act, change } = company;
  const nfa = await company.nfaIn("submitted");
  await change("departments", department, { hodUserId: requester.id, parentDepartmentId: null });
  await assert.rejects(act("decideNfa", requester, nfa, APPROVE), { reason: "not-allowed" });
  await assert.rejects(act("rerouteApproval", requester, nfa), NO_APPROVER);

  await change("departments", department, { parentDepartmentId: parentDepartment.id });
  const rerouted = await act("rerouteApproval", requester, nfa);
  assertHas(rerouted, { hodId: parentHod.id });
  await assert.rejects(act("decideNfa", requester, rerouted, APPROVE), { reason: "not-allowed" });
});

test("a resubmission is routed afresh", async () => {
  const { requester, hod, parentHod } = company;
  const sentBack = await company.nfaIn("sent_back");
  await company.setAway(hod, "2027-03-12");

  const again = await company.act("submitNfa", requester, sentBack, {}, now);
  assertHas(again, { hodId: parentHod.id, approverIds: [hod.id, parentHod.id] });
});

test("an approver who has lost the HOD role no longer decides, whatever else they hold", async () => {
  const nfa = await company.nfaIn("submitted");
  await company.change("users", company.hod, { roles: ["requester", "buyer", "finance", "admin"] });

  await assert.rejects(company.act("decideNfa", company.hod, nfa, APPROVE), { reason: "not-allowed" });
});
