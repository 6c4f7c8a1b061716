import assert from "node:assert/strict";
import { test } from "node:test";
import { MILESTONES, milestonesReached, describeDepartures, describeStatus } from "./standing";

const NOW = Date.parse("2027-01-07T10:00+05:30");
const MOVED = Date.parse("2027-01-04T00:10+05:30");

const people = {
  departmentId: "engineering",
  requesterId: "asha",
  requesterName: "Asha",
  hodId: "meera",
  hodName: "Meera",
  buyerId: "imran",
  buyerName: "Imran",
};

const confirmedOrder = { deliveredAt: MOVED, deliveredConfirmedBy: "asha" };

const createViewer = (id) => ({ id, roles: ["hod"], headedDepartmentIds: id === "meera" ? ["engineering"] : [] });

function getSentence(status, { viewer = "finance", ...fields } = {}) {
  const record = {
    ...people,
    kind: "pr",
    status,
    movedAt: MOVED,
    dueDate: "2027-01-07",
    order: { deliveredAt: MOVED },
    orders: [],
    departedUserIds: [],
    sentBack: { byId: "meera", byName: "Meera", byRole: "hod" },
    lastChange: { actorId: "asha", actorName: "Asha" },
    ...fields,
  };
  return describeStatus(record, createViewer(viewer), NOW);
}

test("in every status a request says who has it, since when and what comes next", () => {
  const sentences = {
    draft: "With Asha since 4 Jan. It goes to the approver once submitted.",
    submitted: "With Meera since 4 Jan. Once approved, it goes to the buying team.",
    sent_back: "Sent back by Meera on 4 Jan. It is with Asha to correct and resubmit.",
    rejected: "Rejected by Meera on 4 Jan. This is final.",
    cancelled: "Cancelled by Asha on 4 Jan. It stays on record for audit.",
    hod_approved: "With the buying team since 4 Jan. A buyer places the order next.",
    with_buyer: "With Imran since 4 Jan. The order is placed next.",
    placed: "On order since 4 Jan, tracked by Imran. Delivery is expected by 7 Jan.",
    shipped: "On its way since 4 Jan, tracked by Imran. Delivery is expected by 7 Jan.",
    out_for_delivery: "Out for delivery since 4 Jan, tracked by Imran. Delivery is expected by 7 Jan.",
    delivered: "Delivered on 4 Jan. It is with Asha to confirm, or closes by itself on 11 Jan.",
  };
  for (const [status, sentence] of Object.entries(sentences)) assert.equal(getSentence(status), sentence);
});

test("an NFA leads to a purchase request, not to the buying team", () => {
  assert.match(getSentence("submitted", { kind: "nfa" }), /a purchase request can be raised\.$/);
  assert.equal(getSentence("approved", { kind: "nfa" }), "Approved, so Asha can raise purchase requests on it.");
});

test("whoever holds the record is addressed as you", () => {
  assert.match(getSentence("sent_back", { viewer: "asha" }), /It is with you /);
  assert.match(getSentence("submitted", { viewer: "meera" }), /^With you /);
  assert.match(getSentence("with_buyer", { viewer: "imran" }), /^With you /);
});

test("today and yesterday are said in words", () => {
  assert.match(getSentence("closed", { movedAt: NOW }), /^Closed today\./);
  assert.match(getSentence("submitted", { movedAt: Date.parse("2027-01-06T23:59+05:30") }), /since yesterday\./);
});

test("a late order does not promise a day that has passed", () => {
  assert.match(
    getSentence("shipped", { dueDate: "2027-01-06" }),
    /Delivery was expected by 6 Jan, and is 1 day late\.$/,
  );
});

test("a confirmed delivery is the buyer's to close, and keeps its day after a take-over", () => {
  assert.equal(
    getSentence("delivered", { order: confirmedOrder, movedAt: NOW }),
    "Delivered on 4 Jan and confirmed. It is with Imran to close.",
  );
});

test("progress shows the last milestone passed, and none for a request that has ended early", () => {
  const lastPassed = (status) => MILESTONES[milestonesReached[status] - 1];
  assert.deepEqual(["submitted", "with_buyer", "out_for_delivery", "delivered", "closed"].map(lastPassed), [
    "Submitted",
    "Approved",
    "Placed",
    "Delivered",
    "Closed",
  ]);
  assert.deepEqual(
    [milestonesReached.sent_back, milestonesReached.rejected, milestonesReached.cancelled],
    [0, null, null],
  );
});

