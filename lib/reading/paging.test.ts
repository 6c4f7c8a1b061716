import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { mergePage, type Cursor } from "./paging";

const PAGE_SIZE = 3;
const lookup = { collection: "nfas", anyOf: [], orderBy: ["createdAt", "asc"] } as const;

const getSortKey = (createdAt: unknown, id: string) => `${createdAt}/${id}`;
const sortRows = (rows) =>
  [...rows].sort((a, b) => (getSortKey(a.createdAt, a.id) < getSortKey(b.createdAt, b.id) ? -1 : 1));

/** What Firestore returns for one lookup: its sorted rows after `cursor`, up to one more than a page. */
const queryRows = (rows, cursor: Cursor | null) =>
  sortRows(rows)
    .filter((row) => !cursor || getSortKey(row.createdAt, row.id) > getSortKey(cursor.value, cursor.id))
    .slice(0, PAGE_SIZE + 1);

test("paging through overlapping lookups returns each row once, in order", () => {
  const row = fc.record({
    id: fc.uuid(),
    createdAt: fc.integer({ min: 0, max: 9 }),
    lookupIndexes: fc.subarray([0, 1], { minLength: 1 }),
  });

  const property = fc.property(fc.uniqueArray(row, { selector: ({ id }) => id, maxLength: 20 }), (rows) => {
    const rowsByLookup = [0, 1].map((index) => rows.filter(({ lookupIndexes }) => lookupIndexes.includes(index)));
    const pagedRows = [];
    let cursor: Cursor | null = null;
    do {
      const results = rowsByLookup.map((lookupRows) => queryRows(lookupRows, cursor));
      const page = mergePage(results, lookup, PAGE_SIZE);
      pagedRows.push(...page.rows);
      cursor = page.next;
    } while (cursor);

    assert.deepEqual(pagedRows, sortRows(rows));
  });

  fc.assert(property, { seed: 1 });
});
