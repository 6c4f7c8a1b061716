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
const record = { id: "nfa", departmentId: "engineering", requesterId: "asha", hodId: "meera" };

const routingData = {
  departments: [operations, engineering],
  hods: [createHod("vikram"), createHod("meera")],
  submittedRecords: [record],
};

const findProblems = (overrides = {}) => findRoutingProblems({ ...routingData, ...overrides } as never, TODAY);

test("a department without a parent lacks a backup", async () => {
  const { departmentProblems } = await findProblems();

  assert.deepEqual(departmentProblems, [{ department: operations, missingRole: "backup" }]);
});

test("an HOD who also heads the parent is not their own backup", async () => {
  const child = { ...engineering, hodUserId: "vikram" };

  const { departmentProblems } = await findProblems({ departments: [operations, child] });

  assert.deepEqual(departmentProblems.at(-1), { department: child, missingRole: "backup" });
});

test("a department whose HOD is deactivated lacks an approver", async () => {
  const { departmentProblems } = await findProblems({ hods: [createHod("vikram")] });

  assert.deepEqual(departmentProblems.at(-1), { department: engineering, missingRole: "approver" });
});

test("an inactive department is not reported", async () => {
  const { departmentProblems } = await findProblems({ departments: [{ ...operations, active: false }, engineering] });

  assert.deepEqual(departmentProblems, []);
});

test("a record with its current approver is not misrouted", async () => {
  assert.deepEqual((await findProblems()).misroutedRecords, []);
});

test("a record with an HOD who is away would go to the backup", async () => {
  const hods = [createHod("vikram"), createHod("meera", { awayUntil: TODAY })];

  assert.deepEqual((await findProblems({ hods })).misroutedRecords, [{ record, approverName: "vikram" }]);
});

test("a record with a deactivated HOD would go to nobody", async () => {
  const { misroutedRecords } = await findProblems({ hods: [createHod("vikram")] });

  assert.deepEqual(misroutedRecords, [{ record, approverName: null }]);
});
