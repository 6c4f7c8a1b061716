import { readFileSync } from "node:fs";
import { migrateProject } from "../../../scripts/migration/migrateProject";
import type { Backend } from "../../support/backend";

// Companies hold documents like these for good. When a test fails, change the code and leave the files as they are.

type DocumentsByPath = Record<string, Record<string, any>>;

const readFixture = (name: string) => readFileSync(`test/server/stored/${name}`, "utf8");

const reviveTimestamp = (_key: string, value) => (value?.timestamp ? new Date(value.timestamp) : value);

export const readJsonLines = (name: string) =>
  readFixture(name)
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line, reviveTimestamp));

export const readDocuments = (name: string): DocumentsByPath =>
  name.endsWith(".jsonl")
    ? Object.fromEntries(readJsonLines(name).map(({ path, data }) => [path, data]))
    : JSON.parse(readFixture(name), reviveTimestamp);

export async function writeDocuments({ db }: Backend, documents: DocumentsByPath) {
  const writer = db.bulkWriter({ throttling: false });
  const writes = Object.entries(documents).map(([path, data]) => writer.set(db.doc(path), data));
  await Promise.all([...writes, writer.close()]);
}

/** Every document of the project, in the form that `readDocuments` returns. */
export async function dumpDocuments({ db }: Backend): Promise<DocumentsByPath> {
  const snapshots = await Promise.all((await db.listCollections()).map((collection) => collection.get()));
  const entries = snapshots.flatMap(({ docs }) => docs.map((snapshot) => [snapshot.ref.path, snapshot.data()]));
  return JSON.parse(serializeDocuments(Object.fromEntries(entries)), reviveTimestamp);
}

const serializeDocuments = (documents: object) =>
  JSON.stringify(documents, function (key, value) {
    const date = this[key] instanceof Date ? this[key] : this[key]?.toDate?.();
    return date ? { timestamp: date.toISOString() } : value;
  });

export async function migrate(backend: Backend, pageSize?: number) {
  const progress = [];
  for await (const page of migrateProject(backend.context(), pageSize)) progress.push(page);
  return progress;
}

/** The part of `actual` that has a counterpart in `expected`, at any depth. */
export function pickLike(actual, expected) {
  if (Array.isArray(expected)) return actual?.map((element, index) => pickLike(element, expected[index]));
  if (expected?.constructor !== Object) return actual;
  return Object.fromEntries(Object.keys(expected).map((key) => [key, pickLike(actual?.[key], expected[key])]));
}
