import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { canReadRecord } from "../../domain/access";
import { splitIntoChunks } from "../../domain/chunk";
import { getAdminEventsLookup, getTimelineLookup, getUpdatesLookup } from "../../domain/lookups/events";
import type { Lookup } from "../../domain/lookups/lookup";
import {
  getRecordListLookups,
  views,
  getAllPendingLookups,
  getDepartmentPendingLookups,
  type ListFilters,
} from "../../domain/lookups/records";
import type { PurchaseRequest } from "../../domain/model";
import { recordCollections } from "../../domain/stored";
import { readCount, readMany, readOne } from "../../lib/reading/firestore";
import { ownBackend } from "../support/backend";
import { makeCompany, type Company } from "../support/company";
import { appLookups } from "../support/everyLookup";
import { times } from "../support/races";
import { createClients, isAllowed, type Clients } from "./clients";

const PAGE = 26;

const backend = ownBackend();
let clients: Clients;
let company: Company;
let elsewhere: Company;
let request: PurchaseRequest;

before(async () => {
  clients = await createClients(backend);
  company = await makeCompany(backend);
  elsewhere = await makeCompany(backend);
  request = await company.requestIn("placed");
  await elsewhere.requestIn("submitted");
});
after(() => Promise.all([clients.close(), backend.wipe()]));

const idsOf = (documents: { id: string }[]) => new Set(documents.map(({ id }) => id));

/** Reads with the app's own code. */
async function connectAs(person: { id: string }) {
  const db = await clients.createLiteClient(person);
  const find = async <T>(lookups: Lookup<T> | Lookup<T>[]) =>
    (await Promise.all([lookups].flat().map((lookup) => readMany(db, lookup, PAGE)))).flat();
  return { db, find, viewer: await backend.read("users", person.id) };
}

async function assertEveryLookupRuns(person: { id: string }, { id: requestId, nfaId, departmentId } = request) {
  const { db, viewer } = await connectAs(person);
  const lookups = appLookups(viewer, { departmentIds: [departmentId, elsewhere.department.id], nfaId, requestId });
  const check = async (lookup: Lookup<unknown>) => {
    const [rows, count] = await Promise.all([readMany(db, lookup, PAGE), readCount(db, lookup)]).catch((error) =>
      assert.fail(`${JSON.stringify(lookup)}: ${error.message}`),
    );
    assert.equal(rows.length, Math.min(count, PAGE));
  };
  // All at once, the last would queue in the emulator beyond the timeout of a read.
  for (const batch of splitIntoChunks(lookups, 10)) await Promise.all(batch.map(check));
}

for (const role of ["requester", "hod", "buyer", "finance", "admin"] as const) {
  test(`the rules allow every list and count that the ${role}'s app can ask for`, () =>
    assertEveryLookupRuns(company[role]));
}

test("an HOD of 40 departments can run every lookup, and finds the first department's records and the last's", async () => {
  const [first, last] = [await makeCompany(backend), await makeCompany(backend)];
  const requests = [await first.requestIn("submitted"), await last.requestIn("submitted")];
  const head = await first.addPerson("Harish", ["requester"]);
  await first.change("departments", first.department, { hodUserId: head.id });
  for (const name of times(38, (n) => `Branch ${n}`)) await first.addDepartment(name, { hodUserId: head.id });
  await last.change("departments", last.department, { hodUserId: head.id });

  await assertEveryLookupRuns(head, requests[1]);
  const { find, viewer } = await connectAs(head);
  assert.deepEqual(idsOf(await find(getRecordListLookups("pr", viewer, {}))), idsOf(requests));
});

test("a requester or an HOD is refused any lookup that reaches past their own", async () => {
  const { viewer: finance } = await connectAs(company.finance);
  const { viewer: requester } = await connectAs(company.requester);
  const { viewer: hod } = await connectAs(elsewhere.hod);
  const lookups = [
    ...getRecordListLookups("pr", finance, {}),
    ...getRecordListLookups("nfa", requester, {}),
    ...getRecordListLookups(
      "pr",
      { ...hod, headedDepartmentIds: [elsewhere.department.id, company.department.id] },
      {},
    ),
    ...getAllPendingLookups(),
    ...getDepartmentPendingLookups(company.department.id),
    getTimelineLookup("pr", request.id),
    getUpdatesLookup(requester.id),
    getAdminEventsLookup(),
  ];

  for (const { find } of [await connectAs(elsewhere.requester), await connectAs(elsewhere.hod)]) {
    for (const lookup of lookups) assert.equal(await isAllowed(find<unknown>(lookup)), false, JSON.stringify(lookup));
  }
});

