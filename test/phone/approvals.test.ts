import { fireEvent, screen } from "@testing-library/react-native";
import { Share } from "react-native";
import { formatCostCentre } from "../../domain/words/labels";
import { paths } from "../../lib/paths";
import { expectRecordStatus, fillInput, findEnabledControl, pressButton, selectOption } from "./support/actions";
import { launchAppAs } from "./support/app";
import { company } from "./support/company";

test("a requester submits an NFA", async () => {
  await launchAppAs(company.requester);

  await pressButton("Raise an NFA or request");
  await pressButton(/^New NFA/);
  await fillInput("Title", "Monitors for the design team");
  await fillInput("Justification", "Two designers join next month.");
  await fillInput("Requirement details", "Two 27-inch monitors.");
  await fillInput("Budget reference", "CAPEX/26-27/003");
  await selectOption("Cost centre", formatCostCentre(company.costCentre));
  await pressButton("Submit");

  await expectRecordStatus("Submitted");
});

test("the HOD approves an NFA", async () => {
  const nfa = await company.nfaIn("submitted");
  await launchAppAs(company.hod, paths.record(nfa));

  await pressButton("Approve");
  await screen.findByRole("heading", { name: "Approve this NFA?" });
  await pressButton("Approve");

  await expectRecordStatus("Approved");
});

test("a requester raises a request on an approved NFA", async () => {
  const nfa = await company.nfaIn("approved");
  await launchAppAs(company.requester, paths.record(nfa));

  await pressButton("Create purchase request");
  await fillInput("Description", "USB keyboard");
  await fillInput("Quantity", "3");
  await fillInput("Unit estimate (₹)", "250");
  await selectOption("Delivery location", company.location.label);
  await pressButton("Submit");

  await expectRecordStatus("Submitted");
  expect(screen.getByTestId("record-heading")).toHaveTextContent(/₹750\.00/);
});

test("a double tap on Create purchase request opens one form", async () => {
  await launchAppAs(company.requester, paths.record(await company.nfaIn("approved")));
  const button = await findEnabledControl("button", "Create purchase request");

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByRole("heading", { name: "New purchase request" });
  expect(screen.getAllByText("New purchase request", { includeHiddenElements: true })).toHaveLength(1);
});

test("the HOD sends a request back with remarks", async () => {
  const request = await company.requestIn("submitted");
  await launchAppAs(company.hod, paths.record(request));

  await pressButton("Send back");
  await fillInput("Remarks", "Two keyboards are enough");
  await pressButton("Send back");

  await expectRecordStatus("Sent back");
  expect((await company.reload(request)).remarks).toBe("Two keyboards are enough");
});

test("a requester corrects and resubmits a request", async () => {
  const lines = [{ id: "line-1", description: "USB keyboard", itemUrl: null, quantity: 3, unitEstimatePaise: 25_000 }];
  const request = await company.requestIn("sent_back", { fields: { lines } });
  await launchAppAs(company.requester, paths.record(request));

  await pressButton("Edit and resubmit");
  await fillInput("Quantity", "2");
  await pressButton("Resubmit");

  await expectRecordStatus("Submitted");
  expect((await company.reload(request)).estimatedTotalPaise).toBe(50_000);
});

test("the HOD approves a resubmitted request", async () => {
  const request = await company.act("submitRequest", company.requester, await company.requestIn("sent_back"));
  await launchAppAs(company.hod, paths.record(request));

  await pressButton("Approve");
  await screen.findByRole("heading", { name: "Approve ₹1,949.50?" });
  await pressButton("Approve");

  await expectRecordStatus("Approved");
});

test("Remind opens the share sheet with a link to the record", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const nfa = await company.nfaIn("submitted");
  await launchAppAs(company.requester, paths.record(nfa));

  await pressButton("Remind");

  expect(share).toHaveBeenCalledWith({ message: expect.stringMatching(`mohar:/+nfa/${nfa.id}$`) });
});
