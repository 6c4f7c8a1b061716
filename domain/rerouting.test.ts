import assert from "node:assert/strict";
import { test } from "node:test";
import { groupByRoute, isRerouteHelpful, planRerouting } from "./rerouting";

const LAST_DAY_AWAY = "2027-03-12";

const createRecord = (overrides = {}) =>
  ({ departmentId: "engineering", requesterId: "asha", hodId: "meera", departedUserIds: [], ...overrides }) as never;

const createRoute = (id: string, awayUntil = null) => ({ approver: { id, name: id, awayUntil }, standsInFor: null });

const cases = [
  ["to someone present", true, createRecord(), createRoute("vikram")],
  ["to its present approver", false, createRecord(), createRoute("meera")],
  ["to nobody", false, createRecord(), null],
  ["to someone who is away", false, createRecord(), createRoute("vikram", LAST_DAY_AWAY)],
  [
    "from a departed approver to someone who is away",
    true,
    createRecord({ departedUserIds: ["meera"] }),
    createRoute("vikram", LAST_DAY_AWAY),
  ],
] as const;

for (const [description, expected, record, route] of cases) {
  test(`rerouting a record ${description} ${expected ? "helps" : "does not help"}`, () => {
    assert.equal(isRerouteHelpful({ record, route }), expected);
  });
}

test("a plan groups records by their next approver", () => {
  const routedRecords = ["vikram", "leela", "vikram"].map((id) => ({ record: createRecord(), route: createRoute(id) }));

  const { groups } = planRerouting(routedRecords);

  assert.deepEqual(
    groups.map(({ approver, records }) => `${approver.id} ${records.length}`),
    ["vikram 2", "leela 1"],
  );
});

test("a department's records share a route, except those of a requester who is a head", () => {
  const records = ["asha", "meera", "ravi"].map((requesterId) => createRecord({ requesterId }));

  const groups = groupByRoute(records, [{ hodUserId: "meera" }] as never);

  assert.deepEqual(
    groups.map((group) => group.records.map(({ requesterId }) => requesterId)),
    [["asha", "ravi"], ["meera"]],
  );
});
