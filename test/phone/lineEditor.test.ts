import { fireEvent, screen } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";
import { TextInput } from "react-native";
import { paths } from "../../lib/paths";
import { fillInput, findEnabledControl, pressButton } from "./support/actions";
import { launchAppAs } from "./support/app";
import { company } from "./support/company";

jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn() }));

const LINK = "https://amzn.in/d/aB3";
const TWO_ROWS = "Pens\t10\t12.50\nStapler\t2\t180";
const PENS = { id: "pens", description: "Pens", itemUrl: null, quantity: 10, unitEstimatePaise: 1250 };
const STAPLER = { id: "stapler", description: "Stapler", itemUrl: null, quantity: 2, unitEstimatePaise: 18_000 };

async function pasteFromClipboard(text: string) {
  jest.mocked(getStringAsync).mockResolvedValue(text);
  await pressButton("Paste link or list");
}

test("focusing a quantity selects it, so that typing replaces it", async () => {
  // React Native's mock of TextInput lacks this method.
  const setSelection = jest.fn();
  Object.assign(TextInput.prototype, { setSelection });
  await launchAppAs(company.requester, paths.newRequest((await company.nfaIn("approved")).id));

  fireEvent(await screen.findByLabelText("Quantity"), "focus");

  expect(setSelection).toHaveBeenCalledWith(0, 1);
});

test("the view that a busy button hides is never flattened", async () => {
  await launchAppAs(company.requester, paths.newNfa());

  const submitButton = await findEnabledControl("button", "Submit");

  expect(submitButton.children[0].props.collapsable).toBe(false);
});

describe("pasting into a new NFA", () => {
  beforeEach(() => launchAppAs(company.requester, paths.newNfa()));

  test("share text becomes an item with the focus on its estimate", async () => {
    await pasteFromClipboard(`Trackball ${LINK}`);

    expect(await screen.findByLabelText("Item link")).toHaveDisplayValue(LINK);
    expect(screen.getByLabelText("Unit estimate (₹)")).toHaveProp("autoFocus", true);
  });

  test("an item does not replace a typed title", async () => {
    await fillInput("Title", "Desk kit");

    await pasteFromClipboard(`Trackball ${LINK}`);

    await screen.findByLabelText("Item link");
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Desk kit");
  });

  test("an unticked row does not become an item", async () => {
    await pasteFromClipboard(TWO_ROWS);

    fireEvent.press(await screen.findByRole("checkbox", { name: /Stapler/ }));
    await pressButton("Add 1 item");

    expect(await screen.findByLabelText("Total: ₹125.00")).toBeOnTheScreen();
  });

  test("rows past the fiftieth are reported", async () => {
    await pasteFromClipboard(`${TWO_ROWS}\n`.repeat(26));

    expect(await screen.findByText("2 items will not fit")).toBeOnTheScreen();
  });

  test("a list in a description replaces that blank item", async () => {
    await pressButton("Add item");

    await fillInput("Description", TWO_ROWS);
    await pressButton("Add 2 items");

    expect(await screen.findByLabelText("Total: ₹485.00")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Item 3")).not.toBeOnTheScreen();
  });

  test("a list in a description stays there if its sheet is closed", async () => {
    await pressButton("Add item");

    await fillInput("Description", TWO_ROWS);
    await pressButton("Close");

    expect(screen.getByLabelText("Description")).toHaveProp("value", TWO_ROWS);
  });

  test("an empty clipboard is reported", async () => {
    await pasteFromClipboard("");

    expect(await screen.findByText(/^Nothing to paste/)).toBeOnTheScreen();
  });
});

test("a second request starts from the NFA's items that the first does not hold", async () => {
  const nfa = await company.nfaIn("approved", { fields: { lines: [PENS, STAPLER] } });
  await company.requestIn("submitted", { fields: { nfaId: nfa.id, lines: [PENS] } });

  await launchAppAs(company.requester, paths.newRequest(nfa.id));

  expect(await screen.findByLabelText("Description")).toHaveDisplayValue("Stapler");
});

describe("Raise again on a partly approved request", () => {
  beforeEach(async () => {
    const request = await company.requestIn("submitted", { fields: { lines: [PENS, STAPLER] } });
    const decision = { decision: "approve", declinedLineIds: [STAPLER.id], remarks: "Already in stock" };
    await company.act("decideRequest", company.hod, request, decision);
    await launchAppAs(company.requester, paths.copy(request));
  });

  test("starts from the declined lines", async () => {
    expect(await screen.findByLabelText("Description")).toHaveDisplayValue("Stapler");
  });

  test("offers the approved lines", async () => {
    await pressButton("Add its 1 approved line too");

    expect(await screen.findByLabelText("Total: ₹485.00")).toBeOnTheScreen();
  });
});
