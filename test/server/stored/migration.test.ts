import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { after, before, describe, test } from "node:test";
import { promisify } from "node:util";
import { getReport } from "../../../functions/src/reports/report";
import { migrateProject } from "../../../scripts/migration/migrateProject";
import { ownBackend } from "../../support/backend";
import { makeCompany } from "../../support/company";
import { dumpDocuments, migrate, pickLike, readDocuments, writeDocuments } from "./fixtures";

const frozenDocuments = readDocuments("1.0.0-company.jsonl");

const omitField = (documents: object, field: string) =>
  Object.fromEntries(Object.entries(documents).map(([path, { [field]: _omitted, ...data }]) => [path, data]));

async function createFrozenProject(t) {
  const backend = ownBackend();
  t.after(backend.wipe);
  await writeDocuments(backend, frozenDocuments);
  return backend;
}

describe("migrating the sample company of release 1.0.0", () => {
  const backend = ownBackend();
  let migratedDocuments;
  let scriptOutput: string;

  before(async () => {
    await writeDocuments(backend, frozenDocuments);
    const env = { ...process.env, GCLOUD_PROJECT: backend.projectId };
    scriptOutput = (await promisify(execFile)("npm", ["run", "--silent", "migrate"], { env })).stdout;
    migratedDocuments = await dumpDocuments(backend);
  });
  after(backend.wipe);

  test("shows its progress in npm run migrate", () => {
    assert.match(scriptOutput, /purchaseRequests: 25 of 25\n.* is at format 2\.\n$/);
  });

  test("keeps every field, version and time, apart from the derived search terms and order ID keys", () => {
    const entries = Object.entries(omitField(frozenDocuments, "searchTerms"));
    const expected = Object.fromEntries(entries.filter(([path]) => !path.startsWith("orderIds/")));

    assert.deepEqual(pickLike(migratedDocuments, expected), expected);
  });

  test("leaves the events exactly as they were", () => {
    const getEvents = (documents) => Object.entries(documents).filter(([path]) => path.startsWith("auditEvents/"));
    assert.deepEqual(getEvents(migratedDocuments), getEvents(frozenDocuments));
  });

  test("gives documents the same fields as this release writes", async (t) => {
    const company = await makeCompany(ownBackend());
    t.after(company.backend.wipe);
    await company.requestIn("closed");

    for (const collection of ["users", "departments", "costCentres", "deliveryLocations", "nfas", "purchaseRequests"]) {
      const [current] = await company.backend.all(collection);
      for (const migrated of await backend.all(collection)) {
        assert.deepEqual(Object.keys(migrated).sort(), Object.keys(current).sort(), `${collection}/${migrated.id}`);
      }
    }
  });

  test("writes nothing in a second run", () => backend.assertUnchangedBy(() => migrate(backend)));

  test("gives the same result when it is stopped halfway and run again", async (t) => {
    const interrupted = await createFrozenProject(t);
    for await (const { collection } of migrateProject(interrupted.context(), 10)) {
      if (collection === "purchaseRequests") break;
    }
    const report = getReport(interrupted.context(), "lakshmi", { from: "2026-04-01", to: "2027-03-31" });
    await assert.rejects(report, { reason: "upgrade-pending" });

    await migrate(interrupted);

    assert.deepEqual(
      omitField(await dumpDocuments(interrupted), "writtenAt"),
      omitField(migratedDocuments, "writtenAt"),
    );
  });
});
