import { REMARKS } from "../support/records";
import { expect, test } from "./support/fixtures";
import { getButton, getRecordPath, getRecordRows, getScreen, getSheet, tapButton } from "./support/ui";

test("a resubmission marks only the words that changed", async ({ company, openAs }) => {
  const buildJustification = (count: string, cost: string) =>
    `We hire ${count} engineers in March. The lab has no spare desks or chairs. It costs ${cost} in all.`;
  const nfa = await company.nfaIn("sent_back", { fields: { justification: buildJustification("three", "40,000") } });
  const fields = company.nfaFields({ justification: buildJustification("four", "90,000") });
  await company.act("submitNfa", company.requester, nfa, { fields });

  const page = await openAs(company.hod, getRecordPath(nfa));

  const changes = getScreen(page).getByRole("list").first();
  await expect(changes).toContainText("Justification");
  expect(await changes.getByTestId("removed-text").allTextContents()).toEqual(["three", "40,000"]);
  expect(await changes.getByTestId("added-text").allTextContents()).toEqual(["four", "90,000"]);
});

test("at 200% zoom a request's progress labels are whole", async ({ company, openAs }) => {
  const request = await company.requestIn("submitted");
  const page = await openAs(company.requester, getRecordPath(request));

  await page.setViewportSize({ width: 180, height: 640 });

  const labels = page.getByRole("img", { name: /^Progress/ }).getByText(/\w/);
  await expect(labels).toHaveCount(5);
  const clippedLabels = await labels.evaluateAll((elements) =>
    elements.filter((element) => element.scrollWidth > element.clientWidth).map((element) => element.textContent),
  );
  expect(clippedLabels).toEqual([]);
});

test("an NFA whose only request was cancelled does not claim to have none", async ({ company, openAs }) => {
  const { nfaId } = await company.requestIn("cancelled");

  const page = await openAs(company.requester, `/nfa/${nfaId}`);

  await expect(getRecordRows(page)).toHaveCount(1);
  expect(await getScreen(page).textContent()).toContain("Nothing is requested now");
});

test("a partial approval's remarks name the declined line, beside Raise again", async ({ company, openAs }) => {
  const request = await company.requestIn("submitted");
  const approval = { decision: "approve", declinedLineIds: [request.lines[1].id], remarks: "Already in stock." };
  await company.act("decideRequest", company.hod, request, approval);

  const page = await openAs(company.requester, getRecordPath(request));

  const callout = getScreen(page).getByText(`${company.hod.displayName} left out Wireless mouse`).locator("..");
  await expect(callout).toContainText("Already in stock.");
  await expect(getButton(callout, "Raise again")).toBeVisible();
});

test("the form of a withdrawn resubmission keeps the send-back's remarks in view", async ({ company, openAs }) => {
  const resubmitted = await company.act("submitNfa", company.requester, await company.nfaIn("sent_back"));
  await company.act("withdrawRecord", company.requester, resubmitted);

  const page = await openAs(company.requester, `${getRecordPath(resubmitted)}/edit`);

  await expect(getScreen(page)).toContainText(`Remarks from ${company.hod.displayName}${REMARKS}`);
});

test("the Submit sheet says that the record can be withdrawn", async ({ company, openAs }) => {
  const page = await openAs(company.requester, getRecordPath(await company.nfaIn("draft")));

  await tapButton(page, "Submit");

  await expect(getSheet(page)).toContainText("you can withdraw it");
});

test("after a cancelled order, Undo last step says that it unassigns the request", async ({ company, openAs }) => {
  const request = await company.requestIn("placed");
  const { marketplaceOrderId } = request.order;
  await company.act("cancelOrder", company.buyer, request, { marketplaceOrderId, note: "Out of stock." });
  const page = await openAs(company.buyer, getRecordPath(request));

  await tapButton(page, "More");

  await expect(getButton(getSheet(page), "Undo last step")).toContainText("Put it back in Ready to order");
});
