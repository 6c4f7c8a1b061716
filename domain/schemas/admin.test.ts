import assert from "node:assert/strict";
import { test } from "node:test";
import { departmentFields, userFields } from "./admin";

const user = { email: "asha@example.com", displayName: "Asha", roles: [], active: true };

test("a name may be one word, in any script", () => {
  for (const name of ["आशा", "க. செல்வி", "D'Souza", "R&D", "Q"]) {
    assert.equal(userFields.parse({ ...user, displayName: ` ${name} ` }).displayName, name);
    assert.equal(departmentFields.parse({ name, active: true }).name, name);
  }
});

test("roles are kept once each and in one order, so that ticking them differently is no change", () => {
  assert.deepEqual(userFields.parse({ ...user, roles: ["admin", "hod", "admin"] }).roles, ["hod", "admin"]);
});

test("only the five roles can be given", () => {
  for (const roles of [["system"], ["Admin"], "admin", null])
    assert.equal(userFields.safeParse({ ...user, roles }).success, false);
});
