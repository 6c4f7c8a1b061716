import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { assertHas } from "../support/assertHas";
import { ownBackend } from "../support/backend";
import { makeCompany, type Company } from "../support/company";
import { countOutcomes, times } from "../support/races";

const MIDNIGHT = Date.parse("2027-03-05T18:30:00Z");
const EVENING = MIDNIGHT - 1;

const backend = ownBackend();
let company: Company;

before(async () => {
  company = await makeCompany(backend);
});
after(backend.wipe);

/** Creates a draft on 5 March, and stores `recordCount` as the requester's count for that day. */
async function createDraftAsRecord(recordCount: number) {
  await backend.db.doc(`dailyQuotas/${company.requester.id}`).delete();
  const draft = await company.nfaIn("draft", { now: EVENING });
  await backend.db.doc(`dailyQuotas/${company.requester.id}`).update({ recordCount });
  return draft;
}

async function createNfaWithComments(commentCount: number) {
  const nfa = await company.nfaIn("submitted", { by: company.hod });
  await backend.db.doc(`nfas/${nfa.id}`).update({ commentCount });
  return nfa;
}

test("a user's 500th record of a day is accepted and further ones are refused, also when they come together", async () => {
  await createDraftAsRecord(499);
  const calls = times(3, () => company.nfaIn("draft", { now: EVENING }));

  assert.deepEqual(await countOutcomes(calls), { done: 1, "You have raised 500 records today": 2 });
});

test("a record past the daily limit uses no number", async () => {
  await createDraftAsRecord(500);
  await backend.assertUnchangedBy(() =>
    assert.rejects(company.nfaIn("submitted", { now: EVENING }), { reason: "too-many-records" }),
  );
});

test("NFAs and requests count towards one daily limit", async () => {
  await createDraftAsRecord(499);
  const nfa = await company.nfaIn("approved", { now: EVENING });
  const request = company.requestIn("draft", { fields: { nfaId: nfa.id }, now: EVENING });

  await assert.rejects(request, { reason: "too-many-records" });
});

test("the daily limit starts again at midnight in India", async () => {
  await createDraftAsRecord(500);
  assertHas(await company.nfaIn("draft", { now: MIDNIGHT }), { version: 1 });
});

test("a stored draft can be submitted at the daily limit", async () => {
  const draft = await createDraftAsRecord(500);
  assertHas(await company.act("submitNfa", company.requester, draft, {}, EVENING), { status: "submitted" });
});

test("a record's 500th comment is accepted and further ones are refused, also when they come together", async () => {
  const nfa = await createNfaWithComments(499);
  const calls = times(3, () => company.act("addComment", company.hod, nfa, { text: "Any news?" }));

  assert.deepEqual(await countOutcomes(calls), { done: 1, "This record has 500 comments": 2 });
});

test("a record at the comment limit can still be decided", async () => {
  const nfa = await createNfaWithComments(500);
  assertHas(await company.act("decideNfa", company.parentHod, nfa, { decision: "approve" }), { status: "approved" });
});
