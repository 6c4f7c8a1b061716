import { expect, test } from "./support/fixtures";
import { confirmSheet, getButton, tapButton } from "./support/ui";

test("a decision's toast stays above the next record's buttons when they wrap", async ({ company, openAs }) => {
  const nfa = await company.nfaIn("submitted");
  await company.nfaIn("submitted");
  const page = await openAs(company.hod, `/queue?kind=nfa&id=${nfa.id}`, { viewport: { width: 240, height: 640 } });

  await tapButton(page, "Approve");
  await confirmSheet(page, "Approve");

  await expect(async () => {
    const undoBox = await getButton(page, "Undo").boundingBox();
    const rejectBox = await getButton(page, "Reject").boundingBox();
    expect(undoBox.y + undoBox.height).toBeLessThan(rejectBox.y);
  }).toPass({ timeout: 15_000 });
});
