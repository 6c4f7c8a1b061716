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

const isRange = ([, op]: Condition) => ["!=", "<", "<=", ">="].includes(op);

/** Equality fields are sorted because their order does not affect which queries an index serves. */
const getIndexName = (collection: string, equalityFields: string[], orderedFields: string[]) =>
  `${collection}: ${[...equalityFields.sort(), ...orderedFields].join(", ")}`;

/**
 * Firestore runs each branch separately. Its index holds the equality fields, the sort field, then any other range
 * field in the same direction. A branch that uses one field needs no composite index.
 * Every index ends with the document key, `__name__`.
 */
function getRequiredIndexes({ collection, anyOf, orderBy: [sortField, direction] }: Lookup<unknown>) {
  return anyOf.flatMap((branch) => {
    // Firestore merges single-field indexes for these.
    if (sortField === "__name__" && branch.every(([, op]) => op === "==")) return [];

    const equalityFields = branch
      .filter((condition) => !isRange(condition) && condition[0] !== "__name__")
      .map(([name, op]) => (op.startsWith("array-contains") ? `${name}[]` : name));
    const rangeFields = branch
      .filter(isRange)
      .map(([name]) => name)
      .filter((name) => name !== "__name__");
    const orderedFields = Array.from(new Set([sortField, ...rangeFields]), (name) => `${name} ${direction}ending`);
    const fieldCount = equalityFields.length + orderedFields.length;
    return fieldCount > 1 ? getIndexName(collection, equalityFields, orderedFields) : [];
  });
}

const requiredIndexes = new Set(lookups.flatMap(getRequiredIndexes));

/** An index does not say which of its fields are for equality, so each split is tried against the required names. */
const declaredIndexes = indexes.flatMap(({ collectionGroup, fields }) => {
  const names = fields.map((_, sortFieldIndex) =>
    getIndexName(
      collectionGroup,
      fields.slice(0, sortFieldIndex).map((field) => field.fieldPath + ("arrayConfig" in field ? "[]" : "")),
      fields.slice(sortFieldIndex).map((field) => `${field.fieldPath} ${field.order?.toLowerCase()}`),
    ),
  );
  const requiredNames = names.filter((name) => requiredIndexes.has(name));
  return requiredNames.length > 0 ? requiredNames : names.slice(-1);
});

test("every export of domain/lookups/ is enumerated in test/support/everyLookup.ts", async () => {
  const files = readdirSync("domain/lookups").filter((file) => file !== "lookup.ts");
  const modules = await Promise.all(files.map((file) => import(`../../domain/lookups/${file}`)));
  const exported = modules.flatMap(Object.keys).filter((name) => name !== "default");

  assert.deepEqual(Object.keys(uses).sort(), exported.sort());
});

test("every lookup, for any roles and filters, has its index", () => {
  const missing = [...requiredIndexes].filter((index) => !declaredIndexes.includes(index));
  assert.deepEqual(missing, []);
});

test("no index is unused or declared twice", () => {
  const redundant = declaredIndexes.filter(
    (name, index) => !requiredIndexes.has(name) || declaredIndexes.indexOf(name) < index,
  );
  assert.deepEqual(redundant, []);
});

test("a lookup's first range is on its sort field, so the index scan is bounded", () => {
  for (const { anyOf, orderBy } of lookups) {
    const firstRanges = anyOf.map((branch) => branch.find(isRange)).filter(Boolean);
    for (const [field] of firstRanges) assert.equal(field, orderBy[0]);
  }
});

test("no lookup passes Firestore's limits of 30 branches and 100 parts", () => {
  const widthOf = (branch: Condition[]) =>
    branch.reduce(
      (width, [, op, value]) => width * (op === "in" || op === "array-contains-any" ? (value as unknown[]).length : 1),
      1,
    );
  const SORT_ORDERS = 2;

  for (const lookup of lookups) {
    const branches = lookup.anyOf.flatMap((branch) => times(widthOf(branch), () => branch));
    assert.ok(branches.length <= 30 && branches.flat().length + SORT_ORDERS <= 100, JSON.stringify(lookup));
  }
});

test("lines, long text and change lists are not indexed, and no lookup sorts by a field that is not", () => {
  const exempt = fieldOverrides.map(({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`);
  const bulky = [
    ...["lines", "sentBack", "previousSentBack", "justification", "latestComment"].flatMap((field) => [
      `nfas.${field}`,
      `purchaseRequests.${field}`,
    ]),
    "auditEvents.changes",
    "auditEvents.declinedLines",
  ];

  for (const field of bulky) assert.ok(exempt.includes(field), field);
  for (const { collection, orderBy } of lookups) assert.ok(!exempt.includes(`${collection}.${orderBy[0]}`));
});
