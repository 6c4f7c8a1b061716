import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { is, type Lookup } from "../../domain/lookups/lookup";
import { mergePage, type Cursor } from "./paging";
import { patchPages } from "./patching";

interface Row {
  id: string;
  lastSeq: number;
  status: string;
  movedAt: number | null;
}

const PAGE_SIZE = 3;
const lookup: Lookup<Row> = { collection: "nfas", anyOf: [[is("status", "submitted")]], orderBy: ["movedAt", "asc"] };

// As in Firestore, null sorts first.
const getSortKey = (movedAt: unknown, id: string) => `${movedAt ?? "-"}/${id}`;

/** What Firestore returns for `lookup`, from `cursor` on. */
const queryRows = (database: Map<string, Row>, cursor: Cursor | null = null) =>
  [...database.values()]
    .filter(({ status }) => status === "submitted")
    .filter(({ movedAt, id }) => !cursor || getSortKey(movedAt, id) > getSortKey(cursor.value, cursor.id))
    .sort((a, b) => (getSortKey(a.movedAt, a.id) < getSortKey(b.movedAt, b.id) ? -1 : 1));

const createRow = (fields: Partial<Row>) => ({ id: "a", lastSeq: 2, status: "submitted", movedAt: 0, ...fields });

test("through any writes and page loads, a patched list is the start of a fresh read, and all of it at its end", () => {
  const write = fc.record({
    id: fc.constantFrom(..."abcdefghijkl"),
    status: fc.constantFrom("submitted", "submitted", "approved"),
    movedAt: fc.option(fc.integer({ min: 0, max: 9 })),
  });
  const step = fc.oneof({ arbitrary: write, weight: 5 }, fc.constant("load" as const));

  const property = fc.property(fc.array(step, { maxLength: 80, size: "max" }), (steps) => {
    const database = new Map<string, Row>();
    let pages = [mergePage<Row>([[]], lookup, PAGE_SIZE)];

    for (const [lastSeq, step] of steps.entries()) {
      const cursor = pages.at(-1).next;
      if (step !== "load") {
        database.set(step.id, { ...step, lastSeq });
        pages = patchPages(pages, [lookup], PAGE_SIZE, database.get(step.id));
      } else if (cursor) {
        pages.push(mergePage([queryRows(database, cursor).slice(0, PAGE_SIZE + 1)], lookup, PAGE_SIZE));
      }

      const rows = pages.flatMap((page) => page.rows);
      assert.deepEqual(rows, queryRows(database).slice(0, pages.at(-1).next ? rows.length : Infinity));
    }
  });

  fc.assert(property, { seed: 1 });
});

test("a copy with a lower lastSeq leaves the list unchanged", () => {
  const pages = [{ rows: [createRow({ lastSeq: 2 })], next: null }];

  assert.equal(patchPages(pages, [lookup], PAGE_SIZE, createRow({ lastSeq: 1, status: "draft" })), pages);
});

test("a later copy with an equal lastSeq replaces the row", () => {
  const laterCopy = createRow({ movedAt: 5 });

  const [page] = patchPages([{ rows: [createRow({})], next: null }], [lookup], PAGE_SIZE, laterCopy);

  assert.deepEqual(page.rows, [laterCopy]);
});
