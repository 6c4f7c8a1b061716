import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDocFromServer,
  getDocsFromServer,
  serverTimestamp,
  setDoc,
  updateDoc,
  type Firestore,
} from "firebase/firestore";
import { ROLES, type PurchaseRequest } from "../../domain/model";
import type { Collection } from "../../domain/stored";
import { newId, ownBackend } from "../support/backend";
import { makeCompany, type Company } from "../support/company";
import { createClients, isAllowed, type Clients } from "./clients";

const AUDITORS = ["finance", "admin"];
const READ_ALL = ["buyer", ...AUDITORS];
const INVOLVED = ["requester", "hod", ...READ_ALL];
const STAFF = ["colleague", "otherHod", ...INVOLVED];

const backend = ownBackend();
const callers: Record<string, { id: string; db: Firestore }> = {};
let clients: Clients;
let company: Company;
let request: PurchaseRequest;

before(async () => {
  [clients, company] = await Promise.all([createClients(backend), makeCompany(backend)]);
  const { requester, hod, parentHod, buyer, finance, admin, department, addPerson, change } = company;
  request = await company.requestIn("placed", { order: { actualAmountPaise: 300_000 }, note: "The price rose" });

  const roles = [...ROLES];
  const people = {
    ...{ requester, hod, otherHod: parentHod, buyer, finance, admin },
    colleague: await addPerson("Chitra", ["requester"], department.id),
    noRole: await addPerson("Nila", []),
    deactivatedOnOldToken: await addPerson("Omar", roles),
    roleOnlyInToken: await addPerson("Tara", roles),
    roleOnlyInDocument: await addPerson("Dev", []),
    rolesThatDiffer: await addPerson("Zoya", ["admin"]),
  };
  for (const [name, person] of Object.entries(people))
    callers[name] = { id: person.id, db: await clients.signedIn(person) };
  callers.noDocument = { id: "stranger", db: clients.withClaims("stranger", { roles }) };
  callers.selfSignedUp = { id: "visitor", db: clients.withClaims("visitor") };
  callers.signedOut = { id: requester.id, db: clients.signedOut() };

  await change("users", people.deactivatedOnOldToken, { active: false });
  await change("users", people.roleOnlyInToken, { roles: [] });
  await change("users", people.roleOnlyInDocument, { roles });
  await change("users", people.rolesThatDiffer, { roles: ["finance"] });
});
after(() => Promise.all([clients.close(), backend.wipe()]));

async function assertOnly(expected: string[], attempt: (db: Firestore, ownId: string) => Promise<unknown>) {
  const allowed = await Promise.all(Object.values(callers).map(({ db, id }) => isAllowed(attempt(db, id))));
  assert.deepEqual(new Set(Object.keys(callers).filter((_, place) => allowed[place])), new Set(expected));
}

const firstEventOf = async (entity: { id: string }) => (await backend.timeline(entity))[0].id;
const getFirstId = async (collectionName: Collection) => (await backend.all(collectionName))[0].id;

