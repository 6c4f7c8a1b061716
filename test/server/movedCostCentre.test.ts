import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import type { Nfa } from "../../domain/model";
import { assertHas } from "../support/assertHas";
import { ownBackend } from "../support/backend";
import { makeCompany, type Company } from "../support/company";

const backend = ownBackend();
let company: Company;
let approvedNfa: Nfa;
let sentBackNfa: Nfa;
let draftNfa: Nfa;

before(async () => {
  company = await makeCompany(backend);
  approvedNfa = await company.nfaIn("approved");
  sentBackNfa = await company.nfaIn("sent_back");
  draftNfa = await company.nfaIn("draft");
  await company.change("costCentres", company.costCentre, { departmentId: company.parentDepartment.id });
});
after(backend.wipe);

test("after a cost centre moves, a request on its approved NFA goes through under the NFA's department", async () => {
  const request = await company.requestIn("submitted", { fields: { nfaId: approvedNfa.id } });
  assertHas(request, { departmentId: company.department.id, hodId: company.hod.id });
});

test("after a cost centre moves, an NFA that was sent back is resubmitted under its old department", async () => {
  const fields = company.nfaFields({ title: "Mice" });
  const nfa = await company.act("submitNfa", company.requester, sentBackNfa, { fields });
  assertHas(nfa, { status: "submitted", departmentId: company.department.id });
});

test("after a cost centre moves, an NFA that was never submitted must choose again", async () => {
  await assert.rejects(company.act("submitNfa", company.requester, draftNfa), { reason: "cost-centre-elsewhere" });
});
