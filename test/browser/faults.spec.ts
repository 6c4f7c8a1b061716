import type { Page } from "@playwright/test";
import type { Company } from "../support/company";
import { expect, FIRESTORE_UNREACHABLE, test } from "./support/fixtures";
import { fillNfaForm, NFA_TITLE } from "./support/forms";
import {
  delayNextRequest,
  dropResponse,
  hangRequest,
  interceptNextCall,
  matchEmulators,
  restartOffline,
  waitForCall,
} from "./support/network";
import {
  confirmSheet,
  getButton,
  getField,
  getRecordHeading,
  getRecordPath,
  getRecordRows,
  getScreen,
  getSheet,
  getTimelineEvents,
  tapButton,
} from "./support/ui";

const UNCONFIRMED = "Could not confirm that this was saved";

async function countRequesterEvents({ backend, requester }: Company) {
  return (await backend.db.collection("auditEvents").where("actorId", "==", requester.id).get()).size;
}

/** Returns the function that delivers the request to the server. */
async function submitUnconfirmedNfa(page: Page, company: Company) {
  await fillNfaForm(page, company.costCentre.code);
  const deliverRequest = await delayNextRequest(page, "submitNfa");
  await tapButton(page, "Submit");
  await expect(page.getByRole("alert")).toContainText(UNCONFIRMED);
  return deliverRequest;
}

/** Replaces each value that the app has stored under a key containing `keyPart`, from the next start on. */
const overwriteStorage = (page: Page, keyPart: string, value: string) =>
  page.addInitScript(
    ([part, newValue]) => {
      for (const key of Object.keys(localStorage)) if (key.includes(part)) localStorage.setItem(key, newValue);
    },
    [keyPart, value],
  );

test("three taps on Submit create one event", async ({ company, openAs }) => {
  const page = await openAs(company.requester, "/nfa/new");
  await fillNfaForm(page, company.costCentre.code);

  await getButton(page, "Submit").click({ clickCount: 3 });

  await expect(getRecordHeading(page)).toContainText("Submitted");
  expect(await countRequesterEvents(company)).toBe(1);
});

test("a submit whose response is lost leads to its record", async ({ company, openAs }) => {
  const page = await openAs(company.requester, "/nfa/new");
  await fillNfaForm(page, company.costCentre.code);
  await interceptNextCall(page, "submitNfa", dropResponse);

  await tapButton(page, "Submit");

  await expect(getRecordHeading(page)).toContainText(NFA_TITLE);
  expect(await countRequesterEvents(company)).toBe(1);
});

test("an unconfirmed submit acts once when retried", async ({ company, openAs }) => {
  const page = await openAs(company.requester, "/nfa/new");
  const deliverRequest = await submitUnconfirmedNfa(page, company);

  await tapButton(page, "Submit");
  await expect(getRecordHeading(page)).toContainText(NFA_TITLE);
  await deliverRequest();

  expect(await countRequesterEvents(company)).toBe(1);
});

test("an unconfirmed submit acts once when retried after a restart", async ({ company, openAs }) => {
  const page = await openAs(company.requester, "/nfa/new");
  const deliverRequest = await submitUnconfirmedNfa(page, company);

  await page.reload();
  await tapButton(page, "Submit");
  await expect(getRecordHeading(page)).toContainText(NFA_TITLE);
  await deliverRequest();

  expect(await countRequesterEvents(company)).toBe(1);
});

test("a form discarded after an unconfirmed submit creates a separate record", async ({ company, openAs }) => {
  const page = await openAs(company.requester, "/nfa/new");
  const deliverRequest = await submitUnconfirmedNfa(page, company);
  await tapButton(page, "Discard");
  await confirmSheet(page, "Discard");
  await deliverRequest();

  await getField(page, "Title").fill("Something else");
  await tapButton(page, "Save draft");

  await expect(getRecordHeading(page)).toContainText("Something else");
  expect(await countRequesterEvents(company)).toBe(2);
});

test("input changed after an unconfirmed submit can be submitted as a new record", async ({ company, openAs }) => {
  const page = await openAs(company.requester, "/nfa/new");
  const deliverRequest = await submitUnconfirmedNfa(page, company);
  await getField(page, "Title").fill("Something else");
  await deliverRequest();

  await tapButton(page, "Use this in a new one");
  await tapButton(page, "Submit");

  await expect(getRecordHeading(page)).toContainText("Something else");
});

test("an unconfirmed comment is posted once when retried", async ({ company, openAs }) => {
  const nfa = await company.nfaIn("submitted");
  const page = await openAs(company.hod, getRecordPath(nfa));
  const deliverRequest = await delayNextRequest(page, "addComment");
  await tapButton(page, "Add a comment");
  await getField(page, "Comment").fill("Which lab?");
  await tapButton(page, "Post comment");
  await expect(getSheet(page)).toContainText(UNCONFIRMED);

  await confirmSheet(page, "Post comment");
  await deliverRequest();

  expect((await company.backend.timeline(nfa)).map((event) => event.action)).toEqual(["submit", "comment"]);
});

test("a call that hangs times out and keeps the remarks", async ({ company, openAs }) => {
  const page = await openAs(company.hod, getRecordPath(await company.nfaIn("submitted")));
  await page.clock.install();
  await interceptNextCall(page, "decideNfa", hangRequest);
  await tapButton(page, "Reject");
  await getField(page, "Remarks").fill("No budget left");
  await Promise.all([waitForCall(page, "decideNfa"), tapButton(getSheet(page), "Reject")]);

  await page.clock.fastForward(20_000);

  await expect(getSheet(page)).toContainText(UNCONFIRMED);
  await expect(getField(page, "Remarks")).toHaveValue("No budget left");
});