const problem = { byId: "asha", byName: "Asha", at: MOVED };
const requesterDeparted = { departedUserIds: ["asha"] };

for (const [name, status, fields, expected] of [
  [
    "a withdrawn record",
    "draft",
    { everSubmitted: true },
    "Withdrawn by Asha on 4 Jan. It goes to the approver once submitted.",
  ],
  [
    "a returned request",
    "sent_back",
    { sentBack: { byId: "imran", byName: "Imran", byRole: "buyer" } },
    "Returned by Imran on 4 Jan. It is with Asha to correct and resubmit for a new approval.",
  ],
  [
    "a request that the buyer cancelled",
    "cancelled",
    { lastChange: { actorId: "imran", actorName: "Imran" } },
    "Cancelled by Imran on 4 Jan. It stays on record for audit.",
  ],
  [
    "a request whose order was cancelled",
    "with_buyer",
    { orders: [{}] },
    "With Imran since 4 Jan. The last order was cancelled, so nothing is on order.",
  ],
  [
    "a reported problem",
    "placed",
    { problem },
    "A problem was reported by Asha on 4 Jan. It is with Imran to put right.",
  ],
  [
    "a replacement in transit",
    "shipped",
    { problem },
    "On its way since 4 Jan, tracked by Imran. The reported problem stays open until it is delivered again.",
  ],
  [
    "a request that closed after confirmation",
    "closed",
    { order: confirmedOrder },
    "Closed on 4 Jan. Nothing more is needed.",
  ],
  ["a request that closed unconfirmed", "closed", {}, "Closed on 4 Jan. Nobody confirmed that it arrived."],
  ["a departed requester's draft", "draft", requesterDeparted, "With Asha since 4 Jan. Nobody can submit it for Asha."],
  [
    "a departed requester's sent-back record",
    "sent_back",
    requesterDeparted,
    "Sent back by Meera on 4 Jan. Nobody can resubmit it for Asha.",
  ],
  [
    "a departed requester's approved NFA",
    "approved",
    requesterDeparted,
    "Approved, but no more requests can be raised on it.",
  ],
  [
    "a departed requester's delivery",
    "delivered",
    requesterDeparted,
    "Delivered on 4 Jan. It is with the department's HOD to confirm, or closes by itself on 11 Jan.",
  ],
  [
    "a departed requester's delivery, as its HOD reads it",
    "delivered",
    { ...requesterDeparted, viewer: "meera" },
    "Delivered on 4 Jan. It is with you to confirm, or closes by itself on 11 Jan.",
  ],
]) {
  test(`the sentence for ${name}`, () => assert.equal(getSentence(status, fields), expected));
}

const getDepartures = (status, fields, viewerId = "finance") =>
  describeDepartures({ ...people, kind: "pr", status, departedHolderRoles: [], ...fields }, createViewer(viewerId));

test("the HOD of a departed requester is addressed directly", () => {
  assert.deepEqual(
    ["meera", "finance"].map((viewerId) => getDepartures("delivered", requesterDeparted, viewerId)[0].help),
    ["You can confirm its delivery.", "The department's HOD can confirm its delivery."],
  );
});

test("a departed buyer is named, with the next step", () => {
  assert.deepEqual(getDepartures("placed", { departedUserIds: ["imran"], departedHolderRoles: ["buyer"] }), [
    { message: "Imran has left or changed role", help: "Another buyer can take it over." },
  ]);
});

test("a departed approver matters only while the record waits for them", () => {
  assert.equal(getDepartures("submitted", { departedUserIds: ["meera"], departedHolderRoles: ["hod"] }).length, 1);
  assert.equal(getDepartures("placed", { departedUserIds: ["meera"] }).length, 0);
});

test("a requester who is also the buyer is reported only in the role that they have left", () => {
  const getHelp = (role) =>
    getDepartures("delivered", { buyerId: "asha", departedUserIds: ["asha"], departedHolderRoles: [role] }).map(
      ({ help }) => help,
    );

  assert.deepEqual(getHelp("requester"), ["The department's HOD can confirm its delivery."]);
  assert.deepEqual(getHelp("buyer"), ["Another buyer can take it over."]);
});

test("a record that has ended reports no departure", () => {
  assert.deepEqual(
    ["closed", "cancelled", "rejected"].flatMap((status) => getDepartures(status, requesterDeparted)),
    [],
  );
});
