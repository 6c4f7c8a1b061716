import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { canReadRecord } from "../../domain/access";
import { getChangeLookups } from "../../domain/lookups/changes";
import type { Lookup } from "../../domain/lookups/lookup";
import { KINDS, STATUSES, type AnyRecord, type User } from "../../domain/model";
import { isRecordCollection, recordCollections, WRITE_TIME_FIELD } from "../../domain/stored";
import { toQuery } from "../../functions/src/store/queries";
import { matchesLookup } from "../../lib/reading/matching";
import { sortRows } from "../../lib/reading/paging";
import { ownBackend } from "../support/backend";
import { makeCompany, type Company } from "../support/company";
import { appLookups } from "../support/everyLookup";

const backend = ownBackend();
let company: Company;
let records: AnyRecord[];
let users: User[];

before(async () => {
  company = await makeCompany(backend);
  for (const kind of KINDS) for (const status of STATUSES[kind]) await company.recordIn(kind, status);
  await company.requestIn("submitted", { by: company.hod });
  records = [...(await backend.all("nfas")), ...(await backend.all("purchaseRequests"))];
  users = await backend.all("users");
});

after(backend.wipe);

function listRecordLookups(viewer: User) {
  const request = records.find((record) => record.kind === "pr");
  const subjects = { departmentIds: [company.department.id], nfaId: request.nfaId, requestId: request.id };
  // The write time is not part of a record as the app holds it.
  return appLookups(viewer, subjects).filter(
    ({ collection, orderBy }) => isRecordCollection(collection) && orderBy[0] !== WRITE_TIME_FIELD,
  );
}

const queryIds = async (lookup: Lookup<unknown>) =>
  (await toQuery(backend.db, lookup).select().get()).docs.map(({ id }) => id);

function matchIds(lookup: Lookup<unknown>) {
  const candidates = records.filter(({ kind }) => recordCollections[kind] === lookup.collection);
  const matches = candidates.filter((record) => matchesLookup(record, lookup));
  return sortRows(matches, lookup.orderBy).map(({ id }) => id);
}

const readWriteTime = async (path: string) => (await backend.db.doc(path).get()).get(WRITE_TIME_FIELD).toMillis();

test("the app matches and sorts records in memory as Firestore does, for every lookup", async () => {
  const lookupsByJson = new Map(users.flatMap(listRecordLookups).map((lookup) => [JSON.stringify(lookup), lookup]));

  for (const [json, lookup] of lookupsByJson) assert.deepEqual(matchIds(lookup), await queryIds(lookup), json);
});

test("each user's change lookups find exactly the records that they may read", async () => {
  for (const user of users) {
    const foundIds = (await Promise.all(getChangeLookups(user).map(queryIds))).flat();
    assert.deepEqual(
      records.filter(({ id }) => foundIds.includes(id)),
      records.filter((record) => canReadRecord(user, record)),
      user.displayName,
    );
  }
});

test("a comment raises its record's write time", async () => {
  const nfa = await company.nfaIn("submitted");
  const initialTime = await readWriteTime(`nfas/${nfa.id}`);

  await company.act("addComment", company.hod, nfa, { text: "Which lab?" });

  assert.ok((await readWriteTime(`nfas/${nfa.id}`)) > initialTime);
});

test("a change to an NFA's sums raises its write time", async () => {
  const nfa = await company.nfaIn("approved");
  const initialTime = await readWriteTime(`nfas/${nfa.id}`);

  await company.requestIn("submitted", { fields: { nfaId: nfa.id } });

  assert.ok((await readWriteTime(`nfas/${nfa.id}`)) > initialTime);
});
