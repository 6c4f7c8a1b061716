import assert from "node:assert/strict";
import { test } from "node:test";
import { getInitials } from "./initials";

for (const [name, expected] of [
  ["Rohan Deshpande", "RD"],
  ["meera", "M"],
  ["K. S. Lakshmi", "KL"],
  ["Imran Shaikh (Stores)", "IS"],
  ["मीरा अय्यर", "मअ"],
]) {
  test(`the initials of ${name} are ${expected}`, () => assert.equal(getInitials(name), expected));
}
