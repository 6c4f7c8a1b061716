import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { assertHas } from "../support/assertHas";
import { newId, ownBackend } from "../support/backend";
import { makeCompany, type Company } from "../support/company";
import { countOutcomes, times } from "../support/races";
import { createLine, REMARKS } from "../support/records";

const backend = ownBackend();
let company: Company;

before(async () => {
  company = await makeCompany(backend);
});
after(backend.wipe);

const stepsOf = async (record: { id: string }) =>
  (await backend.timeline(record)).map((event) => `${event.seq} ${event.action} ${event.fromStatus} ${event.toStatus}`);

test("submitting a new form writes one event, from draft to submitted, addressed to the HOD", async () => {
  const { requester, hod, department } = company;
  const now = Date.parse("2027-02-01T05:00:00Z");
  const request = await company.requestIn("submitted", { now });

  assertHas(request, { version: 1, hodId: hod.id, estimatedTotalPaise: 194_950, departmentId: department.id });
  assertHas(request, { title: company.nfaFields().title, round: 1, createdAt: now, firstSubmittedAt: now });
  assert.deepEqual(await stepsOf(request), ["1 submit draft submitted"]);
  const [event] = await backend.timeline(request);
  assertHas(event, { actorName: requester.displayName, at: now, subject: request.number, recipientIds: [hod.id] });
});

test("a draft needs only a title, keeps its number, and is submitted only when complete", async () => {
  const { requester, act } = company;
  const { id } = await backend.call("createNfa", requester, { id: newId(), version: 0, fields: { title: "पेन" } });
  const draft = await backend.read("nfas", id);
  assertHas(draft, { title: "पेन", status: "draft", hodId: null, departmentId: null, everSubmitted: false });

  await assert.rejects(act("submitNfa", requester, draft), { reason: "invalid", help: /^justification/ });
  const submitted = await act("submitNfa", requester, draft, { fields: company.nfaFields() });
  assertHas(submitted, { number: draft.number, version: 2 });
  assert.deepEqual(await stepsOf(draft), ["1 create null draft", "2 edit draft draft", "3 submit draft submitted"]);
});

test("edit and resubmit is one call with two events, and the edit keeps the old and new values", async () => {
  const sentBack = await company.requestIn("sent_back");
  const [keyboard, mouse] = sentBack.lines;
  const fewer = { ...keyboard, quantity: 2 };
  const fields = company.requestFields(sentBack.nfaId, { lines: [fewer, mouse] });
  const again = await company.act("submitRequest", company.requester, sentBack, { fields });

  assert.deepEqual((await stepsOf(again)).slice(1), [
    "2 send_back submitted sent_back",
    "3 edit sent_back sent_back",
    "4 submit sent_back submitted",
  ]);
  assert.deepEqual((await backend.timeline(again))[2].changes, [
    {
      type: "field",
      field: "quantity",
      from: 3,
      to: 2,
      line: { id: keyboard.id, position: 0, description: "USB keyboard", itemUrl: null },
    },
    { type: "field", field: "estimatedTotalPaise", from: 194_950, to: 169_950 },
  ]);
  assert.equal(sentBack.remarks, REMARKS);
  assertHas(again, { version: 3, round: 2, remarks: null, firstSubmittedAt: sentBack.firstSubmittedAt });
  assertHas(again.sentBack.content, { lines: sentBack.lines });
});

test("a save that changes nothing writes nothing", async () => {
  const nfa = await company.nfaIn("draft");
  const request = await company.requestIn("sent_back");

  await backend.assertUnchangedBy(async () => {
    await company.act("editNfa", company.requester, nfa, { fields: { ...nfa, title: ` ${nfa.title} ` } });
    await company.act("editRequest", company.requester, request, { fields: request });
  });
});

test("an old form saved after approval is refused, and the total stays", async () => {
  const approved = await company.requestIn("hod_approved");
  const fields = company.requestFields(approved.nfaId, { lines: [createLine("Laptop", 1, 9_000_000)] });
  const save = (version: number) => company.act("editRequest", company.requester, approved, { fields, version });

  await backend.assertUnchangedBy(async () => {
    await assert.rejects(save(approved.version - 1), { message: "This record changed; reloaded" });
    await assert.rejects(save(approved.version), { reason: "wrong-status" });
  });
});

test("remarks need five visible characters, and are kept as typed", async () => {
  const nfa = await company.nfaIn("submitted");
  const reject = (remarks: string) => company.act("decideNfa", company.hod, nfa, { decision: "reject", remarks });

  for (const remarks of ["", "     ", "\u200b".repeat(5), "No", "👍👍👍"]) {
    await assert.rejects(reject(remarks), { message: "Remarks required" });
  }
  await assert.rejects(reject("x".repeat(501)), { reason: "invalid" });
  assertHas(await reject('बजट नहीं\nqty <5 & "blue"'), { remarks: 'बजट नहीं\nqty <5 & "blue"' });
});

test("the year in a number turns at midnight in India, and a December record keeps its number", async () => {
  const midnight = Date.parse("2040-12-31T18:30:00Z");
  const december = await company.requestIn("draft", { now: midnight - 1 });
  const january = await company.requestIn("submitted", { now: midnight });
  const submitted = await company.act("submitRequest", company.requester, december, {}, midnight);

  assert.deepEqual([submitted.number, january.number], ["PR-2040-00001", "PR-2041-00001"]);
});

