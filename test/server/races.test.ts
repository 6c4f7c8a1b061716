import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { GrpcStatus, WriteBatch } from "firebase-admin/firestore";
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

const newNfa = () => ({ id: newId(), version: 0, opId: newId(), fields: company.nfaFields() });
const actionsOn = async (record: { id: string }) => (await backend.timeline(record)).map(({ action }) => action);
const numbered = (prefix: string, first: number) =>
  times(100, (index) => `${prefix}-${String(first + index).padStart(5, "0")}`);

test("100 simultaneous submits before the year's counter exists get the numbers 1 to 100", async () => {
  const now = Date.parse("2031-01-01T04:00:00Z");
  const nfas = await Promise.all(times(100, () => company.nfaIn("submitted", { now })));

  assert.deepEqual(nfas.map(({ number }) => number).sort(), numbered("NFA-2031", 1));
  assert.equal((await backend.all("auditEvents")).filter(({ at }) => at === now).length, 100);
});

test("100 simultaneous requests on one NFA continue the numbering and all count towards its sum", async () => {
  const now = Date.parse("2032-06-01T04:00:00Z");
  const { nfaId } = await company.requestIn("draft", { now });
  const fields = { nfaId, lines: [createLine("Cable", 2, 150)] };
  const requests = await Promise.all(times(100, () => company.requestIn("submitted", { fields, now })));

  assert.deepEqual(requests.map(({ number }) => number).sort(), numbered("PR-2032", 2));
  const { requestedPaise, requestCount } = await backend.read("nfas", nfaId);
  assert.deepEqual([requestedPaise, requestCount], [30_000, 101]);
});

test("of 20 racing decisions one wins, and 19 are told that the record changed", async () => {
  const request = await company.requestIn("submitted");
  const decisions = times(20, (index) => ["approve", "reject", "send_back"][index % 3]);
  const calls = decisions.map((decision) =>
    company.act("decideRequest", company.hod, request, { decision, remarks: REMARKS }).then(() => decision),
  );

  assert.deepEqual(await countOutcomes(calls), { done: 1, "This record changed; reloaded": 19 });
  assert.deepEqual(await actionsOn(request), ["submit", await Promise.any(calls)]);
});

test("of two buyers who pick up one request together, one gets it", async () => {
  const request = await company.requestIn("hod_approved");
  const calls = [company.buyer, company.otherBuyer].map((buyer) => company.act("assignBuyer", buyer, request));

  assert.deepEqual(await countOutcomes(calls), { done: 1, "This record changed; reloaded": 1 });
});

test("of 20 simultaneous uses of one order ID, one succeeds", async () => {
  const fields = { nfaId: (await company.nfaIn("approved")).id };
  const requests = await Promise.all(times(20, () => company.requestIn("with_buyer", { fields })));
  const calls = requests.map((request, index) => {
    const order = company.orderFields({ marketplaceOrderId: index % 2 ? "OD12345" : "od12345" });
    return company.act("recordOrder", company.buyer, request, { order });
  });

  assert.deepEqual(await countOutcomes(calls), { done: 1, "Order ID already recorded": 19 });
  const ordered = (await Promise.all(requests.map(company.reload))).filter(({ status }) => status === "placed");
  assert.deepEqual(
    ordered.map(({ id }) => id),
    [(await backend.read("orderIds", "OD12345")).ownerId],
  );
});

test("three taps on Submit make one record, one number and one event, and each is a success", async () => {
  const now = Date.parse("2033-06-01T04:00:00Z");
  for (const input of times(20, newNfa)) {
    const receipts = await Promise.all(times(3, () => backend.call("submitNfa", company.requester, input, now)));

    assert.deepEqual(receipts, Array(3).fill({ id: input.id, version: 1 }));
    assert.deepEqual(await actionsOn(input), ["submit"]);
  }
  assert.equal((await backend.read("counters", "NFA-2033")).next, 21);
});

test("three taps on a comment, an approval or an order act once", async () => {
  const { id } = await company.requestIn("submitted");
  const steps = [
    ["addComment", company.requester, { version: 1, entityType: "pr", text: "Needed by Friday" }],
    ["decideRequest", company.hod, { version: 1, decision: "approve" }],
    ["assignBuyer", company.buyer, { version: 2 }],
    ["recordOrder", company.buyer, { version: 3, order: company.orderFields() }],
  ] as const;
  for (const [name, caller, input] of steps) {
    const taps = times(3, () => backend.call(name, caller, { ...input, id, opId: name }));
    assert.deepEqual(await countOutcomes(taps), { done: 3 });
  }

  assert.deepEqual(await actionsOn({ id }), ["submit", "comment", "approve", "assign", "record_order"]);
});

test("a retry after a lost answer succeeds and writes nothing, even once the record has moved on", async () => {
  const input = newNfa();
  const receipt = await backend.call("submitNfa", company.requester, input);
  await backend.call("decideNfa", company.hod, { ...receipt, decision: "send_back", remarks: REMARKS });

  await backend.assertUnchangedBy(async () => {
    assert.deepEqual(await backend.call("submitNfa", company.requester, input), receipt);
    assert.deepEqual(await backend.call("submitNfa", company.requester, { ...input, version: 2 }), receipt);
  });
});

test("an opId answers only the same caller making the same call", async () => {
  const input = newNfa();
  await backend.call("submitNfa", company.requester, input);
  const retitled = { ...input, fields: company.nfaFields({ title: "Something else" }) };

  await backend.assertUnchangedBy(async () => {
    await assert.rejects(backend.call("submitNfa", company.requester, retitled), { reason: "op-reused" });
    await assert.rejects(backend.call("createNfa", company.requester, input), { reason: "op-reused" });
    await assert.rejects(backend.call("submitNfa", company.parentHod, input), { reason: "not-found" });
  });
});

test("comments that race a decision are all kept, and never cost the approver a conflict", async () => {
  const nfa = await company.nfaIn("submitted");
  await Promise.all([
    ...times(10, (index) => company.act("addComment", company.requester, nfa, { text: `Note ${index}` })),
    company.act("decideNfa", company.hod, nfa, { decision: "approve" }),
  ]);

  const { status, version } = await company.reload(nfa);
  assert.deepEqual([status, version], ["approved", 2]);
  assert.deepEqual(
    (await backend.timeline(nfa)).map(({ seq }) => seq),
    times(12, (index) => index + 1),
  );
});

test("contention that outlasts the retry timeout is refused as busy", async (t) => {
  t.mock.timers.enable({ apis: ["Date"], now: Date.now() });
  t.mock.method(WriteBatch.prototype, "commit", async () => {
    t.mock.timers.tick(20_000);
    throw Object.assign(new Error("Transaction aborted"), { code: GrpcStatus.ABORTED });
  });

  await assert.rejects(backend.call("submitNfa", company.requester, newNfa()), { reason: "busy" });
});
