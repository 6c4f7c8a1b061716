import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import type { AnyRecord } from "../../domain/model";
import { ownBackend } from "../support/backend";
import { makeCompany, type Company } from "../support/company";
import { getRefundInput, REMARKS } from "../support/records";

const backend = ownBackend();
let company: Company;

beforeEach(async () => {
  company = await makeCompany(backend);
});
after(backend.wipe);

const readRecipientIds = async (record: AnyRecord) => (await backend.timeline(record)).at(-1).recipientIds;

const removeHodRole = () => company.change("users", company.hod, { roles: ["requester"] });

for (const status of ["submitted", "sent_back", "approved"] as const) {
  test(`an approver who lost the HOD role receives no comment on an NFA that is ${status}`, async () => {
    const nfa = await company.nfaIn(status);
    await removeHodRole();

    await company.act("addComment", company.requester, nfa, { text: "Any news?" });

    assert.deepEqual(await readRecipientIds(nfa), []);
  });
}

test("an approver who lost the HOD role receives no event of a withdrawn record", async () => {
  const draft = await company.act("withdrawRecord", company.requester, await company.nfaIn("submitted"));
  await removeHodRole();

  await company.act("cancelNfa", company.requester, draft);

  assert.deepEqual(await readRecipientIds(draft), []);
});

test("an approver who lost the HOD role receives no event of the order", async () => {
  const request = await company.requestIn("placed");
  await removeHodRole();

  await company.act("updateStatus", company.buyer, request, { status: "shipped" });

  assert.deepEqual(await readRecipientIds(request), [company.requester.id]);
});

test("an approver who lost the HOD role before a buyer's return does not receive the resubmission", async () => {
  const { requester, buyer, parentHod, department, act, change } = company;
  const request = await company.requestIn("with_buyer");
  await removeHodRole();
  await change("departments", department, { hodUserId: parentHod.id });

  await act("submitRequest", requester, await act("returnRequest", buyer, request, { remarks: REMARKS }));

  assert.deepEqual(await readRecipientIds(request), [parentHod.id]);
});

test("an approver who moved to finance can still read the record, and stays a recipient", async () => {
  const request = await company.requestIn("hod_approved");
  await company.change("users", company.hod, { roles: ["finance"] });

  await company.act("assignBuyer", company.buyer, request);

  assert.deepEqual(await readRecipientIds(request), [company.requester.id, company.hod.id]);
});

test("a requester who lost that role receives no event of a closed request", async () => {
  const request = await company.requestIn("closed");
  await company.change("users", company.requester, { roles: ["hod"] });

  await company.act("recordRefund", company.buyer, request, getRefundInput(request));

  assert.deepEqual(await readRecipientIds(request), [company.hod.id]);
});

test("a buyer who lost that role does not receive the take-over of a closed request", async () => {
  const request = await company.requestIn("closed");
  await company.change("users", company.buyer, { roles: ["requester"] });

  await company.act("assignBuyer", company.otherBuyer, request, { note: "They changed role" });

  assert.deepEqual(await readRecipientIds(request), [company.requester.id, company.hod.id]);
});

test("a deactivated requester does not receive the decision", async () => {
  const nfa = await company.nfaIn("submitted");
  await company.change("users", company.requester, { active: false });

  await company.act("decideNfa", company.hod, nfa, { decision: "approve" });

  assert.deepEqual(await readRecipientIds(nfa), []);
});
