import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { after, before, describe, test } from "node:test";
import { promisify } from "node:util";
import { getRegister } from "../../../functions/src/reports/register";
import { getReport } from "../../../functions/src/reports/report";
import { searchDirectory, searchRecords } from "../../../functions/src/search/search";
import { migrateProject } from "../../../scripts/migration/migrateProject";
import { ownBackend } from "../../support/backend";
import { makeCompany } from "../../support/company";
import { checkInvariants } from "../model/invariants";
import { dumpDocuments, migrate, readDocuments, readJsonLines, writeDocuments } from "./fixtures";

const frozenDocuments = readDocuments("1.0.0-company.jsonl");

/** The part of `actual` that has a counterpart in `expected`, at any depth. */
function pickLike(actual, expected) {
  if (Array.isArray(expected)) return actual?.map((element, index) => pickLike(element, expected[index]));
  if (expected?.constructor !== Object) return actual;
  return Object.fromEntries(Object.keys(expected).map((key) => [key, pickLike(actual?.[key], expected[key])]));
}

const omitField = (documents: object, field: string) =>
  Object.fromEntries(Object.entries(documents).map(([path, { [field]: _omitted, ...data }]) => [path, data]));

async function createFrozenProject(t) {
  const backend = ownBackend();
  t.after(backend.wipe);
  await writeDocuments(backend, frozenDocuments);
  return backend;
}

describe("the sample company of release 1.0.0", () => {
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

  test("has exactly the events that it had", () => {
    const getEvents = (documents) => Object.entries(documents).filter(([path]) => path.startsWith("auditEvents/"));
    assert.deepEqual(getEvents(migratedDocuments), getEvents(frozenDocuments));
  });

  test("meets every invariant", () => checkInvariants({ backend, admin: { id: "lakshmi" } }));

  test("has the same fields as documents that this release writes", async (t) => {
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

  for (const { callerId, filters, report, register } of readJsonLines("1.0.0-reports.jsonl")) {
    test(`gives ${callerId} the same report for ${Object.values(filters).join(", ")}`, async () => {
      assert.deepEqual(pickLike(await getReport(backend.context(), callerId, filters), report), report);
    });

    test(`gives ${callerId} the same register for ${Object.values(filters).join(", ")}`, async () => {
      const { rows } = await getRegister(backend.context(), callerId, filters);
      assert.deepEqual(pickLike(rows, register), register);
    });
  }

  test("finds a request by its seller", async () => {
    const { id, order } = Object.values(frozenDocuments).find((document) => document.order);
    const { rows } = await searchRecords(backend.context(), "lakshmi", { text: order.sellerName });
    assert.ok(rows.some((row) => row.id === id));
  });

  test("finds a user by their address", async () => {
    const input = { collection: "users", text: "quality.head@mohar.example" };
    const { rows } = await searchDirectory(backend.context(), "lakshmi", input);
    assert.deepEqual(
      rows.map((row) => row.id),
      ["joseph"],
    );
  });

  test("is not written by a second run", () => backend.assertUnchangedBy(() => migrate(backend)));

  test("comes out the same when the migration is stopped halfway and run again", async (t) => {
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
