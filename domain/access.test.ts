import assert from "node:assert/strict";
import { test } from "node:test";
import { isSignInCurrent } from "./access";

const user = { email: "right@example.com", emailChangedAt: 100_500 } as never;

const cases = [
  ["under the old address", false, { email: "wrong@example.com", authTimeSeconds: 101 }],
  ["from before the change, with a refreshed token", false, { email: "right@example.com", authTimeSeconds: 99 }],
  ["under the new address, in the second of the change", true, { email: "right@example.com", authTimeSeconds: 100 }],
] as const;

for (const [description, expected, signIn] of cases) {
  test(`after a change of address, a sign-in ${description} is ${expected ? "current" : "ended"}`, () => {
    assert.equal(isSignInCurrent(user, signIn), expected);
  });
}
