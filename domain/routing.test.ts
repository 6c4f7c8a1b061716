import assert from "node:assert/strict";
import { test } from "node:test";
import { findApprovalRoute } from "./routing";

const TODAY = "2027-03-12";
const AWAY = { awayUntil: TODAY };

/** Engineering, headed by "head", is under Operations, headed by "backup". */
function route(requesterId, { head = {}, backup = {}, engineering = {}, operations = {}, today = TODAY } = {}) {
  const hod = (id, more) => ({ id, displayName: `The ${id}`, roles: ["hod"], active: true, awayUntil: null, ...more });
  const users = { head: hod("head", head), backup: hod("backup", backup), top: hod("top") };
  const departments = {
    engineering: { hodUserId: "head", parentDepartmentId: "operations", ...engineering },
    operations: { hodUserId: "backup", parentDepartmentId: "board", ...operations },
    board: { hodUserId: "top", parentDepartmentId: null },
  };
  const directory = { getUser: async (id) => users[id] ?? null, getDepartment: async (id) => departments[id] ?? null };
  return findApprovalRoute({ departmentId: "engineering", requesterId }, directory, today);
}

const approver = (id, awayUntil = null) => ({ id, name: `The ${id}`, awayUntil });
const straightTo = (id, awayUntil = null) => ({ approver: approver(id, awayUntil), standsInFor: null });

const WITHOUT_BACKUP = [
  { engineering: { parentDepartmentId: null } },
  { operations: { hodUserId: null } },
  { operations: { hodUserId: "head" } },
  { backup: { active: false } },
  { backup: { roles: ["requester"] } },
];

test("a record goes to its department's HOD", async () => {
  assert.deepEqual(await route("asha"), straightTo("head"));
});

test("an HOD's own record goes to the parent department's HOD", async () => {
  assert.deepEqual(await route("head"), straightTo("backup"));
});

test("an HOD's own record has no approver without a usable backup, and never climbs higher", async () => {
  for (const company of WITHOUT_BACKUP) assert.equal(await route("head", company), null, JSON.stringify(company));
});

test("the backup does not replace an HOD who is missing, inactive or without the role", async () => {
  for (const company of [
    { engineering: { hodUserId: null } },
    { engineering: { hodUserId: "unknown" } },
    { head: { active: false } },
    { head: { roles: ["admin"] } },
  ]) {
    assert.equal(await route("asha", company), null, JSON.stringify(company));
  }
});

test("the backup stands in through the HOD's last day away, and no longer", async () => {
  assert.deepEqual(await route("asha", { head: AWAY }), {
    approver: approver("backup"),
    standsInFor: approver("head", TODAY),
  });
  assert.deepEqual(await route("asha", { head: AWAY, today: "2027-03-13" }), straightTo("head"));
});

test("being away never blocks a record: with no backup present, it waits and says until when", async () => {
  for (const company of [...WITHOUT_BACKUP, { backup: AWAY }]) {
    assert.deepEqual(await route("asha", { ...company, head: AWAY }), straightTo("head", TODAY));
  }
  assert.deepEqual(await route("head", { backup: AWAY }), straightTo("backup", TODAY));
});

test("a backup never stands in on their own record", async () => {
  assert.deepEqual(await route("backup", { head: AWAY }), straightTo("head", TODAY));
});
