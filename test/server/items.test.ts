import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { assertHas } from "../support/assertHas";
import { ownBackend } from "../support/backend";
import { makeCompany, type Company } from "../support/company";
import { createLine, REMARKS } from "../support/records";

const DISK = createLine("Samsung T7 1 TB", 2, 50_000);
const HEADPHONES = createLine("Studio headphones", 1, 2_699_000);

const backend = ownBackend();
let company: Company;

before(async () => {
  company = await makeCompany(backend);
});
after(backend.wipe);

/** Decides a request for the disk and the headphones; by default it approves the disk alone, for ₹1,000.00. */
async function decideRequest(input: object = {}) {
  const request = await company.requestIn("submitted", { fields: { lines: [DISK, HEADPHONES] } });
  const decision = { decision: "approve", declinedLineIds: [HEADPHONES.id], remarks: REMARKS, ...input };
  return company.act("decideRequest", company.hod, request, decision);
}

const readRequestedPaise = async ({ nfaId }: { nfaId: string }) => (await backend.read("nfas", nfaId)).requestedPaise;

test("an NFA sent without lines has none", async () => {
  assertHas(await company.nfaIn("submitted", { fields: { lines: undefined } }), { lines: [], estimatedTotalPaise: 0 });
});

test("an NFA's items are stored with their total", async () => {
  const lines = [DISK, HEADPHONES];
  assertHas(await company.nfaIn("submitted", { fields: { lines } }), { lines, estimatedTotalPaise: 2_799_000 });
});

test("an NFA with items needs no requirement details", async () => {
  const nfa = await company.nfaIn("submitted", { fields: { lines: [DISK], requirementDetails: "" } });
  assertHas(nfa, { status: "submitted", requirementDetails: "" });
});

test("an NFA without items needs requirement details", async () => {
  const submission = company.nfaIn("submitted", { fields: { requirementDetails: "" } });
  await assert.rejects(submission, { reason: "invalid", help: "fields.requirementDetails: Say what is needed" });
});

test("an NFA's item without an estimate can be saved but not submitted", async () => {
  const draft = await company.nfaIn("draft", { fields: { lines: [{ ...DISK, unitEstimatePaise: null }] } });
  const submission = company.act("submitNfa", company.requester, draft);
  await assert.rejects(submission, { reason: "invalid", help: /^lines\.0\.unitEstimatePaise/ });
});

test("an NFA's items do not cap its requests", async () => {
  const nfa = await company.nfaIn("approved", { fields: { lines: [DISK] } });
  const request = await company.requestIn("submitted", { fields: { nfaId: nfa.id, lines: [HEADPHONES] } });
  assert.equal(await readRequestedPaise(request), 2_699_000);
});

test("a send-back keeps the NFA's items to compare the resubmission with", async () => {
  const sentBack = await company.nfaIn("sent_back", { fields: { lines: [DISK] } });
  const fields = company.nfaFields({ lines: [{ ...DISK, quantity: 1 }] });
  const resubmitted = await company.act("submitNfa", company.requester, sentBack, { fields });

  assertHas(resubmitted.sentBack.content, { lines: [DISK], estimatedTotalPaise: 100_000 });
});

test("approving some lines sets the approved total and leaves the lines and the estimate alone", async () => {
  assertHas(await decideRequest(), {
    declinedLineIds: [HEADPHONES.id],
    approvedTotalPaise: 100_000,
    lines: [DISK, HEADPHONES],
    estimatedTotalPaise: 2_799_000,
  });
});

test("the approval's event holds the lines that were left out", async () => {
  assertHas((await backend.timeline(await decideRequest())).at(-1), { declinedLines: [HEADPHONES] });
});

test("the NFA's sum counts only the approved lines", async () => {
  assert.equal(await readRequestedPaise(await decideRequest()), 100_000);
});

test("the 110% test uses the approved total", async () => {
  const request = await company.act("assignBuyer", company.buyer, await decideRequest());
  const order = company.orderFields({ actualAmountPaise: 110_001 });
  await assert.rejects(company.act("recordOrder", company.buyer, request, { order }), { help: /110%/ });
});

test("at least one line must stay", () =>
  assert.rejects(decideRequest({ declinedLineIds: [DISK.id, HEADPHONES.id] }), { reason: "all-lines-declined" }));

test("a declined line must be one of the request's", () =>
  assert.rejects(decideRequest({ declinedLineIds: ["other"] }), { reason: "invalid", help: /no such line/ }));

test("only an approval can leave lines out", () =>
  assert.rejects(decideRequest({ decision: "send_back" }), { reason: "invalid", help: /Only an approval/ }));

test("Undo brings the declined lines back, also in the NFA's sum", async () => {
  const undone = await company.act("undoDecision", company.hod, await decideRequest());
  assert.deepEqual([undone.declinedLineIds, await readRequestedPaise(undone)], [[], 2_799_000]);
});

test("Return brings the declined lines back, and keeps which they were for the HOD", async () => {
  const { buyer, act } = company;
  const returned = await act("returnRequest", buyer, await act("assignBuyer", buyer, await decideRequest()), {
    remarks: REMARKS,
  });
  assert.deepEqual([returned.declinedLineIds, returned.sentBack.declinedLineIds], [[], [HEADPHONES.id]]);
});
