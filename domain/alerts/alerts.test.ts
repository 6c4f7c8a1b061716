import assert from "node:assert/strict";
import { test } from "node:test";
import type { Person } from "../access";
import type { RecordEvent } from "../events";
import type { Action, AnyRecord, Role } from "../model";
import { findAlert } from "./alerts";

const createPerson = (role: Role): Person => ({ id: role, roles: [role], headedDepartmentIds: [] });
const requester = createPerson("requester");
const hod = createPerson("hod");
const buyer = createPerson("buyer");

const createEvent = (action: Action, seq: number, actorId = "someone") =>
  ({ entityId: "record", action, seq, actorId, actorName: "Asha Rao", at: seq }) as RecordEvent;

const createRecord = (fields: object) =>
  ({
    id: "record",
    kind: "pr",
    number: "PR-1",
    requesterId: requester.id,
    hodId: hod.id,
    buyerId: null,
    approvedAt: null,
    declinedLineIds: [] as string[],
    order: null,
    lastChange: createEvent("edit", 1),
    latestComment: null,
    ...fields,
  }) as unknown as AnyRecord;

const getHeadline = (viewer: Person, action: Action, fields: object, handledSeq = 0) =>
  findAlert(viewer, createRecord(fields), [createEvent(action, 5)], handledSeq)?.headline;

const APPROVED = { status: "hod_approved", approvedAt: 5 };
const DELIVERED = { status: "delivered", order: { deliveredConfirmedBy: null, deliveredConfirmedAt: null } };
const CONFIRMED = { status: "delivered", order: { deliveredConfirmedBy: requester.id, deliveredConfirmedAt: 6 } };
const WITH_PROBLEM = { status: "placed", buyerId: buyer.id, hasProblem: true };

const alertCases: [viewer: Person, action: Action, fields: object, expected: string][] = [
  [hod, "submit", { status: "submitted" }, "PR-1 needs your approval"],
  [hod, "reroute", { status: "submitted" }, "PR-1 needs your approval"],
  [requester, "approve", APPROVED, "PR-1 was approved"],
  [requester, "approve", { ...APPROVED, declinedLineIds: ["line"] }, "PR-1 was partly approved"],
  [requester, "reject", { status: "rejected" }, "PR-1 was rejected"],
  [requester, "send_back", { status: "sent_back" }, "PR-1 was sent back to you"],
  [requester, "return", { status: "sent_back" }, "PR-1 was sent back to you"],
  [requester, "void_by_buyer", { status: "cancelled" }, "PR-1 cannot be bought"],
  [requester, "deliver", DELIVERED, "PR-1 was delivered. Please confirm"],
  [buyer, "report_problem", WITH_PROBLEM, "PR-1 has a delivery problem"],
  [hod, "comment", { status: "placed" }, "PR-1 has a new comment"],
];

for (const [viewer, action, fields, expected] of alertCases) {
  test(`${action} alerts the ${viewer.id}: ${expected}`, () => {
    assert.equal(getHeadline(viewer, action, fields), expected);
  });
}

const silentCases: [name: string, viewer: Person, action: Action, fields: object][] = [
  ["a withdrawn submission", hod, "submit", { status: "draft" }],
  ["a submission rerouted to someone else", hod, "submit", { status: "submitted", hodId: "backup" }],
  ["an undone approval", requester, "approve", { status: "submitted" }],
  ["the approval of a request since cancelled", requester, "approve", { ...APPROVED, status: "cancelled" }],
  ["the approval of an NFA that has a request", requester, "approve", { ...APPROVED, kind: "nfa", requestCount: 1 }],
  ["a send-back that was undone", requester, "send_back", { status: "submitted" }],
  ["a confirmed delivery", requester, "deliver", CONFIRMED],
  ["someone else's delivery", hod, "deliver", DELIVERED],
  ["a resolved problem", buyer, "report_problem", { ...WITH_PROBLEM, hasProblem: false }],
  ["a tracking step", requester, "ship", { status: "shipped" }],
  ["a comment that the viewer answered", hod, "comment", { latestComment: createEvent("comment", 6, hod.id) }],
  ["a comment before the viewer's decision", hod, "comment", { lastChange: createEvent("approve", 6, hod.id) }],
];

for (const [name, viewer, action, fields] of silentCases) {
  test(`${name} raises no alert`, () => {
    assert.equal(getHeadline(viewer, action, fields), undefined);
  });
}

test("an event at handledSeq raises no alert", () => {
  assert.equal(getHeadline(hod, "submit", { status: "submitted" }, 5), undefined);
});

test("a buyer is alerted to an approval that is addressed to no buyer", () => {
  const record = createRecord({ ...APPROVED, lastChange: createEvent("approve", 2) });
  assert.equal(findAlert(buyer, record, [], 0)?.headline, "PR-1 is ready to order");
});

test("a submission takes priority over a later comment on it", () => {
  const updates = [createEvent("comment", 3), createEvent("submit", 2)];
  assert.equal(findAlert(hod, createRecord({ status: "submitted" }), updates, 0)?.reason, "to-decide");
});
