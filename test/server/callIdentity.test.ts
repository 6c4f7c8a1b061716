import assert from "node:assert/strict";
import { test } from "node:test";
import { commands, type CommandName } from "../../domain/schemas/commands";
import { getCallIdentity } from "../../functions/src/callIdentity";

const fields = {
  title: "Keyboards",
  justification: "Three engineers join.",
  requirementDetails: "Wired",
  budgetRef: "OPEX/14",
  departmentId: "eng",
  costCentreId: "tools",
};
const order = {
  marketplaceOrderId: "408-1234567-1234567",
  orderDate: "2027-01-09",
  sellerName: "Deccan",
  expectedDeliveryDate: "2027-01-12",
  actualAmountPaise: 100,
};

const getIdentity = (name: CommandName, input: object) =>
  getCallIdentity(name, "user-1", commands[name].parse({ id: "record-1", version: 1, opId: "op-1", ...input }));

// The expected values were computed from the schemas of release 1.0.0.
for (const [name, input, callHash] of [
  ["createNfa", { fields }, "deed0bf56cc8b69bc7fcd2c1f6df7179"],
  ["editNfa", { fields }, "e48ba1ce235086791e8ac25b3acb0613"],
  ["submitNfa", { fields: { ...fields, lines: [] }, returnRecord: true }, "235184bdd4273ec1b62085b6e0c7c6a2"],
  ["createRequest", { fields: { nfaId: "nfa-1" } }, "2ca09bcdaf6f6cb4162336bd4081d682"],
  ["decideRequest", { decision: "approve" }, "23922f9d6dc10b638cef409d2aa5e1ac"],
  ["recordOrder", { order }, "1f7ba34e70c145b5621b5b835cc4b041"],
] as const) {
  test(`${name} without new inputs has the identity that release 1.0.0 stored`, () => {
    assert.deepEqual(getIdentity(name, input), {
      firstEventId: "a1ed44cf3d627983b3e2447964db8315",
      opId: "op-1",
      callHash,
    });
  });
}

for (const [name, input, addedInput] of [
  ["createNfa", { fields }, { fields: { ...fields, lines: [{ id: "line-1" }] } }],
  ["decideRequest", { decision: "approve" }, { declinedLineIds: ["line-1"] }],
  ["recordOrder", { order }, { replacesOrderId: "OD12345" }],
] as const) {
  test(`${name} with a new input is another call`, () => {
    assert.notEqual(getIdentity(name, { ...input, ...addedInput }).callHash, getIdentity(name, input).callHash);
  });
}
