import assert from "node:assert/strict";
import { test } from "node:test";
import { describePartialApproval } from "./partialApproval";

const content = {
  lines: [
    { id: "a", description: "Mouse", quantity: 2, unitEstimatePaise: 50_000 },
    { id: "b", description: "Headphones", quantity: 1, unitEstimatePaise: 900_000 },
  ],
};

test("a returned partial approval is described by its total and the lines left out", () => {
  assert.deepEqual(describePartialApproval({ content, declinedLineIds: ["b"] }), {
    message: "The last approval was for ₹1,000.00",
    help: "The approver left out Headphones",
  });
});

test("a returned full approval needs no description", () => {
  assert.equal(describePartialApproval({ content, declinedLineIds: [] }), null);
});
