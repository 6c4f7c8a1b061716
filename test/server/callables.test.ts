import assert from "node:assert/strict";
import { before, test } from "node:test";
import { WARM_UP_INPUT } from "../../domain/schemas/commands";
import * as deployed from "../../functions/src/index";
import { assertHas } from "../support/assertHas";
import { callOverHttp, connect, newId, getIdToken } from "../support/backend";
import { makeCompany, type Company, type Member } from "../support/company";
import { times } from "../support/races";
import { getRefundInput } from "../support/records";

const backend = connect();
let company: Company;

before(async () => {
  company = await makeCompany(backend);
});

const on = ({ id, version }: { id: string; version: number }, input = {}) => ({ id, version, opId: newId(), ...input });
const fresh = (fields: object) => on({ id: newId(), version: 0 }, { fields });
const note = "Agreed by phone";

async function requestFields() {
  const { lines, ...fields } = company.requestFields((await company.nfaIn("approved")).id);
  return { ...fields, lines: lines.slice(1) };
}

/** For each callable, a caller and an input that it accepts, with every field filled. */
const validCalls: Record<string, (company: Company) => Promise<[Member, object]>> = {
  createNfa: async (c) => [c.requester, fresh(c.nfaFields())],
  editNfa: async (c) => [c.requester, on(await c.nfaIn("draft"), { fields: c.nfaFields({ title: "Mice" }) })],
  submitNfa: async (c) => [c.requester, fresh(c.nfaFields())],
  cancelNfa: async (c) => [c.requester, on(await c.nfaIn("draft"))],
  decideNfa: async (c) => [c.hod, on(await c.nfaIn("submitted"), { decision: "approve", remarks: note })],
  createRequest: async (c) => [c.requester, fresh(await requestFields())],
  editRequest: async (c) => {
    const fields = await requestFields();
    return [c.requester, on(await c.requestIn("draft", { fields: { nfaId: fields.nfaId } }), { fields })];
  },
  submitRequest: async (c) => [c.requester, fresh(await requestFields())],
  cancelRequest: async (c) => [c.requester, on(await c.requestIn("draft"))],
  decideRequest: async (c) => [c.hod, on(await c.requestIn("submitted"), { decision: "approve", remarks: note })],
  rerouteApproval: async (c) => {
    await c.setAway(c.hod, "2099-01-01");
    const nfa = await c.nfaIn("submitted");
    await c.setAway(c.hod, null);
    return [c.hod, on(nfa, { entityType: "nfa" })];
  },
  addComment: async (c) => [c.hod, on(await c.nfaIn("submitted"), { entityType: "nfa", text: note })],
  withdrawRecord: async (c) => [c.requester, on(await c.nfaIn("submitted"), { entityType: "nfa", remarks: note })],
  undoDecision: async (c) => [c.hod, on(await c.nfaIn("approved"), { entityType: "nfa", remarks: note })],
  voidRecord: async (c) => [c.requester, on(await c.nfaIn("approved"), { entityType: "nfa", remarks: note })],
  previewApprover: async (c) => [c.admin, { departmentId: c.department.id, requesterId: c.requester.id }],
  assignBuyer: async (c) => [c.buyer, on(await c.requestIn("hod_approved"), { note })],
  recordOrder: async (c) => [
    c.buyer,
    on(await c.requestIn("with_buyer"), { order: c.orderFields({ invoiceRef: "7" }), note }),
  ],
  returnRequest: async (c) => [c.buyer, on(await c.requestIn("with_buyer"), { remarks: note })],
  addOrder: async (c) => [
    c.buyer,
    on(await c.requestIn("placed"), { order: c.orderFields({ invoiceRef: "7" }), note }),
  ],
  cancelOrder: async (c) => {
    const request = await c.requestIn("placed");
    return [c.buyer, on(request, { marketplaceOrderId: request.order.marketplaceOrderId, note })];
  },
  recordRefund: async (c) => {
    const request = await c.requestIn("placed");
    return [c.buyer, on(request, getRefundInput(request))];
  },
  removeRefund: async (c) => {
    const placed = await c.requestIn("placed");
    const request = await c.act("recordRefund", c.buyer, placed, getRefundInput(placed));
    return [c.buyer, on(request, { refundId: request.refunds[0].refundId, note })];
  },
  undoStatus: async (c) => [c.buyer, on(await c.requestIn("shipped"), { note })],
  reportProblem: async (c) => [c.requester, on(await c.requestIn("delivered"), { note })],
  updateStatus: async (c) => [c.buyer, on(await c.requestIn("placed"), { status: "shipped", note })],
  confirmDelivery: async (c) => [c.requester, on(await c.requestIn("delivered"), { note })],
  setUpUser: async ({ admin, tag, department }) => [
    admin,
    fresh({
      email: `${tag}@example.com`,
      displayName: tag,
      roles: ["buyer"],
      departmentId: department.id,
      active: true,
    }),
  ],
  setAway: async (c) => [c.admin, on(await backend.read("users", c.parentHod.id), { until: "2099-01-01" })],
  saveDepartment: async ({ admin, tag, hod, department }) => [
    admin,
    fresh({ name: tag, hodUserId: hod.id, parentDepartmentId: department.id, active: true }),
  ],
  saveCostCentre: async (c) => [
    c.admin,
    fresh({ code: c.tag, name: "Lab", departmentId: c.department.id, active: true }),
  ],
  saveLocation: async (c) => [c.admin, fresh({ label: c.tag, addressText: "Gate 2", active: true })],
  getReport: async (c) => [c.finance, { from: "2027-01-01", to: "2027-01-31", departmentId: c.department.id }],
  getRegister: async (c) => [c.finance, { from: "2027-01-01", to: "2027-01-31", departmentId: c.department.id }],
  getAuditTrail: async (c) => [c.finance, { from: "2027-01-01", to: "2027-01-31", departmentId: c.department.id }],
  searchRecords: async (c) => [c.requester, { text: "keyboards" }],
  searchDirectory: async (c) => [c.admin, { collection: "users", text: c.tag }],
};

