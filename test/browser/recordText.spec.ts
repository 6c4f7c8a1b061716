import { expect, test } from "./support/fixtures";
import { getRecordPath, getRecordRows, getScreen } from "./support/ui";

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
