import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import { test } from "node:test";
import type { Condition, Lookup } from "../../domain/lookups/lookup";
import { ROLES } from "../../domain/model";
import { fieldOverrides, indexes } from "../../firestore.indexes.json";
import { appLookups, serverLookups, uses } from "../support/everyLookup";
import { times } from "../support/races";

const subjects = { departmentIds: ["headed-0", "other"], nfaId: "nfa", requestId: "request" };

const everySetOfRoles = times(2 ** ROLES.length, (bits) => ROLES.filter((_, place) => bits & (1 << place)));
const viewers = everySetOfRoles.flatMap((roles) =>
  [0, 1, 40].map((count) => ({ id: "me", roles, headedDepartmentIds: times(count, (n) => `headed-${n}`) })),
);
const lookups = viewers.flatMap((viewer) => [...appLookups(viewer, subjects), ...serverLookups(viewer, subjects)]);

const isRange = ([, op]: Condition) => ["<", "<=", ">="].includes(op);

/** The order of the matched fields makes no difference to what an index serves. */
const nameOf = (collection: string, matched: string[], sorted: string) =>
  `${collection}: ${[...matched.sort(), sorted].join(", ")}`;

/** Firestore runs each branch by itself. One that only sorts needs no composite index. */
function compositesFor({ collection, anyOf, orderBy: [field, direction] }: Lookup<unknown>) {
  return anyOf.flatMap((branch) => {
    const matched = branch
      .filter((each) => !isRange(each))
      .map(([name, op]) => (op === "array-contains" ? `${name}[]` : name));
    return matched.length > 0 ? nameOf(collection, matched, `${field} ${direction}ending`) : [];
  });
}

const needed = new Set(lookups.flatMap(compositesFor));

const declared = indexes.map(({ collectionGroup, fields }) => {
  const matched = fields.slice(0, -1).map((field) => field.fieldPath + ("arrayConfig" in field ? "[]" : ""));
  return nameOf(collectionGroup, matched, `${fields.at(-1).fieldPath} ${fields.at(-1).order.toLowerCase()}`);
});

test("every export of domain/lookups/ is enumerated in test/support/everyLookup.ts", async () => {
  const files = readdirSync("domain/lookups").filter((file) => !file.endsWith(".test.ts"));
  const modules = await Promise.all(files.map((file) => import(`../../domain/lookups/${file}`)));
  const exported = modules.flatMap(Object.keys).filter((name) => !["is", "given", "default"].includes(name));

  assert.deepEqual(Object.keys(uses).sort(), exported.sort());
});

test("every lookup, for any roles and filters, has its index", () => {
  const missing = [...needed].filter((index) => !declared.includes(index));
  assert.deepEqual(missing, []);
});

test("no index is unused or declared twice", () => {
  const spare = declared.filter((index, place) => !needed.has(index) || declared.indexOf(index) < place);
  assert.deepEqual(spare, []);
});

test("a lookup takes a range only of the field that it sorts by, so one index serves it", () => {
  for (const { anyOf, orderBy } of lookups) {
    for (const [field] of anyOf.flat().filter(isRange)) assert.equal(field, orderBy[0]);
  }
});

test("no lookup passes Firestore's limits of 30 branches and 100 parts", () => {
  const widthOf = (branch: Condition[]) =>
    branch.reduce((width, [, op, value]) => width * (op === "in" ? (value as unknown[]).length : 1), 1);
  const SORT_ORDERS = 2;

  for (const lookup of lookups) {
    const branches = lookup.anyOf.flatMap((branch) => times(widthOf(branch), () => branch));
    assert.ok(branches.length <= 30 && branches.flat().length + SORT_ORDERS <= 100, JSON.stringify(lookup));
  }
});

test("lines, long text and change lists are not indexed, and no lookup sorts by a field that is not", () => {
  const exempt = fieldOverrides.map(({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`);
  const bulky = ["purchaseRequests.lines", "purchaseRequests.sentBack", "nfas.justification", "auditEvents.changes"];

  for (const field of bulky) assert.ok(exempt.includes(field), field);
  for (const { collection, orderBy } of lookups) assert.ok(!exempt.includes(`${collection}.${orderBy[0]}`));
});