const OPTIONAL_FIELDS: Record<string, string[]> = { searchRecords: ["text"], searchDirectory: ["text"] };

/** A callable that takes one of these needs it, unless `OPTIONAL_FIELDS` lists it for that callable. */
const REQUIRED =
  /^(id|version|opId|fields|title|nfaId|decision|entityType|text|order|marketplaceOrderId|\w+Date|sellerName|actualAmountPaise|amountPaise|refundId|status|email|displayName|roles|active|name|code|label|addressText|from|to|collection)$/;

function badValuesFor(field: string, value: unknown): unknown[] {
  if (Array.isArray(value)) return ["list", [null], times(1000, () => value[0])];
  if (typeof value === "object") return ["object"];
  if (typeof value === "number") return ["1", -1, 1.5, 1e30];
  if (typeof value === "boolean") return ["true"];
  return [7, "x".repeat(20_000), ...(/id$/i.test(field) ? ["users/someone", "__name__"] : [])];
}

/** Copies of the input, each with one thing wrong at one path. */
function* generateInvalidInputs(
  input: object,
  optionalFields: string[] = [],
): Generator<[path: string, input: object]> {
  for (const [field, value] of Object.entries(input)) {
    const holding = (bad: unknown) => Object.assign(structuredClone(input), { [field]: bad });
    if (REQUIRED.test(field) && !optionalFields.includes(field)) yield [field, holding(undefined)];
    for (const bad of badValuesFor(field, value)) yield [field, holding(bad)];
    if (typeof value === "object")
      for (const [path, bad] of generateInvalidInputs(value)) yield [`${field}.${path}`, holding(bad)];
  }
}

const SERVERS_OWN = `number status hodId buyerId requesterId approverIds estimatedTotalPaise requestedPaise createdAt at
  actorId deliveredAt deliveredConfirmedBy headedDepartmentIds awayUntil sortKey lastSeq
  approvedTotalPaise paidPaise liveRequestCount departedUserIds decidedById recordedById cancelledAt orders refunds`.split(
  /\s+/,
);