test("a list and its record open offline after a restart", async ({ company, openAs, allowedConsoleErrors }) => {
  allowedConsoleErrors.push(FIRESTORE_UNREACHABLE);
  await company.nfaIn("approved");
  const page = await openAs(company.requester, "/nfas");
  await getRecordRows(page).click();
  await expect(getTimelineEvents(page)).toHaveCount(2);
  await tapButton(page, "Back");
  await page.waitForURL("**/nfas");

  await restartOffline(page);

  await expect(getScreen(page)).toContainText(/Connect to continue.*Loaded \d/);
  await getRecordRows(page).click();
  await expect(getTimelineEvents(page)).toHaveCount(2);
});

test("an open record catches up when the connection returns", async ({ company, openAs, allowedConsoleErrors }) => {
  allowedConsoleErrors.push(FIRESTORE_UNREACHABLE);
  const nfa = await company.nfaIn("submitted");
  const page = await openAs(company.requester, getRecordPath(nfa));
  await expect(getTimelineEvents(page)).toHaveCount(1);
  await restartOffline(page);
  await company.act("decideNfa", company.hod, nfa, { decision: "approve" });

  await page.context().setOffline(false);

  await expect(getTimelineEvents(page)).toHaveCount(2);
});

test("with the back end down, a saved list stays and says its age", async ({
  company,
  openAs,
  allowedConsoleErrors,
}) => {
  allowedConsoleErrors.push(FIRESTORE_UNREACHABLE);
  await company.nfaIn("submitted");
  const page = await openAs(company.requester, "/nfas");
  await expect(getRecordRows(page)).toHaveCount(1);

  await page.route(matchEmulators("auth", "firestore", "functions"), (route) => route.abort());
  await page.reload();

  await expect(getScreen(page)).toContainText("Could not refresh. Loaded");
  await expect(getRecordRows(page)).toHaveCount(1);
});

test("with the back end down, an unsaved count is never zero", async ({ company, openAs, allowedConsoleErrors }) => {
  allowedConsoleErrors.push(FIRESTORE_UNREACHABLE);
  const page = await openAs(company.requester, "/account");

  await page.route(matchEmulators("auth", "firestore", "functions"), (route) => route.abort());
  await page.goto("/");

  await expect(getButton(page, "My NFAs: Could not load")).toBeVisible();
});

test("with the back end down, Home shows the offline banner", async ({ company, openAs, allowedConsoleErrors }) => {
  allowedConsoleErrors.push(FIRESTORE_UNREACHABLE);
  const page = await openAs(company.requester);

  await page.route(matchEmulators("auth", "firestore", "functions"), (route) => route.abort());
  await page.reload();

  await expect(getScreen(page)).toContainText("You are offline. Connect to continue");
});

test("a submitted record and its timeline show without a read", async ({ company, openAs }) => {
  const page = await openAs(company.requester, "/nfa/new");
  await fillNfaForm(page, company.costCentre.code);
  await page.route(matchEmulators("firestore"), hangRequest);

  await tapButton(page, "Submit");

  await expect(getTimelineEvents(page)).toHaveCount(1);
});

test("with storage full, a form says so and can still be submitted", async ({ company, openAs }) => {
  const page = await openAs(company.requester, "/nfa/new");
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException("The quota has been exceeded", "QuotaExceededError");
    };
  });

  await fillNfaForm(page, company.costCentre.code);
  await expect(getScreen(page)).toContainText("Could not save on this phone");
  await tapButton(page, "Submit");

  await expect(getRecordHeading(page)).toContainText("Submitted");
});

test("storage that is not valid JSON is ignored", async ({ company, openAs }) => {
  await company.nfaIn("submitted");
  const page = await openAs(company.requester, "/nfas");
  await expect(getRecordRows(page)).toHaveCount(1);

  await overwriteStorage(page, "mohar/", "{not json");
  await page.reload();

  await expect(getRecordRows(page)).toHaveCount(1);
});

test("a crash on a corrupt saved copy offers a retry that recovers", async ({
  company,
  openAs,
  allowedConsoleErrors,
}) => {
  allowedConsoleErrors.push(/TypeError|RangeError/);
  const nfa = await company.nfaIn("submitted");
  const page = await openAs(company.requester, getRecordPath(nfa));
  await expect(getTimelineEvents(page)).toHaveCount(1);
  const key = ["document", "nfas", nfa.id];
  const corruptCopy = {
    format: 2,
    key,
    sequence: 1,
    isPinned: false,
    loadedAt: Date.now(),
    data: { kind: "pr", lastSeq: nfa.lastSeq + 1 },
  };
  await overwriteStorage(page, JSON.stringify(key), JSON.stringify(corruptCopy));

  await page.reload();
  await expect(getScreen(page)).toContainText("Mohar ran into a problem");
  await tapButton(page, "Try again");

  await expect(getRecordHeading(page)).toContainText("Submitted");
});

test("a form cannot be edited while its call is pending", async ({ company, openAs }) => {
  const page = await openAs(company.requester, "/nfa/new");
  await interceptNextCall(page, "createNfa", hangRequest);
  await getField(page, "Title").fill(NFA_TITLE);

  await tapButton(page, "Save draft");

  await expect(getField(page, "Title")).not.toBeEditable();
});
