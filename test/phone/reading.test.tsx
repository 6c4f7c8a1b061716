import { act, renderHook } from "@testing-library/react-native";
import { getUpdatesLookup } from "../../domain/lookups/events";
import { ServicesContext, type Services } from "../../lib/backend/services";
import * as firestore from "../../lib/reading/firestore";
import { useAutoPaging } from "../../lib/reading/useAutoPaging";
import { useChangeListener } from "../../lib/reading/useChangeListener";

afterEach(() => jest.useRealTimers());

test("a change listener resubscribes after an error", () => {
  jest.useFakeTimers();
  const watchQuery = jest.spyOn(firestore, "watchQuery").mockReturnValue(jest.fn());
  const lookup = getUpdatesLookup("user-1");
  const wrapper = ({ children }) => <ServicesContext value={{} as Services}>{children}</ServicesContext>;
  renderHook(() => useChangeListener(lookup, jest.fn(), jest.fn()), { wrapper });
  const onFailure = watchQuery.mock.calls[0][4];

  onFailure();
  act(() => jest.runOnlyPendingTimers());

  expect(watchQuery).toHaveBeenCalledTimes(2);
});

test("a list stops fetching after four pages that add no rows", () => {
  const list = { data: [], hasNextPage: true, isError: false, fetchNextPage: jest.fn() };
  const { rerender } = renderHook((fetchStatus) => useAutoPaging({ ...list, fetchStatus }), { initialProps: "idle" });

  for (let pageIndex = 0; pageIndex < 10; pageIndex += 1) {
    rerender("fetching");
    rerender("idle");
  }

  expect(list.fetchNextPage).toHaveBeenCalledTimes(4);
});
