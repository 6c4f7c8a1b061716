import assert from "node:assert/strict";
import { test } from "node:test";
import { MILESTONES, milestonesReached, describeStatus } from "./standing";

const NOW = Date.parse("2027-01-07T10:00+05:30");
const MOVED = Date.parse("2027-01-04T00:10+05:30");

const people = {
  requesterId: "asha",
  requesterName: "Asha",
  hodId: "meera",
  hodName: "Meera",
  buyerId: "imran",
  buyerName: "Imran",
};

function standing(status, { viewer = "finance", kind = "pr", movedAt = MOVED, ...more } = {}) {
  const order = { expectedDeliveryDate: "2027-01-07", deliveredAt: MOVED, deliveredConfirmedBy: null, ...more };
  return describeStatus({ ...people, kind, status, movedAt, order }, viewer, NOW);
}

test("in every status a request says who has it, since when and what comes next", () => {
  const sentences = {
    draft: "With Asha since 4 Jan. It goes to the approver once submitted.",
    submitted: "With Meera since 4 Jan. Once approved, it goes to the buying team.",
    sent_back: "Back with Asha since 4 Jan, to correct and resubmit.",
    rejected: "Rejected by Meera on 4 Jan. This is final.",
    cancelled: "Cancelled by Asha on 4 Jan. It stays on record for audit.",
    hod_approved: "With the buying team since 4 Jan. A buyer places the order next.",
    with_buyer: "With Imran since 4 Jan. The order is placed next.",
    placed: "On order since 4 Jan, tracked by Imran. Delivery is expected by 7 Jan.",
    shipped: "On its way since 4 Jan, tracked by Imran. Delivery is expected by 7 Jan.",
    out_for_delivery: "Out for delivery since 4 Jan, tracked by Imran. Delivery is expected by 7 Jan.",
    delivered: "Delivered on 4 Jan. It is with Asha to confirm, or closes by itself on 11 Jan.",
    closed: "Closed on 4 Jan. Nothing more is needed.",
  };
  for (const [status, sentence] of Object.entries(sentences)) assert.equal(standing(status), sentence);
});

test("an NFA leads to a purchase request, not to the buying team", () => {
  assert.match(standing("submitted", { kind: "nfa" }), /a purchase request can be raised\.$/);
  assert.equal(
    standing("approved", { kind: "nfa" }),
    "Approved by Meera on 4 Jan. Now Asha can raise purchase requests on it.",
  );
});

test("whoever holds the record is addressed as you", () => {
  assert.match(standing("sent_back", { viewer: "asha" }), /^Back with you /);
  assert.match(standing("submitted", { viewer: "meera" }), /^With you /);
  assert.match(standing("with_buyer", { viewer: "imran" }), /^With you /);
});

test("today and yesterday are said in words", () => {
  assert.match(standing("closed", { movedAt: NOW }), /^Closed today\./);
  assert.match(standing("submitted", { movedAt: Date.parse("2027-01-06T23:59+05:30") }), /since yesterday\./);
});

test("a late order does not promise a day that has passed", () => {
  assert.match(standing("shipped", { expectedDeliveryDate: "2027-01-06" }), /Delivery was expected by 6 Jan\.$/);
});

test("a confirmed delivery is the buyer's to close, and keeps its day after a take-over", () => {
  assert.equal(
    standing("delivered", { deliveredConfirmedBy: "asha", movedAt: NOW }),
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