function withForgedFields(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(withForgedFields);
  if (typeof value !== "object") return value;
  const own = Object.entries(value).map(([field, inner]) => [field, withForgedFields(inner)]);
  return Object.fromEntries([...SERVERS_OWN.map((field) => [field, "forged"]), ...own]);
}

async function storedUnder(id: string) {
  const collections = ["nfas", "purchaseRequests", "users", "departments", "costCentres", "deliveryLocations"];
  const snapshots = await backend.db.getAll(...collections.map((each) => backend.db.doc(`${each}/${id}`)));
  return [snapshots.find(({ exists }) => exists).data(), await backend.timeline({ id })];
}

test("every deployed callable is tried here", () => {
  const callableNames = Object.entries(deployed)
    .filter(([, cloudFunction]) => cloudFunction.__endpoint?.callableTrigger)
    .map(([name]) => name);
  assert.deepEqual(callableNames.sort(), Object.keys(validCalls).sort());
});

for (const [name, validCall] of Object.entries(validCalls)) {
  test(`${name} needs a sign-in, names the field of any bad input, and ignores the server's fields`, async () => {
    const [caller, input] = await validCall(company);
    const token = await getIdToken(caller);
    const invalid = { status: "INVALID_ARGUMENT", reason: "invalid" };

    await assert.rejects(callOverHttp(name, null, input), { status: "UNAUTHENTICATED" });
    for (const bad of [null, "text", []]) await assert.rejects(callOverHttp(name, token, bad), invalid);
    for (const [path, bad] of generateInvalidInputs(input, OPTIONAL_FIELDS[name])) {
      await assert.rejects(callOverHttp(name, token, bad), { ...invalid, help: new RegExp(`^${path}\\b.{1,200}$`) });
    }

    const answer = await callOverHttp(name, token, withForgedFields(input));
    assert.doesNotMatch(JSON.stringify("opId" in input ? await storedUnder(answer.id) : answer), /forged/);
  });
}

test("every callable answers a warm-up call without reading the caller's document", async () => {
  const person = await company.addPerson("Wasim", ["requester"]);
  const token = await getIdToken(person);
  // From here on, any call that reads the caller's document is refused.
  await backend.db.doc(`users/${person.id}`).update({ active: false });

  for (const name of Object.keys(validCalls)) assert.equal(await callOverHttp(name, token, WARM_UP_INPUT), null, name);
});

test("one instance of every function, which a deploy starts, needs at most 20 CPUs", () => {
  const cpuCount = Object.values(deployed).reduce(
    (sum, { __endpoint }) => sum + (__endpoint ? (__endpoint.cpu ?? 1) : 0),
    0,
  );
  assert.ok(cpuCount > 0 && cpuCount <= 20, `A deploy needs ${cpuCount} CPUs`);
});

test("a refusal reaches the app with its message, a stable reason and a second line", async () => {
  const nfa = await company.nfaIn("submitted");
  const decide = async (input: object) => callOverHttp("decideNfa", await getIdToken(company.hod), on(nfa, input));

  await assert.rejects(decide({ decision: "reject" }), {
    message: "Remarks required",
    reason: "remarks-required",
    help: "Write at least 5 characters.",
  });
  await assert.rejects(decide({ decision: "approve", version: 7 }), {
    message: "This record changed; reloaded",
    reason: "changed",
  });
});

const submitWith = (token: string) => callOverHttp("submitNfa", token, fresh(company.nfaFields()));

test("an old token is refused as soon as its owner loses the role or is deactivated", async () => {
  const person = await company.addPerson("Omar", ["requester"]);
  const token = await getIdToken(person);
  assertHas(await submitWith(token), { version: 1 });

  await company.change("users", person, { roles: ["finance"] });
  await assert.rejects(submitWith(token), { status: "PERMISSION_DENIED", reason: "not-allowed" });
  await company.change("users", person, { roles: ["requester"], active: false });
  await assert.rejects(submitWith(token), { message: "Access not set up; contact your administrator" });
  await assert.rejects(getIdToken(person), /USER_DISABLED/);
});
