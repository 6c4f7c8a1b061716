import { act, screen } from "@testing-library/react-native";
import { createURL } from "expo-linking";
import { DeviceEventEmitter, Linking } from "react-native";
import { paths } from "../../lib/paths";
import { fillInput, pressButton } from "./support/actions";
import { launchApp, launchAppAs } from "./support/app";
import { company, PASSWORD } from "./support/company";

const LINK_EVENT = "test.url";

beforeEach(() => {
  jest
    .mocked(Linking.addEventListener)
    .mockImplementation((_type, listener) => DeviceEventEmitter.addListener(LINK_EVENT, listener));
});

const openLink = (path: string) => act(async () => DeviceEventEmitter.emit(LINK_EVENT, { url: createURL(path) }));

async function signIn() {
  await fillInput("Work e-mail", company.requester.email);
  await fillInput("Password", PASSWORD);
  await pressButton("Sign in");
}

test("a link opened while Sign-in is showing leads to its record", async () => {
  const nfa = await company.nfaIn("draft");
  launchApp();
  await screen.findByLabelText("Password");

  await openLink(paths.record(nfa));
  await signIn();

  expect(await screen.findByRole("heading", { name: nfa.number })).toBeOnTheScreen();
});

test("a link opened after signing out leads to its record", async () => {
  const nfa = await company.nfaIn("draft");
  await launchAppAs(company.requester, "/account");
  await pressButton("Sign out");
  await screen.findByLabelText("Password");

  await openLink(paths.record(nfa));
  await signIn();

  expect(await screen.findByRole("heading", { name: nfa.number })).toBeOnTheScreen();
});
