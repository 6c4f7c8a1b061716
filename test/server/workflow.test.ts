import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { KINDS, STATUSES, type AnyRecord } from "../../domain/model";
import { recordCollections, toStored } from "../../domain/stored";
import { newId, ownBackend } from "../support/backend";
import { makeCompany, type Company } from "../support/company";
import { EXPECTATIONS, type Expectation } from "./workflowExpectations";

const ACTOR_ROLES = {
  requester: "requester",
  approver: "hod",
  departmentHead: "hod",
  admin: "admin",
  buyer: "buyer",
  otherBuyer: "buyer",
};

const backend = ownBackend();
/** One of each kind in each status. */
const records: AnyRecord[] = [];
let company: Company;
let callers: Record<string, { id: string }>;

before(async () => {
  company = await makeCompany(backend);
  const { requester, hod, parentHod, buyer, otherBuyer, finance, admin, department, addPerson, change } = company;
  for (const kind of KINDS) {
    for (const status of STATUSES[kind]) records.push(await company.recordIn(kind, status));
  }
  callers = {
    ...{ requester, approver: hod, otherHod: parentHod, buyer, otherBuyer, finance, admin },
    departmentHead: await addPerson("Dev", ["hod"]),
    colleague: await addPerson("Chitra", ["requester"], department.id),
    noRole: await addPerson("Nila", []),
    deactivated: await addPerson("Omar", ["requester", "hod", "buyer", "finance", "admin"]),
    stranger: { id: newId() },
  };
  await change("users", callers.deactivated, { active: false });
  // From here on the approver and the department's head are two people, so rerouting has a target.
  await change("departments", department, { hodUserId: callers.departmentHead.id });
});
after(backend.wipe);

const splitNames = (names: string) => names.split(" ").filter(Boolean);

const findRequest = (status: string) => records.find((record) => record.kind === "pr" && record.status === status);

/** The refusal for a caller who cannot open the record, who must learn nothing about it. */
function getAccessReason(callerName: string, record: AnyRecord) {
  if (["noRole", "deactivated", "stranger"].includes(callerName)) return "no-access";
  if (["colleague", "otherHod"].includes(callerName)) return "not-found";
  if (callerName === "approver" && !record.everSubmitted) return "not-found";
  return null;
}

function isParty({ parties }: Expectation, callerName: string, record: AnyRecord) {
  const isAssignedBuyer = record.kind === "pr" && record.buyerId === callers[callerName].id;
  return splitNames(parties).some((party) => party === callerName || (party === "assignedBuyer" && isAssignedBuyer));
}

function assertRefused(expectation: Expectation, callerName: string, record: AnyRecord, readerReason: string) {
  const [name, input] = expectation.buildCall(record, company);
  const expectedReason = getAccessReason(callerName, record) ?? readerReason;
  return assert.rejects(company.act(name, callers[callerName], record, input), ({ reason }) => {
    assert.equal(reason, expectedReason, `${callerName} on ${record.kind} ${record.status} got ${reason}`);
    return true;
  });
}

async function copyRecord(record: AnyRecord, { getExtraFields }: Expectation) {
  const copy = { ...record, ...getExtraFields?.(record), id: newId() };
  await backend.db.doc(`${recordCollections[copy.kind]}/${copy.id}`).create(toStored(copy));
  return copy;
}

for (const [label, expectation] of Object.entries(EXPECTATIONS)) {
  const { kinds, allowed, buildCall, withoutNote } = expectation;
  const getRecords = (isAllowedStatus: boolean) =>
    records.filter(({ kind, status }) => kinds.includes(kind) && status in allowed === isAllowedStatus);
  const getAllowedCallers = (record: AnyRecord) => splitNames(allowed[record.status][0]);

  test(`${label} is refused to everyone outside its statuses`, () =>
    backend.assertUnchangedBy(async () => {
      for (const record of getRecords(false)) {
        const getReason = (name: string) => (isParty(expectation, name, record) ? "wrong-status" : "not-allowed");
        await Promise.all(
          Object.keys(callers).map((name) => assertRefused(expectation, name, record, getReason(name))),
        );
      }
    }));
  if (Object.keys(allowed).length === 0) continue;

  test(`${label} is refused in its statuses to everyone but its callers`, () =>
    backend.assertUnchangedBy(async () => {
      for (const record of getRecords(true)) {
        const otherCallers = Object.keys(callers).filter((name) => !getAllowedCallers(record).includes(name));
        await Promise.all(otherCallers.map((name) => assertRefused(expectation, name, record, "not-allowed")));
      }
    }));

  test(`${label} by each of its callers writes one event with their role and the next status`, async () => {
    for (const record of getRecords(true)) {
      const [, nextStatus] = allowed[record.status];
      for (const callerName of getAllowedCallers(record)) {
        const [name, input] = buildCall(record, company);
        const changed = await company.act(name, callers[callerName], await copyRecord(record, expectation), input);
        const events = await backend.timeline(changed);

        assert.equal(changed.status, nextStatus, `${callerName} on ${record.kind} ${record.status}`);
        assert.deepEqual(
          events.map((event) => [event.actorId, event.actorRole, event.fromStatus, event.toStatus]),
          [[callers[callerName].id, ACTOR_ROLES[callerName], record.status, nextStatus]],
        );
      }
    }
  });
  if (!withoutNote) continue;

  test(`${label} without a note is refused with ${withoutNote}`, async () => {
    for (const record of getRecords(true)) {
      const [name, input] = buildCall(record, company);
      for (const callerName of getAllowedCallers(record)) {
        const call = company.act(name, callers[callerName], record, { ...input, note: null, remarks: null });
        await assert.rejects(call, { reason: withoutNote });
      }
    }
  });
}

test("Take over without a note is refused", () =>
  assert.rejects(company.act("assignBuyer", company.otherBuyer, findRequest("placed")), { reason: "note-required" }));

test("Correct order without a note is refused", () => {
  const request = findRequest("placed");
  const order = { ...request.order, sellerName: "Northline" };
  return assert.rejects(company.act("recordOrder", company.buyer, request, { order }), { reason: "note-required" });
});

test("going from placed straight to delivered without a note is refused", () =>
  assert.rejects(company.act("updateStatus", company.buyer, findRequest("placed"), { status: "delivered" }), {
    reason: "note-required",
  }));