test("a request needs an approved NFA of the requester's own, and stays on it", async () => {
  const waiting = await company.nfaIn("submitted");
  const anothers = await company.nfaIn("approved", { by: company.hod });
  const own = await company.nfaIn("approved");
  const draft = await company.requestIn("draft");

  await backend.assertUnchangedBy(async () => {
    for (const nfaId of [waiting.id, anothers.id, newId()]) {
      await assert.rejects(company.requestIn("draft", { fields: { nfaId } }), { reason: "nfa-not-usable" });
    }
    const fields = company.requestFields(own.id);
    await assert.rejects(company.act("editRequest", company.requester, draft, { fields }), { reason: "invalid" });
  });
});

test("raising needs the requester role, and a refused call uses no number", async () => {
  const { parentHod, buyer, finance, admin } = company;
  await backend.assertUnchangedBy(async () => {
    for (const by of [parentHod, buyer, finance, admin]) {
      await assert.rejects(company.nfaIn("draft", { by }), { reason: "not-allowed" });
      await assert.rejects(company.nfaIn("submitted", { by }), { reason: "not-allowed" });
    }
  });
});

test("the cost centre must belong to the department, and both must exist", async () => {
  const submit = (fields: object) => company.nfaIn("submitted", { fields });

  await assert.rejects(submit({ departmentId: company.parentDepartment.id }), { reason: "cost-centre-elsewhere" });
  await assert.rejects(submit({ departmentId: newId() }), { reason: "invalid" });
  await assert.rejects(submit({ costCentreId: newId() }), { reason: "invalid" });
});

for (const [collection, item, reason] of [
  ["departments", "department", "department-inactive"],
  ["costCentres", "costCentre", "cost-centre-inactive"],
  ["deliveryLocations", "location", "location-inactive"],
] as const) {
  test(`an inactive ${item} blocks a submission, but never cancelling, deciding or ordering`, async (t) => {
    const { requester, hod, buyer, act, change } = company;
    const [draft, waiting] = [await company.requestIn("draft"), await company.requestIn("submitted")];
    await change(collection, company[item], { active: false });
    t.after(() => change(collection, company[item], { active: true }));

    const fields = company.requestFields(draft.nfaId);
    await backend.assertUnchangedBy(() =>
      assert.rejects(act("submitRequest", requester, draft, { fields }), { reason }),
    );
    assertHas(await act("cancelRequest", requester, draft), { status: "cancelled" });
    const assigned = await act("assignBuyer", buyer, await act("decideRequest", hod, waiting, { decision: "approve" }));
    assertHas(await act("recordOrder", buyer, assigned, { order: company.orderFields() }), { status: "placed" });
  });
}

test("a record keeps the names and the address as they were at submission", async () => {
  const location = await company.addLocation("Store");
  const draft = await company.requestIn("draft", { fields: { deliveryLocationId: location.id } });
  await company.change("deliveryLocations", location, { label: "Depot", addressText: "Gate 2" });
  const submitted = await company.act("submitRequest", company.requester, draft);
  await company.change("deliveryLocations", location, { label: "Yard", addressText: "Gate 9" });

  const approved = await company.act("decideRequest", company.hod, submitted, { decision: "approve" });
  assertHas(approved, { deliveryLocationName: "Depot", deliveryAddress: "Gate 2" });
});

test("an NFA's sum leaves out draft, rejected and cancelled requests, and is no change to the NFA", async () => {
  const { requester, act } = company;
  const nfa = await company.nfaIn("approved");
  const costing = (paise: number) => ({
    fields: company.requestFields(nfa.id, { lines: [createLine("Pen", 1, paise)] }),
  });
  const sum = async () => (await company.reload(nfa)).requestedPaise;

  await company.requestIn("draft", costing(1));
  await company.requestIn("rejected", costing(20));
  await company.requestIn("closed", costing(300));
  const sentBack = await company.requestIn("sent_back", costing(4000));
  assert.equal(await sum(), 4300);
  const edited = await act("editRequest", requester, sentBack, costing(2000));
  assert.equal(await sum(), 2300);
  await act("cancelRequest", requester, edited);

  assert.deepEqual(await company.reload(nfa), { ...nfa, requestedPaise: 300, requestCount: 4, liveRequestCount: 2 });
  assert.equal((await backend.timeline(nfa)).length, 2);
});

test("a sum too large to hold exactly is refused, also when the requests come together", async () => {
  const nfa = await company.nfaIn("approved");
  const fields = { nfaId: nfa.id, lines: times(50, () => createLine("Server", 9999, 1_000_000_000)) };
  const drafts = await Promise.all(times(20, () => company.requestIn("draft", { fields })));
  const calls = drafts.map((draft) => company.act("submitRequest", company.requester, draft));

  assert.deepEqual(await countOutcomes(calls), { done: 18, "The total is too large to record exactly": 2 });
  assertHas(await company.reload(nfa), { requestedPaise: 18 * 499_950_000_000_000 });
});

test("the longest request, in a script of three bytes a letter, can be sent back and wholly rewritten", async () => {
  const linesOf = (letter: string) =>
    times(50, () => ({
      ...createLine(letter.repeat(500), 1, 100),
      itemUrl: "https://a.example/".padEnd(2048, letter),
    }));
  const sentBack = await company.requestIn("sent_back", { fields: { lines: linesOf("க") } });
  const fields = company.requestFields(sentBack.nfaId, { lines: linesOf("ம") });

  assertHas(await company.act("submitRequest", company.requester, sentBack, { fields }), { lines: fields.lines });
});
