import { QueryClient } from "@tanstack/react-query";
import { act, renderHook } from "@testing-library/react-native";
import { ServicesContext, type Services } from "../../lib/backend/services";
import * as firestore from "../../lib/reading/firestore";
import { useLiveUpdates } from "../../lib/reading/updates";
import { useAutoPaging } from "../../lib/reading/useAutoPaging";

afterEach(() => jest.useRealTimers());

test("the updates listener resubscribes after an error", () => {
  jest.useFakeTimers();
  const watchQuery = jest.spyOn(firestore, "watchQuery").mockReturnValue(jest.fn());
  const client = new QueryClient();
  const wrapper = ({ children }) => <ServicesContext value={{} as Services}>{children}</ServicesContext>;
  renderHook(() => useLiveUpdates("user-1", client), { wrapper });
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
