import assert from "node:assert/strict";
import { test } from "node:test";
import { describeRemarks } from "./remarks";

const approved = {
  kind: "pr",
  status: "hod_approved",
  requesterId: "asha",
  hodId: "meera",
  hodName: "Meera Iyer",
  remarks: "Already in stock.",
  sentBack: null,
  lines: [
    { id: "a", description: "Mouse" },
    { id: "b", description: "Headphones" },
  ],
  declinedLineIds: [],
};
const partlyApproved = { ...approved, declinedLineIds: ["b"] };
const withdrawnResubmission = {
  ...approved,
  status: "draft",
  remarks: null,
  sentBack: { byId: "imran", byName: "Imran Shaikh", remarks: "Out of stock." },
};

test("a full approval's remarks name the approver", () => {
  assert.deepEqual(describeRemarks(approved, "asha"), {
    message: "Remarks from Meera Iyer",
    help: "Already in stock.",
  });
});

test("the author of the remarks is addressed as you", () => {
  assert.equal(describeRemarks(approved, "meera").message, "Your remarks");
  assert.equal(describeRemarks(partlyApproved, "meera").message, "You left out Headphones");
});

test("a cancellation's remarks replace those of a partial approval", () => {
  const lastChange = { actorId: "imran", actorName: "Imran Shaikh", remarks: "Discontinued." };

  assert.deepEqual(describeRemarks({ ...partlyApproved, status: "cancelled", lastChange }, "asha"), {
    message: "Remarks from Imran Shaikh",
    help: "Discontinued.",
  });
});

test("a withdrawn resubmission shows its requester the send-back's remarks", () => {
  assert.deepEqual(describeRemarks(withdrawnResubmission, "asha"), {
    message: "Remarks from Imran Shaikh",
    help: "Out of stock.",
  });
});

test("a withdrawn resubmission shows its approver no remarks", () => {
  assert.equal(describeRemarks(withdrawnResubmission, "meera"), null);
});
