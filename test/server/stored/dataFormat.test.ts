import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { DATA_FORMAT } from "../../../domain/dataFormat";
import { makeAdmin } from "../../../functions/src/admin/users";
import { closeOverdue } from "../../../functions/src/records/closeOverdue";
import { ownBackend } from "../../support/backend";
import { makeAdministration } from "../../support/company";
import { migrate, readDocuments, writeDocuments } from "./fixtures";

describe("a project at format 1", () => {
  const backend = ownBackend();
  before(() => writeDocuments(backend, readDocuments("1.0.0.json")));
  after(backend.wipe);

  const operations = {
    "a command": () => backend.call("cancelNfa", { id: "requester" }, { id: "draft-nfa", version: 1 }),
    "the hourly job": () => closeOverdue(backend.context()),
    "admin:create": () => makeAdmin(backend.context(), { email: "new@example.com", displayName: "New Admin" }),
  };

  for (const [name, runOperation] of Object.entries(operations)) {
    test(`refuses ${name} and stays unchanged`, () =>
      backend.assertUnchangedBy(() => assert.rejects(runOperation(), { reason: "upgrade-pending" })));
  }
});

test("a new project starts at the current format", async (t) => {
  const { backend } = await makeAdministration(ownBackend());
  t.after(backend.wipe);

  assert.equal((await backend.read("settings", "format")).format, DATA_FORMAT);
});

test("the migration refuses a project of a later format", async (t) => {
  const backend = ownBackend();
  t.after(backend.wipe);
  await writeDocuments(backend, { "settings/format": { id: "format", format: DATA_FORMAT + 1 } });

  await assert.rejects(migrate(backend), /this release only knows/);
});