const DOCUMENTS: [
  what: string,
  collection: string,
  id: () => string | Promise<string>,
  get: string[],
  list: string[],
][] = [
  ["a requester's user document", "users", () => company.requester.id, ["requester", ...AUDITORS], AUDITORS],
  ["a department", "departments", () => company.department.id, STAFF, STAFF],
  ["a cost centre", "costCentres", () => company.costCentre.id, STAFF, STAFF],
  ["a delivery location", "deliveryLocations", () => company.location.id, STAFF, STAFF],
  ["an NFA", "nfas", () => request.nfaId, INVOLVED, READ_ALL],
  ["a request", "purchaseRequests", () => request.id, INVOLVED, READ_ALL],
  ["an NFA's event", "auditEvents", () => firstEventOf({ id: request.nfaId }), INVOLVED, AUDITORS],
  ["a request's event", "auditEvents", () => firstEventOf(request), INVOLVED, AUDITORS],
  ["a user's event", "auditEvents", () => firstEventOf(company.requester), AUDITORS, AUDITORS],
  ["a department's event", "auditEvents", () => firstEventOf(company.department), AUDITORS, AUDITORS],
  ["a department's totals", "reportTotals", () => getFirstId("reportTotals"), ["hod", ...AUDITORS], AUDITORS],
  ["the company's monthly spend", "monthlySpend", () => getFirstId("monthlySpend"), AUDITORS, AUDITORS],
  ["an entry of the register", "registerEntries", () => getFirstId("registerEntries"), [], []],
  ["a flagged request's overrun", "overruns", () => getFirstId("overruns"), [], []],
  ["the format number", "settings", () => "format", STAFF, []],
  ["a record's search entry", "recordSearch", () => getFirstId("recordSearch"), [], []],
  ["a user's or cost centre's search entry", "directorySearch", () => getFirstId("directorySearch"), [], []],
  ["the admin lock", "locks", () => "admin", [], []],
  ["a counter", "counters", () => request.number.slice(0, 7), [], []],
  ["an order ID's reservation", "orderIds", () => getFirstId("orderIds"), [], []],
  ["an e-mail address's reservation", "userEmails", () => getFirstId("userEmails"), [], []],
  ["a department name's reservation", "departmentNames", () => getFirstId("departmentNames"), [], []],
  ["a cost centre code's reservation", "costCentreCodes", () => getFirstId("costCentreCodes"), [], []],
];

for (const [what, name, getDocumentId, getters, listers] of DOCUMENTS) {
  test(`${what} is read by ${getters.join(", ") || "nobody"}, and written by nobody`, async () => {
    const id = await getDocumentId();
    const copy = await backend.read(name as never, id);

    await assertOnly(getters, (db) => getDocFromServer(doc(db, name, id)));
    await assertOnly(listers, (db) => getDocsFromServer(collection(db, name)));
    await assertOnly([], (db) => setDoc(doc(db, name, newId()), copy));
    await assertOnly([], (db) => updateDoc(doc(db, name, id), { version: 99 }));
    await assertOnly([], (db) => deleteDoc(doc(db, name, id)));
  });
}

test("anyone signed in reads their own user document, which tells the app whether they have access", async () => {
  const signedIn = Object.keys(callers).filter((name) => name !== "signedOut");
  await assertOnly(signedIn, (db, id) => getDocFromServer(doc(db, "users", id)));
});

test("only its owner, while they have access, marks a user document's updates as seen", async () => {
  const seen = { updatesSeenAt: serverTimestamp() };

  await assertOnly(STAFF, (db, id) => updateDoc(doc(db, "users", id), seen));
  await assertOnly(["buyer"], (db) => updateDoc(doc(db, "users", company.buyer.id), seen));
});

test("nobody writes their own roles, or anything but a time as updatesSeenAt", async () => {
  const updatesSeenAt = serverTimestamp();
  const writes = [
    { roles: ["admin", "buyer"], active: true },
    { updatesSeenAt, roles: ["admin", "buyer"] },
    { updatesSeenAt, headedDepartmentIds: ["another"] },
    { updatesSeenAt, somethingNew: true },
    { updatesSeenAt: "now" },
    { updatesSeenAt: deleteField() },
  ];
  for (const fields of writes) await assertOnly([], (db, id) => setDoc(doc(db, "users", id), fields, { merge: true }));
});

test("marking updates as seen is no conflict for an admin's save, and survives it", async () => {
  const { id, db } = callers.colleague;
  const { version, ...fields } = await backend.read("users", id);
  await updateDoc(doc(db, "users", id), { updatesSeenAt: new Date(1_800_000_000_000) });

  await backend.call("setUpUser", company.admin, { id, version, fields: { ...fields, displayName: "Chitra Iyer" } });
  assert.equal((await backend.read("users", id)).updatesSeenAt, 1_800_000_000_000);
});
