import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import type { Firestore } from "firebase/firestore/lite";
import { getCallEventsLookup } from "../../domain/lookups/events";
import type { Role } from "../../domain/model";
import { readMany } from "../../lib/reading/firestore";
import { newId, ownBackend } from "../support/backend";
import { makeCompany, type Company, type Member } from "../support/company";
import { createClients, isAllowed, type Clients } from "./clients";

const backend = ownBackend();
let clients: Clients;
let company: Company;

before(async () => {
  [clients, company] = await Promise.all([createClients(backend), makeCompany(backend)]);
});
after(() => Promise.all([clients.close(), backend.wipe()]));

/** Writes an event on a user, which an HOD can read only as its actor. Returns its `opId`. */
async function setAway(hod: Member) {
  const opId = newId();
  const { id, version } = await backend.read("users", hod.id);
  await backend.call("setAway", hod, { id, version, opId, until: "2099-01-01" });
  return opId;
}

const readCallEvents = (db: Firestore, { id }: Member, roles: Role[], opId: string) =>
  readMany(db, getCallEventsLookup({ id, roles, headedDepartmentIds: [] }, opId));

test("a user finds the event of their own call", async () => {
  const opId = await setAway(company.hod);

  const events = await readCallEvents(
    await clients.createLiteClient(company.hod),
    company.hod,
    ["requester", "hod"],
    opId,
  );

  assert.deepEqual(
    events.map(({ action }) => action),
    ["set_away"],
  );
});

test("a user cannot look for another user's call", async () => {
  const db = await clients.createLiteClient(company.parentHod);

  assert.equal(await isAllowed(readCallEvents(db, company.hod, ["hod"], newId())), false);
});

test("a user cannot read a call that they made in a role that they have lost", async () => {
  const formerHod = await company.addPerson("Hema", ["requester", "hod"]);
  const opId = await setAway(formerHod);
  const db = await clients.createLiteClient(formerHod);

  await company.change("users", formerHod, { roles: ["requester"] });

  assert.equal(await isAllowed(readCallEvents(db, formerHod, ["hod"], opId)), false);
});
