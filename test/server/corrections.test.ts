import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import type { AnyRecord, PurchaseRequest } from "../../domain/model";
import { assertHas } from "../support/assertHas";
import { ownBackend } from "../support/backend";
import { makeCompany, type Company } from "../support/company";
import { REMARKS } from "../support/records";

const backend = ownBackend();
let company: Company;

before(async () => {
  company = await makeCompany(backend);
});
after(backend.wipe);

const withdrawRecord = <R extends AnyRecord>(record: R) => company.act("withdrawRecord", company.requester, record);
const undoDecision = <R extends AnyRecord>(record: R) => company.act("undoDecision", company.hod, record);
const voidRecord = (record: AnyRecord, caller = company.requester) =>
  company.act("voidRecord", caller, record, { remarks: "The project was dropped" });
const returnRequest = (request: PurchaseRequest) =>
  company.act("returnRequest", company.buyer, request, { remarks: "Out of stock" });
const resubmitRequest = (request: PurchaseRequest) => company.act("submitRequest", company.requester, request);
const readNfa = ({ nfaId }: PurchaseRequest) => backend.read("nfas", nfaId);
const readRecipientIds = async (record: AnyRecord) => (await backend.timeline(record)).at(-1).recipientIds;

test("a withdrawn request leaves its NFA's sum but stays live", async () => {
  const withdrawn = await withdrawRecord(await company.requestIn("submitted"));
  assertHas(await readNfa(withdrawn), { requestedPaise: 0, liveRequestCount: 1 });
});

test("a withdrawn request is submitted again under its number", async () => {
  const submitted = await company.requestIn("submitted");
  assertHas(await resubmitRequest(await withdrawRecord(submitted)), { status: "submitted", number: submitted.number });
});

test("the approver is told of a withdrawal", async () => {
  const withdrawn = await withdrawRecord(await company.nfaIn("submitted"));
  assert.deepEqual(await readRecipientIds(withdrawn), [company.hod.id]);
});

test("a withdrawn resubmission keeps the send-back that its changes are compared with", async () => {
  const sentBack = await company.requestIn("sent_back");
  const withdrawn = await withdrawRecord(await resubmitRequest(sentBack));
  assertHas(await resubmitRequest(withdrawn), { sentBack: sentBack.sentBack });
});

test("a decision is stored with its approver and time until resubmission", async () => {
  const sentBack = await company.requestIn("sent_back");
  assertHas(sentBack, { decidedById: company.hod.id, decidedAt: sentBack.updatedAt });
  assertHas(await resubmitRequest(sentBack), { decidedById: null, decidedAt: null });
});

test("undoing an approval clears it", async () => {
  const undone = await undoDecision(await company.requestIn("hod_approved"));
  assertHas(undone, { approvedAt: null, approvedTotalPaise: null, decidedById: null, decidedAt: null });
});

test("an undone record returns to its old position in the queue", async () => {
  const sentBack = await company.nfaIn("sent_back");
  assertHas(await undoDecision(sentBack), {
    lastSubmittedAt: sentBack.lastSubmittedAt,
    round: 1,
    hodId: sentBack.hodId,
  });
});

test("a send-back, its undo and the approval are all on the timeline", async () => {
  const undone = await undoDecision(await company.nfaIn("sent_back"));
  await company.act("decideNfa", company.hod, undone, { decision: "approve" });

  const actions = (await backend.timeline(undone)).map(({ action }) => action);
  assert.deepEqual(actions, ["submit", "send_back", "undo_decision", "approve"]);
});

test("undoing the only send-back leaves no remarks and nothing to compare with", async () => {
  assertHas(await undoDecision(await company.nfaIn("sent_back")), { remarks: null, sentBack: null });
});

test("undoing a second send-back restores the first", async () => {
  const first = await company.requestIn("sent_back");
  const decision = { decision: "send_back", remarks: "Still too dear" };
  const second = await company.act("decideRequest", company.hod, await resubmitRequest(first), decision);

  assertHas(await undoDecision(second), { sentBack: first.sentBack, previousSentBack: null });
});

test("a comment does not prevent an undo", async () => {
  const commented = await company.act("addComment", company.requester, await company.nfaIn("approved"), {
    text: "Thanks",
  });
  assertHas(await undoDecision(commented), { status: "submitted" });
});

test("a send-back cannot be undone once the requester has saved an edit", async () => {
  const fields = company.nfaFields({ title: "Mice" });
  const edited = await company.act("editNfa", company.requester, await company.nfaIn("sent_back"), { fields });
  await assert.rejects(undoDecision(edited), { reason: "undo-too-late" });
});

test("a buyer's return is not the approver's to undo", async () => {
  const returned = await returnRequest(await company.requestIn("with_buyer"));
  await assert.rejects(undoDecision(returned), { reason: "undo-too-late" });
});

for (const [label, endApproval] of Object.entries({ undone: undoDecision, voided: voidRecord })) {
  test(`an approved NFA cannot be ${label} while it has a draft request`, async () => {
    const nfa = await readNfa(await company.requestIn("draft"));
    await assert.rejects(endApproval(nfa), { reason: "nfa-has-requests" });
  });

  test(`an approved NFA whose requests are all rejected or cancelled can be ${label}`, async () => {
    const rejected = await company.requestIn("rejected");
    await company.requestIn("cancelled", { fields: { nfaId: rejected.nfaId } });
    assertHas(await endApproval(await readNfa(rejected)), { status: label === "undone" ? "submitted" : "cancelled" });
  });
}

test("a voided request leaves its NFA's sum and live count", async () => {
  const request = await company.requestIn("hod_approved");
  await voidRecord(request);
  assertHas(await readNfa(request), { requestedPaise: 0, liveRequestCount: 0, requestCount: 1 });
});

test("a voided request names who cancelled it and why", async () => {
  const { buyer } = company;
  const { lastChange } = await voidRecord(await company.requestIn("with_buyer"), buyer);
  assertHas(lastChange, { action: "void_by_buyer", actorName: buyer.displayName, remarks: "The project was dropped" });
});

test("a returned request loses its buyer and its approval", async () => {
  const returned = await returnRequest(await company.requestIn("with_buyer"));
  assertHas(returned, { buyerId: null, buyerName: null, approvedAt: null, approvedTotalPaise: null, decidedAt: null });
});

test("the requester and the approver are told of a return", async () => {
  const returned = await returnRequest(await company.requestIn("with_buyer"));
  assert.deepEqual(await readRecipientIds(returned), [company.requester.id, company.hod.id]);
});

test("a returned request goes back to the HOD with the buyer's remarks and the approved content", async () => {
  const assigned = await company.requestIn("with_buyer");
  const fields = company.requestFields(assigned.nfaId);
  const { sentBack } = await company.act("submitRequest", company.requester, await returnRequest(assigned), { fields });

  assertHas(sentBack, { byName: company.buyer.displayName, byRole: "buyer", remarks: "Out of stock" });
  assertHas(sentBack.content, { lines: assigned.lines });
});

test("undoing an assignment frees the request for any buyer", async () => {
  const { buyer, otherBuyer, act } = company;
  const released = await act("undoStatus", buyer, await company.requestIn("with_buyer"), { note: REMARKS });
  assertHas(await act("assignBuyer", otherBuyer, released), { status: "with_buyer", buyerId: otherBuyer.id });
});
