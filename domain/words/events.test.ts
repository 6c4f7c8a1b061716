import assert from "node:assert/strict";
import { test } from "node:test";
import { workflow } from "../workflow";
import { describeEvent, describeStatusChange } from "./events";

const sentence = (action, fromStatus = null) =>
  describeEvent({ actorName: "Asha Rao", action, fromStatus, changes: [] });

test("an event says who did what", () => {
  assert.equal(sentence("send_back", "submitted"), "Asha Rao sent it back");
  assert.equal(sentence("correct_order", "placed"), "Asha Rao corrected the order");
});

test("no two actions read alike, but for the two ways to deliver", () => {
  const actions = Object.keys(workflow).filter((action) => action !== "deliver_directly");
  assert.equal(new Set(actions.map((action) => sentence(action))).size, actions.length);
  assert.equal(sentence("deliver_directly"), sentence("deliver"));
});

test("a submission after a send-back is a resubmission", () => {
  assert.equal(sentence("submit", "draft"), "Asha Rao submitted it");
  assert.equal(sentence("submit", "sent_back"), "Asha Rao resubmitted it");
  assert.equal(sentence("edit", "sent_back"), "Asha Rao edited it");
});

test("the old and new status are shown only where the status moved", () => {
  assert.equal(describeStatusChange({ fromStatus: "submitted", toStatus: "sent_back" }), "Submitted to Sent back");
  assert.equal(describeStatusChange({ fromStatus: "placed", toStatus: "placed" }), null);
  assert.equal(describeStatusChange({ fromStatus: null, toStatus: "draft" }), null);
});

test("a rerouting names the new approver", () => {
  const changes = [{ type: "field", field: "hodId", names: { from: "Meera Iyer", to: "Vikram Menon" } }];

  assert.equal(
    describeEvent({ actorName: "Meera Iyer", action: "reroute", changes }),
    "Meera Iyer rerouted it to Vikram Menon",
  );
});

test("an undo names the decision that it undid", () => {
  assert.deepEqual(
    ["hod_approved", "sent_back"].map((status) => sentence("undo_decision", status)),
    ["Asha Rao undid the approval", "Asha Rao undid the send-back"],
  );
});

test("a partial approval says how many lines it left out", () => {
  const event = { actorName: "Meera", action: "approve", changes: [], declinedLines: [{}, {}] };

  assert.equal(describeEvent(event), "Meera approved it, leaving out 2 lines");
});

test("a refund names its order", () => {
  const event = { actorName: "Imran", action: "record_refund", changes: [], marketplaceOrderId: "OD-12345" };

  assert.equal(describeEvent(event), "Imran recorded a refund on OD-12345");
});