test("another's draft stays out of lists unless a status filter asks for it", async () => {
  const own = await makeCompany(backend);
  const [draft, submitted] = [await own.nfaIn("draft"), await own.nfaIn("submitted")];
  const listed = async (person: { id: string }, filters: ListFilters) => {
    const { find, viewer } = await connectAs(person);
    return idsOf(await find(getRecordListLookups("nfa", viewer, { departmentId: own.department.id, ...filters })));
  };

  assert.deepEqual(await listed(own.requester, {}), idsOf([draft, submitted]));
  assert.deepEqual(await listed(own.parentHod, {}), idsOf([]));
  for (const other of [own.hod, own.finance]) {
    assert.deepEqual(await listed(other, {}), idsOf([submitted]));
    assert.deepEqual(await listed(other, { status: "draft" }), idsOf([draft]));
  }
});

test("5 March to 5 March holds that day's first and last millisecond in India, and not their neighbours", async () => {
  const by = await company.addPerson("Deepa", ["requester"]);
  const [first, last] = [Date.parse("2027-03-04T18:30:00.000Z"), Date.parse("2027-03-05T18:29:59.999Z")];
  for (const now of [first - 1, first, last, last + 1]) await company.nfaIn("draft", { by, now });

  const { find, viewer } = await connectAs(by);
  const found = await find(getRecordListLookups("nfa", viewer, { from: "2027-03-05", to: "2027-03-05" }));
  assert.deepEqual(
    found.map(({ createdAt }) => createdAt),
    [last, first],
  );
});

test("a request closed at 18:40 UTC on 31 March counts as closed in April", async () => {
  await elsewhere.requestIn("closed", { now: Date.parse("2027-03-31T18:20:00Z") });
  const april = await elsewhere.requestIn("closed", { now: Date.parse("2027-03-31T18:40:00Z") });

  const { find, viewer } = await connectAs(company.finance);
  assert.deepEqual(idsOf(await find(views["closed-this-month"](viewer, "2027-04-01"))), idsOf([april]));
});

test("the HOD's queue is oldest first, and once two of three are decided both count and list hold one", async () => {
  const waiting = await Promise.all(
    times(3, (index) => company.nfaIn("submitted", { now: Date.now() + index * 1000 })),
  );
  const { db, find, viewer } = await connectAs(company.hod);
  const findPendingIds = async () => (await find(views.pending(viewer))).map(({ id }) => id);
  const waitingIds = waiting.map(({ id }) => id);
  assert.deepEqual(await findPendingIds(), waitingIds);

  for (const nfa of waiting.slice(1)) await company.act("decideNfa", company.hod, nfa, { decision: "approve" });
  assert.deepEqual(await findPendingIds(), [waitingIds[0]]);
  assert.deepEqual(await Promise.all(views.pending(viewer).map((lookup) => readCount(db, lookup))), [1, 0]);
});

test("an earlier approver still opens the request, its NFA and both timelines, and hears that it moved", async () => {
  const { hod, parentHod, setAway } = company;
  const { id: nfaId } = await company.nfaIn("approved");
  await setAway(hod, "2099-01-01");
  const standIns = await company.requestIn("submitted", { fields: { nfaId } });
  await setAway(hod, null);
  const takenOver = await company.act("rerouteApproval", hod, standIns);

  const { db, find } = await connectAs(parentHod);
  const actionsIn = async (lookup: ReturnType<typeof getTimelineLookup>) =>
    (await find(lookup)).map(({ action }) => action);
  assert.equal((await readOne(db, ["purchaseRequests", takenOver.id])).hodId, hod.id);
  assert.equal((await readOne(db, ["nfas", nfaId])).status, "approved");
  assert.deepEqual(await actionsIn(getTimelineLookup("pr", takenOver.id)), ["submit", "reroute"]);
  assert.deepEqual(await actionsIn(getTimelineLookup("nfa", nfaId)), ["submit", "approve"]);
  assert.deepEqual(await actionsIn(getUpdatesLookup(parentHod.id)), ["reroute", "submit"]);
});

test("Updates hold what others did, newest first, and close to an old token at deactivation", async () => {
  const by = await company.addPerson("Omar", ["requester"]);
  const own = await company.requestIn("with_buyer", { by });
  const { find, viewer } = await connectAs(by);
  assert.deepEqual(
    (await find(getUpdatesLookup(by.id))).map(({ entityType, action }) => `${entityType} ${action}`),
    ["pr assign", "pr approve", "nfa approve"],
  );

  await company.change("users", by, { active: false });
  for (const lookup of [
    getUpdatesLookup(by.id),
    getTimelineLookup("pr", own.id),
    ...getRecordListLookups("pr", viewer, {}),
  ]) {
    assert.equal(await isAllowed(find<unknown>(lookup)), false);
  }
});

test("the rules and the callables agree on who may open each record", async () => {
  const records = [...(await backend.all("nfas")), ...(await backend.all("purchaseRequests"))];
  for (const person of [company.requester, company.hod, company.parentHod, company.buyer]) {
    const { db, viewer } = await connectAs(person);
    const opened = await Promise.all(records.map(({ kind, id }) => readOne(db, [recordCollections[kind], id])));
    assert.deepEqual(idsOf(opened.filter(Boolean)), idsOf(records.filter((record) => canReadRecord(viewer, record))));
  }
});
