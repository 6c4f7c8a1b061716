import { DATA_FORMAT } from "../../../domain/dataFormat";
import { connect } from "../../support/backend";
import { expect, test } from "../support/fixtures";
import { getField, getScreen } from "../support/ui";

// The format number covers the whole project, so each test needs exclusive access to it.
test.beforeEach(() => connect().wipe());
test.afterAll(() => connect().wipe());

const setFormat = (format: number) => connect().db.doc("settings/format").update({ format });

test("an app older than the data asks to be updated, and keeps its unsent form", async ({ company, openAs }) => {
  const page = await openAs(company.requester, "/nfa/new");
  await getField(page, "Title").fill("Standing desks");
  await expect(getScreen(page)).toContainText(company.hod.displayName);

  await setFormat(DATA_FORMAT + 1);
  await expect(getScreen(page)).toContainText("Update Mohar to continue");

  await setFormat(DATA_FORMAT);
  await page.goto("/");
  await expect(getScreen(page)).toContainText("Standing desks");
});

test("an app newer than the data waits for the migration, then opens by itself", async ({ company, openAs }) => {
  await setFormat(DATA_FORMAT - 1);
  const page = await openAs(company.requester);
  await expect(getScreen(page)).toContainText("Mohar is being upgradedIt opens by itself");

  await setFormat(DATA_FORMAT);

  await expect(getScreen(page)).toContainText("My NFAs");
});
