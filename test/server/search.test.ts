import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { searchDirectory, searchRecords } from "../../functions/src/search/search";
import { ownBackend } from "../support/backend";
import { makeCompany, newTag, type Company } from "../support/company";
import { times } from "../support/races";

const backend = ownBackend();
let company: Company;

before(async () => {
  company = await makeCompany(backend);
});
after(backend.wipe);

const getIds = ({ rows }) => rows.map((row) => row.id);

const findRecordIds = async (caller, text: string) =>
  getIds(await searchRecords(backend.context(), caller.id, { text }));

const findUserIds = async (text: string, caller = company.admin) =>
  getIds(await searchDirectory(backend.context(), caller.id, { collection: "users", text }));

const submitNfa = (title: string) => company.nfaIn("submitted", { fields: { title } });

test("a record with every word is on the first page, behind more than a page of records with one", async () => {
  const headset = await submitNfa("Jabra wireless headset");
  for (let index = 0; index < 27; index++) await submitNfa("Wireless mouse");

  const page = await searchRecords(backend.context(), company.finance.id, { text: "wireless jabra" });

  assert.deepEqual([getIds(page), page.nextCursor], [[headset.id], null]);
});

test("pages follow each other newest first, with no record repeated or skipped", async () => {
  const word = newTag();
  const ids = [];
  for (let index = 0; index < 27; index++) ids.unshift((await submitNfa(word)).id);

  const first = await searchRecords(backend.context(), company.hod.id, { text: word });
  const second = await searchRecords(backend.context(), company.hod.id, { text: word, cursor: first.nextCursor });

  assert.deepEqual([[...getIds(first), ...getIds(second)], second.nextCursor], [ids, null]);
});

test("a word in an Indian script, and one that names a time field, can be stored and found", async () => {
  const nfa = await submitNfa("नीला पेन at reception");
  assert.deepEqual(await findRecordIds(company.requester, "पेन at"), [nfa.id]);
});

test("finance finds a cancelled draft by its number", async () => {
  const nfa = await company.nfaIn("cancelled");
  assert.deepEqual(await findRecordIds(company.finance, nfa.number), [nfa.id]);
});

test("a draft is found by its words only by its requester", async () => {
  const { id, title } = await company.nfaIn("draft", { fields: { title: newTag() } });
  const results = await Promise.all(
    [company.requester, company.hod, company.finance].map((caller) => findRecordIds(caller, title)),
  );
  assert.deepEqual(results, [[id], [], []]);
});

test("a former approver finds a record that was taken back", async () => {
  await company.setAway(company.hod, "2099-01-01");
  const nfa = await company.nfaIn("submitted");
  await company.setAway(company.hod, null);
  await company.act("rerouteApproval", company.hod, nfa);

  assert.deepEqual(await findRecordIds(company.parentHod, nfa.number), [nfa.id]);
});

test("nobody finds a record that they may not read, even by its number", async () => {
  const stranger = await company.addPerson("Zoya", ["requester", "hod"]);
  const nfa = await company.nfaIn("submitted");

  assert.deepEqual(await findRecordIds(stranger, nfa.number), []);
});

test("the head of many departments finds a record of the last one, with the most words allowed", async () => {
  const head = await company.addPerson("Kiran", ["requester", "hod"]);
  let department;
  for (let index = 0; index < 12; index++)
    department = await company.addDepartment(`Unit ${index}`, { hodUserId: head.id });
  const costCentre = await company.addCostCentre("UNIT", department.id);
  const title = times(8, newTag).join(" ");
  const nfa = await company.nfaIn("submitted", {
    fields: { title, departmentId: department.id, costCentreId: costCentre.id },
  });

  assert.deepEqual(await findRecordIds(head, title), [nfa.id]);
});

test("a corrected order ID finds the request, and the replaced one no longer does", async () => {
  const request = await company.requestIn("placed", { order: { marketplaceOrderId: "OD11111" } });
  const order = { ...request.order, marketplaceOrderId: "OD22222" };
  await company.act("recordOrder", company.buyer, request, { order, note: "Mistyped" });

  assert.deepEqual(
    [await findRecordIds(company.buyer, "od22222"), await findRecordIds(company.buyer, "od11111")],
    [[request.id], []],
  );
});

test("a whole address finds its user among others of the same domain", async () => {
  assert.deepEqual(await findUserIds(company.buyer.email), [company.buyer.id]);
});

test("a renamed user is found once, by the new name alone", async () => {
  const user = await company.addPerson("Uma", ["requester"]);
  await company.change("users", user, { displayName: "Uma Pillai" });
  await company.change("users", user, { displayName: "Uma Warrier" });

  assert.deepEqual([await findUserIds("uma"), await findUserIds("pillai")], [[user.id], []]);
});

test("a buyer may not search the users", () =>
  assert.rejects(findUserIds("ravi", company.buyer), { reason: "not-allowed" }));

test("a deactivated user may not search", async () => {
  const leaver = await company.addPerson("Dev", ["finance"]);
  await company.change("users", leaver, { active: false });

  await assert.rejects(findRecordIds(leaver, "mouse"), { reason: "no-access" });
});
