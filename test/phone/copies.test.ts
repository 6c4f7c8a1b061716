import AsyncStorage from "@react-native-async-storage/async-storage";
import { QueryClient, QueryObserver } from "@tanstack/react-query";
import { screen } from "@testing-library/react-native";
import { paths } from "../../lib/paths";
import { fillInput, findEnabledControl } from "./support/actions";
import { launchApp, launchAppAs, terminateApp } from "./support/app";
import { company } from "./support/company";
import { setConnected } from "./support/device";

const findNfaCount = () => screen.findByRole("button", { name: /^My NFAs: (\d+|Nothing here yet)$/ });

const findFormData = () =>
  Promise.all([
    findEnabledControl("button", /^Department: /),
    findEnabledControl("button", /^Cost centre: /),
    screen.findByText(`Goes to ${company.hod.displayName}`),
  ]);

/** Has `client` show more results than the phone keeps, as opening many records does. */
async function showManyResults(client: QueryClient) {
  for (let index = 0; index < 130; index += 1) {
    const observer = new QueryObserver(client, { queryKey: ["answer", "filler", index], queryFn: () => index });
    const unsubscribe = observer.subscribe(jest.fn());
    await observer.refetch();
    unsubscribe();
  }
}

test.each([
  ["Home", "/", findNfaCount],
  ["the NFA form", paths.newNfa(), findFormData],
])("%s opens offline after 130 other results were saved", async (_name, path, findContent) => {
  const mountClient = jest.spyOn(QueryClient.prototype, "mount");
  await launchAppAs(company.requester, path);
  await findContent();
  await showManyResults(mountClient.mock.contexts[0]);
  await terminateApp();

  setConnected(false);
  launchApp(path);

  await expect(findContent()).resolves.toBeTruthy();
});

test("a form's check for duplicates saves no copy", async () => {
  const request = await company.requestIn("submitted");
  await launchAppAs(company.requester, paths.newRequest(request.nfaId));

  await fillInput("Description", request.lines[0].description);

  await screen.findByText("You asked for this recently");
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes("itemKeys"))).toEqual([]);
});

test("saved copies of an older format are removed", async () => {
  const key = ["one", "nfas", "old-nfa"];
  const storageKey = `mohar/copy/${company.requester.id}/${JSON.stringify(key)}`;
  await AsyncStorage.setItem(storageKey, JSON.stringify({ format: 1, key, loadedAt: 0, data: null }));

  await launchAppAs(company.requester);
  await findNfaCount();

  expect(await AsyncStorage.getItem(storageKey)).toBeNull();
});
