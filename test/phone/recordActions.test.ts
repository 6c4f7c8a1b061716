import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";
import { shareAsync } from "expo-sharing";
import { Linking } from "react-native";
import { paths } from "../../lib/paths";
import { expectRecordStatus, getOpenModals, getTopLayerQueries, pressButton } from "./support/actions";
import { launchAppAs } from "./support/app";
import { company } from "./support/company";

async function selectMenuAction(label: string) {
  await pressButton("More");
  await pressButton(label);
}

async function toggleCheckbox(name: string | RegExp) {
  fireEvent.press(await waitFor(() => getTopLayerQueries().getByRole("checkbox", { name })));
}

async function approveOpenRecord() {
  await pressButton("Approve");
  await screen.findByRole("heading", { name: /^Approve/ });
  await pressButton("Approve");
  await expectRecordStatus("Approved");
}

test("More leads to a sheet in the same Modal", async () => {
  const nfa = await company.nfaIn("submitted");
  await launchAppAs(company.requester, paths.record(nfa));
  await pressButton("More");
  const [menuModal] = getOpenModals();

  await pressButton("Withdraw");

  await screen.findByRole("heading", { name: `Withdraw ${nfa.number}?` });
  expect(getOpenModals().map((modal) => modal.instance === menuModal.instance)).toEqual([true]);
});

test.each([
  ["requester", "submitted", "Withdraw", "I need to correct it", "Withdraw", /^Withdrawn by you/],
  ["hod", "hod_approved", "No longer needed", "Plans changed", "Cancel request", /^Cancelled by you/],
  ["buyer", "with_buyer", "Cannot be bought", "No longer sold", "Cancel request", /^Cancelled by you/],
  ["buyer", "with_buyer", "Return to requester", "Out of stock", "Return to requester", /^Returned by you/],
] as const)("the %s of a request in %s uses %s", async (role, status, label, reason, confirmLabel, expectedText) => {
  const request = await company.requestIn(status);
  await launchAppAs(company[role], paths.record(request));

  await selectMenuAction(label);
  await toggleCheckbox(reason);
  await pressButton(confirmLabel);

  await screen.findByText(expectedText);
  expect((await company.reload(request)).lastChange.remarks).toBe(`${reason}.`);
});

test("Undo in the toast takes an approval back", async () => {
  await launchAppAs(company.hod, paths.record(await company.nfaIn("submitted")));
  await approveOpenRecord();

  await pressButton("Undo");

  await expectRecordStatus("Submitted");
});

test("an approval gives one haptic tick", async () => {
  await launchAppAs(company.hod, paths.record(await company.nfaIn("submitted")));

  await approveOpenRecord();

  await waitFor(() => expect(impactAsync).toHaveBeenCalledTimes(1));
});

test("the HOD approves one of two lines, once there are remarks", async () => {
  const request = await company.requestIn("submitted");
  await launchAppAs(company.hod, paths.record(request));
  await pressButton("Approve");

  await toggleCheckbox(/Wireless mouse/);
  await screen.findByRole("heading", { name: "Approve ₹750.00?" });
  await pressButton("Approve 1 line");
  await screen.findByText("Remarks required");
  await toggleCheckbox("Already in stock");
  await pressButton("Approve 1 line");

  await expectRecordStatus("Approved");
  expect((await company.reload(request)).declinedLineIds).toEqual([request.lines[1].id]);
});

test("a requester asks the buyer to stop, with no typing", async () => {
  const request = await company.requestIn("with_buyer");
  await launchAppAs(company.requester, paths.record(request));

  await selectMenuAction("Ask the buyer to stop");
  await pressButton("Post comment");

  await screen.findByText("Your comment");
  expect((await company.reload(request)).latestComment.remarks).toMatch(/no longer needed/);
});

test("a buyer sees a ready request's latest comment, even one from before the approval", async () => {
  const submitted = await company.requestIn("submitted");
  await company.act("addComment", company.requester, submitted, { text: "Black ones, please" });
  await company.act("decideRequest", company.hod, submitted, { decision: "approve" });

  await launchAppAs(company.buyer, paths.record(submitted));

  expect(await screen.findByText(`Comment from ${submitted.requesterName}`)).toBeOnTheScreen();
});

test("a link in a justification opens when it is tapped", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  const nfa = await company.nfaIn("draft", { fields: { justification: "See https://example.com/quote." } });
  await launchAppAs(company.requester, paths.record(nfa));

  fireEvent.press(await screen.findByRole("link", { name: "https://example.com/quote" }));

  expect(openUrl).toHaveBeenCalledWith("https://example.com/quote");
});

test("Export audit trail shares a file that is named after the record", async () => {
  const request = await company.requestIn("hod_approved");
  await launchAppAs(company.requester, paths.record(request));

  await selectMenuAction("Export audit trail");

  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  expect(jest.mocked(shareAsync).mock.calls[0][0]).toMatch(new RegExp(request.number, "i"));
});
