import { onSnapshot } from "firebase/firestore";
import { getUpdatesLookup } from "../../domain/lookups/events";
import { watchWritesAfter } from "../../lib/reading/writeListener";
import { connectToEmulators } from "./support/app";

jest.mock("firebase/firestore", () => ({
  ...jest.requireActual("firebase/firestore"),
  onSnapshot: jest.fn(() => jest.fn()),
}));

/** Delivers an empty snapshot from each of `sources` to a new watch, and returns whether that ended it. */
async function isEndedBy(sources: ("cache" | "server")[]) {
  const head = { lookup: getUpdatesLookup("user"), document: undefined };
  const { ended } = watchWritesAfter(connectToEmulators().liveDb, head, jest.fn());
  const [, , handleSnapshot] = jest.mocked(onSnapshot).mock.lastCall;

  for (const source of sources) {
    const metadata = { fromCache: source === "cache" };
    handleSnapshot({ metadata, docs: [], size: 0, empty: true, docChanges: () => [] });
  }
  return (await Promise.race([ended, "pending"])) !== "pending";
}

test("a local snapshot before the server's first one does not end the watch", async () => {
  expect(await isEndedBy(["cache"])).toBe(false);
});

test("a local snapshot after the server's first one ends the watch", async () => {
  expect(await isEndedBy(["server", "cache"])).toBe(true);
});
