import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { handlers } from "../../functions/src/handlers";
import { assertHas } from "../support/assertHas";
import { newId, ownBackend } from "../support/backend";
import { makeCompany, type Company } from "../support/company";
import { runBeforeNextCommit } from "../support/races";

const NOW = Date.parse("2027-03-05T05:00:00Z");

const backend = ownBackend();
let company: Company;

before(async () => {
  company = await makeCompany(backend);
});
after(backend.wipe);

async function getResubmissionInput() {
  const { id, version } = await company.nfaIn("sent_back");
  return { id, version, opId: newId(), fields: company.nfaFields({ title: "Mice" }) };
}

const getSubmissionInput = () => ({ id: newId(), version: 0, opId: newId(), fields: company.nfaFields() });

test("`returnRecord` returns the record and the call's events as they are stored", async () => {
  const input = { ...(await getResubmissionInput()), returnRecord: true };
  const result = await backend.call("submitNfa", company.requester, input);

  const events = (await backend.timeline(input)).slice(2);
  assert.deepEqual(result, { id: input.id, version: 3, record: await backend.read("nfas", input.id), events });
});

test("a repeat may add `returnRecord`, and gets the first call's events", async () => {
  const input = await getResubmissionInput();
  await backend.call("submitNfa", company.requester, input);
  const result = await backend.call("submitNfa", company.requester, { ...input, returnRecord: true });

  assertHas(result, { version: 3, events: (await backend.timeline(input)).slice(2) });
});

test("`returnRecord` on a call that changes nothing returns the record and no event", async () => {
  const draft = await company.nfaIn("draft");
  const input = { id: draft.id, version: 1, fields: draft, returnRecord: true };
  assertHas(await backend.call("editNfa", company.requester, input), { version: 1, record: draft, events: [] });
});

test("a repeat does not return a record that the caller may no longer read", async () => {
  const buyer = await company.addPerson("Nikhil", ["requester", "buyer"]);
  const { id, version } = await company.requestIn("hod_approved");
  const input = { id, version, opId: newId(), returnRecord: true };
  await backend.call("assignBuyer", buyer, input);
  await company.change("users", buyer, { roles: ["requester"] });

  assert.deepEqual(await backend.call("assignBuyer", buyer, input), { id, version: version + 1 });
});

test("a repeat may add `prefetchIds`", async () => {
  const input = getSubmissionInput();
  const receipt = await backend.call("submitNfa", company.requester, input);
  const prefetchIds = { departmentId: company.department.id };

  assert.deepEqual(await backend.call("submitNfa", company.requester, { ...input, prefetchIds }), receipt);
});

test("wrong `prefetchIds` affect neither the department nor the approver", async () => {
  const prefetchIds = { departmentId: company.parentDepartment.id, costCentreId: newId() };
  const request = await company.act("submitRequest", company.requester, await company.requestIn("draft"), {
    prefetchIds,
  });

  assertHas(request, { departmentId: company.department.id, hodId: company.hod.id });
});

test("a retried call is dated by the attempt that commits", async (t) => {
  let now = NOW;
  runBeforeNextCommit(t, backend.db, async () => {
    await company.nfaIn("submitted", { now: NOW + 10 });
    now = NOW + 20;
  });
  const context = { ...backend.context(), getNow: () => now };
  const receipt = await handlers.submitNfa(context, company.requester.id, getSubmissionInput());

  assertHas((await backend.timeline(receipt))[0], { at: NOW + 20 });
});

test("an event is not older than the one before it when the server's clock is behind", async () => {
  const nfa = await company.nfaIn("submitted", { now: NOW });
  await company.act("addComment", company.requester, nfa, { text: "Any news?" }, NOW + 500);
  await company.act("decideNfa", company.hod, nfa, { decision: "approve" }, NOW + 100);

  assertHas((await backend.timeline(nfa)).at(-1), { action: "approve", at: NOW + 500 });
});

test("contention is logged with the attempt count and without the user's text", async (t) => {
  const warn = t.mock.fn();
  runBeforeNextCommit(t, backend.db, () => company.nfaIn("submitted"));
  const input = getSubmissionInput();
  await handlers.submitNfa({ ...backend.context(), logger: { ...console, warn } }, company.requester.id, input);

  const entries = warn.mock.calls.map((call) => call.arguments);
  assert.deepEqual(
    entries.map(([, details]) => details.attemptCount),
    [2],
  );
  assert.equal(JSON.stringify(entries).includes(input.fields.title), false);
});
