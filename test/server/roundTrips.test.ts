import assert from "node:assert/strict";
import { after, before, test, type TestContext } from "node:test";
import { KINDS } from "../../domain/model";
import { getPrefetchIds } from "../../domain/prefetchIds";
import { newId, ownBackend } from "../support/backend";
import { makeCompany, type Company } from "../support/company";
import { commandFor, REMARKS } from "../support/records";

const backend = ownBackend();
let company: Company;

before(async () => {
  company = await makeCompany(backend);
  // The first submission in a department also has to find out who its HOD is.
  await company.nfaIn("submitted");
});
after(backend.wipe);

async function countReadBatches(t: TestContext, runCommand: () => Promise<unknown>) {
  const { mock } = t.mock.method(backend.db, "getAll");
  await runCommand();
  // The test helpers reload the record afterwards.
  return mock.callCount() - 1;
}

for (const decision of ["approve", "reject", "send_back"]) {
  test(`${decision} on a request reads in one round trip`, async (t) => {
    const request = await company.requestIn("submitted");
    const decide = () => company.act("decideRequest", company.hod, request, { decision, remarks: REMARKS });
    assert.equal(await countReadBatches(t, decide), 1);
  });
}

test("a status update reads in one round trip", async (t) => {
  const request = await company.requestIn("placed");
  const ship = () => company.act("updateStatus", company.buyer, request, { status: "shipped" });
  assert.equal(await countReadBatches(t, ship), 1);
});

test("submitting a new NFA reads in one round trip", async (t) => {
  assert.equal(await countReadBatches(t, () => company.nfaIn("submitted")), 1);
});

test("submitting a new request reads its NFA, then everything that the NFA refers to", async (t) => {
  const fields = { nfaId: (await company.nfaIn("approved")).id };
  assert.equal(await countReadBatches(t, () => company.requestIn("submitted", { fields })), 2);
});

test("submitting a stored draft reads it, then everything that it refers to", async (t) => {
  const draft = await company.requestIn("draft");
  assert.equal(await countReadBatches(t, () => company.act("submitRequest", company.requester, draft)), 2);
});

test("with `prefetchIds`, submitting a new request reads in one round trip", async (t) => {
  const nfa = await company.nfaIn("approved");
  const input = { id: newId(), version: 0, fields: company.requestFields(nfa.id), prefetchIds: getPrefetchIds(nfa) };
  const { mock } = t.mock.method(backend.db, "getAll");
  await backend.call("submitRequest", company.requester, input);

  assert.equal(mock.callCount(), 1);
});

for (const kind of KINDS) {
  test(`with \`prefetchIds\`, submitting a stored ${kind} draft reads in one round trip`, async (t) => {
    const draft = await company.recordIn(kind, "draft");
    const input = { prefetchIds: getPrefetchIds(draft) };
    const submit = () => company.act(commandFor("submit", kind), company.requester, draft, input);
    assert.equal(await countReadBatches(t, submit), 1);
  });
}
