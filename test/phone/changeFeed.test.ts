import { screen } from "@testing-library/react-native";
import { paths } from "../../lib/paths";
import * as writeListener from "../../lib/reading/writeListener";
import { expectRecordStatus } from "./support/actions";
import { launchAppAs } from "./support/app";
import { company } from "./support/company";

let watchWritesAfter: jest.SpyInstance;

beforeEach(() => {
  watchWritesAfter = jest
    .spyOn(writeListener, "watchWritesAfter")
    .mockImplementation(() => ({ ended: Promise.reject(new Error("The listener failed")), stop: jest.fn() }));
});

afterEach(() => watchWritesAfter.mockRestore());

test("a record says when it was loaded while its listener fails", async () => {
  await launchAppAs(company.requester, paths.record(await company.nfaIn("draft")));

  expect(await screen.findByText(/^Could not refresh\. Loaded /)).toBeOnTheScreen();
});

test("a change that was made while the listener failed appears once it works again", async () => {
  const nfa = await company.nfaIn("submitted");
  await launchAppAs(company.requester, paths.record(nfa));
  await expectRecordStatus("Submitted");
  await company.act("decideNfa", company.hod, nfa, { decision: "approve" });

  watchWritesAfter.mockRestore();

  await expectRecordStatus("Approved");
});
