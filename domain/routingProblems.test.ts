import assert from "node:assert/strict";
import { test } from "node:test";
import { findRoutingProblems } from "./routingProblems";

const TODAY = "2027-03-05";

const createHod = (id: string, overrides = {}) => ({
  id,
  displayName: id,
  active: true,
  roles: ["hod"],
  awayUntil: null,
  ...overrides,
});

const operations = { id: "operations", active: true, hodUserId: "vikram", parentDepartmentId: null };
const engineering = { id: "engineering", active: true, hodUserId: "meera", parentDepartmentId: "operations" };
const record = { id: "nfa", departmentId: "engineering", requesterId: "asha", hodId: "meera", departedUserIds: [] };

const routingData = {
  departments: [operations, engineering],
  hods: [createHod("vikram"), createHod("meera")],
  submittedRecords: [record],
};

const findProblems = (overrides = {}) => findRoutingProblems({ ...routingData, ...overrides } as never, TODAY);

const listCauses = (overrides = {}) =>
  findProblems(overrides).departmentProblems.map(({ department, cause }) => `${department.id} ${cause}`);

test("the top department is not listed while its head is present and raises nothing", () => {
  assert.deepEqual(listCauses(), []);
});

test("the top department lacks a backup if its head is a requester", () => {
  const hods = [createHod("vikram", { roles: ["requester", "hod"] }), createHod("meera")];

  assert.deepEqual(listCauses({ hods }), ["operations no-backup-for-own-purchases"]);
});

test("the top department lacks a backup while its head is away", () => {
  const hods = [createHod("vikram", { awayUntil: TODAY }), createHod("meera")];

  assert.deepEqual(listCauses({ hods }), ["operations no-backup-for-absence"]);
});

test("an HOD who also heads the parent is not their own backup", () => {
  const departments = [operations, { ...engineering, hodUserId: "vikram" }];

  const causes = listCauses({ departments, hods: [createHod("vikram", { awayUntil: TODAY })] });

  assert.equal(causes.at(-1), "engineering no-backup-for-absence");
});

test("a department whose HOD is deactivated lacks a head", () => {
  assert.deepEqual(listCauses({ hods: [createHod("vikram")] }), ["engineering no-head"]);
});

test("an inactive department is not reported", () => {
  assert.deepEqual(listCauses({ departments: [{ ...operations, active: false }], hods: [] }), []);
});

test("a record with its current approver is not misrouted", () => {
  assert.deepEqual(findProblems().misroutedRecords, []);
});

test("a record with an HOD who is away would go to the backup", () => {
  const hods = [createHod("vikram"), createHod("meera", { awayUntil: TODAY })];

  assert.equal(findProblems({ hods }).misroutedRecords[0].route.approver.id, "vikram");
});

test("a record that would go to nobody is not offered for rerouting", () => {
  assert.deepEqual(findProblems({ hods: [createHod("vikram")] }).misroutedRecords, []);
});
