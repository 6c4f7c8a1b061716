import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import type { AnyRecord } from "../../domain/model";
import { assertHas } from "../support/assertHas";
import { ownBackend } from "../support/backend";
import { makeCompany, type Company, type Member } from "../support/company";
import { REMARKS } from "../support/records";

const backend = ownBackend();
let company: Company;

before(async () => {
  company = await makeCompany(backend);
});
after(backend.wipe);

const addComment = <R extends AnyRecord>(author: Member, record: R, text = "Any news?") =>
  company.act("addComment", author, record, { text });

const readLastEvent = async (record: AnyRecord) => (await backend.timeline(record)).at(-1);

test("a comment neither checks nor raises the version", async () => {
  const nfa = await company.nfaIn("submitted");
  const commented = await addComment(company.hod, { ...nfa, version: 99 });

  assertHas(commented, { lastSeq: 2, version: nfa.version, updatedAt: nfa.updatedAt, lastChange: nfa.lastChange });
});

test("a comment is an event addressed to the record's other holders", async () => {
  const nfa = await addComment(company.hod, await company.nfaIn("submitted"), "Which lab?");
  assertHas(await readLastEvent(nfa), {
    action: "comment",
    remarks: "Which lab?",
    recipientIds: [company.requester.id],
  });
});

test("a record carries its latest comment and the count", async () => {
  const asked = await addComment(company.hod, await company.nfaIn("submitted"), "Which lab?");
  const answered = await addComment(company.requester, asked, "The new one");

  assert.equal(answered.commentCount, 2);
  assertHas(answered.latestComment, { actorId: company.requester.id, remarks: "The new one", seq: 3 });
});

test("a requester's comment marks the record until they submit it again", async () => {
  const { requester, hod, act } = company;
  const marked = await addComment(requester, await company.nfaIn("submitted"));
  assertHas(marked, { requesterCommented: true });

  const sentBack = await act("decideNfa", hod, marked, { decision: "send_back", remarks: REMARKS });
  assertHas(await act("submitNfa", requester, sentBack), { requesterCommented: false });
});

test("the approver's reply clears the mark of a requester's comment", async () => {
  const marked = await addComment(company.requester, await company.nfaIn("submitted"));
  assertHas(await addComment(company.hod, marked), { requesterCommented: false });
});

test("a buyer who asked about a ready request receives the answer", async () => {
  const { requester, hod, buyer } = company;
  const asked = await addComment(buyer, await company.requestIn("hod_approved"), "Black or white?");
  await addComment(requester, asked, "Black");

  assertHas(await readLastEvent(asked), { recipientIds: [hod.id, buyer.id] });
});

test("a buyer who only commented is not told of another buyer's steps", async () => {
  const { requester, hod, buyer, otherBuyer } = company;
  const asked = await addComment(buyer, await company.requestIn("hod_approved"));
  await company.act("assignBuyer", otherBuyer, asked);

  assertHas(await readLastEvent(asked), { recipientIds: [requester.id, hod.id] });
});

test("an approver who commented stays a recipient after handing the record over", async (t) => {
  const { requester, hod, parentHod, act, setAway } = company;
  const nfa = await addComment(hod, await company.nfaIn("submitted"));
  await setAway(hod, "2099-01-01");
  t.after(() => setAway(hod, null));
  await act("decideNfa", parentHod, await act("rerouteApproval", hod, nfa), { decision: "approve" });

  assertHas(await readLastEvent(nfa), { recipientIds: [requester.id, hod.id] });
});

test("a commenter who may no longer read the record receives no later comment", async () => {
  const buyer = await company.addPerson("Nikhil", ["requester", "buyer"]);
  const request = await addComment(buyer, await company.requestIn("hod_approved"));
  await company.change("users", buyer, { roles: ["requester"] });
  await addComment(company.requester, request);

  assertHas(await readLastEvent(request), { recipientIds: [company.hod.id] });
});

test("a holder who may no longer read the record receives no later comment", async () => {
  const buyer = await company.addPerson("Omkar", ["requester", "buyer"]);
  const request = await company.act("assignBuyer", buyer, await company.requestIn("hod_approved"));
  await company.change("users", buyer, { roles: ["requester"] });
  await addComment(company.requester, request);

  assertHas(await readLastEvent(request), { recipientIds: [company.hod.id] });
});
