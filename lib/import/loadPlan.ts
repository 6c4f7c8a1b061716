import type { Firestore } from "firebase/firestore/lite";
import { parseCostCentreTable, planCostCentreImport } from "../../domain/import/costCentres";
import { parsePeopleTable, planPeopleImport } from "../../domain/import/people";
import type { ImportPlan } from "../../domain/import/plan";
import { getAllItemsLookup, type AdministeredCollection } from "../../domain/lookups/administered";
import type { Administered } from "../../domain/model";
import type { Documents } from "../../domain/stored";
import { readMany } from "../reading/firestore";

const PAGE_SIZE = 500;

export type ImportCollection = "users" | "costCentres";

/** Reads in pages, so that no single read of a large company times out. */
async function readAllItems<C extends AdministeredCollection>(db: Firestore, collection: C) {
  const items: Documents[C][] = [];
  for (;;) {
    const lastItem: Administered | undefined = items.at(-1);
    const cursor = lastItem && { value: lastItem.sortKey, id: lastItem.id };
    const page = await readMany(db, getAllItemsLookup(collection), PAGE_SIZE, cursor);
    items.push(...page);
    if (page.length < PAGE_SIZE) return items;
  }
}

/** Compares `text` with what is stored now. It is parsed first, so that unreadable input is refused without a read. */
export async function loadImportPlan(
  db: Firestore,
  { collection, text, importerId }: { collection: ImportCollection; text: string; importerId: string },
): Promise<ImportPlan> {
  if (collection === "users") {
    const table = parsePeopleTable(text);
    const [users, departments] = await Promise.all([readAllItems(db, collection), readAllItems(db, "departments")]);
    return planPeopleImport(table, { users, departments, importerId });
  }
  const table = parseCostCentreTable(text);
  const [costCentres, departments] = await Promise.all([readAllItems(db, collection), readAllItems(db, "departments")]);
  return planCostCentreImport(table, { costCentres, departments });
}
